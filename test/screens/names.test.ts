import {screen} from '@testing-library/react-native';
import {
  enterName,
  failWrites,
  getControl,
  getHeading,
  getNameField,
  getRunLabels,
  MORNING,
  pressControls,
  pressControlTwice,
} from '../app/actions';
import {renderApp} from '../app/renderApp';
import {buildRunRecord} from '../builders';

describe('Create Shadow', () => {
  async function openForm() {
    const app = await renderApp({runs: [buildRunRecord()]});
    await pressControls('History', /^Free run/, 'Create Shadow from this run');
    return app;
  }

  test('suggests a name with the run’s date', async () => {
    await openForm();

    expect(getNameField()).toHaveDisplayValue('Shadow of 5 Jan 2026');
  });

  test('trims the name', async () => {
    await openForm();

    enterName('  Park loop  ');
    await pressControls('Save');

    expect(getControl(/^Park loop, Coach, /)).toBeOnTheScreen();
  });

  test('stops at 30 characters', async () => {
    await openForm();

    enterName('x'.repeat(31));

    expect(getNameField()).toHaveDisplayValue('x'.repeat(30));
    expect(screen.getByText('30/30')).toBeOnTheScreen();
  });

  test('an insertion into a full name does not remove its end', async () => {
    await openForm();
    enterName('Wednesday Windmill Marathon 30');

    enterName('Wednesday X Windmill Marathon 30');

    expect(getNameField()).toHaveDisplayValue('Wednesday Windmill Marathon 30');
  });

  test('a long insertion is truncated to the remaining length', async () => {
    await openForm();
    enterName('Park loop');

    enterName(`Park ${'x'.repeat(40)}loop`);

    expect(getNameField()).toHaveDisplayValue(`Park ${'x'.repeat(21)}loop`);
  });

  test('deleting the first word keeps the space after it', async () => {
    await openForm();

    enterName(' of 5 Jan 2026');

    expect(getNameField().props.value).toBe(' of 5 Jan 2026');
  });

  test('keeps an emoji whole as the 30th character', async () => {
    await openForm();

    enterName(`${'x'.repeat(29)}🏃🏽‍♀️🔥`);

    expect(getNameField()).toHaveDisplayValue(`${'x'.repeat(29)}🏃🏽‍♀️`);
  });

  test('refuses a blank name', async () => {
    await openForm();

    enterName('   ');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Give your Shadow a name.',
    );
    expect(getControl('Save')).toBeDisabled();
  });

  test('a double tap on Save creates one Shadow', async () => {
    await openForm();

    await pressControlTwice('Save');

    expect(screen.getAllByRole('button', {name: /^Shadow of/})).toHaveLength(1);
  });

  test('Save asks for no confirmation', async () => {
    const app = await openForm();

    enterName('Park loop');
    await pressControls('Save');

    expect(app.dialogs.confirmations).toEqual([]);
  });

  test('a failed save keeps the name, and can be repeated', async () => {
    const restoreWrites = failWrites(await openForm());
    enterName('Park loop');

    await pressControls('Save');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    restoreWrites();
    await pressControls('Save');

    expect(getControl(/^Park loop/)).toBeOnTheScreen();
  });

  test('Cancel keeps typed text when the confirmation is declined', async () => {
    const app = await openForm();
    app.dialogs.setConfirmationAnswer(false);

    enterName('Park loop');
    await pressControls('Cancel');

    expect(getNameField()).toHaveDisplayValue('Park loop');
  });

  test('Cancel discards typed text after a confirmation', async () => {
    const app = await openForm();

    enterName('Park loop');
    await pressControls('Cancel');

    expect(app.dialogs.confirmations).toMatchObject([
      {title: 'Discard your changes?'},
    ]);
    expect(getHeading('Free run')).toBeOnTheScreen();
  });

  test('Cancel closes an unchanged form without a confirmation', async () => {
    const app = await openForm();

    await pressControls('Cancel');

    expect(app.dialogs.confirmations).toEqual([]);
    expect(getHeading('Free run')).toBeOnTheScreen();
  });

  test('tapping a character plays its voice', async () => {
    const app = await openForm();

    await pressControls(/^Calm/);

    expect(getControl(/^Calm/)).toBeChecked();
    expect(app.audio.plays).toMatchObject([
      {content: expect.stringMatching(/^calm-/)},
    ]);
  });
});

describe('renaming a run', () => {
  async function renameRun(text: string) {
    await renderApp({runs: [buildRunRecord({name: 'Old'})]});
    await pressControls('History', /^Old/, 'Rename run');
    enterName(text);
    await pressControls('Save');
  }

  test('shows the name on Result and in History', async () => {
    await renameRun('Harbour');

    expect(getHeading('Harbour')).toBeOnTheScreen();
    await pressControls('Done');
    expect(getRunLabels()).toEqual([expect.stringMatching(/^Harbour, /)]);
  });

  test('to an empty name removes the name', async () => {
    await renameRun('');

    expect(getControl('Name this run')).toBeOnTheScreen();
  });
});

describe('renaming a Shadow', () => {
  async function openSheet() {
    await renderApp({shadows: [MORNING]});
    await pressControls('Shadows', /^Morning/, 'Rename');
  }

  test('shows the name on Shadow detail and in the list', async () => {
    await openSheet();

    enterName('Evening');
    await pressControlTwice('Save');

    expect(getHeading('Evening')).toBeOnTheScreen();
    await pressControls('Back');
    expect(getControl(/^Evening, Rival/)).toBeOnTheScreen();
  });

  test('refuses an empty name', async () => {
    await openSheet();

    enterName('');

    expect(getControl('Save')).toBeDisabled();
  });
});
