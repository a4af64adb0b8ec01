import {DATA_SCENARIOS} from './dataScenarios';
import {HISTORY_SCENARIOS} from './historyScenarios';
import {RUN_SCENARIOS} from './runScenarios';
import {SETUP_SCENARIOS} from './setupScenarios';
import {SHADOW_SCENARIOS} from './shadowScenarios';

export const SCENARIOS = [
  ...SETUP_SCENARIOS,
  ...RUN_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SHADOW_SCENARIOS,
  ...DATA_SCENARIOS,
];
