import type {QueuedFile} from '../device/types';
import type {Scenario} from './types';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';

function createGpxFile(name: string, body: string): QueuedFile {
  return {
    name,
    content: `<gpx version="1.1" xmlns="${GPX_NAMESPACE}">${body}</gpx>`,
  };
}

/** A straight run of 3.3 km in 1,000 s. */
function createRunFile(name: string): QueuedFile {
  const points = Array.from({length: 101}, (_, index) => {
    const time = new Date(Date.UTC(2026, 5, 1, 7, 0, index * 10)).toISOString();
    return `<trkpt lat="${52 + index * 0.0003}" lon="13"><time>${time}</time></trkpt>`;
  });
  return createGpxFile(name, `<trk><trkseg>${points.join('')}</trkseg></trk>`);
}

export const DATA_SCENARIOS: Scenario[] = [
  {
    name: 'import',
    async runScenario({preview, launchApp, tapControl, captureScreen}) {
      await launchApp();
      await tapControl('History');
      await tapControl('Import runs');
      await captureScreen('start');
      await preview.queuePickedFiles([
        createRunFile('Morning_Run.gpx'),
        createRunFile('Morning_Run (1).gpx'),
        createGpxFile(
          'Planned route.gpx',
          '<rte><rtept lat="52" lon="13"/></rte>',
        ),
        {name: 'Training plan.pdf', content: '%PDF-1.7'},
      ]);
      await tapControl('Choose files');
      await captureScreen('results');
      await preview.queuePickedFiles([
        createRunFile('Morning_Run.gpx'),
        {...createRunFile('Long_Run.gpx'), isReadBlocked: true},
        createRunFile('Evening_Run.gpx'),
      ]);
      await tapControl('Choose more files');
      await captureScreen('progress');
    },
  },
  {
    name: 'settings',
    isMain: true,
    async runScenario({launchApp, tapControl, scrollDown, captureScreen}) {
      await launchApp();
      await tapControl('Settings');
      await captureScreen('top');
      await scrollDown(2000);
      await captureScreen('end');
    },
  },
  {
    name: 'settings-pages',
    async runScenario({page, preview, launchApp, tapControl, captureScreen}) {
      await launchApp({hasSampleHistory: true});
      await tapControl('Settings');
      await tapControl('Delete all data');
      await captureScreen('delete-all-confirmation');
      await tapControl('Cancel');
      await tapControl('Privacy');
      await captureScreen('privacy');
      await tapControl('Back');
      await tapControl('Licences');
      await tapControl(/^Barlow/);
      await captureScreen('licences');
      await tapControl('Back');
      await tapControl('Back up and restore');
      await captureScreen('backup');
      await tapControl('Back up now');
      await page.getByText('Backup created').waitFor();
      await captureScreen('backup-created');
      await preview.queuePickedFiles([createRunFile('Morning_Run.gpx')]);
      await tapControl('Restore from a backup');
      await captureScreen('restore-failed');
      await preview.queuePickedFiles([
        {name: 'Backup.yesterpace', content: '{}', isReadBlocked: true},
      ]);
      await tapControl('Restore from a backup');
      await captureScreen('restore-progress');
    },
  },
];
