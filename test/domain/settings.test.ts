import {
  createRunPlan,
  DEFAULT_SETTINGS,
  getRematchSettings,
} from '../../src/domain/settings';

test('the default plan is a manual free run with auto-pause and a 5 s head start', () => {
  expect(createRunPlan(DEFAULT_SETTINGS)).toEqual({
    endMode: 'manual',
    targetSeconds: null,
    targetMeters: null,
    shadowId: null,
    shadowDelaySeconds: 5,
    autoPause: true,
  });
});

test.each([
  ['time', {targetSeconds: 1800, targetMeters: null}],
  ['distance', {targetSeconds: null, targetMeters: 5000}],
] as const)('a %s plan has only its own target', (lastEndMode, expected) => {
  expect(createRunPlan({...DEFAULT_SETTINGS, lastEndMode})).toMatchObject(
    expected,
  );
});

test('a plan takes the selected Shadow and head start', () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    selectedShadowId: 'shadow-1',
    shadowDelaySeconds: 0,
  };
  expect(createRunPlan(settings)).toMatchObject({
    shadowId: 'shadow-1',
    shadowDelaySeconds: 0,
  });
});

test('the rematch settings reproduce the plan', () => {
  const plan = {
    endMode: 'time',
    targetSeconds: 120,
    targetMeters: null,
    shadowId: 'shadow-1',
    shadowDelaySeconds: 10,
    autoPause: true,
  } as const;

  expect(
    createRunPlan({...DEFAULT_SETTINGS, ...getRematchSettings(plan)}),
  ).toEqual(plan);
});

test('the rematch settings of a manual run leave both targets unchanged', () => {
  expect(getRematchSettings(createRunPlan(DEFAULT_SETTINGS))).toStrictEqual({
    selectedShadowId: null,
    shadowDelaySeconds: 5,
    lastEndMode: 'manual',
  });
});
