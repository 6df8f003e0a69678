import { native } from '../../test-utils/libraries/mockLibraries';
import { keychain } from '../../src/services/device/keychain';

describe('the secret', () => {
  test('is null without an entry', async () => {
    expect(await keychain.readSecret()).toBeNull();
  });

  test('is written and read without a prompt', async () => {
    await keychain.writeSecret('salt:hash');

    expect(await keychain.readSecret()).toBe('salt:hash');
    expect(native.keychain.promptTitles).toEqual([]);
  });

  test('can be removed', async () => {
    await keychain.writeSecret('salt:hash');

    await keychain.removeSecret();

    expect(await keychain.readSecret()).toBeNull();
  });

  test('rejects on a storage error instead of appearing absent', async () => {
    native.keychain.isStorageBroken = true;

    await expect(keychain.readSecret()).rejects.toThrow(
      'E_STORAGE_ACCESS_ERROR',
    );
  });
});

describe('authenticateOwner', () => {
  test('succeeds after exactly one screen lock prompt', async () => {
    expect(await keychain.authenticateOwner('Reset')).toBe('authenticated');
    expect(native.keychain.promptTitles).toEqual(['Reset']);
  });

  test('reports a cancelled prompt', async () => {
    native.keychain.promptErrorCode = 'E_AUTH_CANCELED';

    expect(await keychain.authenticateOwner('Reset')).toBe('cancelled');
  });

  test('reports a device without a screen lock', async () => {
    native.keychain.hasScreenLock = false;

    expect(await keychain.authenticateOwner('Reset')).toBe('noScreenLock');
  });

  test('rejects when the prompt fails', async () => {
    native.keychain.promptErrorCode = 'E_AUTH_ERROR';

    await expect(keychain.authenticateOwner('Reset')).rejects.toThrow(
      'E_AUTH_ERROR',
    );
  });

  test('rejects when the protected entry cannot be read back', async () => {
    jest.spyOn(native.keychain, 'getGenericPassword').mockResolvedValue(false);

    await expect(keychain.authenticateOwner('Reset')).rejects.toThrow(
      'No keychain entry',
    );
  });

  test.each([null, 'E_AUTH_CANCELED'])(
    'leaves only the secret behind when the prompt error is %s',
    async promptErrorCode => {
      await keychain.writeSecret('salt:hash');
      native.keychain.promptErrorCode = promptErrorCode;

      await keychain.authenticateOwner('Reset');

      expect([...native.keychain.entries.values()]).toEqual([
        { password: 'salt:hash', isProtected: false },
      ]);
    },
  );
});
