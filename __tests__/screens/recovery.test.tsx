import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test-utils/createFakeServices';
import { MEDIA_FIELDS } from '../../test-utils/buttonEditor';
import { createBoard, createButton } from '../../test-utils/factories';
import { PASSCODE, renderLockedApp } from '../../test-utils/lockActions';
import { getButton, isTabBarVisible } from '../../test-utils/queries';
import {
  launchApp,
  readStoredData,
  restartApp,
} from '../../test-utils/renderApp';
import { enterPasscode, pressButtons } from '../../test-utils/userActions';

describe('broken stored JSON', () => {
  async function launchWithBrokenBoards() {
    const services = createFakeServices();
    services.storage.values.set('boards', '{"formatVersion":1,"da');
    await launchApp(services);
    return services;
  }

  test('starts the app empty and tells the carer', async () => {
    await launchWithBrokenBoards();

    expect(screen.getByText('No boards yet')).toBeOnTheScreen();
    expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
  });

  test('tells the carer again after a restart until acknowledged', async () => {
    const services = await launchWithBrokenBoards();

    await restartApp(services);
    await pressButtons('OK');
    await restartApp(services);

    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });
});

describe('a render error in the locked Player', () => {
  async function crashPlayer() {
    const button = createButton(MEDIA_FIELDS);
    const { services } = await renderLockedApp({
      buttons: [button],
      boards: [createBoard([button])],
    });
    const getUri = jest
      .spyOn(services.fileSystem, 'getUri')
      .mockImplementation(() => {
        throw new Error('Injected render error');
      });
    await restartApp(services);
    return { services, removeFault: () => getUri.mockRestore() };
  }

  // React logs each error that a boundary catches.
  let errorLog: jest.SpyInstance;
  beforeEach(() => {
    errorLog = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => errorLog.mockRestore());

  test('shows the recovery screen', async () => {
    await crashPlayer();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('returns to the locked board with "Try again"', async () => {
    const { removeFault } = await crashPlayer();

    removeFault();
    await pressButtons('Try again');

    expect(getButton('Juice')).toBeOnTheScreen();
    expect(isTabBarVisible()).toBe(false);
  });

  test('lets the carer unlock with the passcode', async () => {
    const { services } = await crashPlayer();

    await pressButtons('Unlock');
    await enterPasscode(PASSCODE);

    expect(readStoredData(services).settings.locked).toBe(false);
  });
});
