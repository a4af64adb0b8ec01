import {
  enterName,
  getControl,
  getHeading,
  openResultFromShadow,
  pressControls,
} from '../app/actions';
import {performAction, type RenderedApp} from '../app/renderApp';

/** Blocks every storage call until the returned function is called. */
function blockStorage({keyValueStore}: RenderedApp) {
  let resolveCalls = () => {};
  const pendingCall = new Promise<void>(resolve => (resolveCalls = resolve));
  keyValueStore.setInterceptor(() => pendingCall);
  return () => performAction(resolveCalls);
}

test('a deletion that ends after Done does not close a second screen', async () => {
  const unblockStorage = blockStorage(await openResultFromShadow());

  await pressControls('Delete run', 'Done');
  await unblockStorage();

  expect(getControl('Race this Shadow')).toBeOnTheScreen();
});

test('a deletion that ends under a sheet closes Result after the sheet', async () => {
  const unblockStorage = blockStorage(await openResultFromShadow());

  await pressControls('Delete run', 'Name this run');
  await unblockStorage();
  await pressControls('Cancel');

  expect(getControl('Race this Shadow')).toBeOnTheScreen();
});

test('a confirmation that outlasts its form does not close a second screen', async () => {
  const app = await openResultFromShadow();
  let resolveConfirmation = (_isConfirmed: boolean) => {};
  jest
    .spyOn(app.dialogs, 'confirmAction')
    .mockReturnValue(new Promise(resolve => (resolveConfirmation = resolve)));
  await pressControls('Name this run');
  enterName('Harbour');
  const unblockStorage = blockStorage(app);

  await pressControls('Save', 'Cancel');
  await unblockStorage();
  await performAction(() => resolveConfirmation(true));

  expect(getHeading('Harbour')).toBeOnTheScreen();
});
