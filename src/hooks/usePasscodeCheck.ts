import { useEffect, useState } from 'react';
import {
  getRemainingLockoutMs,
  MAX_FAILED_TRIES,
  NO_LOCKOUT,
} from '../domain/lockout';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { verifyPasscode } from '../store/lockThunks';
import { selectSettings } from '../store/selectors';
import { unlockAttempted } from '../store/settingsSlice';

const TICK_MS = 1000;

function getRemainingSeconds(lockoutUntil: string | null): number {
  return Math.ceil(getRemainingLockoutMs(lockoutUntil, Date.now()) / TICK_MS);
}

/** Checks passcodes and counts a lockout down. */
export function usePasscodeCheck() {
  const dispatch = useAppDispatch();
  const { failedTries, lockoutUntil } = useAppSelector(selectSettings);
  const [waitSeconds, setWaitSeconds] = useState(() =>
    getRemainingSeconds(lockoutUntil),
  );

  useEffect(() => {
    let seconds = getRemainingSeconds(lockoutUntil);
    setWaitSeconds(seconds);
    if (seconds === 0) {
      return undefined;
    }
    const timer = setInterval(() => {
      // Each tick counts, even if the clock has been set back meanwhile.
      seconds = Math.min(seconds - 1, getRemainingSeconds(lockoutUntil));
      setWaitSeconds(seconds);
      if (seconds === 0) {
        dispatch(unlockAttempted(NO_LOCKOUT));
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [dispatch, lockoutUntil]);

  return {
    waitSeconds,
    failedTries,
    remainingTries: MAX_FAILED_TRIES - failedTries,
    checkPasscode: (passcode: string) => dispatch(verifyPasscode(passcode)),
  };
}
