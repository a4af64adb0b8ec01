import Slider from '@react-native-community/slider';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRows';
import {Row} from '../../components/Row';
import {useTasks} from '../../contexts/TasksContext';
import {useSettings, useUpdateSettings} from '../../contexts/useSettings';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';

export function VolumeRow(): ReactNode {
  const {colors} = useTheme();
  const {audioQueue} = useTasks();
  const {maxVolume} = useSettings();
  const updateSettings = useUpdateSettings();
  // Shown during a drag. The setting is written once, when the drag ends.
  const [draggedVolume, setDraggedVolume] = useState<number | null>(null);
  const percent = Math.round((draggedVolume ?? maxVolume) * 100);

  function saveVolume(volume: number): void {
    updateSettings({maxVolume: Math.round(volume * 100) / 100});
    setDraggedVolume(null);
  }

  return (
    <View>
      <ListRow
        icon={percent === 0 ? 'volume-off' : 'volume-high'}
        title="Signal volume">
        <AppText color="secondaryText">{`${percent}%`}</AppText>
      </ListRow>
      <Row gap={16} style={styles.controls}>
        <Slider
          accessibilityLabel="Signal volume"
          value={maxVolume}
          step={0.05}
          tapToSeek
          onSlidingStart={setDraggedVolume}
          // An adjustment without a drag, as with VoiceOver, is saved at once.
          onValueChange={draggedVolume === null ? saveVolume : setDraggedVolume}
          onSlidingComplete={saveVolume}
          minimumTrackTintColor={colors.switchOn}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <Button
          variant="tinted"
          label="Test"
          onPress={() =>
            audioQueue.previewCue({
              kind: 'signal',
              beepCount: 3,
              volume: maxVolume,
            })
          }
          style={styles.test}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {marginTop: -6, paddingBottom: 12, paddingLeft: 34},
  slider: {flex: 1, height: layout.touchTarget},
  test: {minHeight: layout.touchTarget},
});
