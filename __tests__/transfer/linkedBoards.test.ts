import { listLinkedBoards } from '../../src/domain/linkedBoards';
import { createBoard, createButton } from '../../test-utils/factories';

/** Each board has one button, which links to the board that `links` gives. */
function listLinkedNames(links: Record<string, string | null>, name: string) {
  const buttons = Object.entries(links).map(([text, target]) =>
    createButton({ text, nextBoardId: target && `board-${target}` }),
  );
  const boards = buttons.map(button =>
    createBoard([button], { name: button.text }),
  );
  return listLinkedBoards({ buttons, boards }, `board-${name}`).map(
    board => board.name,
  );
}

test('follows links through other boards, and lists them in display order', () => {
  expect(listLinkedNames({ C: null, A: 'B', B: 'C' }, 'A')).toEqual(['C', 'B']);
});

test('omits the board itself when links lead back to it', () => {
  expect(listLinkedNames({ A: 'B', B: 'A' }, 'A')).toEqual(['B']);
});

test('omits a board that only links to the board', () => {
  expect(listLinkedNames({ A: null, B: 'A' }, 'A')).toEqual([]);
});
