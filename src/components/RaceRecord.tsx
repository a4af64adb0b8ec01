import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RunSummary, ShadowSummary} from '../domain/models';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {NumberText} from './NumberText';
import {Row} from './Row';

export function formatRecord({wins, losses}: ShadowSummary): string {
  return `${wins}–${losses}`;
}

export function describeRecord({wins, losses}: ShadowSummary): string {
  return `won ${wins}, lost ${losses}`;
}

interface RaceRecordProps {
  shadow: ShadowSummary;
  size: number;
}

/** The runner's wins and losses: "3–1". */
export function RaceRecord({shadow, size}: RaceRecordProps): ReactNode {
  const text = formatRecord(shadow);
  return (
    <View>
      <NumberText value={text} size={text.length > 4 ? size * 0.75 : size} />
    </View>
  );
}

interface RecentResultsProps {
  /** Newest first. They are drawn oldest first. */
  races: RunSummary[];
  maxCount: number;
}

export function RecentResults({
  races,
  maxCount,
}: RecentResultsProps): ReactNode {
  const {colors} = useTheme();
  const recentRaces = races.slice(0, maxCount).reverse();
  const outcomes = recentRaces.map(race => race.outcome).join(', ');
  return (
    <Row accessible gap={4} aria-label={`Recent results: ${outcomes}`}>
      {recentRaces.map(({id, outcome}) => {
        const isWin = outcome === 'win';
        const backgroundColor = isWin ? colors.winFill : colors.dangerFill;
        return (
          <View key={id} style={[styles.result, {backgroundColor}]}>
            <AppText variant="small" color="onFill" allowFontScaling={false}>
              {isWin ? 'W' : 'L'}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  result: {
    width: 21,
    height: 21,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
