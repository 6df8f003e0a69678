import type { LockSettings } from './settings';

export const PASSCODE_LENGTH = 4;
export const MAX_FAILED_TRIES = 5;
const LOCKOUT_MS = 30_000;
/** Gives the board back to a communicator who opened a dialog by accident. */
export const IDLE_TIMEOUT_MS = 20_000;

export type LockoutState = Pick<LockSettings, 'failedTries' | 'lockoutUntil'>;

export const NO_LOCKOUT: LockoutState = { failedTries: 0, lockoutUntil: null };

/** An end more than `LOCKOUT_MS` away means that the clock was set back, and counts as past. */
export function getRemainingLockoutMs(
  lockoutUntil: string | null,
  nowMs: number,
): number {
  const remainingMs =
    lockoutUntil === null ? 0 : Date.parse(lockoutUntil) - nowMs;
  return remainingMs > 0 && remainingMs <= LOCKOUT_MS ? remainingMs : 0;
}

export function addFailedTry(
  { failedTries }: LockoutState,
  nowMs: number,
): LockoutState {
  return failedTries + 1 < MAX_FAILED_TRIES
    ? { failedTries: failedTries + 1, lockoutUntil: null }
    : {
        failedTries: 0,
        lockoutUntil: new Date(nowMs + LOCKOUT_MS).toISOString(),
      };
}
