import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {NumberText} from '../../components/NumberText';
import {Fill, Row} from '../../components/Row';
import {
  DISTANCE_SHORTCUTS,
  END_MODE_OPTIONS,
  TIME_SHORTCUTS,
} from '../../components/runOptions';
import {
  SegmentedControl,
  type ChoiceProps,
} from '../../components/SegmentedControl';
import {Touchable} from '../../components/Touchable';
import {useSettings, useUpdateSettings} from '../../contexts/useSettings';
import {formatTargetDistance} from '../../domain/format';
import {useRootNavigation} from '../../navigation/useRootNavigation';

interface TargetRowProps {
  valueText: string;
  unit: string;
  shortcuts: Omit<ChoiceProps<number>, 'label'>;
}

function TargetRow({valueText, unit, shortcuts}: TargetRowProps): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Row gap={4} style={styles.detail}>
      <Touchable
        aria-label={`Edit target: ${valueText} ${unit}`}
        onPress={() => navigation.navigate('RunTarget')}
        style={styles.target}>
        <View style={styles.targetValue}>
          <NumberText
            value={valueText}
            unit={unit}
            size={valueText.length > 4 ? 40 : 46}
          />
        </View>
        <View style={styles.editIcon}>
          <Icon name="pencil" size={18} color="secondaryText" />
        </View>
      </Touchable>
      <SegmentedControl variant="chips" label="Common targets" {...shortcuts} />
    </Row>
  );
}

export function EndModeCard(): ReactNode {
  const {lastEndMode, lastTargetMeters, lastTargetSeconds, units} =
    useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="End mode"
        options={END_MODE_OPTIONS}
        value={lastEndMode}
        onChange={endMode => updateSettings({lastEndMode: endMode})}
      />
      {lastEndMode === 'manual' && (
        <Row style={[styles.detail, styles.manual]}>
          <Icon name="infinity" size={34} color="runner" />
          <Fill>
            <AppText variant="strong">No target</AppText>
            <AppText variant="caption" color="secondaryText">
              Finish whenever you like.
            </AppText>
          </Fill>
        </Row>
      )}
      {lastEndMode === 'time' && (
        <TargetRow
          valueText={String(Math.round(lastTargetSeconds / 60))}
          unit="min"
          shortcuts={{
            options: TIME_SHORTCUTS,
            value: lastTargetSeconds,
            onChange: seconds => updateSettings({lastTargetSeconds: seconds}),
          }}
        />
      )}
      {lastEndMode === 'distance' && (
        <TargetRow
          valueText={formatTargetDistance(lastTargetMeters, units)}
          unit={units}
          shortcuts={{
            options: DISTANCE_SHORTCUTS[units],
            value: lastTargetMeters,
            onChange: meters => updateSettings({lastTargetMeters: meters}),
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 14, paddingBottom: 10, gap: 8},
  detail: {minHeight: 56},
  manual: {gap: 12, paddingLeft: 4},
  target: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  targetValue: {flexShrink: 1},
  editIcon: {marginTop: 16},
});
