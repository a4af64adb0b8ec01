import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import type {Browser} from 'playwright-core';
import {SCREEN_SIZES, type ScreenSizeName} from '../dev/device/screenSizes';
import {SCENARIOS} from '../dev/scenarios';
import type {Scenario} from '../dev/scenarios/types';
import type {Units} from '../src/domain/models';
import {launchChromium} from './browser/launchChromium';
import {openPreviewPage} from './browser/openPreviewPage';
import {startPreviewServer} from './browser/startPreviewServer';
import {createDriver} from './screenshots/createDriver';

const PARALLEL_PAGE_COUNT = 3;

interface Variant {
  name: string;
  sizeName: ScreenSizeName;
  units: Units;
}

const STANDARD_VARIANT: Variant = {
  name: 'standard',
  sizeName: 'standard',
  units: 'km',
};
const MAIN_VARIANTS: Variant[] = [
  STANDARD_VARIANT,
  {name: 'miles', sizeName: 'standard', units: 'mi'},
  {name: 'small', sizeName: 'small', units: 'km'},
  {name: 'large', sizeName: 'large', units: 'km'},
];

interface Job {
  /** "<variant>/<scenario>", which is also the start of each file's path. */
  name: string;
  scenario: Scenario;
  variant: Variant;
}

function createJobs(namePattern: RegExp): Job[] {
  return SCENARIOS.flatMap(scenario =>
    (scenario.isMain ? MAIN_VARIANTS : [STANDARD_VARIANT]).map(variant => ({
      name: `${variant.name}/${scenario.name}`,
      scenario,
      variant,
    })),
  ).filter(job => namePattern.test(job.name));
}

async function runJob(
  {name, scenario, variant}: Job,
  browser: Browser,
  serverUrl: string,
  outputDirectory: string,
): Promise<void> {
  const pathPrefix = path.join(outputDirectory, name);
  await mkdir(path.dirname(pathPrefix), {recursive: true});
  const previewPage = await openPreviewPage(browser, `${serverUrl}phone.html`, {
    viewport: SCREEN_SIZES[variant.sizeName],
    deviceScaleFactor: 2,
  });
  const {page, errors} = previewPage;
  await scenario
    .runScenario(createDriver(previewPage, pathPrefix, variant.units))
    .catch(error => errors.push(String(error)));
  await page.close();

  console.log(
    [`${errors.length === 0 ? 'ok' : 'FAILED'} ${name}`, ...errors].join('\n'),
  );
  if (errors.length > 0) {
    process.exitCode = 1;
  }
}

async function renderScreenshots(
  directory: string,
  namePattern: RegExp,
): Promise<void> {
  // npm runs a script in the project root; INIT_CWD is where it was invoked.
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? '', directory);
  const browser = await launchChromium();
  const server = await startPreviewServer();
  try {
    const runLimited = pLimit(PARALLEL_PAGE_COUNT);
    await Promise.all(
      createJobs(namePattern).map(job =>
        runLimited(runJob, job, browser, server.url, outputDirectory),
      ),
    );
  } finally {
    await browser.close();
    await server.stopServer();
  }
}

const [directory, pattern = ''] = process.argv.slice(2);
if (directory) {
  renderScreenshots(directory, new RegExp(pattern));
} else {
  console.error('Usage: npm run screenshots -- DIRECTORY [NAME_PATTERN]');
  process.exitCode = 2;
}
