import {formatSplitAnnouncement} from '../../src/domain/splitAnnouncement';

function formatAnnouncement({number = 1, seconds = 300, ...overrides}) {
  return formatSplitAnnouncement({
    split: {number, seconds, meters: 1000, isPartial: false},
    movingSeconds: seconds,
    gapMeters: null,
    units: 'km',
    ...overrides,
  });
}

test('states the split number, split time, total time and gap', () => {
  expect(
    formatAnnouncement({
      number: 3,
      seconds: 326,
      movingSeconds: 980,
      gapMeters: 24.2,
    }),
  ).toBe(
    'Kilometre 3 in 5 minutes 26 seconds. Total 16 minutes 20 seconds. 24 metres ahead.',
  );
});

test('omits the total at the first split and the gap in a free run', () => {
  expect(formatAnnouncement({seconds: 326})).toBe(
    'Kilometre 1 in 5 minutes 26 seconds.',
  );
});

test('keeps the gap in metres when the unit is miles', () => {
  expect(formatAnnouncement({seconds: 480, units: 'mi', gapMeters: 40})).toBe(
    'Mile 1 in 8 minutes. 40 metres ahead.',
  );
});

test.each([
  [325.49, '5 minutes 25 seconds'],
  [325.5, '5 minutes 26 seconds'],
  [359.6, '6 minutes'],
])('rounds a split of %d s to "%s"', (seconds, expected) => {
  expect(formatAnnouncement({seconds})).toBe(`Kilometre 1 in ${expected}.`);
});

test('uses the singular for 1 hour, 1 minute and 1 second', () => {
  expect(formatAnnouncement({number: 12, movingSeconds: 3661})).toContain(
    'Total 1 hour 1 minute 1 second.',
  );
});

test.each([
  [1.2, '1 metre ahead.'],
  [-3, '3 metres behind.'],
  [-0.4, 'Level with your Shadow.'],
])('speaks a gap of %d m as "%s"', (gapMeters, expected) => {
  expect(formatAnnouncement({gapMeters})).toBe(
    `Kilometre 1 in 5 minutes. ${expected}`,
  );
});
