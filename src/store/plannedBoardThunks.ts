import { createSelector } from '@reduxjs/toolkit';
import {
  type BoardDraft,
  deriveBoardName,
  getSmallestLayout,
  resizeSlots,
} from '../domain/board';
import type { Button } from '../domain/button';
import { createButtonDraft, type ImageFile } from '../domain/buttonDraft';
import type { Language } from '../domain/settings';
import {
  type ButtonPlan,
  createButtonFinder,
  type Picture,
} from '../domain/symbols/buttonPlan';
import {
  type ChoiceEntry,
  hasText,
  planChoices,
} from '../domain/symbols/quickChoice';
import {
  type Template,
  TEMPLATE_BUTTONS,
  type TemplateButtonKey,
} from '../domain/symbols/templates';
import templateSvgs from '../generated/templateSvgs.json';
import { resolveButton } from '../services/buttonMedia';
import type { Services } from '../services/services';
import { loadSymbolCatalog } from '../services/symbolCatalog';
import { writeSymbolFile } from '../services/symbolFile';
import { buildBoard } from './boardThunks';
import { buildButton } from './buttonThunks';
import { selectButtons } from './selectors';
import { itemsSaved } from './setupSlice';
import type { AppThunk } from './store';

export const selectButtonFinder = createSelector(
  selectButtons,
  createButtonFinder,
);

async function resolvePicture(
  services: Services,
  picture: Picture | null,
): Promise<ImageFile | null> {
  if (picture?.kind === 'symbol') {
    return writeSymbolFile(services, picture.svg);
  }
  return picture?.kind === 'file' ? picture.image : null;
}

async function buildPlannedButton(
  services: Services,
  { text, bgColor, savedButton, picture }: ButtonPlan,
): Promise<Button> {
  if (savedButton && picture === null) {
    return savedButton;
  }
  const draft = savedButton
    ? resolveButton(services.mediaLibrary, savedButton)
    : createButtonDraft(text, bgColor);
  const image = await resolvePicture(services, picture);
  return buildButton(services, { ...draft, image });
}

/** Stores a board and its new buttons in one write. Resolves with the board's id. */
function savePlannedBoard(
  fields: Pick<BoardDraft, 'name' | 'mode'>,
  plans: ButtonPlan[],
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, services) => {
    const buttons = await Promise.all(
      plans.map(plan => buildPlannedButton(services, plan)),
    );
    const layout = getSmallestLayout(buttons.length);
    const board = buildBoard(services, {
      ...fields,
      layout,
      slotButtonIds: resizeSlots(
        buttons.map(button => button.id),
        layout,
      ),
    });
    dispatch(itemsSaved({ buttons, boards: [board] }));
    return board.id;
  };
}

export function createQuickChoiceBoard(
  entries: readonly ChoiceEntry[],
  language: Language,
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const { skinTone } = getState().settings;
    // A board without pictures still speaks.
    const catalog = await loadSymbolCatalog(language, skinTone).catch(
      () => null,
    );
    const findButton = selectButtonFinder(getState());
    const plans = planChoices(entries, findButton, catalog).filter(hasText);
    const name = deriveBoardName(
      plans.map(plan => plan.savedButton?.text ?? plan.text),
    );
    return dispatch(savePlannedBoard({ name, mode: 'free' }, plans));
  };
}

export function createTemplateBoard(
  { mode, buttonKeys }: Template,
  name: string,
  buttonTexts: Record<TemplateButtonKey, string>,
): AppThunk<Promise<string>> {
  return (dispatch, getState) => {
    const findButton = selectButtonFinder(getState());
    const plans = buttonKeys.map((buttonKey): ButtonPlan => {
      const text = buttonTexts[buttonKey];
      const savedButton = findButton(text);
      return {
        text,
        bgColor: TEMPLATE_BUTTONS[buttonKey].bgColor,
        savedButton,
        picture: savedButton
          ? null
          : { kind: 'symbol', svg: templateSvgs[buttonKey] },
      };
    });
    return dispatch(savePlannedBoard({ name, mode }, plans));
  };
}
