import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUnits} from '../contexts/useSettings';
import {
  formatDistance,
  formatDistanceTimePace,
  formatDuration,
  formatPaceWithUnit,
} from '../domain/format';
import type {Outcome, RunSummary, Units} from '../domain/models';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {NumberText} from './NumberText';
import {RouteThumbnail} from './RouteThumbnail';
import {Fill, Row} from './Row';

const OUTCOME_BADGES: Record<Outcome, {text: string; color: ColorName}> = {
  win: {text: 'Win', color: 'win'},
  loss: {text: 'Lost', color: 'loss'},
  free: {text: 'Free run', color: 'secondaryText'},
};

export interface RunRowProps {
  run: RunSummary;
  dayText: string;
  /** A line above the distance, such as the run's name. */
  heading?: string | null;
  hasOutcome?: boolean;
}

/** The VoiceOver label of a control that contains a `RunRow`. */
export function describeRun(
  {run, dayText, heading}: RunRowProps,
  units: Units,
): string {
  return [
    heading,
    OUTCOME_BADGES[run.outcome].text,
    dayText,
    formatDistanceTimePace(run.distanceMeters, run.movingSeconds, units),
  ]
    .filter(Boolean)
    .join(', ');
}

export function RunRow({
  run,
  dayText,
  heading,
  hasOutcome = true,
}: RunRowProps): ReactNode {
  const {colors} = useTheme();
  const units = useUnits();
  const badge = OUTCOME_BADGES[run.outcome];
  const pace = formatPaceWithUnit(run.distanceMeters, run.movingSeconds, units);
  return (
    <Row style={styles.row}>
      <RouteThumbnail thumbnail={run.thumbnail} />
      <Fill>
        <Row gap={8}>
          <Fill>
            {heading && (
              <AppText variant="captionStrong" numberOfLines={1}>
                {heading}
              </AppText>
            )}
            <NumberText
              value={formatDistance(run.distanceMeters, units)}
              unit={units}
              size={24}
            />
          </Fill>
          {hasOutcome && (
            <View style={[styles.badge, {backgroundColor: colors.tint}]}>
              <AppText variant="small" color={badge.color}>
                {badge.text}
              </AppText>
            </View>
          )}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {`${dayText} · ${formatDuration(run.movingSeconds)} · ${pace}`}
        </AppText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 78, paddingVertical: 9, paddingLeft: 12, paddingRight: 14},
  badge: {borderRadius: 12, paddingHorizontal: 10, paddingVertical: 4},
});
