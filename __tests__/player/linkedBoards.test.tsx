import { act, screen } from '@testing-library/react-native';
import type { Button } from '../../src/domain/button';
import { createBoard, createButton } from '../../test-utils/factories';
import { activateElement, pressChoice } from '../../test-utils/playerGestures';
import { JUICE, MILK } from '../../test-utils/drinksSetup';
import { getLabel, renderPlayer } from '../../test-utils/playerRender';
import { advanceTime } from '../../test-utils/renderApp';

const MORE = createButton({
  text: 'Something else',
  nextBoardId: 'board-More',
});
const TEA = createButton({ text: 'Tea' });

async function renderLinkedBoards(
  linkedButtons: (Button | null)[] = [TEA, null, MILK],
) {
  const { services } = await renderPlayer([JUICE, MORE, TEA, MILK], {}, [
    createBoard([JUICE, MORE]),
    createBoard(linkedButtons, { name: 'More', sortIndex: 1 }),
  ]);
  return async function finishChoice() {
    await act(() => services.speech.finish());
    await advanceTime(2000);
  };
}

function listLabels() {
  return screen.getAllByRole('button').map(getLabel);
}

test('a link opens its board in the locked Player, with no new control', async () => {
  const finishChoice = await renderLinkedBoards();

  await pressChoice('Something else');
  await finishChoice();

  expect(listLabels()).toEqual(['Tea', 'Milk', 'Exit']);
});

test('a screen reader follows a link', async () => {
  const finishChoice = await renderLinkedBoards();

  await activateElement(screen.getByRole('button', { name: 'Something else' }));
  await finishChoice();

  expect(listLabels()).toEqual(['Tea', 'Milk', 'Exit']);
});

test('a choice without a link returns to the start board', async () => {
  const finishChoice = await renderLinkedBoards();
  await pressChoice('Something else');
  await finishChoice();

  await pressChoice('Tea');
  await finishChoice();

  expect(listLabels()).toEqual(['Juice', 'Something else', 'Exit']);
});

test('a link to a board without buttons is not followed', async () => {
  const finishChoice = await renderLinkedBoards([null, null]);

  await pressChoice('Something else');
  await finishChoice();

  expect(listLabels()).toEqual(['Juice', 'Something else', 'Exit']);
});
