import { screen } from '@testing-library/react-native';
import { createBoard, createButton } from '../../test-utils/factories';
import { pressChoice } from '../../test-utils/playerGestures';
import { readStoredData, renderApp } from '../../test-utils/renderApp';
import {
  getSymbolSvg,
  JUICE_ID,
  readButtonSvg,
} from '../../test-utils/symbolFiles';
import { pressButtons } from '../../test-utils/userActions';

test('showing the templates creates nothing', async () => {
  const { services } = await renderApp();

  expect(await screen.findByText('Yes or no')).toBeOnTheScreen();
  expect(readStoredData(services)).toMatchObject({ boards: [], buttons: [] });
});

test('one tap in the empty list opens a board that speaks', async () => {
  const { services } = await renderApp();

  await pressButtons('Yes or no');
  await pressChoice('No');

  expect(services.speech.spokenTexts).toEqual(['No']);
});

test.each([
  ['Yes or no', 2, 'free'],
  ['Like or dislike', 2, 'free'],
  ['More or finished', 2, 'free'],
  ['First and then', 2, 'firstThen'],
  ['Feelings', 4, 'free'],
  ['Drinks', 4, 'free'],
  ['Morning routine', 4, 'firstThen'],
  ['Where it hurts', 4, 'free'],
])('"%s" has %i pictures in %s mode', async (name, layout, mode) => {
  const { services } = await renderApp();

  await pressButtons(name);

  const { boards, buttons } = readStoredData(services);
  const svgs = buttons.flatMap(button => readButtonSvg(services, button) ?? []);
  expect(boards).toMatchObject([{ name, layout, mode }]);
  expect(new Set(svgs).size).toBe(layout);
});

test('a template is created in the current language', async () => {
  const { services } = await renderApp({ settings: { language: 'fr' } });

  await pressButtons('Boissons');

  const [button] = readStoredData(services).buttons;
  expect(button.text).toBe('Jus');
  expect(readButtonSvg(services, button)).toBe(await getSymbolSvg(JUICE_ID));
});

test('a template chosen later reuses a matching button', async () => {
  const yesButton = createButton({ text: 'yes' });
  const { services } = await renderApp({
    buttons: [yesButton],
    boards: [createBoard([yesButton])],
  });

  await pressButtons('Templates', 'Yes or no');

  const { buttons, boards } = readStoredData(services);
  expect(buttons.map(button => button.text)).toEqual(['yes', 'No']);
  expect(boards[1].slotButtonIds[0]).toBe(yesButton.id);
});

test('a failed save is reported and creates nothing', async () => {
  const { services } = await renderApp();
  services.writeFaults.failFrom();

  await pressButtons('Feelings');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('No boards yet')).toBeOnTheScreen();
});
