import { act, screen } from '@testing-library/react-native';
import type { Settings } from '../../src/domain/settings';
import { createBoard, createButton } from '../../test-utils/factories';
import {
  activateElement,
  activateExit,
  pressChoice,
} from '../../test-utils/playerGestures';
import { JUICE, MILK } from '../../test-utils/drinksSetup';
import {
  findSlotsWith,
  getLabel,
  renderPlayer,
} from '../../test-utils/playerRender';

const PICTURE = createButton({
  text: '',
  imageUri: 'cup.png',
  imageWidth: 8,
  imageHeight: 8,
});

async function renderWithScreenReader(settings: Partial<Settings> = {}) {
  const { services } = await renderPlayer(
    [JUICE, null, PICTURE, MILK],
    settings,
  );
  await act(() => services.screenReader.setEnabled(true));
  return services;
}

function activateButton(name: string) {
  return activateElement(screen.getByRole('button', { name }));
}

describe('acceptance check 12: screen reader', () => {
  test('each button is announced in slot order, and the exit last', async () => {
    await renderWithScreenReader();

    expect(screen.getAllByRole('button').map(getLabel)).toEqual([
      'Juice',
      'Picture Drinks',
      'Milk',
      'Exit',
    ]);
  });

  test('a double-tap speaks and highlights the button', async () => {
    const services = await renderWithScreenReader();

    await activateButton('Milk');

    expect(services.speech.spokenTexts).toEqual(['Milk']);
    expect(findSlotsWith('highlight')).toEqual(['Milk']);
  });
});

test('a double-tap speaks without the hold that a touch needs', async () => {
  const services = await renderWithScreenReader({ activationMode: 'hold' });

  await activateButton('Milk');

  expect(services.speech.spokenTexts).toEqual(['Milk']);
});

test('a double-tap on the exit needs no hold', async () => {
  await renderWithScreenReader();

  await activateExit();

  expect(await screen.findByText('Enter passcode')).toBeOnTheScreen();
});

test('a touch followed by its click speaks once', async () => {
  const { services } = await renderPlayer([JUICE, MILK]);

  await pressChoice('Milk');
  await activateButton('Milk');

  expect(services.speech.spokenTexts).toEqual(['Milk']);
});

test('built-in scanning stays off', async () => {
  await renderWithScreenReader({ scanMode: 'oneSwitch' });

  expect(findSlotsWith('scan-marker')).toEqual([]);
  expect(screen.queryByLabelText('Switch input')).toBeNull();
});

test("a step's caption is its button's hint", async () => {
  const boards = [createBoard([JUICE, MILK], { mode: 'firstThen' })];
  await renderPlayer([JUICE, MILK], {}, boards);

  expect(screen.getByHintText('Then')).toHaveAccessibleName('Milk');
});
