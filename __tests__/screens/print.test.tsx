import { screen } from '@testing-library/react-native';
import { PAPER_SIZES } from '../../src/domain/paper';
import { MAX_PRINT_IMAGE_BYTES } from '../../src/store/printThunks';
import { MEDIA_FIELDS } from '../../test-utils/buttonEditor';
import { DRINKS_SETUP } from '../../test-utils/drinksSetup';
import { createBoard, createButton } from '../../test-utils/factories';
import type { StoredData } from '../../test-utils/launchStore';
import { renderApp } from '../../test-utils/renderApp';
import { SAMPLE_DATA } from '../../test-utils/sampleSetup';
import { toDataUri } from '../../test-utils/setupFiles';
import {
  openTab,
  pressButtons,
  selectRadio,
} from '../../test-utils/userActions';

const photoButton = createButton(MEDIA_FIELDS);
const PHOTO_SETUP = {
  buttons: [photoButton],
  boards: [createBoard([photoButton])],
};

async function printAll(data: StoredData) {
  const { services } = await renderApp(data);
  await openTab('Settings');
  await pressButtons('Print all boards', 'Print');
  return services.printer.printedDocuments;
}

test('prints one page for each board', async () => {
  const [{ html }] = await printAll(SAMPLE_DATA);

  expect(html.match(/<svg /g)).toHaveLength(3);
});

test.each([
  ['image/jpeg', 'photo.jpg'],
  ['image/png', 'logo.png'],
  ['image/svg+xml', 'symbol.svg'],
] as const)('embeds a picture of type %s', async (mime, fileName) => {
  const [{ html }] = await printAll(SAMPLE_DATA);

  expect(html).toContain(toDataUri(mime, SAMPLE_DATA.media[fileName]));
});

test('prints the text of a button whose picture is missing', async () => {
  const [{ html }] = await printAll(PHOTO_SETUP);

  expect(html).toContain('>Juice<');
});

test('refuses pictures beyond the limit with a message', async () => {
  const media = { 'saved.jpg': new Uint8Array(MAX_PRINT_IMAGE_BYTES + 1) };

  const documents = await printAll({ ...PHOTO_SETUP, media });

  expect(documents).toEqual([]);
  expect(screen.getByText(/too many photos to print/)).toBeOnTheScreen();
});

test('starts with Letter paper in the United States', async () => {
  const { services } = await renderApp(DRINKS_SETUP);
  services.system.countryCode = 'US';

  await pressButtons('Options for Drinks', 'Print');

  expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
});

test('shares a board as a PDF on the chosen paper', async () => {
  const { services } = await renderApp(DRINKS_SETUP);

  await pressButtons('Options for Drinks', 'Print');
  await selectRadio('Letter');
  await pressButtons('Share as PDF');

  expect(services.printer.sharedDocuments).toMatchObject([
    { name: 'Drinks', pageSize: PAPER_SIZES.letter },
  ]);
});
