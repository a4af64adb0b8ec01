import type {VoiceTrigger} from '../cues';

const LINE_INTERVAL_MS = 20_000;
const NEAR_30_METERS = 30;
const NEAR_10_METERS = 10;
const NEAR_REARM_METERS = 10;
const AHEAD_METERS = 100;
const AHEAD_REARM_METERS = 70;
const HALFWAY_FRACTION = 0.5;

export interface VoiceInput {
  gapMeters: number;
  /** Progress towards the target or the Shadow's distance, 0 to 1. */
  progressFraction: number;
  isShadowBeaten: boolean;
}

interface TriggerRule {
  trigger: VoiceTrigger;
  /** An armed trigger fires once when this holds, and is then disarmed. */
  shouldFire(input: VoiceInput): boolean;
  shouldArm(input: VoiceInput): boolean;
}

function createNearRule(trigger: VoiceTrigger, meters: number): TriggerRule {
  return {
    trigger,
    shouldFire: input => input.gapMeters <= meters && !input.isShadowBeaten,
    shouldArm: input => input.gapMeters >= meters + NEAR_REARM_METERS,
  };
}

/** When several fire at once, the first is spoken. */
const TRIGGER_RULES: readonly TriggerRule[] = [
  createNearRule('near10', NEAR_10_METERS),
  createNearRule('near30', NEAR_30_METERS),
  {
    trigger: 'halfway',
    shouldFire: input => input.progressFraction >= HALFWAY_FRACTION,
    shouldArm: input => input.progressFraction < HALFWAY_FRACTION,
  },
  {
    trigger: 'ahead100',
    shouldFire: input => input.gapMeters >= AHEAD_METERS,
    shouldArm: input => input.gapMeters < AHEAD_REARM_METERS,
  },
];

export interface VoiceState {
  armedTriggers: readonly VoiceTrigger[];
  lastLineTimeMs: number | null;
}

/** Nothing is armed, so a restored run does not repeat a passed trigger. */
export const INITIAL_VOICE_STATE: VoiceState = {
  armedTriggers: [],
  lastLineTimeMs: null,
};

/** A trigger that the 20 s limit blocks is disarmed without being spoken. */
export function updateVoice(
  voice: VoiceState,
  input: VoiceInput,
  nowMs: number,
): {voice: VoiceState; dueTrigger: VoiceTrigger | null} {
  const armedRules = TRIGGER_RULES.filter(rule =>
    voice.armedTriggers.includes(rule.trigger),
  );
  const firedRule = armedRules.find(rule => rule.shouldFire(input));
  const armedTriggers = TRIGGER_RULES.filter(rule =>
    armedRules.includes(rule) ? !rule.shouldFire(input) : rule.shouldArm(input),
  ).map(rule => rule.trigger);
  const elapsedMs = nowMs - (voice.lastLineTimeMs ?? -Infinity);
  if (firedRule && elapsedMs >= LINE_INTERVAL_MS) {
    const dueTrigger = firedRule.trigger;
    return {voice: {armedTriggers, lastLineTimeMs: nowMs}, dueTrigger};
  }
  return {voice: {...voice, armedTriggers}, dueTrigger: null};
}
