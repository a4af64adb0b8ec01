import {parseArgs} from 'node:util';
import {
  ACCURACY_CASES,
  isWithinBound,
  MEASURED_PROFILES,
  measureCase,
} from './simulation/accuracyCases';

const USAGE = 'Usage: npm run simulate -- [--seed N] [--trials N]';

function parseInteger(name: string, text: string, minimum: number): number {
  if (!/^\d{1,9}$/.test(text) || Number(text) < minimum) {
    throw new RangeError(
      `--${name} must be an integer from ${minimum} to 999999999, not "${text}"`,
    );
  }
  return Number(text);
}

function parseOptions(): {seed: number; trialCount: number} {
  const {values} = parseArgs({
    options: {
      seed: {type: 'string', default: '1'},
      trials: {type: 'string', default: '400'},
    },
  });
  return {
    seed: parseInteger('seed', values.seed, 0),
    trialCount: parseInteger('trials', values.trials, 1),
  };
}

function printRow(cells: readonly string[]): void {
  const [title, ...values] = cells;
  const paddedValues = values.map(value => value.padEnd(22));
  console.log(`| ${[title.padEnd(52), ...paddedValues].join(' | ')} |`);
}

/** Prints a Markdown table. The exit code is 1 if a value misses its bound. */
function printAccuracyTable(): void {
  const options = parseOptions();
  console.log(`Seed ${options.seed}, ${options.trialCount} trials per cell\n`);
  printRow(['Case', ...MEASURED_PROFILES]);
  printRow(['---', ...MEASURED_PROFILES.map(() => '---')]);
  for (const accuracyCase of ACCURACY_CASES) {
    const {title, unit, bounds} = accuracyCase;
    const cells = MEASURED_PROFILES.map(profileName => {
      const value = measureCase(accuracyCase, profileName, options);
      const bound = bounds[profileName];
      const boundText = bound
        ? `${bound.operator} ${bound.value}${unit}`
        : 'no bound';
      const cell = `${value.toFixed(1)}${unit} (${boundText})`;
      if (isWithinBound(value, bound)) {
        return cell;
      }
      process.exitCode = 1;
      return `${cell} MISSED`;
    });
    printRow([title, ...cells]);
  }
}

try {
  printAccuracyTable();
} catch (error) {
  console.error(`${error}\n${USAGE}`);
  process.exitCode = 2;
}
