import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {
  CHARACTER_PROFILES,
  CharacterAvatar,
} from '../../components/CharacterAvatar';
import {getRunMetrics} from '../../components/getRunMetrics';
import {SectionHeader} from '../../components/Headers';
import {Metric, MetricRow} from '../../components/Metric';
import {formatRecord, RecentResults} from '../../components/RaceRecord';
import {FinishedRouteMap} from '../../components/RouteMap';
import {Fill, Row} from '../../components/Row';
import type {LoadedRecord} from '../../contexts/useLoadedRecord';
import {useUnits} from '../../contexts/useSettings';
import {getBestRace} from '../../domain/analysis/shadowHistory';
import {formatDuration, UNKNOWN_TIME} from '../../domain/format';
import type {
  RunSummary,
  ShadowRecord,
  ShadowSummary,
} from '../../domain/models';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {layout} from '../../theme/layout';
import {TrendChart} from './TrendChart';

interface ShadowOverviewProps {
  shadow: ShadowSummary;
  loadedShadow: LoadedRecord<ShadowRecord>;
  races: RunSummary[];
}

function ProfileCard({
  shadow,
  races,
}: Omit<ShadowOverviewProps, 'loadedShadow'>): ReactNode {
  const units = useUnits();
  const navigation = useRootNavigation();
  const params = {shadowId: shadow.id};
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
      <Row gap={8} style={styles.actions}>
        <Button
          variant="tinted"
          label="Rename"
          onPress={() => navigation.navigate('RenameShadow', params)}
          style={styles.action}
        />
        <Button
          variant="tinted"
          label="Change character"
          onPress={() => navigation.navigate('ChangeCharacter', params)}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

function ShadowRoute({
  shadow,
  loadedShadow,
}: Omit<ShadowOverviewProps, 'races'>): ReactNode {
  const {status, record} = loadedShadow;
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

/** Everything above the list of races. */
export function ShadowOverview({
  shadow,
  loadedShadow,
  races,
}: ShadowOverviewProps): ReactNode {
  const bestRace = getBestRace(races, shadow);
  return (
    <View style={styles.overview}>
      <ProfileCard shadow={shadow} races={races} />
      <Row>
        <Card style={styles.statistic}>
          <Metric label="Won–lost" value={formatRecord(shadow)} size={26} />
        </Card>
        <Card style={styles.statistic}>
          <Metric
            label="Your best"
            value={bestRace ? formatDuration(bestRace.seconds) : UNKNOWN_TIME}
            size={26}
          />
        </Card>
      </Row>
      <ShadowRoute shadow={shadow} loadedShadow={loadedShadow} />
      <TrendChart races={races} />
      <SectionHeader title="Races" />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {gap: layout.gap},
  identity: {gap: 3},
  actions: {flexWrap: 'wrap', rowGap: 8},
  action: {flexGrow: 1, minHeight: layout.touchTarget},
  statistic: {flex: 1, paddingVertical: 10},
});
