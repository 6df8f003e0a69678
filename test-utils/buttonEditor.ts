import type { Button } from '../src/domain/button';
import { createBoard, createButton } from './factories';
import { createJpegBytes, createM4aBytes } from './mediaBytes';
import { readStoredData, renderApp } from './renderApp';
import { openTab, pressButtons } from './userActions';

export const SAVED_MEDIA = {
  'saved.jpg': createJpegBytes(),
  'saved.m4a': createM4aBytes(),
};

export const MEDIA_FIELDS = {
  imageUri: 'saved.jpg',
  imageWidth: 64,
  imageHeight: 48,
  recordingUri: 'saved.m4a',
  recordingMs: 1500,
};

/** Opens the editor on the button "Juice" of the board "Drinks". */
export async function editJuice(fields: Partial<Button> = {}) {
  const button = createButton(fields);
  const { services } = await renderApp({
    buttons: [button],
    boards: [createBoard([button])],
    media: SAVED_MEDIA,
  });
  await openTab('Buttons');
  await pressButtons('Juice');
  return { services, readButton: () => readStoredData(services).buttons[0] };
}
