import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test-utils/createFakeServices';
import { DRINKS_SETUP } from '../../test-utils/drinksSetup';
import { getButton, listBoardNames } from '../../test-utils/queries';
import {
  advanceTime,
  readStoredData,
  renderApp,
} from '../../test-utils/renderApp';
import { SAMPLE_DATA } from '../../test-utils/sampleSetup';
import { createObf } from '../../test-utils/setupFiles';
import { encodeJson, TransferDevice } from '../../test-utils/transfer';
import {
  openTab,
  pressButtons,
  selectRadio,
  toggleCheckbox,
} from '../../test-utils/userActions';

function exportSample() {
  return new TransferDevice(SAMPLE_DATA).exportBytes('bundle');
}

async function openFile(bytes: Uint8Array, services = createFakeServices()) {
  await renderApp(DRINKS_SETUP, services);
  await act(async () => services.documents.openFile(bytes));
  await advanceTime(0);
  return services;
}

describe('import', () => {
  test('shows what the file holds', async () => {
    await openFile(await exportSample());

    expect(
      screen.getByText('This file has 3 boards, 5 buttons and 2 recordings.'),
    ).toBeOnTheScreen();
  });

  test('says what Replace all removes', async () => {
    await openFile(await exportSample());

    expect(
      screen.getByText(/Remove your 1 board and 2 buttons first/),
    ).toBeOnTheScreen();
  });

  test('opens the file that launched the app', async () => {
    const services = createFakeServices();
    services.documents.openFile(await exportSample());

    await renderApp({}, services);
    await pressButtons('Import', 'Done');

    expect(listBoardNames()).toEqual(['Music', 'Drinks', 'Morning']);
  });

  test('merges only the ticked boards', async () => {
    await openFile(await exportSample());

    await pressButtons('Boards to import');
    await toggleCheckbox('All boards');
    await toggleCheckbox('Music');
    await pressButtons('Done', 'Import', 'Done');

    expect(listBoardNames()).toEqual(['Drinks', 'Music']);
  });

  test('says that a link to an unticked board is lost', async () => {
    await openFile(await exportSample());

    await pressButtons('Boards to import');
    await toggleCheckbox('Morning');
    await pressButtons('Done');

    expect(screen.getByText(/1 link to a board that isn't/)).toBeOnTheScreen();
  });

  test('says what an Open Board file cannot bring along', async () => {
    const file = createObf(['Yes', { label: 'Clear', action: ':clear' }]);

    await openFile(encodeJson(file));

    expect(screen.getByText(/1 typing or action button/)).toBeOnTheScreen();
  });

  test('undoes Replace all', async () => {
    const services = await openFile(await exportSample());
    const dataBefore = readStoredData(services);

    await selectRadio('Replace all');
    await pressButtons('Import');
    expect(readStoredData(services).boards).toHaveLength(3);
    await pressButtons('Undo');

    expect(readStoredData(services)).toEqual(dataBefore);
  });

  test('leaves no file behind when cancelled', async () => {
    const services = await openFile(await exportSample());

    await pressButtons('Cancel');

    expect(services.fileSystem.files.size).toBe(0);
  });

  test('names the cause of a refusal', async () => {
    await openFile((await exportSample()).slice(0, -40));

    expect(screen.getByText(/It is damaged or incomplete/)).toBeOnTheScreen();
  });

  test('can be cancelled while a slow file is read', async () => {
    const services = createFakeServices();
    services.documents.copyExternalFile = () => new Promise(() => {});
    await openFile(await exportSample(), services);

    await advanceTime(250);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await pressButtons('Cancel');

    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('export', () => {
  test('shows the date of the last export', async () => {
    await renderApp(DRINKS_SETUP);
    jest.setSystemTime(new Date(2030, 2, 4, 12));

    await openTab('Settings');
    await pressButtons('Export setup');

    expect(screen.getByText('Last export: March 4, 2030')).toBeOnTheScreen();
  });

  test('names the file after the local date', async () => {
    const { services } = await renderApp(DRINKS_SETUP);
    jest.setSystemTime(new Date(2030, 2, 4, 23, 30));

    await openTab('Settings');
    await pressButtons('Export setup');

    expect(services.documents.sharedFiles).toMatchObject([
      { fileName: 'Sayso setup 2030-03-04.json' },
    ]);
  });

  test('does not count a cancelled share as a backup', async () => {
    const { services } = await renderApp(DRINKS_SETUP);
    services.documents.shouldCancelSharing = true;

    await openTab('Settings');
    await pressButtons('Export setup');

    expect(screen.getByText('No backup made yet')).toBeOnTheScreen();
  });

  test('reports a full disk', async () => {
    const { services } = await renderApp(DRINKS_SETUP);
    services.writeFaults.failFrom();

    await openTab('Settings');
    await pressButtons('Export setup');

    expect(screen.getByText(/The file couldn't be made/)).toBeOnTheScreen();
  });

  test('is disabled while there is nothing to export', async () => {
    await renderApp();

    await openTab('Settings');

    expect(getButton('Export setup')).toBeDisabled();
  });

  test('says which linked boards go with a shared board', async () => {
    await renderApp(SAMPLE_DATA);

    await pressButtons('Options for Drinks', 'Share');

    expect(screen.getByText(/The linked board “Morning”/)).toBeOnTheScreen();
  });

  test.each([
    ['Share for Sayso', 'Drinks.json'],
    ['Share for other AAC apps', 'Drinks.obz'],
  ])('"%s" shares %s', async (label, fileName) => {
    const { services } = await renderApp(DRINKS_SETUP);

    await pressButtons('Options for Drinks', 'Share', label);

    expect(services.documents.sharedFiles).toMatchObject([{ fileName }]);
  });
});
