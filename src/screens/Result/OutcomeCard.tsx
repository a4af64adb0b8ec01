import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Gradient} from '../../components/Gradient';
import {Icon, type IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {Fill, Row} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import type {Outcome} from '../../domain/models';
import type {ColorName} from '../../theme/colors';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';
import type {OutcomeText} from './outcomeText';

interface OutcomeStyle {
  icon: IconName;
  badge: ColorName;
  from: ColorName;
  to: ColorName;
}

const OUTCOME_STYLES: Record<Outcome, OutcomeStyle> = {
  win: {icon: 'trophy', badge: 'medal', from: 'heroHighlight', to: 'hero'},
  free: {icon: 'run-fast', badge: 'band30', from: 'heroHighlight', to: 'hero'},
  loss: {
    icon: 'ghost',
    badge: 'heroShadow',
    from: 'lossHeroHighlight',
    to: 'lossHero',
  },
};

/** Prevents a line break between a number and its unit. */
function insertNoBreakSpaces(text: string): string {
  return text.replace(/(\d) (km|mi|m|s)\b/g, '$1\u00a0$2');
}

interface OutcomeCardProps {
  outcome: Outcome;
  text: OutcomeText;
  isAnimated: boolean;
  /** Omitted when there is no Shadow to race. */
  onRaceAgain?(): void;
}

export function OutcomeCard({
  outcome,
  text,
  isAnimated,
  onRaceAgain,
}: OutcomeCardProps): ReactNode {
  const {colors} = useTheme();
  const {icon, badge, from, to} = OUTCOME_STYLES[outcome];
  const entryProgress = useSharedValue(isAnimated ? 0 : 1);
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: entryProgress.get()},
      {rotate: `${(entryProgress.get() - 1) * 40}deg`},
    ],
  }));
  const textStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, entryProgress.get()),
    transform: [{translateX: (1 - entryProgress.get()) * 16}],
  }));

  useEffect(() => {
    entryProgress.set(
      withDelay(200, withSpring(1, {duration: 600, dampingRatio: 0.6})),
    );
  }, [entryProgress]);

  return (
    <Card>
      <Gradient from={from} to={to} borderRadius={layout.cardRadius} />
      <Row accessible gap={16}>
        <Animated.View style={badgeStyle}>
          <IconBadge icon={icon} size={64} color={to} fill={badge} />
        </Animated.View>
        <Fill>
          <Animated.View style={textStyle}>
            <AppText
              role="heading"
              variant="title"
              color="onHero"
              style={styles.title}>
              {text.title}
            </AppText>
            <AppText variant="strong" color="onHero">
              {insertNoBreakSpaces(text.subtitle)}
            </AppText>
            {text.details.map(detail => (
              <AppText key={detail} variant="captionStrong" color="band30">
                {insertNoBreakSpaces(detail)}
              </AppText>
            ))}
          </Animated.View>
        </Fill>
      </Row>
      {onRaceAgain && (
        <Touchable
          aria-label="Race again"
          onPress={onRaceAgain}
          style={[styles.rematch, {borderColor: colors.heroTrack}]}>
          <Icon name="flag-checkered" size={20} color="onHero" />
          <AppText variant="strong" color="onHero">
            Race again
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {fontSize: 31, lineHeight: 37},
  rematch: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: layout.touchTarget + 2,
    marginBottom: -layout.cardPadding,
    borderTopWidth: 1,
  },
});
