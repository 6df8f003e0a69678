import { screen } from '@testing-library/react-native';
import { editJuice, MEDIA_FIELDS } from '../../test-utils/buttonEditor';
import { createJpegBytes } from '../../test-utils/mediaBytes';
import { getButton } from '../../test-utils/queries';
import { readMedia } from '../../test-utils/renderApp';
import { pressButtons, typeText } from '../../test-utils/userActions';

const PHOTO = createJpegBytes({ width: 300, height: 200 });

test.each(['Camera', 'Photos', 'Paste'])(
  'saves a picture from %s',
  async source => {
    const { services, readButton } = await editJuice();
    services.imageSources.result = { status: 'read', bytes: PHOTO };

    await pressButtons(source, 'Save');

    expect(readButton()).toMatchObject({ imageWidth: 300, imageHeight: 200 });
    expect(readMedia(services, readButton().imageUri)).toEqual(PHOTO);
  },
);

test('removes the picture', async () => {
  const { readButton } = await editJuice(MEDIA_FIELDS);

  await pressButtons('Remove picture', 'Save');

  expect(readButton().imageUri).toBeNull();
});

test.each([
  ['Paste', 'emptyClipboard', 'Clipboard has no image'],
  ['Camera', 'noCamera', /No camera is available/],
  ['Photos', 'unreadable', /That picture couldn't be opened/],
] as const)('explains a failure of %s: %s', async (source, reason, message) => {
  const { services } = await editJuice();
  services.imageSources.result = { status: 'failed', reason };

  await pressButtons(source);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('explains a full disk', async () => {
  const { services } = await editJuice();
  services.imageSources.result = { status: 'read', bytes: PHOTO };
  services.writeFaults.failFrom();

  await pressButtons('Photos');

  expect(screen.getByText(/no room for the picture/)).toBeOnTheScreen();
});

test('keeps the draft and the other sources after a denied camera', async () => {
  const { services } = await editJuice();
  await typeText('Text', 'Water');
  services.imageSources.result = {
    status: 'failed',
    reason: 'permissionDenied',
  };

  await pressButtons('Camera');
  expect(screen.getByText("Sayso can't use the camera")).toBeOnTheScreen();
  await pressButtons('Not now');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Water');
  expect(getButton('Photos')).toBeEnabled();
});

test('says nothing when the picker is cancelled', async () => {
  const { services } = await editJuice(MEDIA_FIELDS);

  await pressButtons('Photos');

  expect(services.screenReader.announcements).toEqual([]);
  expect(getButton('Remove picture')).toBeOnTheScreen();
});
