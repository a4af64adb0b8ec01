import type {RunPlan, Settings} from './models';

export const SHADOW_DELAY_OPTIONS_SECONDS = [0, 5, 10] as const;

export const DEFAULT_SETTINGS: Settings = {
  units: 'km',
  voiceOn: true,
  spokenSplitsOn: true,
  maxVolume: 1,
  autoPause: true,
  streetMapOn: true,
  selectedShadowId: null,
  shadowDelaySeconds: 5,
  lastEndMode: 'manual',
  lastTargetSeconds: 1800,
  lastTargetMeters: 5000,
  hasCompletedOnboarding: false,
  hasDismissedBackgroundWarning: false,
};

export function createRunPlan(settings: Settings): RunPlan {
  const endMode = settings.lastEndMode;
  return {
    endMode,
    targetSeconds: endMode === 'time' ? settings.lastTargetSeconds : null,
    targetMeters: endMode === 'distance' ? settings.lastTargetMeters : null,
    shadowId: settings.selectedShadowId,
    shadowDelaySeconds: settings.shadowDelaySeconds,
    autoPause: settings.autoPause,
  };
}

/** The settings that repeat the Shadow, head start and target of `plan`. */
export function getRematchSettings(plan: RunPlan): Partial<Settings> {
  const {targetSeconds, targetMeters} = plan;
  return {
    selectedShadowId: plan.shadowId,
    shadowDelaySeconds: plan.shadowDelaySeconds,
    lastEndMode: plan.endMode,
    ...(targetSeconds !== null && {lastTargetSeconds: targetSeconds}),
    ...(targetMeters !== null && {lastTargetMeters: targetMeters}),
  };
}
