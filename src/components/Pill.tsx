import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';

export interface PillProps {
  text: string;
  color?: ColorName;
  icon?: IconName;
  /** Shown instead of an icon. */
  leading?: ReactNode;
}

/** A status in the header of a screen. */
export function Pill({
  text,
  color = 'text',
  icon,
  leading,
}: PillProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Row
      gap={6}
      style={[
        styles.pill,
        leading ? styles.shrinkable : null,
        {
          backgroundColor: colors.card,
          boxShadow: `0 2px 8px ${colors.dropShadow}`,
        },
      ]}>
      {icon ? <Icon name={icon} size={17} color={color} /> : leading}
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        style={styles.shrinkable}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {minHeight: 34, borderRadius: 17, paddingLeft: 10, paddingRight: 13},
  shrinkable: {flexShrink: 1},
});
