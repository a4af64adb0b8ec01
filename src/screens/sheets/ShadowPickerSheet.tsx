import type {ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useCardSurface} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {
  describeShadow,
  NO_SHADOW_TITLE,
  ShadowIdentityRow,
} from '../../components/ShadowIdentityRow';
import {SheetFrame, useSheetBodyProps} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../contexts/ServicesContext';
import {useSettings, useUpdateSettings} from '../../contexts/useSettings';
import {useShadow, useShadows} from '../../contexts/useShadows';
import type {ShadowSummary} from '../../domain/models';
import type {ScreenProps} from '../../navigation/types';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {useTheme} from '../../theme/useTheme';

/** `shadow` is undefined for the free run. */
function ShadowOption({
  shadow,
}: {
  shadow: ShadowSummary | undefined;
}): ReactNode {
  const navigation = useRootNavigation();
  const {colors} = useTheme();
  const surface = useCardSurface();
  const {haptics} = useServices();
  const {selectedShadowId, units} = useSettings();
  const updateSettings = useUpdateSettings();
  const isSelected = useShadow(selectedShadowId) === shadow;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={shadow ? describeShadow(shadow, units) : NO_SHADOW_TITLE}
      onPress={() => {
        haptics.playHaptic('selection');
        updateSettings({selectedShadowId: shadow?.id ?? null});
        navigation.popTo('Tabs', {screen: 'Run'});
      }}
      style={[
        surface,
        styles.option,
        {borderColor: isSelected ? colors.primary : colors.card},
      ]}>
      <ShadowIdentityRow shadow={shadow} freeRunDetail="Just you and the road.">
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'primary' : 'secondaryText'}
        />
      </ShadowIdentityRow>
    </Touchable>
  );
}

export function ShadowPickerSheet({
  navigation,
}: ScreenProps<'ShadowPicker'>): ReactNode {
  const shadows = useShadows();
  const bodyProps = useSheetBodyProps();

  return (
    <SheetFrame title="Choose a Shadow" closeLabel="Cancel">
      <FlatList
        {...bodyProps}
        data={shadows}
        renderItem={({item}) => <ShadowOption shadow={item} />}
        ListHeaderComponent={
          shadows.length > 0 ? <ShadowOption shadow={undefined} /> : undefined
        }
        ListEmptyComponent={
          <EmptyState
            illustration="shadow"
            title="No Shadows yet"
            message="Record a run to make one, or race a steady pace today.">
            <Button
              label="Create a pace Shadow"
              onPress={() => navigation.replace('CreatePaceShadow')}
            />
          </EmptyState>
        }
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  option: {padding: 10, paddingRight: 14, borderWidth: 2},
});
