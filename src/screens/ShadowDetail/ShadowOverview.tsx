import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card, Divider} from '../../components/Card';
import {
  CHARACTER_PROFILES,
  CharacterAvatar,
} from '../../components/CharacterAvatar';
import {SectionHeader} from '../../components/Headers';
import {ActionRow, ListGroup} from '../../components/ListRows';
import {getRunMetrics, Metric, MetricRow} from '../../components/Metric';
import {RecentResults} from '../../components/RaceRecord';
import {FinishedRouteMap} from '../../components/RouteMap';
import {Fill, Row} from '../../components/Row';
import {useDeletion} from '../../contexts/useDeletion';
import {useUnits} from '../../contexts/useSettings';
import {useShadowRecord} from '../../contexts/useShadows';
import {getBestRace} from '../../domain/analysis/shadowHistory';
import {formatDuration, UNKNOWN_TIME} from '../../domain/format';
import type {RunSummary, ShadowSummary} from '../../domain/models';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {layout} from '../../theme/layout';
import {TrendChart} from './TrendChart';

interface ShadowOverviewProps {
  shadow: ShadowSummary;
  races: RunSummary[];
}

function ProfileCard({shadow, races}: ShadowOverviewProps): ReactNode {
  const units = useUnits();
  const {name, tagline} = CHARACTER_PROFILES[shadow.character];
  return (
    <Card>
      <Row gap={14}>
        <CharacterAvatar character={shadow.character} size={68} />
        <Fill style={styles.identity}>
          <AppText role="heading" variant="heading">
            {shadow.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {`${name} · ${tagline}`}
          </AppText>
          {races.length > 0 && <RecentResults races={races} maxCount={8} />}
        </Fill>
      </Row>
      <Divider />
      <MetricRow
        size={30}
        metrics={getRunMetrics(shadow.totalMeters, shadow.totalSeconds, units)}
      />
    </Card>
  );
}

function ShadowRoute({shadow}: {shadow: ShadowSummary}): ReactNode {
  const {status, record} = useShadowRecord(shadow.id);
  if (status === 'unreadable') {
    return (
      <Banner
        tone="warning"
        icon="file-alert"
        title="This Shadow’s recording couldn’t be read"
        message="It can’t be raced. Create it again from its run."
      />
    );
  }
  if (shadow.sourceRunId === null) {
    return (
      <Banner
        tone="info"
        icon="metronome"
        title="Steady pace"
        message="It holds one speed from start to finish."
      />
    );
  }
  return (
    shadow.thumbnail !== null && <FinishedRouteMap samples={record?.track} />
  );
}

function ShadowActions({shadow}: {shadow: ShadowSummary}): ReactNode {
  const navigation = useRootNavigation();
  const {deleteShadow} = useDeletion();
  const params = {shadowId: shadow.id};

  async function deleteAndClose(): Promise<void> {
    if (await deleteShadow(shadow)) {
      navigation.goBack();
    }
  }

  return (
    <ListGroup>
      <ActionRow
        icon="pencil"
        title="Rename"
        onPress={() => navigation.navigate('RenameShadow', params)}
      />
      <ActionRow
        icon="account-voice"
        title="Change character"
        onPress={() => navigation.navigate('ChangeCharacter', params)}
      />
      <ActionRow
        isDestructive
        icon="trash-can"
        title="Delete Shadow"
        onPress={deleteAndClose}
      />
    </ListGroup>
  );
}

/** Everything above the list of races. */
export function ShadowOverview({
  shadow,
  races,
}: ShadowOverviewProps): ReactNode {
  const bestRace = getBestRace(races, shadow);
  return (
    <View style={styles.overview}>
      <ProfileCard shadow={shadow} races={races} />
      <Row>
        <Card style={styles.statistic}>
          <Metric
            label="Won–lost"
            value={`${shadow.wins}–${shadow.losses}`}
            size={26}
          />
        </Card>
        <Card style={styles.statistic}>
          <Metric
            label="Your best"
            value={bestRace ? formatDuration(bestRace.seconds) : UNKNOWN_TIME}
            size={26}
          />
        </Card>
      </Row>
      <ShadowRoute shadow={shadow} />
      <TrendChart races={races} />
      <ShadowActions shadow={shadow} />
      <SectionHeader title="Races" />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {gap: layout.gap},
  identity: {gap: 3},
  statistic: {flex: 1, paddingVertical: 10},
});
