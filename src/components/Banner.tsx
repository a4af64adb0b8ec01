import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Fill, Row} from './Row';
import {useAnnouncement} from './useAnnouncement';

const BANNER_COLORS = {
  info: {fill: 'card', icon: 'runner'},
  success: {fill: 'card', icon: 'win'},
  warning: {fill: 'warningSurface', icon: 'warning'},
} satisfies Record<string, {fill: ColorName; icon: ColorName}>;

export interface BannerProps extends PropsWithChildren {
  tone: keyof typeof BANNER_COLORS;
  icon: IconName;
  title: string;
  message?: string;
  /** A control at the trailing edge. `children` go below the text. */
  trailing?: ReactNode;
  /** For a banner that reports an event, not a lasting state. */
  isAnnounced?: boolean;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  trailing,
  isAnnounced = false,
  children,
}: BannerProps): ReactNode {
  const {colors} = useTheme();
  const backgroundColor = colors[BANNER_COLORS[tone].fill];
  useAnnouncement(isAnnounced ? `${title}. ${message ?? ''}` : null);
  return (
    <Card style={[styles.banner, {backgroundColor}]}>
      <Row>
        <Icon name={icon} size={26} color={BANNER_COLORS[tone].icon} />
        <Fill accessible role="alert">
          <AppText variant="strong">{title}</AppText>
          {message && (
            <AppText variant="caption" color="secondaryText">
              {message}
            </AppText>
          )}
        </Fill>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {paddingVertical: 12, paddingHorizontal: 14, gap: 4},
});
