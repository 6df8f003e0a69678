import type { Button } from '../domain/button';
import type { ButtonDraft } from '../domain/buttonDraft';
import { collapseWhitespace } from '../domain/text';
import type { Services } from '../services/services';
import { selectButton } from './selectors';
import { itemsSaved } from './setupSlice';
import type { AppThunk } from './store';

/** Stores the media of `draft` and returns its record, with the identity of `savedButton` if given. */
export async function buildButton(
  { cryptography, mediaLibrary }: Services,
  draft: ButtonDraft,
  savedButton?: Button,
): Promise<Button> {
  const { image, recording } = draft;
  const timestamp = new Date().toISOString();
  return {
    id: savedButton?.id ?? cryptography.createId(),
    text: collapseWhitespace(draft.text),
    spokenText: collapseWhitespace(draft.spokenText),
    imageUri: image && (await mediaLibrary.storeFile(image.path)),
    imageWidth: image?.width ?? 0,
    imageHeight: image?.height ?? 0,
    bgColor: draft.bgColor,
    recordingUri: recording && (await mediaLibrary.storeFile(recording.path)),
    recordingMs: recording?.durationMs ?? null,
    nextBoardId: draft.nextBoardId,
    createdAt: savedButton?.createdAt ?? timestamp,
    updatedAt: timestamp,
  };
}

/** Updates the button `buttonId`, or creates one. Resolves with its id. */
export function saveButton(
  draft: ButtonDraft,
  buttonId?: string,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, services) => {
    const savedButton = selectButton(getState(), buttonId);
    const button = await buildButton(services, draft, savedButton);
    dispatch(itemsSaved({ buttons: [button] }));
    return button.id;
  };
}
