import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import type {RunSummary} from '../../domain/models';
import {
  getShadowIneligibility,
  MIN_SHADOW_METERS,
  MIN_SHADOW_SECONDS,
} from '../../domain/shadows';
import {useRootNavigation} from '../../navigation/useRootNavigation';

const INELIGIBILITY_REASONS = {
  distance: `Run at least ${MIN_SHADOW_METERS} m`,
  duration: `Run for at least ${MIN_SHADOW_SECONDS} s`,
};

interface CreateShadowButtonProps {
  run: RunSummary;
  isPrimary: boolean;
  isUnreadable: boolean;
}

export function CreateShadowButton({
  run,
  isPrimary,
  isUnreadable,
}: CreateShadowButtonProps): ReactNode {
  const navigation = useRootNavigation();
  const ineligibility = getShadowIneligibility(run);
  const minimumReason = ineligibility && INELIGIBILITY_REASONS[ineligibility];
  const reason = isUnreadable
    ? 'This run’s recording can’t be read'
    : minimumReason;
  return (
    <>
      {reason && (
        <AppText variant="captionStrong" color="secondaryText" align="center">
          {reason}
        </AppText>
      )}
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label="Create Shadow from this run"
        isDisabled={reason !== null}
        onPress={() => navigation.navigate('CreateShadow', {runId: run.id})}
      />
    </>
  );
}
