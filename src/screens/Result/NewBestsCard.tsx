import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Metric} from '../../components/Metric';
import {Fill, Row} from '../../components/Row';
import {useIsCompactWindow} from '../../components/screenLayout';
import {useRuns} from '../../contexts/useRuns';
import {useRepositoryState} from '../../contexts/useTaskState';
import {getNewBests} from '../../domain/analysis/personalBests';
import {formatRoundedDuration} from '../../domain/format';
import type {RunSummary} from '../../domain/models';

export function NewBestsCard({run}: {run: RunSummary}): ReactNode {
  const isCompact = useIsCompactWindow();
  const runs = useRuns();
  const isLoadingRuns = useRepositoryState(state => state.isLoadingRuns);
  const newBests = useMemo(() => getNewBests(runs, run), [runs, run]);
  if (isLoadingRuns || newBests.length === 0) {
    return null;
  }

  const [{distance, seconds}] = newBests;
  const medal = <Icon name="medal" size={30} color="medalIcon" />;
  if (newBests.length === 1) {
    return (
      <Card accessible style={styles.card}>
        <Row gap={10}>
          {medal}
          <Fill>
            <AppText variant="strong">New personal best</AppText>
          </Fill>
          <View>
            <Metric
              label={distance.label}
              value={formatRoundedDuration(seconds)}
              size={22}
            />
          </View>
        </Row>
      </Card>
    );
  }
  const fillsTwoColumns = newBests.length === 2 || newBests.length === 4;
  const columnCount = isCompact || fillsTwoColumns ? 2 : 3;
  return (
    <Card accessible style={styles.card}>
      <Row gap={10}>
        {medal}
        <AppText variant="strong">New personal bests</AppText>
      </Row>
      <Row gap={0} style={styles.bests}>
        {newBests.map(best => (
          <View
            key={best.distance.key}
            style={{width: `${Math.floor(100 / columnCount)}%`}}>
            <Metric
              label={best.distance.label}
              value={formatRoundedDuration(best.seconds)}
              size={22}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 10, gap: 6},
  bests: {flexWrap: 'wrap', rowGap: 8},
});
