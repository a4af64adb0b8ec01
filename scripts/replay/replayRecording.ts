import {replayFixes} from './replayFixes';
import type {EndMode, Fix, RunPlan} from '../../src/domain/models';
import type {Recording} from './parseRecording';
import type {ReplayedRun} from './replayFixes';

function getFirstTimestamp(fixes: readonly Fix[]): number {
  return fixes.find(fix => !Number.isNaN(fix.timestamp))?.timestamp ?? 0;
}

function getEndMode({targetSeconds, targetMeters}: Recording): EndMode {
  if (targetSeconds !== null) {
    return 'time';
  }
  return targetMeters === null ? 'manual' : 'distance';
}

function requireRun(run: ReplayedRun | null, field: string): ReplayedRun {
  if (!run) {
    throw new Error(`${field}: No fix was accepted, so no run started`);
  }
  return run;
}

export function replayRecording(recording: Recording): ReplayedRun {
  const {fixes, shadowFixes, targetSeconds, targetMeters} = recording;
  const freeRunPlan: RunPlan = {
    endMode: 'manual',
    targetSeconds: null,
    targetMeters: null,
    shadowId: null,
    shadowDelaySeconds: recording.shadowDelaySeconds,
    autoPause: recording.autoPause,
  };
  const shadowRun =
    shadowFixes.length > 0
      ? requireRun(
          replayFixes(
            {plan: freeRunPlan, shadowTrack: null},
            getFirstTimestamp(shadowFixes),
            shadowFixes,
          ),
          'shadowFixes',
        )
      : null;
  const endMode = getEndMode(recording);
  const run = replayFixes(
    {
      plan: {...freeRunPlan, endMode, targetSeconds, targetMeters},
      shadowTrack: shadowRun && shadowRun.samples,
    },
    recording.startTimestamp ?? getFirstTimestamp(fixes),
    fixes,
  );
  return requireRun(run, 'fixes');
}
