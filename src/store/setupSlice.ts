import {
  createAction,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Board } from '../domain/board';
import type { PortableSettings } from '../domain/settings';
import {
  EMPTY_SETUP,
  insertBoardAt,
  normalizeSetup,
  removeBoard,
  removeButton,
  type Setup,
  upsertSetupItems,
} from '../domain/setup';

/** Replaces the whole setup and the given settings in one atomic write. */
export const setupReplaced = createAction<{
  setup: Setup;
  settings?: PortableSettings;
}>('setup/replaced');

/** Unwraps the Immer draft: iterating thousands of records through proxies is slow. */
function getPlainSetup(draft: Setup): Setup {
  return original(draft) ?? draft;
}

export const setupSlice = createSlice({
  name: 'setup',
  initialState: EMPTY_SETUP,
  reducers: {
    itemsSaved: (draft, action: PayloadAction<Partial<Setup>>) =>
      upsertSetupItems(getPlainSetup(draft), action.payload),
    buttonDeleted: (draft, action: PayloadAction<string>) =>
      removeButton(getPlainSetup(draft), action.payload),
    boardDeleted: (draft, action: PayloadAction<string>) =>
      removeBoard(getPlainSetup(draft), action.payload),
    /** Inserts a new board, or moves an existing one. */
    boardPositioned(
      draft,
      { payload }: PayloadAction<{ board: Board; index: number }>,
    ) {
      const { buttons, boards } = getPlainSetup(draft);
      return normalizeSetup({
        buttons,
        boards: insertBoardAt(boards, payload.board, payload.index),
      });
    },
  },
  extraReducers: builder =>
    builder.addCase(setupReplaced, (_, { payload }) =>
      normalizeSetup(payload.setup),
    ),
});

export const { itemsSaved, buttonDeleted, boardDeleted, boardPositioned } =
  setupSlice.actions;
