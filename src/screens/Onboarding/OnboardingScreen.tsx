import {useState, type ReactNode} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {usePermissions} from '../../contexts/usePermissions';
import {useUpdateSettings} from '../../contexts/useSettings';
import {LocationStep, MapStep, NotificationStep} from './PermissionSteps';
import {WelcomeStep} from './WelcomeStep';

export function OnboardingScreen(): ReactNode {
  const {MapView} = useServices();
  const {blockedAccess} = usePermissions();
  const updateSettings = useUpdateSettings();
  const isBlocked = blockedAccess !== null && blockedAccess !== 'notRequested';
  // Null is the welcome page. It is skipped when a run could not be recorded.
  const [stepIndex, setStepIndex] = useState(isBlocked ? 0 : null);

  if (stepIndex === null) {
    return <WelcomeStep onContinue={() => setStepIndex(0)} />;
  }

  const steps = [LocationStep, NotificationStep, ...(MapView ? [MapStep] : [])];
  const Step = steps[stepIndex];
  return (
    <Step
      position={{stepIndex, stepCount: steps.length}}
      onContinue={() =>
        stepIndex + 1 < steps.length
          ? setStepIndex(stepIndex + 1)
          : updateSettings({hasCompletedOnboarding: true})
      }
    />
  );
}
