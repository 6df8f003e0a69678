import { screen } from '@testing-library/react-native';
import type { Settings } from '../../src/domain/settings';
import type { FakeServices } from '../../test-utils/createFakeServices';
import {
  advanceTime,
  readStoredData,
  renderApp,
} from '../../test-utils/renderApp';
import {
  getSymbolSvg,
  MILK_ID,
  readButtonSvg,
  WOMAN_ID,
} from '../../test-utils/symbolFiles';
import {
  openTab,
  pressButtons,
  selectRadio,
  typeText,
} from '../../test-utils/userActions';

async function startButton(text: string, settings?: Partial<Settings>) {
  const { services } = await renderApp({ settings });
  await openTab('Buttons');
  await pressButtons('New button');
  await typeText('Text', text);
  await advanceTime(0);
  return services;
}

async function saveAndReadSvg(services: FakeServices) {
  await pressButtons('Save');
  return readButtonSvg(services, readStoredData(services).buttons[0]);
}

describe('suggestions in the Button editor', () => {
  test('a tapped suggestion becomes the picture', async () => {
    const services = await startButton('Milk');

    await pressButtons('Symbol: glass of milk');

    expect(await saveAndReadSvg(services)).toBe(await getSymbolSvg(MILK_ID));
  });

  test('a suggestion has the stored skin tone', async () => {
    const services = await startButton('Mum', { skinTone: 'dark' });

    await pressButtons('Symbol: woman');

    expect(await saveAndReadSvg(services)).toBe(
      await getSymbolSvg(WOMAN_ID, 'dark'),
    );
  });

  test('nothing is preselected', async () => {
    const services = await startButton('Milk');

    expect(await saveAndReadSvg(services)).toBeNull();
  });

  test('the row is absent when nothing matches', async () => {
    await startButton('Qwxz');

    expect(screen.queryByLabelText('Suggested symbols')).toBeNull();
  });
});

describe('the symbol picker', () => {
  test("starts by searching for the button's text", async () => {
    const services = await startButton('Milk');

    await pressButtons('Symbols', 'glass of milk');

    expect(await saveAndReadSvg(services)).toBe(await getSymbolSvg(MILK_ID));
  });

  test('lists the chosen category', async () => {
    await startButton('');
    await pressButtons('Symbols');

    await selectRadio('Food and drink');

    expect(screen.getByRole('button', { name: 'grapes' })).toBeOnTheScreen();
  });

  test('saves the symbol in the chosen skin tone', async () => {
    const services = await startButton('Mum');
    await pressButtons('Symbols');

    await selectRadio('Dark skin');
    await pressButtons('woman');

    expect(await saveAndReadSvg(services)).toBe(
      await getSymbolSvg(WOMAN_ID, 'dark'),
    );
  });

  test('stores the chosen skin tone', async () => {
    const services = await startButton('Mum');
    await pressButtons('Symbols');

    await selectRadio('Dark skin');

    expect(readStoredData(services).settings.skinTone).toBe('dark');
  });

  test('says what to do when nothing matches', async () => {
    await startButton('');
    await pressButtons('Symbols');

    await typeText('Search symbols', 'qwxz');

    expect(await screen.findByText('No symbol found')).toBeOnTheScreen();
  });

  test('Cancel leaves the button without a picture', async () => {
    const services = await startButton('Milk');

    await pressButtons('Symbols', 'Cancel');

    expect(await saveAndReadSvg(services)).toBeNull();
  });

  test('stays open and explains a failed write', async () => {
    const services = await startButton('Milk');
    services.writeFaults.failFrom();

    await pressButtons('Symbols', 'glass of milk');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Search symbols')).toBeOnTheScreen();
  });
});
