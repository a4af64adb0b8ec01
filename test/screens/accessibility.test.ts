import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {MORNING, pressControls, renderRace} from '../app/actions';
import {renderApp} from '../app/renderApp';
import {buildRunRecord} from '../builders';

const CONTROL_ROLE = /^(button|tab|radio|switch)$/;
const INPUT_TYPES = ['TextInput', 'RNCPicker', 'RNCSlider'];

type TestElement = typeof screen.root;

function isControl({type, props}: TestElement) {
  return (
    typeof type === 'string' &&
    (INPUT_TYPES.includes(type) ||
      type === 'RCTSwitch' ||
      // Pressable gives its host view an `onClick` handler.
      props.onClick !== undefined ||
      props.onAccessibilityTap !== undefined)
  );
}

/** Inputs have a native role, so they need only a label. */
function expectRoleAndLabelOnEveryControl() {
  const namedControls = screen.getAllByRole(CONTROL_ROLE, {
    name: /[\p{L}\d]/u,
  });
  const labelledInputs = screen
    .queryAllByLabelText(/\w/)
    .filter(element => INPUT_TYPES.includes(element.type));
  const accessibleControls = new Set([...namedControls, ...labelledInputs]);
  const controls: TestElement[] = screen.root
    .findAll(isControl)
    .filter((control: TestElement) => !isHiddenFromAccessibility(control));

  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls
      .filter(control => !accessibleControls.has(control))
      .map(({type, props}) => ({
        type,
        role: props.role,
        label: props.accessibilityLabel,
      })),
  ).toEqual([]);
}

test.each([
  ['the Shadow picker', [/^Choose Shadow/]],
  ['the head start sheet', [/^Your head start/]],
  ['the target sheet', ['Distance', /^Edit target/]],
  ['the countdown', ['Start run']],
  ['the new Shadow sheet', ['Shadows', 'New Shadow']],
  ['the pace Shadow form', ['Shadows', 'New Shadow', 'From a steady pace']],
  ['the character sheet', ['Shadows', /^Morning/, 'Change character']],
  ['the rename sheet', ['History', /^vs Morning/, 'Name this run']],
  ['Create Shadow', ['History', /^vs Morning/, /^Create Shadow/]],
  ['Progress and Import', ['History', 'Progress', 'Import runs']],
  ['Backup', ['Settings', 'Back up and restore']],
  ['Licences', ['Settings', 'Licences']],
])('every control on the way to %s has a role and a label', async (_, path) => {
  await renderApp({
    shadows: [MORNING],
    runs: [
      buildRunRecord({
        startedAt: '2026-06-09T07:00:00.000Z',
        shadowTrack: MORNING.track,
      }),
    ],
    settings: {selectedShadowId: 'shadow-1'},
  });

  for (const controlName of path) {
    await pressControls(controlName);
    expectRoleAndLabelOnEveryControl();
  }
});

test('every control of Active run has a role and a label', async () => {
  await renderRace();

  expectRoleAndLabelOnEveryControl();
});

test('every control of the Street map step has a role and a label', async () => {
  await renderApp({settings: {hasCompletedOnboarding: false}});

  await pressControls('Get started', 'Continue', 'Continue');

  expectRoleAndLabelOnEveryControl();
});

test('VoiceOver announces a notice of Active run once', async () => {
  const app = await renderRace();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  await pressControls('Pause');
  await app.moveRunner(3, 0);

  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Paused/)]]);
});

// React Native maps `aria-label` on views and text, but not on a Switch.
test('every switch has a label that iOS reads', async () => {
  await renderApp();

  await pressControls('Settings');

  expect(
    screen
      .getAllByRole('switch')
      .map(element => element.props.accessibilityLabel)
      .sort(),
  ).toEqual(['Auto-pause', 'Spoken splits', 'Street map', 'Voice lines']);
});
