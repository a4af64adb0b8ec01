import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {layout} from '../theme/layout';
import type {TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Fill, Row} from './Row';

/** The row of controls at the top of a screen. */
export function HeaderBar({children}: PropsWithChildren): ReactNode {
  return <Row style={styles.bar}>{children}</Row>;
}

interface TitleProps extends PropsWithChildren {
  title: string;
}

function Title({
  text,
  variant,
}: {
  text: string;
  variant: TextVariant;
}): ReactNode {
  return (
    <Fill>
      <AppText
        role="heading"
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {text}
      </AppText>
    </Fill>
  );
}

/** A large title, with `children` at the trailing edge. */
export function TitleHeader({title, children}: TitleProps): ReactNode {
  return (
    <HeaderBar>
      <Title text={title} variant="title" />
      {children}
    </HeaderBar>
  );
}

/** A pushed screen's back button and title. */
export function BackHeader({title}: {title: string}): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        isRaised
        icon="chevron-left"
        label="Back"
        onPress={navigation.goBack}
      />
      <Title text={title} variant="heading" />
    </HeaderBar>
  );
}

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({title, detail}: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.section}>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      {detail && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

/** The small uppercase label above a field or a group of rows. */
export function GroupLabel({children}: PropsWithChildren): ReactNode {
  return (
    <AppText
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.groupLabel}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: 50, paddingTop: 4, paddingHorizontal: layout.margin},
  section: {justifyContent: 'space-between', flexWrap: 'wrap'},
  groupLabel: {marginTop: 6, marginBottom: -4},
});
