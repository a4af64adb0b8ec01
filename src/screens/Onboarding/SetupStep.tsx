import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import type {IllustrationName} from '../../components/illustrations/SpotIllustration';
import {Row} from '../../components/Row';
import {ScrollScreen} from '../../components/Screen';
import {useTheme} from '../../theme/useTheme';

export interface StepPosition {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({stepIndex, stepCount}: StepPosition): ReactNode {
  const {colors} = useTheme();
  return (
    <Row
      accessible
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      gap={6}
      style={styles.indicator}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor:
                index <= stepIndex ? colors.primary : colors.track,
            },
          ]}
        />
      ))}
    </Row>
  );
}

interface SetupStepProps extends PropsWithChildren {
  position: StepPosition;
  illustration: IllustrationName;
  title: string;
  message: string;
  footer: ReactNode;
}

/** Gives the reason for one permission or choice, before its prompt. */
export function SetupStep({
  position,
  footer,
  ...content
}: SetupStepProps): ReactNode {
  return (
    <ScrollScreen header={<StepIndicator {...position} />} footer={footer}>
      <EmptyState {...content} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  indicator: {justifyContent: 'center', paddingVertical: 20},
  segment: {width: 36, height: 5, borderRadius: 3},
});
