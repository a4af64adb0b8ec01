import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Divider} from '../../components/Card';
import {
  CHARACTER_PROFILES,
  CharacterAvatar,
} from '../../components/CharacterAvatar';
import {getRunMetrics} from '../../components/getRunMetrics';
import {MetricRow} from '../../components/Metric';
import {RaceRecord, RecentResults} from '../../components/RaceRecord';
import {RouteThumbnail} from '../../components/RouteThumbnail';
import {Fill, Row} from '../../components/Row';
import {describeShadow} from '../../components/ShadowIdentityRow';
import {SwipeableCard} from '../../components/SwipeableCard';
import {useDeletion} from '../../contexts/useDeletion';
import {useUnits} from '../../contexts/useSettings';
import type {RunSummary, ShadowSummary} from '../../domain/models';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {layout} from '../../theme/layout';

interface ShadowCardProps {
  shadow: ShadowSummary;
  races: RunSummary[] | undefined;
}

export const ShadowCard = memo(function MemoizedShadowCard({
  shadow,
  races,
}: ShadowCardProps): ReactNode {
  const navigation = useRootNavigation();
  const {deleteShadow} = useDeletion();
  const units = useUnits();
  const characterName = CHARACTER_PROFILES[shadow.character].name;
  const isUnraced = shadow.wins + shadow.losses === 0;

  return (
    <SwipeableCard
      label={describeShadow(shadow, units)}
      onPress={() => navigation.navigate('ShadowDetail', {shadowId: shadow.id})}
      onDelete={() => deleteShadow(shadow)}>
      <View style={styles.content}>
        <Row>
          <CharacterAvatar character={shadow.character} />
          <Fill style={styles.identity}>
            <AppText variant="subheading" numberOfLines={2}>
              {shadow.name}
            </AppText>
            <Row gap={8} style={styles.wrap}>
              <AppText
                variant="caption"
                color="secondaryText"
                style={styles.character}>
                {isUnraced ? `${characterName} · Not raced yet` : characterName}
              </AppText>
              {races && <RecentResults races={races} maxCount={4} />}
            </Row>
          </Fill>
          <RaceRecord shadow={shadow} size={28} />
        </Row>
        <Divider />
        <Row gap={6}>
          <RouteThumbnail
            thumbnail={shadow.thumbnail}
            icon={shadow.sourceRunId === null ? 'metronome' : 'run'}
          />
          <Fill>
            <MetricRow
              size={23}
              metrics={getRunMetrics(
                shadow.totalMeters,
                shadow.totalSeconds,
                units,
              )}
            />
          </Fill>
        </Row>
      </View>
    </SwipeableCard>
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 14,
    gap: layout.gap,
  },
  identity: {gap: 2},
  character: {flexShrink: 1},
  wrap: {flexWrap: 'wrap'},
});
