import type {ReactNode} from 'react';
import {AsyncButton} from '../../components/AsyncButton';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/ListRows';
import {LocationBlockedCard} from '../../components/LocationBlockedCard';
import {ScrollScreen} from '../../components/Screen';
import {StreetMapRow} from '../../components/StreetMapRow';
import {usePermissions} from '../../contexts/usePermissions';
import {useLocationState} from '../../contexts/useTaskState';
import {SetupStep, StepIndicator, type StepPosition} from './SetupStep';

export interface StepProps {
  position: StepPosition;
  onContinue(): void;
}

/** One step, because iOS grants background access only after basic access. */
export function LocationStep({position, onContinue}: StepProps): ReactNode {
  const {access, blockedAccess, requestLocation, requestBackgroundLocation} =
    usePermissions();

  if (blockedAccess === 'notRequested') {
    return (
      <SetupStep
        position={position}
        illustration="location"
        title="Measure every metre"
        message="Yesterpace uses your precise location to record distance and pace, and to know how close your Shadow is."
        footer={<AsyncButton label="Continue" onPress={requestLocation} />}
      />
    );
  }
  if (blockedAccess) {
    return (
      <ScrollScreen
        header={<StepIndicator {...position} />}
        footer={<Button variant="text" label="Not now" onPress={onContinue} />}>
        <LocationBlockedCard access={blockedAccess} />
      </ScrollScreen>
    );
  }
  return (
    <SetupStep
      position={position}
      illustration="lockedPhone"
      title="Run with it in your pocket"
      message={
        access === 'always'
          ? 'Recording and signals continue while the screen is locked. GPS stops when your run ends.'
          : 'With location set to Always, recording and signals continue while the screen is locked. GPS stops when your run ends.'
      }
      footer={
        <AsyncButton
          label="Continue"
          onPress={() => requestBackgroundLocation().then(onContinue)}
        />
      }
    />
  );
}

export function NotificationStep({position, onContinue}: StepProps): ReactNode {
  const {requestNotifications, openSettings} = usePermissions();
  const access = useLocationState(state => state.notificationAccess);

  if (access === 'refused') {
    return (
      <SetupStep
        position={position}
        illustration="lockScreen"
        title="Notifications are off"
        message="Runs still record and you still hear your Shadow. Your lead shows on the lock screen as long as Live Activities are on."
        footer={
          <>
            <Button
              variant="text"
              label="Open Settings"
              onPress={openSettings}
            />
            <Button label="Continue" onPress={onContinue} />
          </>
        }
      />
    );
  }
  return (
    <SetupStep
      position={position}
      illustration="lockScreen"
      title="See your lead at a glance"
      message="Allow notifications so that time, distance and gap can always show on your lock screen. You only get them during a run."
      footer={
        <AsyncButton
          label="Continue"
          onPress={async () => {
            if ((await requestNotifications()) !== 'refused') {
              onContinue();
            }
          }}
        />
      }
    />
  );
}

export function MapStep({position, onContinue}: StepProps): ReactNode {
  return (
    <SetupStep
      position={position}
      illustration="map"
      title="Streets or just the line?"
      message="Street map tiles come from Google, which sees the area you view and some device data. With them off, the app stays offline."
      footer={<Button label="Continue" onPress={onContinue} />}>
      <ListGroup>
        <StreetMapRow />
      </ListGroup>
    </SetupStep>
  );
}
