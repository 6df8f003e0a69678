import { screen } from '@testing-library/react-native';
import { DRINKS_SETUP } from '../../test-utils/drinksSetup';
import { createBoard, createButton } from '../../test-utils/factories';
import { createJpegBytes, createM4aBytes } from '../../test-utils/mediaBytes';
import {
  readMedia,
  readStoredData,
  renderApp,
  restartApp,
  waitForCleanup,
} from '../../test-utils/renderApp';
import { encodeJson } from '../../test-utils/transfer';
import {
  openTab,
  pressButtons,
  selectRadio,
} from '../../test-utils/userActions';

describe('acceptance check 8: export and import round trip', () => {
  test('restores the board, its image and its recording', async () => {
    const media = { 'a.jpg': createJpegBytes(), 'a.m4a': createM4aBytes() };
    const button = createButton({
      imageUri: 'a.jpg',
      imageWidth: 64,
      imageHeight: 48,
      recordingUri: 'a.m4a',
      recordingMs: 900,
    });
    const boards = [createBoard([button])];
    const { services } = await renderApp({ buttons: [button], boards, media });
    await openTab('Settings');
    await pressButtons('Export setup');

    await openTab('Buttons');
    await pressButtons('Juice', 'Delete button', 'Delete');
    await openTab('Boards');
    await pressButtons('Options for Drinks', 'Delete', 'Delete');
    await restartApp(services);
    await waitForCleanup();
    expect(services.fileSystem.files.size).toBe(0);

    services.documents.pickedBytes = services.documents.sharedFiles[0].bytes;
    await openTab('Settings');
    await pressButtons('Import setup');
    await selectRadio('Replace all');
    await pressButtons('Import', 'Done');

    const restored = readStoredData(services);
    const [{ imageUri, recordingUri }] = restored.buttons;
    expect(restored.boards).toEqual(boards);
    expect(restored.buttons).toEqual([{ ...button, imageUri, recordingUri }]);
    expect(readMedia(services, imageUri)).toEqual(media['a.jpg']);
    expect(readMedia(services, recordingUri)).toEqual(media['a.m4a']);
  });
});

describe('acceptance check 9: bad import', () => {
  test('shows the error and changes nothing', async () => {
    const { services } = await renderApp(DRINKS_SETUP);
    const dataBefore = readStoredData(services);
    services.documents.pickedBytes = encodeJson({ shopping: ['eggs'] });

    await openTab('Settings');
    await pressButtons('Import setup');

    expect(
      screen.getByText("This file isn't a valid board setup"),
    ).toBeOnTheScreen();
    expect(readStoredData(services)).toEqual(dataBefore);
  });
});
