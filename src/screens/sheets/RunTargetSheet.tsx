import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Fill, Row} from '../../components/Row';
import {END_MODE_OPTIONS} from '../../components/runOptions';
import {Sheet} from '../../components/Sheet';
import {DistanceWheels, PairedWheels, Wheel} from '../../components/Wheels';
import {useSettings, useUpdateSettings} from '../../contexts/useSettings';
import type {EndMode} from '../../domain/models';
import {
  MAX_TARGET_METERS,
  MAX_TARGET_SECONDS,
  MIN_TARGET_METERS,
  MIN_TARGET_SECONDS,
} from '../../domain/targets';

const EXPLANATIONS: Record<EndMode, string> = {
  manual: 'The run goes on until you finish it.',
  time: 'The run ends by itself at this time. Pauses don’t count.',
  distance: 'The run ends by itself at this distance.',
};

export function RunTargetSheet(): ReactNode {
  const {lastEndMode, lastTargetMeters, lastTargetSeconds} = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Sheet title="End of run" closeLabel="Done">
      <Card style={styles.card}>
        <Row gap={0}>
          <Wheel
            label="End mode"
            options={END_MODE_OPTIONS}
            value={lastEndMode}
            onChange={endMode => updateSettings({lastEndMode: endMode})}
          />
          {lastEndMode === 'manual' && (
            <Fill style={styles.target}>
              <AppText
                variant="subheading"
                color="secondaryText"
                align="center">
                No target
              </AppText>
            </Fill>
          )}
          {lastEndMode === 'time' && (
            <Row style={styles.target}>
              <PairedWheels
                value={Math.round(lastTargetSeconds / 60)}
                minValue={MIN_TARGET_SECONDS / 60}
                maxValue={MAX_TARGET_SECONDS / 60}
                base={60}
                major={{label: 'Hours', formatOption: hours => `${hours} h`}}
                minor={{
                  label: 'Minutes',
                  formatOption: minutes => `${minutes} min`,
                }}
                onChange={minutes =>
                  updateSettings({lastTargetSeconds: minutes * 60})
                }
              />
            </Row>
          )}
          {lastEndMode === 'distance' && (
            <Row style={styles.target}>
              <DistanceWheels
                meters={lastTargetMeters}
                minMeters={MIN_TARGET_METERS}
                maxMeters={MAX_TARGET_METERS}
                onChange={meters => updateSettings({lastTargetMeters: meters})}
              />
            </Row>
          )}
        </Row>
      </Card>
      <AppText variant="caption" color="secondaryText" align="center">
        {EXPLANATIONS[lastEndMode]}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  target: {flex: 1.7},
});
