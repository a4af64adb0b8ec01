import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner, BANNER_COLORS} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {useIsCompactWindow} from '../../components/screenLayout';
import {Touchable} from '../../components/Touchable';
import {useAnnouncement} from '../../components/useAnnouncement';
import {usePermissions} from '../../contexts/usePermissions';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';
import type {Notice} from './getNotice';

const MAX_FONT_SCALE = 1.15;

/** Replaces the map. */
function LargeNotice({tone, icon, title, message}: Notice): ReactNode {
  const {colors} = useTheme();
  const isCompact = useIsCompactWindow();
  // In a compact window, the icon does not fit with a `fontScale` above 1.
  const hasIcon = useWindowDimensions().fontScale <= 1 || !isCompact;
  const text = {
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <Card
      accessible
      role="alert"
      style={[
        styles.large,
        {backgroundColor: colors[BANNER_COLORS[tone].fill]},
      ]}>
      {hasIcon && (
        <Icon
          name={icon}
          size={isCompact ? 28 : 44}
          color={BANNER_COLORS[tone].icon}
        />
      )}
      <AppText {...text} variant={isCompact ? 'subheading' : 'heading'}>
        {title}
      </AppText>
      <AppText
        {...text}
        variant={isCompact ? 'caption' : 'body'}
        color="secondaryText">
        {message}
      </AppText>
    </Card>
  );
}

interface RunNoticeProps {
  notice: Notice;
  isLarge: boolean;
}

export function RunNotice({notice, isLarge}: RunNoticeProps): ReactNode {
  const {openSettings} = usePermissions();
  const {opensSettings, ...content} = notice;
  useAnnouncement(`${notice.title}. ${notice.message}`);

  const card = isLarge ? (
    <LargeNotice {...content} />
  ) : (
    <Banner
      {...content}
      maxFontScale={MAX_FONT_SCALE}
      trailing={opensSettings && <Icon name="chevron-right" />}
      style={styles.banner}
    />
  );
  return opensSettings ? (
    <Touchable
      aria-label={`${notice.title}. Open Settings`}
      onPress={openSettings}
      style={isLarge && styles.fill}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  banner: {minHeight: layout.runTouchTarget, paddingVertical: 4},
  large: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 0,
  },
  fill: {flex: 1},
});
