import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/Headers';
import {NumberText} from '../../components/NumberText';
import {Fill, Row} from '../../components/Row';
import {useUnits} from '../../contexts/useSettings';
import {computeSplits, type Split} from '../../domain/analysis/splits';
import {
  formatDistance,
  formatRoundedDuration,
  formatSigned,
} from '../../domain/format';
import type {RunRecord} from '../../domain/models';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';

const COLLAPSED_SPLIT_COUNT = 12;
const MIN_BAR_FRACTION = 0.08;

function getSpeed(split: Split): number {
  return split.seconds > 0 ? split.meters / split.seconds : 0;
}

function getDifferenceColor(seconds: number): ColorName {
  return seconds < 0 ? 'win' : 'secondaryText';
}

interface SplitRowProps {
  split: Split;
  barFraction: number;
  /** Undefined in a free run; null beyond the Shadow's distance. */
  shadowSeconds: number | null | undefined;
}

function SplitRow({
  split,
  barFraction,
  shadowSeconds,
}: SplitRowProps): ReactNode {
  const {colors} = useTheme();
  const units = useUnits();
  const distanceText = split.isPartial
    ? formatDistance(split.meters, units)
    : String(split.number);
  const timeText = formatRoundedDuration(split.seconds);
  const difference =
    typeof shadowSeconds === 'number'
      ? Math.round(split.seconds - shadowSeconds)
      : null;
  const differenceText =
    difference === null ? '' : `${formatSigned(difference)} s`;
  const name = split.isPartial
    ? `Last ${distanceText} ${units}`
    : `Split ${distanceText}`;

  return (
    <Row
      accessible
      aria-label={`${name}: ${timeText} ${differenceText}`.trim()}
      gap={8}>
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.2}
        style={styles.distance}>
        {distanceText}
      </AppText>
      <View style={styles.time}>
        <NumberText value={timeText} size={18} />
      </View>
      <Fill>
        <View
          style={[
            styles.bar,
            split.isPartial && styles.partialBar,
            {width: `${barFraction * 100}%`, backgroundColor: colors.runner},
          ]}
        />
      </Fill>
      {shadowSeconds !== undefined && (
        <AppText
          variant="captionStrong"
          color={getDifferenceColor(difference ?? 0)}
          align="right"
          maxFontSizeMultiplier={1.2}
          style={styles.difference}>
          {differenceText}
        </AppText>
      )}
    </Row>
  );
}

interface SplitsCardProps {
  record: RunRecord;
  shadowName: string;
}

export function SplitsCard({record, shadowName}: SplitsCardProps): ReactNode {
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const splits = useMemo(
    () => computeSplits(record.samples, units),
    [record, units],
  );
  const fullSplits = splits.filter(split => !split.isPartial);
  if (fullSplits.length === 0) {
    return null;
  }

  const maxSpeed = Math.max(...fullSplits.map(getSpeed));
  const visibleSplits = isExpanded
    ? splits
    : splits.slice(0, COLLAPSED_SPLIT_COUNT);
  return (
    <Card style={styles.card}>
      <SectionHeader
        title="Splits"
        detail={record.analysis ? `vs ${shadowName}` : undefined}
      />
      <Row aria-hidden gap={8}>
        <AppText variant="label" color="secondaryText" style={styles.distance}>
          {units}
        </AppText>
        <Fill>
          <AppText variant="label" color="secondaryText">
            Time
          </AppText>
        </Fill>
        {record.analysis && (
          <AppText variant="label" color="secondaryText">
            +/−
          </AppText>
        )}
      </Row>
      {visibleSplits.map((split, index) => (
        <SplitRow
          key={split.number}
          split={split}
          // Cubing the ratio makes a few seconds per split visible.
          barFraction={Math.min(
            1,
            Math.max(MIN_BAR_FRACTION, (getSpeed(split) / maxSpeed) ** 3),
          )}
          shadowSeconds={record.analysis?.shadowSplitSeconds[units][index]}
        />
      ))}
      {visibleSplits.length < splits.length && (
        <Button
          variant="text"
          label={`Show all ${splits.length} splits`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  distance: {minWidth: 30},
  time: {minWidth: 46},
  bar: {height: 10, borderRadius: 5},
  partialBar: {opacity: 0.45},
  difference: {minWidth: 46},
});
