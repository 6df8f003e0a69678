import { act, screen } from '@testing-library/react-native';
import {
  editJuice,
  MEDIA_FIELDS,
  SAVED_MEDIA,
} from '../../test-utils/buttonEditor';
import type { FakeServices } from '../../test-utils/createFakeServices';
import { createJpegBytes } from '../../test-utils/mediaBytes';
import { restartApp, waitForCleanup } from '../../test-utils/renderApp';
import { pressButtons } from '../../test-utils/userActions';

const NEW_PHOTO = createJpegBytes({ width: 300, height: 200 });
const SAVED_FILES = Object.values(SAVED_MEDIA);

/** Gives the button a new photo and a new recording, without saving. */
async function draftNewMedia() {
  const { services } = await editJuice(MEDIA_FIELDS);
  services.imageSources.result = { status: 'read', bytes: NEW_PHOTO };
  await pressButtons('Photos', 'Record again');
  await act(async () => services.audioRecorder.reportProgress(2000));
  await pressButtons('Stop');
  return services;
}

async function listFilesAfterRestart(services: FakeServices) {
  services.writeFaults.clear();
  await restartApp(services);
  await waitForCleanup();
  return [...services.fileSystem.files.values()];
}

test('keeps only the saved media after cancelling', async () => {
  const services = await draftNewMedia();

  await pressButtons('Back', 'Discard');

  expect(await listFilesAfterRestart(services)).toEqual(SAVED_FILES);
});

test('keeps only the new media after replacing', async () => {
  const services = await draftNewMedia();

  await pressButtons('Save');

  expect(await listFilesAfterRestart(services)).toEqual([
    NEW_PHOTO,
    services.audioRecorder.bytes,
  ]);
});

test('keeps no media after deleting the button', async () => {
  const { services } = await editJuice(MEDIA_FIELDS);

  await pressButtons('Delete button', 'Delete');

  expect(await listFilesAfterRestart(services)).toEqual([]);
});

test.each([
  ['the picture', 0],
  ['the recording', 1],
  ['the button', 2],
])('keeps only the saved media when writing %s fails', async (_, index) => {
  const services = await draftNewMedia();
  services.writeFaults.failFrom(index);

  await pressButtons('Save');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(await listFilesAfterRestart(services)).toEqual(SAVED_FILES);
});

test('saves the draft on a second try after a failed write', async () => {
  const services = await draftNewMedia();
  services.writeFaults.failOnce(1);

  await pressButtons('Save', 'Save');

  expect(await listFilesAfterRestart(services)).toEqual([
    NEW_PHOTO,
    services.audioRecorder.bytes,
  ]);
});

test('keeps a draft that was made before the launch clean-up ran', async () => {
  const services = await draftNewMedia();

  await waitForCleanup();
  await pressButtons('Save');

  expect(await listFilesAfterRestart(services)).toContainEqual(NEW_PHOTO);
});

test('keeps all media while a backup of broken data exists', async () => {
  const { services } = await editJuice(MEDIA_FIELDS);
  services.storage.values.set('buttons', '{broken');
  await restartApp(services);
  await pressButtons('OK');

  expect(await listFilesAfterRestart(services)).toEqual(SAVED_FILES);
});
