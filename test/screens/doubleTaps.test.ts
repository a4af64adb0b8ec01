import {screen} from '@testing-library/react-native';
import {
  enterName,
  getControl,
  getHeading,
  openResultFromShadow,
  pressControls,
  pressControlTwice,
} from '../app/actions';
import {renderApp} from '../app/renderApp';

test('a double tap on Done closes only Result', async () => {
  await openResultFromShadow();

  await pressControlTwice('Done');

  expect(getControl('Race this Shadow')).toBeOnTheScreen();
});

test('a double tap on Back returns to the list', async () => {
  await openResultFromShadow();
  await pressControls('Done');

  await pressControlTwice('Back');

  expect(getHeading('Shadows')).toBeOnTheScreen();
});

test.each(['Name this run', 'Create Shadow from this run'])(
  'a double tap on Cancel closes only the form of "%s"',
  async controlName => {
    await openResultFromShadow();
    await pressControls(controlName);

    await pressControlTwice('Cancel');

    expect(getHeading('Win')).toBeOnTheScreen();
  },
);

test('a double tap on Cancel asks once about typed text', async () => {
  const app = await openResultFromShadow();
  await pressControls('Create Shadow from this run');
  enterName('Park loop');

  await pressControlTwice('Cancel');

  expect(app.dialogs.confirmations).toHaveLength(1);
});

test('a double tap on "Delete run" asks once', async () => {
  const app = await openResultFromShadow();

  await pressControlTwice('Delete run');

  expect(app.dialogs.confirmations).toHaveLength(1);
});

test('a double tap on "Race again" opens Home', async () => {
  await openResultFromShadow();

  await pressControlTwice('Race again');

  expect(getControl('Start run')).toBeOnTheScreen();
});

test('a double tap on Export shares one file', async () => {
  const app = await openResultFromShadow();

  await pressControlTwice('Export GPX');

  expect(app.files.exportedFiles).toHaveLength(1);
});

test('a double tap on a sheet row opens one form', async () => {
  await renderApp();
  await pressControls('Shadows', 'New Shadow');

  await pressControlTwice('From a steady pace');
  await pressControls('Cancel');

  expect(screen.getByText('No Shadows yet')).toBeOnTheScreen();
});
