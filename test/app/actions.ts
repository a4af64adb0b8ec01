import {fireEvent, screen} from '@testing-library/react-native';
import {buildRunRecord, buildShadowRecord} from '../builders';
import {
  performAction,
  renderApp,
  type RenderedApp,
  type RenderOptions,
} from './renderApp';

type Name = string | RegExp;

const CONTROL_ROLE = /^(button|tab|radio)$/;

/** The Shadow of `renderRace`: the rival "Morning", 1,500 m at 3 m/s. */
export const MORNING = buildShadowRecord({
  totalMeters: 1500,
  totalSeconds: 500,
});

export function getControl(name: Name) {
  return screen.getByRole(CONTROL_ROLE, {name});
}

export function queryControl(name: Name) {
  return screen.queryByRole(CONTROL_ROLE, {name});
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', {name});
}

/** Presses each named control in turn. */
export async function pressControls(...names: Name[]) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await waitUntilIdle();
  }
}

/** Both presses arrive before React renders again. */
export async function pressControlTwice(name: Name) {
  const control = getControl(name);
  await performAction(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function waitUntilIdle() {
  return performAction(() => undefined);
}

export async function performVoiceOverAction(name: Name, actionName: string) {
  fireEvent(getControl(name), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await waitUntilIdle();
}

export function getNameField() {
  return screen.getByLabelText('Name');
}

export function enterName(text: string) {
  fireEvent.changeText(getNameField(), text);
}

export function getSwitch(name: string) {
  return screen.getByRole('switch', {name});
}

export async function setSwitch(name: string, isOn: boolean) {
  fireEvent(getSwitch(name), 'valueChange', isOn);
  await waitUntilIdle();
}

export function getWheelOptions(label: string): string[] {
  return screen
    .getByLabelText(label)
    .props.items.map((item: {label: string}) => item.label);
}

export async function selectWheelOption(label: string, optionLabel: string) {
  const newIndex = getWheelOptions(label).indexOf(optionLabel);
  if (newIndex < 0) {
    throw new Error(`The wheel "${label}" has no option "${optionLabel}"`);
  }
  fireEvent(screen.getByLabelText(label), 'change', {nativeEvent: {newIndex}});
  await waitUntilIdle();
}

/** The test renderer has no layout, and maps and charts wait for their size. */
export function layOutViews() {
  const event = {
    nativeEvent: {layout: {x: 0, y: 0, width: 350, height: 200}},
    persist() {},
  };
  return performAction(() =>
    screen.root
      .findAll(element => element.type === 'View' && element.props.onLayout)
      .forEach(view => fireEvent(view, 'layout', event)),
  );
}

/** Presses Start, passes the countdown and sends the first fix. */
export async function startRun(app: RenderedApp, speedMetersPerSecond = 3) {
  await pressControls('Start run');
  await app.advanceTime(3);
  await app.emitFix(speedMetersPerSecond);
}

/** The 1 s hold needs a gesture recognizer: the browser tests cover it. */
export function finishRun() {
  return performVoiceOverAction('Finish run', 'finish');
}

/** Mounts the app and starts a run, by default a free one. */
export async function renderRun(options: RenderOptions = {}) {
  const app = await renderApp(options);
  await startRun(app);
  return app;
}

/** With the default head start, a runner at 3 m/s stays 15 m ahead. */
export function renderRace(options: RenderOptions = {}) {
  return renderRun({
    shadows: [MORNING],
    ...options,
    settings: {selectedShadowId: MORNING.summary.id, ...options.settings},
  });
}

/** Opens a win against `MORNING`. The stack is Tabs, Shadow detail, Result. */
export async function openResultFromShadow() {
  const race = buildRunRecord({
    distanceMeters: 1500,
    movingSeconds: 450,
    shadowTrack: MORNING.track,
  });
  const app = await renderApp({runs: [race], shadows: [MORNING]});
  await pressControls('Shadows', /^Morning/, /, Win, /);
  return app;
}

/** Makes every write fail as on a full disk, until the result is called. */
export function failWrites({keyValueStore}: RenderedApp) {
  keyValueStore.setInterceptor(({method}) => {
    if (method === 'setMany' || method === 'removeMany') {
      throw new Error('Disk full');
    }
  });
  return () => keyValueStore.setInterceptor(null);
}

/** The run rows of History or Shadow detail, as VoiceOver reads them. */
export function getRunLabels(): string[] {
  return screen
    .queryAllByRole('button', {name: /(^|, )(Win|Lost|Free run), /})
    .map(row => row.props['aria-label'] ?? row.props.accessibilityLabel);
}
