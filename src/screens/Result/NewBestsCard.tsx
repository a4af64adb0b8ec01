import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Fill, Row} from '../../components/Row';
import {useRuns} from '../../contexts/useRuns';
import {useRepositoryState} from '../../contexts/useTaskState';
import {getNewBests} from '../../domain/analysis/personalBests';
import {formatRoundedDuration} from '../../domain/format';
import type {RunSummary} from '../../domain/models';

export function NewBestsCard({run}: {run: RunSummary}): ReactNode {
  const runs = useRuns();
  const isLoadingRuns = useRepositoryState(state => state.isLoadingRuns);
  const newBests = useMemo(() => getNewBests(runs, run), [runs, run]);
  if (isLoadingRuns || newBests.length === 0) {
    return null;
  }

  return (
    <Card accessible style={styles.card}>
      <Row>
        <Icon name="medal" size={34} color="medalIcon" />
        <Fill>
          <AppText variant="strong">
            {newBests.length === 1 ? 'New personal best' : 'New personal bests'}
          </AppText>
          <Row style={styles.bests}>
            {newBests.map(({distance, seconds}) => (
              <AppText
                key={distance.key}
                variant="caption"
                color="secondaryText">
                {`${distance.label} `}
                <AppText variant="captionStrong">
                  {formatRoundedDuration(seconds)}
                </AppText>
              </AppText>
            ))}
          </Row>
        </Fill>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 10},
  bests: {flexWrap: 'wrap'},
});
