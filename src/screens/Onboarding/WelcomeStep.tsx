import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Gradient} from '../../components/Gradient';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {RaceIllustration} from '../../components/illustrations/RaceIllustration';
import {Fill, Row} from '../../components/Row';
import {ScrollScreen} from '../../components/Screen';
import {layout} from '../../theme/layout';

const MIN_HERO_HEIGHT = 180;
const HEIGHT_WITHOUT_HERO = 590;

const STEPS: {icon: IconName; title: string; detail: string}[] = [
  {
    icon: 'map-marker-path',
    title: 'Record a run',
    detail: 'Any route, any pace.',
  },
  {
    icon: 'ghost',
    title: 'Turn it into a Shadow',
    detail: 'Give it a name and a voice.',
  },
  {
    icon: 'flag-checkered',
    title: 'Race it',
    detail: 'Hear it close in. Don’t let it pass.',
  },
];

export function WelcomeStep({onContinue}: {onContinue(): void}): ReactNode {
  const heroHeight = Math.max(
    MIN_HERO_HEIGHT,
    useWindowDimensions().height - HEIGHT_WITHOUT_HERO,
  );
  return (
    <ScrollScreen
      footer={
        <>
          <AppText variant="caption" color="secondaryText" align="center">
            No account. Your runs stay on this iPhone.
          </AppText>
          <Button label="Get started" onPress={onContinue} />
        </>
      }>
      <View aria-hidden style={[styles.hero, {height: heroHeight}]}>
        <Gradient from="heroHighlight" to="hero" />
        <View>
          <RaceIllustration height={heroHeight} />
        </View>
      </View>
      <View style={styles.headline}>
        <AppText variant="label" color="runner">
          Yesterpace
        </AppText>
        <AppText role="heading" variant="title">
          {'Outrun the runner\nyou were yesterday'}
        </AppText>
      </View>
      {STEPS.map(({icon, title, detail}) => (
        <Row key={title} accessible gap={16} style={styles.step}>
          <IconBadge icon={icon} fill="card" />
          <Fill>
            <AppText variant="strong">{title}</AppText>
            <AppText color="secondaryText">{detail}</AppText>
          </Fill>
        </Row>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: {marginTop: 4, borderRadius: layout.cardRadius, overflow: 'hidden'},
  headline: {gap: 4, marginTop: 8},
  step: {paddingTop: 4},
});
