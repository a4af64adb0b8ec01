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
  /** Without a title the banner is compact. */
  title?: string;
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
  useAnnouncement(
    isAnnounced ? [title, message].filter(Boolean).join('. ') : null,
  );
  return (
    <Card style={[styles.banner, !title && styles.compact, {backgroundColor}]}>
      <Row>
        <Icon name={icon} size={26} color={BANNER_COLORS[tone].icon} />
        <Fill accessible role="alert">
          {title && <AppText variant="strong">{title}</AppText>}
          {message && (
            <AppText variant="caption" color={title ? 'secondaryText' : 'text'}>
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
  compact: {paddingVertical: 6, paddingRight: 2},
});
