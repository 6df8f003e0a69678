import * as z from 'zod/mini';
import {
  addFailedTry,
  getRemainingLockoutMs,
  NO_LOCKOUT,
} from '../domain/lockout';
import { settingsChanged, unlockAttempted } from './settingsSlice';
import type { AppThunk } from './store';

const PBKDF2_ITERATIONS = 100_000;

const secretSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  iterations: z.number(),
});

export function savePasscode(passcode: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { cryptography, keychain }) => {
    const salt = cryptography.createSalt();
    const iterations = PBKDF2_ITERATIONS;
    const hash = await cryptography.deriveKey(passcode, salt, iterations);
    await keychain.writeSecret(JSON.stringify({ salt, hash, iterations }));
    dispatch(settingsChanged({ hasPasscode: true, ...NO_LOCKOUT }));
  };
}

/** Resolves with whether `passcode` is accepted, and counts a wrong one. Rejects on a keychain error. */
export function verifyPasscode(passcode: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { cryptography, keychain }) => {
    const { lockoutUntil } = getState().settings;
    if (getRemainingLockoutMs(lockoutUntil, Date.now()) > 0) {
      return false;
    }
    const { salt, hash, iterations } = secretSchema.parse(
      JSON.parse((await keychain.readSecret()) ?? 'null'),
    );
    const isCorrect =
      (await cryptography.deriveKey(passcode, salt, iterations)) === hash;
    dispatch(
      unlockAttempted(
        isCorrect ? NO_LOCKOUT : addFailedTry(getState().settings, Date.now()),
      ),
    );
    return isCorrect;
  };
}

/**
 * Resolves with true only when there is certainly no passcode: none was set, or
 * the keychain has no entry, as on a restored device. An error is not absence.
 */
export function checkPasscodeAbsence(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { keychain }) => {
    const { hasPasscode, locked } = getState().settings;
    if (!hasPasscode && !locked) {
      return true;
    }
    return keychain.readSecret().then(
      secret => secret === null,
      () => false,
    );
  };
}

/** Removes an entry left by an earlier installation, which the iOS keychain outlives. */
export function discardStalePasscode(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { keychain }) => {
    const { hasPasscode, locked, hasUnreportedDataLoss } = getState().settings;
    if (!hasPasscode && !locked && !hasUnreportedDataLoss) {
      // An entry that stays is never read, and setting a passcode overwrites it.
      await keychain.removeSecret().catch(() => undefined);
    }
  };
}
