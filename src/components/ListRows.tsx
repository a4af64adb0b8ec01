import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, Switch} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Card, Divider} from './Card';
import {Icon, type IconName} from './Icon';
import {Fill, Row} from './Row';
import {Touchable} from './Touchable';

/** A card of rows with a divider between them. */
export function ListGroup({children}: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  color?: ColorName;
}

/** `children` go at the trailing edge. */
export function ListRow({
  icon,
  title,
  detail,
  color,
  children,
}: PropsWithChildren<ListRowProps>): ReactNode {
  return (
    <Row style={styles.row}>
      <Icon name={icon} color={color} />
      <Fill style={styles.text}>
        <AppText variant="strong" color={color}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
      </Fill>
      {children}
    </Row>
  );
}

interface ActionRowProps extends ListRowProps {
  onPress(): void;
  isDestructive?: boolean;
}

export function ActionRow({
  onPress,
  isDestructive = false,
  ...rowProps
}: ActionRowProps): ReactNode {
  return (
    <Touchable
      aria-label={rowProps.title}
      accessibilityHint={rowProps.detail}
      onPress={onPress}>
      <ListRow {...rowProps} color={isDestructive ? 'loss' : undefined}>
        {!isDestructive && <Icon name="chevron-right" color="secondaryText" />}
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends ListRowProps {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const {colors} = useTheme();
  return (
    <ListRow {...rowProps}>
      <Switch
        accessibilityLabel={rowProps.title}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{true: colors.switchOn}}
        style={styles.switch}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  group: {paddingVertical: 2, gap: 0},
  row: {minHeight: 54},
  text: {paddingVertical: 10},
  switch: {alignSelf: 'center'},
});
