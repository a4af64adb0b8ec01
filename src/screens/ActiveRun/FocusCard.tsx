import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {NumberText} from '../../components/NumberText';
import {Fill, Row} from '../../components/Row';
import {useIsCompactWindow} from '../../components/screenLayout';
import {useUnits} from '../../contexts/useSettings';
import {formatDistance, formatSigned} from '../../domain/format';
import {getGapBand, type GapBand} from '../../domain/progressPayload';
import {
  isTimeAdvancing,
  type RaceStatus,
  type RunStatus,
} from '../../domain/runStatus';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {getGapCaption} from './gapCaption';
import {GapLane} from './GapLane';
import {TargetBar} from './TargetBar';

const BAND_COLORS: Record<GapBand, ColorName> = {
  far: 'onHero',
  near30: 'band30',
  near20: 'band20',
  near10: 'band10',
};

interface GapProps {
  race: RaceStatus;
  isPaused: boolean;
  size: number;
}

function Gap({race, isPaused, size}: GapProps): ReactNode {
  const gapText = formatSigned(race.gapMeters);
  const {title, detail} = getGapCaption(race, isPaused);
  const band = race.headStartRemainingSeconds > 0 ? 'far' : getGapBand(race);
  return (
    <>
      <Row
        accessible
        aria-label={`Gap ${gapText} m, ${title}, ${detail}`}
        gap={8}>
        <Fill>
          <NumberText
            value={gapText}
            unit="m"
            size={gapText.length > 4 ? size * 0.82 : size}
            color={BAND_COLORS[band]}
            unitColor="onHeroSecondary"
          />
        </Fill>
        <View style={styles.caption}>
          <AppText variant="strong" color="onHero" maxFontSizeMultiplier={1.15}>
            {title}
          </AppText>
          <AppText color="onHeroSecondary" maxFontSizeMultiplier={1.15}>
            {detail}
          </AppText>
        </View>
      </Row>
      <GapLane gapMeters={race.gapMeters} band={band} />
    </>
  );
}

function Distance({meters, size}: {meters: number; size: number}): ReactNode {
  const units = useUnits();
  const distanceText = formatDistance(meters, units);
  return (
    <View
      accessible
      aria-label={`Distance ${distanceText} ${units}`}
      style={styles.distance}>
      <NumberText
        value={distanceText}
        unit={units}
        size={size}
        color="band30"
        unitColor="onHeroSecondary"
      />
      <AppText variant="label" color="onHeroSecondary">
        Distance
      </AppText>
    </View>
  );
}

/** The navy card: the gap in a race, the distance in a free run. */
export function FocusCard({status}: {status: RunStatus}): ReactNode {
  const {colors} = useTheme();
  const size = useIsCompactWindow() ? 56 : 72;
  return (
    <Card style={[styles.card, {backgroundColor: colors.hero}]}>
      {status.race ? (
        <Gap
          race={status.race}
          isPaused={!isTimeAdvancing(status.phase)}
          size={size}
        />
      ) : (
        <Distance meters={status.distanceMeters} size={size} />
      )}
      {status.progress && (
        <View style={styles.target}>
          <TargetBar progress={status.progress} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 8, paddingBottom: 14, paddingHorizontal: 18, gap: 2},
  caption: {alignItems: 'flex-end', paddingTop: 10},
  distance: {alignItems: 'center', paddingBottom: 4},
  target: {marginTop: 10},
});
