import { isAction, type Middleware } from '@reduxjs/toolkit';
import type { Persistence } from './persistence/persistence';
import { type RootState, stateRolledBack } from './rootReducer';
import { unlockAttempted } from './settingsSlice';
import { setupSlice } from './setupSlice';

/** Rejects changes to the setup while locked, including those of work that began before the lock. */
export const lockMiddleware: Middleware<object, RootState> =
  store => next => action => {
    if (
      store.getState().settings.locked &&
      isAction(action) &&
      action.type.startsWith(`${setupSlice.name}/`)
    ) {
      throw new Error(`Action "${action.type}" is not allowed while locked`);
    }
    return next(action);
  };

/** Stores each change before `dispatch` returns. On failure, `dispatch` undoes the change and throws. */
export function createPersistenceMiddleware(
  persistence: Persistence,
): Middleware<object, RootState> {
  return store => next => action => {
    const previousState = store.getState();
    const result = next(action);
    const { setup, settings } = store.getState();
    try {
      persistence.save({ ...setup, settings });
    } catch (error) {
      if (!unlockAttempted.match(action)) {
        next(stateRolledBack(previousState));
        throw error;
      }
    }
    return result;
  };
}
