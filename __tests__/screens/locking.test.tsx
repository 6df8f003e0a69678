import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test-utils/createFakeServices';
import { DRINKS_SETUP, JUICE, MILK } from '../../test-utils/drinksSetup';
import { createBoard } from '../../test-utils/factories';
import {
  enterNewPasscode,
  PASSCODE,
  renderLockedApp,
} from '../../test-utils/lockActions';
import {
  getButton,
  isTabBarVisible,
  queryButton,
} from '../../test-utils/queries';
import {
  advanceTime,
  readStoredData,
  renderApp,
  restartApp,
  waitForCleanup,
} from '../../test-utils/renderApp';
import { createBundle } from '../../test-utils/setupFiles';
import { encodeJson } from '../../test-utils/transfer';
import {
  enterPasscode,
  openTab,
  pressButtons,
} from '../../test-utils/userActions';

const TWO_BOARDS = {
  ...DRINKS_SETUP,
  boards: [
    createBoard([JUICE], { name: 'A' }),
    createBoard([MILK], { name: 'B' }),
  ],
};

test('locks on the first board when no start board is set', async () => {
  await renderLockedApp(TWO_BOARDS);

  expect(getButton('Juice')).toBeOnTheScreen();
});

test('locks on the start board', async () => {
  await renderLockedApp({
    ...TWO_BOARDS,
    settings: { startBoardId: 'board-B' },
  });

  expect(getButton('Milk')).toBeOnTheScreen();
});

test('locks on the board whose menu was used', async () => {
  await renderApp(TWO_BOARDS);

  await pressButtons('Options for B', 'Lock on this board');
  await enterNewPasscode(PASSCODE);

  expect(getButton('Milk')).toBeOnTheScreen();
});

test('refuses to lock without a board that has a button', async () => {
  await renderApp({ boards: [createBoard([])] });

  await pressButtons('Lock now');

  expect(screen.getByText('Nothing to lock on yet')).toBeOnTheScreen();
});

test('stays unlocked when no passcode is chosen', async () => {
  await renderApp(DRINKS_SETUP);

  await pressButtons('Lock now', 'Cancel');

  expect(isTabBarVisible()).toBe(true);
});

test('asks again when the two entries differ', async () => {
  const { services } = await renderApp(DRINKS_SETUP);

  await pressButtons('Lock now');
  await enterPasscode('12344321');

  expect(screen.getByText(/Those didn't match/)).toBeOnTheScreen();
  expect(services.keychain.secret).toBeNull();
});

test('stays unlocked when the keychain cannot store the passcode', async () => {
  const { services } = await renderApp(DRINKS_SETUP);
  services.keychain.shouldFail = true;

  await pressButtons('Lock now');
  await enterNewPasscode(PASSCODE);

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(readStoredData(services).settings.locked).toBe(false);
});

test('stores a salted hash of the passcode, in the keychain only', async () => {
  const { services } = await renderLockedApp();

  const { salt, hash, iterations } = JSON.parse(services.keychain.secret ?? '');

  expect(hash).toBe(
    await services.cryptography.deriveKey(PASSCODE, salt, iterations),
  );
  expect(services.storage.read('settings')).not.toContain(hash);
});

test('opens straight into the Player after a restart', async () => {
  const { services } = await renderLockedApp();

  await restartApp(services);

  expect(isTabBarVisible()).toBe(false);
  expect(getButton('Juice')).toBeOnTheScreen();
});

test('refuses a file that is opened while locked', async () => {
  const { services } = await renderLockedApp();

  await act(async () =>
    services.documents.openFile(encodeJson(createBundle())),
  );
  await advanceTime(0);

  expect(screen.getByText(/Unlock Sayso, then open/)).toBeOnTheScreen();
  expect(queryButton('Import')).toBeNull();
});

test('discards a keychain entry left by an earlier install', async () => {
  const services = createFakeServices();
  services.keychain.secret = 'earlier';

  await renderApp(DRINKS_SETUP, services);
  await waitForCleanup();

  expect(services.keychain.secret).toBeNull();
});

test('asks for the current passcode before changing it', async () => {
  await renderApp(DRINKS_SETUP);
  await openTab('Settings');
  await pressButtons('Set passcode');
  await enterNewPasscode(PASSCODE);

  await pressButtons('Change passcode');
  expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  await enterPasscode(PASSCODE);

  expect(screen.getByText('Choose a passcode')).toBeOnTheScreen();
});
