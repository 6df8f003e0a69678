import { fireEvent, screen } from '@testing-library/react-native';
import { DRINKS_SETUP, JUICE } from '../../test-utils/drinksSetup';
import { createBoard } from '../../test-utils/factories';
import {
  getButton,
  listBoardNames,
  queryButton,
} from '../../test-utils/queries';
import { readStoredData, renderApp } from '../../test-utils/renderApp';
import { pressButtons } from '../../test-utils/userActions';

function renderBoards(...names: string[]) {
  return renderApp({
    buttons: [JUICE],
    boards: names.map(name => createBoard([JUICE], { name })),
  });
}

test('puts a duplicate after its original', async () => {
  await renderBoards('A', 'B');

  await pressButtons('Options for A', 'Duplicate');

  expect(listBoardNames()).toEqual(['A', 'A (copy)', 'B']);
});

test('keeps a board when its deletion is cancelled', async () => {
  await renderBoards('A');

  await pressButtons('Options for A', 'Delete', 'Cancel');

  expect(listBoardNames()).toEqual(['A']);
});

test('keeps the buttons of a deleted board', async () => {
  const { services } = await renderApp(DRINKS_SETUP);

  await pressButtons('Options for Drinks', 'Delete', 'Delete');

  expect(readStoredData(services)).toMatchObject({
    boards: [],
    buttons: DRINKS_SETUP.buttons,
  });
});

test('stores the order after Move down', async () => {
  const { services } = await renderBoards('A', 'B', 'C');

  await pressButtons('Options for A', 'Move down');

  const { boards } = readStoredData(services);
  expect(boards.map(board => board.name)).toEqual(['B', 'A', 'C']);
});

test('offers no Move up for the first board', async () => {
  await renderBoards('A', 'B');

  await pressButtons('Options for A');

  expect(queryButton('Move up')).toBeNull();
});

test('announces a move made with a screen reader action', async () => {
  const { services } = await renderBoards('A', 'B');

  await fireEvent(getButton('B'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(services.screenReader.announcements).toEqual(['B is now number 1']);
});

test('reports a failed write and keeps the board', async () => {
  const { services } = await renderBoards('A');
  services.writeFaults.failFrom();

  await pressButtons('Options for A', 'Delete', 'Delete');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(listBoardNames()).toEqual(['A']);
});

test('opens a board without buttons in the editor', async () => {
  await renderApp({ boards: [createBoard([], { name: 'A' })] });

  await pressButtons('A');

  expect(screen.getByText('Edit board')).toBeOnTheScreen();
});

test('mounts only the boards near the screen', async () => {
  await renderBoards(...Array.from({ length: 1000 }, (_, index) => `${index}`));

  expect(listBoardNames().length).toBeLessThan(50);
});
