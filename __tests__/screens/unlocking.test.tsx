import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../test-utils/createFakeServices';
import {
  enterNewPasscode,
  enterWrongPasscodes,
  PASSCODE,
  renderLockedApp,
} from '../../test-utils/lockActions';
import { activateExit } from '../../test-utils/playerGestures';
import { listBoardNames } from '../../test-utils/queries';
import {
  advanceTime,
  readStoredData,
  restartApp,
} from '../../test-utils/renderApp';
import { enterPasscode, pressButtons } from '../../test-utils/userActions';

let services: FakeServices;

const isLocked = () => readStoredData(services).settings.locked;
const queryDialog = () => screen.queryByText('Enter passcode');

async function requestExit() {
  await activateExit();
  await advanceTime(0);
}

beforeEach(async () => {
  ({ services } = await renderLockedApp());
});

describe('the Unlock dialog', () => {
  beforeEach(requestExit);

  test('counts the tries that are left', async () => {
    await enterWrongPasscodes(2);

    expect(screen.getByText('Wrong passcode. 3 tries left.')).toBeOnTheScreen();
  });

  test('keeps the count across a restart', async () => {
    await enterWrongPasscodes(4);

    await restartApp(services);
    await requestExit();

    expect(screen.getByText('Wrong passcode. 1 try left.')).toBeOnTheScreen();
  });

  test('keeps the lockout across a restart', async () => {
    await enterWrongPasscodes(5);
    await advanceTime(10_000);

    await restartApp(services);
    await requestExit();

    expect(screen.getByText(/Try again in 20 seconds/)).toBeOnTheScreen();
  });

  test('ends the lockout within 30 s when the clock is set back', async () => {
    await enterWrongPasscodes(5);
    await advanceTime(20_000);

    jest.setSystemTime(Date.now() - 15_000);
    await advanceTime(10_000);
    await enterPasscode(PASSCODE);

    expect(isLocked()).toBe(false);
  });

  test('erases the last digit', async () => {
    await pressButtons('1', '9', 'Delete last digit', '2', '3', '4');

    expect(isLocked()).toBe(false);
  });

  test('returns to the locked board on Cancel', async () => {
    await pressButtons('Cancel');

    expect(queryDialog()).toBeNull();
    expect(isLocked()).toBe(true);
  });

  test('closes 20 s after the last input', async () => {
    await advanceTime(15_000);
    await pressButtons('1');

    await advanceTime(19_999);
    expect(queryDialog()).toBeOnTheScreen();
    await advanceTime(1);

    expect(queryDialog()).toBeNull();
  });

  test('stays locked on a keychain error', async () => {
    services.keychain.shouldFail = true;

    await enterPasscode(PASSCODE);

    expect(screen.getByText(/couldn't be checked/)).toBeOnTheScreen();
    expect(isLocked()).toBe(true);
  });

  test('unlocks when the storage is full', async () => {
    services.writeFaults.failFrom();

    await enterPasscode(PASSCODE);

    expect(listBoardNames()).toEqual(['Drinks']);
  });
});

describe('a forgotten passcode', () => {
  beforeEach(requestExit);

  test("is replaced after the device's screen lock, with no data lost", async () => {
    await pressButtons('Forgot passcode?');
    await enterNewPasscode('5678');

    await pressButtons('Lock now');
    await requestExit();
    await enterPasscode('5678');

    expect(listBoardNames()).toEqual(['Drinks']);
  });

  test('stays locked when the screen lock prompt is cancelled', async () => {
    services.keychain.ownerAuthentication = 'cancelled';

    await pressButtons('Forgot passcode?');

    expect(isLocked()).toBe(true);
  });

  test('says how to set a screen lock when there is none', async () => {
    services.keychain.ownerAuthentication = 'noScreenLock';

    await pressButtons('Forgot passcode?');

    expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
    expect(isLocked()).toBe(true);
  });

  test('gives the board back 20 s after that explanation', async () => {
    services.keychain.ownerAuthentication = 'noScreenLock';
    await pressButtons('Forgot passcode?');

    await advanceTime(20_000);

    expect(screen.queryByText('Set a screen lock first')).toBeNull();
  });
});

test('unlocks and asks for a new passcode when the keychain has no entry', async () => {
  services.keychain.secret = null;

  await requestExit();

  expect(screen.getByText('Choose a passcode')).toBeOnTheScreen();
  expect(isLocked()).toBe(false);
});

test('does not take a keychain error for a missing entry', async () => {
  services.keychain.shouldFail = true;

  await requestExit();

  expect(queryDialog()).toBeOnTheScreen();
  expect(isLocked()).toBe(true);
});
