import { screen } from '@testing-library/react-native';
import { DRINKS_SETUP, JUICE, MILK } from '../../test-utils/drinksSetup';
import { createBoard } from '../../test-utils/factories';
import type { StoredData } from '../../test-utils/launchStore';
import {
  getButton,
  listBoardNames,
  queryButton,
} from '../../test-utils/queries';
import { readStoredData, renderApp } from '../../test-utils/renderApp';
import {
  pressButtons,
  selectRadio,
  typeText,
} from '../../test-utils/userActions';

async function editDrinks(data: StoredData = DRINKS_SETUP) {
  const { services } = await renderApp(data);
  await pressButtons('Options for Drinks', 'Edit');
  const readSlots = () => readStoredData(services).boards[0].slotButtonIds;
  return { services, readSlots };
}

describe('a new board', () => {
  beforeEach(async () => {
    await renderApp(DRINKS_SETUP);
    await pressButtons('New board');
  });

  test('cannot be saved without a button, and says why', () => {
    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('Tap a slot to add a button.')).toBeOnTheScreen();
  });

  test('is named after its buttons', async () => {
    await pressButtons('Empty slot', 'Juice', 'Empty slot', 'Milk');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Juice / Milk');
  });

  test('keeps a typed name when a button is added', async () => {
    await typeText('Name', 'Lunch');

    await pressButtons('Empty slot', 'Juice');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lunch');
  });

  test('starts a new button from the search text', async () => {
    await pressButtons('Empty slot');
    await typeText('Search 2 buttons', 'Water');

    await pressButtons('New button');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Water');
  });
});

test('cannot be saved with a blank name', async () => {
  await editDrinks();

  await typeText('Name', '   ');

  expect(getButton('Save')).toBeDisabled();
});

test('shows a new name on the Boards list after saving', async () => {
  await editDrinks();

  await typeText('Name', 'Breakfast');
  await pressButtons('Save');

  expect(listBoardNames()).toEqual(['Breakfast']);
});

test('opens the Player with "Save and play"', async () => {
  await editDrinks();

  await pressButtons('Save and play');

  expect(getButton('Exit')).toBeOnTheScreen();
});

test('swaps two slots', async () => {
  const { readSlots } = await editDrinks();

  await pressButtons('Juice', 'Swap with slot 2', 'Save');

  expect(readSlots()).toEqual([MILK.id, JUICE.id]);
});

test('clears a slot', async () => {
  const { readSlots } = await editDrinks();

  await pressButtons('Juice', 'Clear slot', 'Save');

  expect(readSlots()).toEqual([null, MILK.id]);
});

test('changes the button of a slot on the same board', async () => {
  const { readSlots } = await editDrinks();

  await pressButtons('Juice', 'Change button', 'Milk', 'Save');

  expect(readSlots()).toEqual([MILK.id, MILK.id]);
});

describe('switching from four buttons to two', () => {
  const boards = [createBoard([JUICE, null, null, MILK])];

  test('drops slots 3 and 4 after the warning', async () => {
    const { readSlots } = await editDrinks({ ...DRINKS_SETUP, boards });

    await selectRadio('2 buttons');
    await pressButtons('Switch', 'Save');

    expect(readSlots()).toEqual([JUICE.id, null]);
  });

  test('keeps them when the warning is cancelled', async () => {
    await editDrinks({ ...DRINKS_SETUP, boards });

    await selectRadio('2 buttons');
    await pressButtons('Cancel');

    expect(getButton('Milk')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('does not ask without changes', async () => {
    await editDrinks();

    await pressButtons('Back');

    expect(queryButton('Discard')).toBeNull();
    expect(listBoardNames()).toEqual(['Drinks']);
  });

  test('keeps the draft with "Keep editing"', async () => {
    await editDrinks();
    await typeText('Name', 'Breakfast');

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Breakfast');
  });

  test('keeps the saved board with "Discard"', async () => {
    await editDrinks();
    await typeText('Name', 'Breakfast');

    await pressButtons('Back', 'Discard');

    expect(listBoardNames()).toEqual(['Drinks']);
  });
});

test('keeps the draft after a failed write', async () => {
  const { services } = await editDrinks();
  await typeText('Name', 'Breakfast');
  services.writeFaults.failOnce();

  await pressButtons('Save');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Breakfast');
});
