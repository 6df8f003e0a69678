import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  type SetOptions,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain, OwnerAuthentication } from '../keychain';
import { getErrorCode } from './errorCode';

const ACCOUNT_NAME = 'sayso';
const PASSCODE_SERVICE = 'app.sayso.passcode';

async function writeEntry(secret: string, options: SetOptions): Promise<void> {
  const result = await setGenericPassword(ACCOUNT_NAME, secret, {
    ...options,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`Keychain write failed for service "${options.service}"`);
  }
}

/**
 * The library has no bare prompt, so this writes and reads an entry that the
 * screen lock protects. Android prompts on the write, iOS on the read.
 */
async function accessProtectedEntry(promptTitle: string): Promise<void> {
  const options = {
    // Android keeps the key of a cancelled write, and removing the screen lock
    // invalidates that key for good, so no service name is used twice.
    service: `app.sayso.owner.${Date.now()}`,
    accessControl: ACCESS_CONTROL.DEVICE_PASSCODE,
    authenticationPrompt: { title: promptTitle },
  };
  try {
    // Without `storage`, Android may choose a cipher that needs no authentication.
    await writeEntry(ACCOUNT_NAME, {
      ...options,
      storage: STORAGE_TYPE.AES_GCM,
    });
    if (!(await getGenericPassword(options))) {
      throw new Error(`No keychain entry for service "${options.service}"`);
    }
  } finally {
    await resetGenericPassword({ service: options.service });
  }
}

async function authenticateOwner(
  promptTitle: string,
): Promise<OwnerAuthentication> {
  if (!(await isPasscodeAuthAvailable())) {
    return 'noScreenLock';
  }
  try {
    await accessProtectedEntry(promptTitle);
    return 'authenticated';
  } catch (error) {
    if (getErrorCode(error) === ERROR_CODE.AUTH_CANCELED) {
      return 'cancelled';
    }
    throw error;
  }
}

export const keychain: Keychain = {
  async readSecret() {
    const entry = await getGenericPassword({ service: PASSCODE_SERVICE });
    return entry ? entry.password : null;
  },
  writeSecret: secret =>
    writeEntry(secret, {
      service: PASSCODE_SERVICE,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  async removeSecret() {
    await resetGenericPassword({ service: PASSCODE_SERVICE });
  },
  authenticateOwner,
};
