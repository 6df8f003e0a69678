import { type Action, combineReducers, createAction } from '@reduxjs/toolkit';
import { settingsSlice } from './settingsSlice';
import { setupSlice } from './setupSlice';

const combinedReducer = combineReducers({
  setup: setupSlice.reducer,
  settings: settingsSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export const stateRolledBack = createAction<RootState>('stateRolledBack');

export function rootReducer(
  state: RootState | undefined,
  action: Action,
): RootState {
  return stateRolledBack.match(action)
    ? action.payload
    : combinedReducer(state, action);
}
