import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useCardSurface} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {NumberText} from '../../components/NumberText';
import {Fill} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {useGridItemStyle} from '../../components/useGridItemStyle';
import {useRuns} from '../../contexts/useRuns';
import {useToday} from '../../contexts/useToday';
import {
  getPersonalBests,
  type PersonalBest,
} from '../../domain/analysis/personalBests';
import {formatRoundedDuration, UNKNOWN_TIME} from '../../domain/format';
import {formatDay} from '../../domain/formatDate';
import {getRunDate} from '../../domain/localDate';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {layout} from '../../theme/layout';

function BestCard({distance, best}: PersonalBest): ReactNode {
  const navigation = useRootNavigation();
  const surface = useCardSurface();
  const gridItem = useGridItemStyle();
  const today = useToday();
  const timeText = best ? formatRoundedDuration(best.seconds) : UNKNOWN_TIME;
  const dayText = best ? formatDay(getRunDate(best.run), today) : 'Not run yet';

  const content = (
    <>
      <Icon
        name={best ? 'medal' : 'medal-outline'}
        size={32}
        color={best ? 'medalIcon' : 'secondaryText'}
      />
      <Fill>
        <AppText
          variant="label"
          color="secondaryText"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {distance.label}
        </AppText>
        <NumberText
          value={timeText}
          size={26}
          color={best ? 'text' : 'secondaryText'}
        />
        <AppText variant="caption" color="secondaryText">
          {dayText}
        </AppText>
      </Fill>
    </>
  );

  return best ? (
    <Touchable
      aria-label={`${distance.label}: ${timeText}, ${dayText}`}
      onPress={() => navigation.navigate('Result', {runId: best.run.id})}
      style={[surface, gridItem, styles.card]}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      aria-label={`${distance.label}: ${dayText}`}
      style={[surface, gridItem, styles.card]}>
      {content}
    </View>
  );
}

export function PersonalBests(): ReactNode {
  const runs = useRuns();
  const bests = useMemo(() => getPersonalBests(runs), [runs]);
  return (
    <View style={styles.grid}>
      {bests.map(personalBest => (
        <BestCard key={personalBest.distance.key} {...personalBest} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    paddingLeft: 10,
    paddingRight: 4,
  },
});
