import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {useCardSurface} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {usePermissions} from '../../contexts/usePermissions';
import {useUpdateSettings} from '../../contexts/useSettings';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';

const WARNING = 'Recording may stop when the screen locks.';
const ACTION = 'Set location to Always';

/** Two lines high, so that Start stays in view on a small phone. */
export function WhileUsingBanner(): ReactNode {
  const {colors} = useTheme();
  const surface = useCardSurface();
  const {openSettings} = usePermissions();
  const updateSettings = useUpdateSettings();
  return (
    <Row gap={0} style={[surface, {backgroundColor: colors.warningSurface}]}>
      <Touchable
        aria-label={`${WARNING} ${ACTION}`}
        onPress={openSettings}
        style={styles.text}>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {WARNING}
        </AppText>
        <AppText
          variant="captionStrong"
          color="primary"
          maxFontSizeMultiplier={1.3}
          style={styles.action}>
          {ACTION}
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss"
        color="secondaryText"
        onPress={() => updateSettings({hasDismissedBackgroundWarning: true})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: 7, paddingLeft: layout.cardPadding},
  action: {textDecorationLine: 'underline'},
});
