import { createMMKV } from 'react-native-mmkv';
import { createStorage } from '../../src/services/device/storage';

// Under Jest, the library substitutes its own in-memory instance for the native one.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('reads back a written value', () => {
  const storage = createStorage();

  storage.write('boards', '[]');

  expect(storage.read('boards')).toBe('[]');
});

test('reads an absent key as undefined', () => {
  expect(createStorage().read('boards')).toBeUndefined();
});

test('lists the keys that have not been removed', () => {
  const storage = createStorage();
  storage.write('boards', '[]');
  storage.write('buttons', '[]');

  storage.remove('boards');

  expect(storage.listKeys()).toEqual(['buttons']);
});

test('recovers a damaged file instead of discarding it', () => {
  createStorage();

  expect(createMMKV).toHaveBeenLastCalledWith(
    expect.objectContaining({ recoveryStrategy: 'recover-on-error' }),
  );
});
