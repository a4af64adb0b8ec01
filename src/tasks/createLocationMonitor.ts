import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';
import {MAX_ACCURACY_METERS} from '../domain/run/fixFilter';
import {WEAK_GPS_MS} from '../domain/run/getRunStatus';
import type {Fix} from '../domain/models';
import type {
  LocationAccess,
  LocationError,
  Services,
  Unsubscribe,
} from '../services/types';
import type {LocationMonitor, LocationState} from './types';

function isPreciseAccess(access: LocationAccess | null): boolean {
  return access === 'whileUsing' || access === 'always';
}

export function createLocationMonitor({
  location,
  permissions,
  lifecycle,
  clock,
}: Pick<
  Services,
  'location' | 'permissions' | 'lifecycle' | 'clock'
>): LocationMonitor {
  const store = createStore<LocationState>(() => ({
    locationAccess: null,
    notificationAccess: null,
    gpsSignal: 'searching',
  }));
  // Each entry is a new object, so that unsubscribing twice has no effect.
  const previews = new Set<object>();
  const fixSubscriptions = new Set<{onFix(fix: Fix): void}>();
  // Reads run in order, so that an older result cannot replace a newer one.
  const runInOrder = pLimit(1);
  let pendingReadCount = 0;
  let stopWatch: Unsubscribe | null = null;
  /** True from a permissionDenied error until the next fix or the watch's end. */
  let isWatchDenied = false;
  let cancelSignalTimeout: Unsubscribe | null = null;

  /** Zustand notifies on every `setState`, which would render Home per fix. */
  function setStateIfChanged<Key extends keyof LocationState>(
    key: Key,
    value: LocationState[Key],
  ): void {
    if (store.getState()[key] !== value) {
      store.setState({[key]: value});
    }
  }

  function resetGpsSignal(): void {
    cancelSignalTimeout?.();
    setStateIfChanged('gpsSignal', 'searching');
  }

  function updateGpsSignal(fix: Fix): void {
    // Core Location may deliver a cached fix of any age when a watch starts.
    const isStale = clock.getWallTimeMs() - fix.timestamp > WEAK_GPS_MS;
    if (isStale || fix.accuracy < 0) {
      return;
    }
    cancelSignalTimeout?.();
    cancelSignalTimeout = clock.startTimer(WEAK_GPS_MS, () =>
      setStateIfChanged('gpsSignal', 'weak'),
    );
    const isAccurate = fix.accuracy <= MAX_ACCURACY_METERS;
    setStateIfChanged('gpsSignal', isAccurate ? 'ready' : 'weak');
  }

  function handleFix(fix: Fix): void {
    isWatchDenied = false;
    updateGpsSignal(fix);
    fixSubscriptions.forEach(subscription => subscription.onFix(fix));
  }

  /** `positionUnavailable` is transient: the watch continues by itself. */
  function handleError(error: LocationError): void {
    if (error === 'permissionDenied') {
      isWatchDenied = true;
      readAccess();
    }
  }

  function isWatchNeeded(): boolean {
    const {locationAccess} = store.getState();
    if (fixSubscriptions.size > 0) {
      // Imprecise fixes add no distance, but the watch keeps the process alive.
      return isPreciseAccess(locationAccess) || locationAccess === 'imprecise';
    }
    return (
      previews.size > 0 &&
      lifecycle.isInForeground() &&
      isPreciseAccess(locationAccess)
    );
  }

  function endWatch(): void {
    stopWatch?.();
    stopWatch = null;
    isWatchDenied = false;
    resetGpsSignal();
  }

  function updateWatch(): void {
    if (!isWatchNeeded()) {
      endWatch();
    } else if (stopWatch === null && pendingReadCount === 0) {
      // During a read the stored access may be out of date, and a watch that
      // starts without permission shows the system prompt.
      stopWatch = location.startWatch(handleFix, handleError);
    }
  }

  /** A failed read keeps the last known value, so that a run keeps its watch. */
  async function readAccess(): Promise<void> {
    pendingReadCount += 1;
    await runInOrder(async () => {
      const previous = store.getState();
      const [locationAccess, notificationAccess] = await Promise.all([
        permissions.getLocationAccess().catch(() => previous.locationAccess),
        permissions
          .getNotificationAccess()
          .catch(() => previous.notificationAccess),
      ]);
      setStateIfChanged('locationAccess', locationAccess ?? 'notRequested');
      setStateIfChanged(
        'notificationAccess',
        notificationAccess ?? 'notRequested',
      );
    });
    pendingReadCount -= 1;
    updateWatch();
  }

  function refreshAccess(): Promise<void> {
    // A denied watch restarts here and not in `handleError`, where a watch that
    // is denied while the access reads as granted would restart indefinitely.
    if (isWatchDenied) {
      endWatch();
    }
    return readAccess();
  }

  function addWatchConsumer<Consumer>(
    consumers: Set<Consumer>,
    consumer: Consumer,
  ): Unsubscribe {
    consumers.add(consumer);
    updateWatch();
    return () => {
      consumers.delete(consumer);
      updateWatch();
    };
  }

  const unsubscribeFromLifecycle = lifecycle.subscribe(isInForeground => {
    if (isInForeground) {
      refreshAccess();
    } else {
      updateWatch();
    }
  });
  refreshAccess();

  return {
    store,
    refreshAccess,
    startSignalPreview: () => addWatchConsumer(previews, {}),
    subscribeToFixes: onFix => addWatchConsumer(fixSubscriptions, {onFix}),
    dispose() {
      unsubscribeFromLifecycle();
      previews.clear();
      fixSubscriptions.clear();
      endWatch();
    },
  };
}
