import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../theme/colors';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Fill, Row} from './Row';
import {useAnnouncement} from './useAnnouncement';

export const BANNER_COLORS = {
  info: {fill: 'card', icon: 'runner'},
  success: {fill: 'card', icon: 'win'},
  warning: {fill: 'warningSurface', icon: 'warning'},
} satisfies Record<string, {fill: ColorName; icon: ColorName}>;

export interface BannerProps extends PropsWithChildren {
  tone: keyof typeof BANNER_COLORS;
  icon: IconName;
  title: string;
  message?: string;
  /** At the trailing edge. `children` go below the text. */
  trailing?: ReactNode;
  /** For a banner that reports an event, not a lasting state. */
  isAnnounced?: boolean;
  /** Limits Dynamic Type where the screen cannot scroll. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  trailing,
  isAnnounced = false,
  maxFontScale = 1.8,
  style,
  children,
}: BannerProps): ReactNode {
  const {colors} = useTheme();
  const backgroundColor = colors[BANNER_COLORS[tone].fill];
  useAnnouncement(
    isAnnounced ? [title, message].filter(Boolean).join('. ') : null,
  );
  return (
    <Card style={[styles.banner, {backgroundColor}, style]}>
      <Row>
        <Icon name={icon} size={26} color={BANNER_COLORS[tone].icon} />
        <Fill accessible role="alert">
          <AppText variant="strong" maxFontSizeMultiplier={maxFontScale}>
            {title}
          </AppText>
          {message && (
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={maxFontScale}>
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
  banner: {
    justifyContent: 'center',
    paddingVertical: layout.gap,
    paddingHorizontal: 14,
    gap: 4,
  },
});
