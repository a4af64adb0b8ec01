import type {BannerProps} from '../../components/Banner';
import type {BlockedAccess} from '../../contexts/usePermissions';
import type {ActiveRun} from '../../tasks/types';

export interface Notice extends Pick<
  BannerProps,
  'tone' | 'icon' | 'title' | 'message'
> {
  opensSettings?: boolean;
}

/** The most important notice for the state of the run, or null. */
export function getNotice(
  {status, hasWriteFailed}: ActiveRun,
  blockedAccess: BlockedAccess | null,
): Notice | null {
  const isRace = status.race !== null;
  if (blockedAccess) {
    return {
      tone: 'warning',
      icon: 'map-marker-off',
      title:
        blockedAccess === 'imprecise'
          ? 'Precise Location is off'
          : 'Location is off',
      message: 'Tap to open Settings and keep recording.',
      opensSettings: true,
    };
  }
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
      title: 'Weak GPS – keep going',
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
        ? 'This stop doesn’t count. Your Shadow waits.'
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
      title: 'Couldn’t save, still recording',
      message: 'Keep Yesterpace open. It will try again.',
    };
  }
  return null;
}
