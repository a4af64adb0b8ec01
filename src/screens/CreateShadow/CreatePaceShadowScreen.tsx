import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Divider} from '../../components/Card';
import {FieldError} from '../../components/FieldError';
import {getRunMetrics} from '../../components/getRunMetrics';
import {GroupLabel} from '../../components/Headers';
import {MetricRow} from '../../components/Metric';
import {Row} from '../../components/Row';
import {SegmentedControl} from '../../components/SegmentedControl';
import {DistanceWheels, PairedWheels} from '../../components/Wheels';
import {useUnits} from '../../contexts/useSettings';
import {formatDuration, formatTargetDistance} from '../../domain/format';
import type {Units} from '../../domain/models';
import {
  createPaceShadow,
  getPaceShadowViolation,
  MAX_PACE_SHADOW_METERS,
  MAX_PACE_SHADOW_SECONDS,
  MAX_PACE_SHADOW_SECONDS_PER_KM,
  MIN_PACE_SHADOW_SECONDS_PER_KM,
  MIN_SHADOW_METERS,
  MIN_SHADOW_SECONDS,
  type PaceShadowViolation,
} from '../../domain/shadows';
import {METERS_PER_UNIT} from '../../domain/units';
import {ShadowForm} from './ShadowForm';

const DEFAULT_METERS = 5000;
const DEFAULT_SECONDS = 30 * 60;
const WHEEL_OPTIONS = [
  {value: 'distance', label: 'Distance'},
  {value: 'time', label: 'Time'},
];

/** The wheels keep distance and time in range, so only the pace can be wrong. */
function describeViolation(
  violation: PaceShadowViolation,
  units: Units,
): string {
  const kmPerUnit = METERS_PER_UNIT[units] / METERS_PER_UNIT.km;
  // Rounded towards the valid range, so that the named pace is accepted.
  const minSeconds = Math.ceil(MIN_PACE_SHADOW_SECONDS_PER_KM * kmPerUnit);
  const maxSeconds = Math.floor(MAX_PACE_SHADOW_SECONDS_PER_KM * kmPerUnit);
  return violation === 'tooFast'
    ? `Too fast. Choose a pace of ${formatDuration(minSeconds)} /${units} or slower.`
    : `Too slow. Choose a pace of ${formatDuration(maxSeconds)} /${units} or faster.`;
}

export function CreatePaceShadowScreen(): ReactNode {
  const units = useUnits();
  const [meters, setMeters] = useState(DEFAULT_METERS);
  const [seconds, setSeconds] = useState(DEFAULT_SECONDS);
  const [visibleWheels, setVisibleWheels] = useState('time');
  const violation = getPaceShadowViolation(meters, seconds);
  const distanceText = `${Number(formatTargetDistance(meters, units))} ${units}`;

  return (
    <ShadowForm
      title="Pace Shadow"
      defaultName={`${distanceText} in ${formatDuration(seconds)}`}
      createShadow={
        violation
          ? null
          : identity => createPaceShadow(identity, meters, seconds)
      }>
      <GroupLabel>Time to beat</GroupLabel>
      <Card style={styles.card}>
        <MetricRow size={30} metrics={getRunMetrics(meters, seconds, units)} />
        {violation && (
          <FieldError
            align="center"
            message={describeViolation(violation, units)}
          />
        )}
        <Divider />
        <SegmentedControl
          label="Value to change"
          options={WHEEL_OPTIONS}
          value={visibleWheels}
          onChange={setVisibleWheels}
        />
        <Row>
          {visibleWheels === 'distance' ? (
            <DistanceWheels
              meters={meters}
              minMeters={MIN_SHADOW_METERS}
              maxMeters={MAX_PACE_SHADOW_METERS}
              onChange={setMeters}
            />
          ) : (
            <PairedWheels
              value={seconds}
              minValue={MIN_SHADOW_SECONDS}
              maxValue={MAX_PACE_SHADOW_SECONDS}
              base={60}
              major={{label: 'Minutes', formatOption: value => `${value} min`}}
              minor={{label: 'Seconds', formatOption: value => `${value} s`}}
              onChange={setSeconds}
            />
          )}
        </Row>
      </Card>
    </ShadowForm>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 4},
});
