import type {ReactNode} from 'react';
import {Banner, type BannerProps} from '../../components/Banner';
import {Button} from '../../components/Button';
import {usePermissions} from '../../contexts/usePermissions';
import type {ActiveRun} from '../../tasks/types';

/** The most important notice for the state of `run`, or null. */
function getNotice({status, hasWriteFailed}: ActiveRun): BannerProps | null {
  const isRace = status.race !== null;
  if (status.phase === 'waitingForGps') {
    return {
      tone: 'info',
      icon: 'crosshairs',
      title: 'Waiting for GPS',
      message: 'The clock starts when your position is found.',
    };
  }
  if (status.phase === 'paused') {
    return {
      tone: 'info',
      icon: 'pause-circle',
      title: 'Paused',
      message: isRace
        ? 'Your Shadow waits until you resume.'
        : 'Nothing is recorded until you resume.',
    };
  }
  if (status.isGpsWeak) {
    return {
      tone: 'warning',
      icon: 'crosshairs-question',
      title: 'Keep running',
      message: isRace
        ? 'You can’t lose while the signal is gone.'
        : 'Distance catches up when GPS returns.',
    };
  }
  if (status.phase === 'autoPaused') {
    return {
      tone: 'info',
      icon: 'motion-pause',
      title: 'Auto-paused',
      message: isRace
        ? 'Your Shadow waits until you move.'
        : 'The run resumes when you move.',
    };
  }
  if (status.phase === 'stopped' && isRace) {
    return {
      tone: 'success',
      icon: 'shield-check',
      title: 'It’s safe to wait',
      message: 'You can’t lose while you stand still.',
    };
  }
  if (hasWriteFailed) {
    return {
      tone: 'warning',
      icon: 'content-save-alert',
      title: 'Still recording, but not saved',
      message: 'Keep Yesterpace open. It will try again.',
    };
  }
  return null;
}

export function RunNotice({run}: {run: ActiveRun}): ReactNode {
  const {blockedAccess, openSettings} = usePermissions();
  if (blockedAccess) {
    return (
      <Banner
        isAnnounced
        tone="warning"
        icon="map-marker-off"
        title={
          blockedAccess === 'imprecise'
            ? 'Precise Location is off'
            : 'Location is off'
        }
        message="No distance is recorded."
        trailing={
          <Button variant="text" label="Settings" onPress={openSettings} />
        }
      />
    );
  }
  const notice = getNotice(run);
  return notice && <Banner isAnnounced {...notice} />;
}
