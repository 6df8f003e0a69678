import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { settingsChanged } from '../../src/store/settingsSlice';
import {
  boardDeleted,
  buttonDeleted,
  itemsSaved,
} from '../../src/store/setupSlice';
import { createFakeServices } from '../../test-utils/createFakeServices';
import { DRINKS_SETUP, JUICE, MILK } from '../../test-utils/drinksSetup';
import { createButton } from '../../test-utils/factories';
import { launchStore, seedStorage } from '../../test-utils/launchStore';
import storedVersion1 from '../fixtures/storage-v1.json';

function createDevice(overrides: Record<string, string> = {}) {
  const services = createFakeServices();
  seedStorage(services, DRINKS_SETUP);
  Object.entries(overrides).forEach(([key, value]) =>
    services.storage.values.set(key, value),
  );
  return { ...services, readState: () => launchStore(services).getState() };
}

function encode(data: unknown, formatVersion = 1): string {
  return JSON.stringify({ formatVersion, data });
}

test('opens stored data of format version 1 whole', () => {
  const { buttons, boards, settings } = storedVersion1;
  const device = createDevice({
    buttons: JSON.stringify(buttons),
    boards: JSON.stringify(boards),
    settings: JSON.stringify(settings),
  });

  expect(device.readState()).toEqual({
    setup: { buttons: buttons.data, boards: boards.data },
    settings: settings.data,
  });
});

describe('a broken value', () => {
  test.each([
    ['invalid JSON', '{broken'],
    ['a newer format version', encode([], 2)],
    ['data of another type', encode('text')],
  ])('with %s is kept under a backup key', (_, value) => {
    const device = createDevice({ boards: value });

    expect(device.readState().setup.boards).toEqual([]);
    expect(device.storage.read('backup.boards.1')).toBe(value);
  });

  test('does not overwrite an earlier backup', () => {
    const device = createDevice({
      boards: 'second',
      'backup.boards.1': 'first',
    });

    device.readState();

    expect(device.storage.read('backup.boards.1')).toBe('first');
    expect(device.storage.read('backup.boards.2')).toBe('second');
  });

  test('is backed up only once', () => {
    const device = createDevice({ boards: '{broken' });

    device.readState();
    device.readState();

    expect(device.storage.read('backup.boards.2')).toBeUndefined();
  });

  test('of buttons also backs up the boards that refer to them', () => {
    const device = createDevice({ buttons: '{broken' });
    const boardsText = device.storage.read('boards');

    device.readState();

    expect(device.storage.read('backup.boards.1')).toBe(boardsText);
  });

  test('is not overwritten when its backup cannot be written', () => {
    const device = createDevice({ boards: '{broken' });
    device.writeFaults.failOnce();

    device.readState();

    expect(device.storage.read('boards')).toBe('{broken');
  });
});

test('keeps the neighbours of a bad record', () => {
  const device = createDevice({
    buttons: encode([{ ...JUICE, bgColor: 7 }, MILK]),
  });

  expect(device.readState().setup.buttons).toEqual([MILK]);
});

test('keeps the lock when another setting is invalid', () => {
  const device = createDevice({
    settings: encode({ ...DEFAULT_SETTINGS, locked: true, rate: 99 }),
  });

  expect(device.readState().settings).toMatchObject({ locked: true, rate: 1 });
});

describe('a failed read', () => {
  test('loses nothing when the next launch can read again', () => {
    const device = createDevice();
    device.storage.unreadableKeys.add('buttons');
    expect(device.readState().setup.buttons).toEqual([]);

    device.storage.unreadableKeys.clear();

    expect(device.readState().setup).toEqual(DRINKS_SETUP);
  });

  test('is repeated for a backup before the value is overwritten', () => {
    const device = createDevice();
    const buttonsText = device.storage.read('buttons');
    device.storage.unreadableKeys.add('buttons');
    const store = launchStore(device);
    device.storage.unreadableKeys.clear();

    store.dispatch(itemsSaved({ buttons: [createButton({ text: 'Water' })] }));

    expect(device.storage.read('backup.buttons.1')).toBe(buttonsText);
  });
});

describe('deleting a used button', () => {
  test('changes nothing when killed before the first write', () => {
    const device = createDevice();
    const store = launchStore(device);
    device.writeFaults.failFrom();

    expect(() => store.dispatch(buttonDeleted(JUICE.id))).toThrow();

    expect(store.getState().setup).toEqual(DRINKS_SETUP);
    expect(device.readState().setup).toEqual(DRINKS_SETUP);
  });

  test.each([1, 2, 3])('completes when killed after write %i', writeCount => {
    const device = createDevice();
    const store = launchStore(device);
    device.writeFaults.failFrom(writeCount);

    store.dispatch(buttonDeleted(JUICE.id));

    expect(device.readState().setup).toMatchObject({
      buttons: [MILK],
      boards: [{ slotButtonIds: [null, MILK.id] }],
    });
  });

  test('does not undo a later change when it was left unfinished', () => {
    const device = createDevice();
    const store = launchStore(device);
    device.writeFaults.failOnce(1);
    store.dispatch(buttonDeleted(JUICE.id));

    store.dispatch(boardDeleted('board-Drinks'));

    expect(device.readState().setup).toEqual({ buttons: [MILK], boards: [] });
  });
});

describe('deleting a board', () => {
  test('clears it as the start board', () => {
    const store = launchStore(createDevice());
    store.dispatch(settingsChanged({ startBoardId: 'board-Drinks' }));

    store.dispatch(boardDeleted('board-Drinks'));

    expect(store.getState().settings.startBoardId).toBeNull();
  });

  test('clears the links to it', () => {
    const store = launchStore(createDevice());
    const buttons = [{ ...JUICE, nextBoardId: 'board-Drinks' }];
    store.dispatch(itemsSaved({ buttons }));

    store.dispatch(boardDeleted('board-Drinks'));

    expect(store.getState().setup.buttons).toEqual([JUICE, MILK]);
  });

  test('is refused while locked', () => {
    const store = launchStore(createDevice());
    store.dispatch(settingsChanged({ locked: true }));

    expect(() => store.dispatch(boardDeleted('board-Drinks'))).toThrow(
      'not allowed while locked',
    );
  });
});
