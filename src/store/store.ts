import {
  type Action,
  configureStore,
  type ThunkAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { createPersistenceMiddleware, lockMiddleware } from './middleware';
import { openPersistence } from './persistence/persistence';
import { rootReducer, type RootState } from './rootReducer';

export function createAppStore(services: Services) {
  const persistence = openPersistence(services.storage);
  const { buttons, boards, settings } = persistence.initialValues;
  return configureStore({
    reducer: rootReducer,
    preloadedState: { setup: { buttons, boards }, settings },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole setup on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(lockMiddleware, createPersistenceMiddleware(persistence)),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  Action
>;
