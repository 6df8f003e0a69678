import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { boardDeleted, setupReplaced } from './setupSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
    /** Takes effect even when it cannot be stored: a full disk must not stop the count or the unlock. */
    unlockAttempted(
      settings,
      action: PayloadAction<
        Pick<Settings, 'failedTries' | 'lockoutUntil'> & Partial<Settings>
      >,
    ) {
      Object.assign(settings, action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(boardDeleted, (settings, { payload: boardId }) => {
        if (settings.startBoardId === boardId) {
          settings.startBoardId = null;
        }
      })
      .addCase(setupReplaced, (settings, { payload }) => {
        Object.assign(settings, payload.settings);
        const { boards } = payload.setup;
        if (!boards.some(board => board.id === settings.startBoardId)) {
          settings.startBoardId = null;
        }
      }),
});

export const { settingsChanged, unlockAttempted } = settingsSlice.actions;
