import type { AccessSettings } from '../../src/domain/settings';
import { PlayerSimulator } from '../../test-utils/playerSimulator';

function createPlayer(access: Partial<AccessSettings> = {}) {
  return new PlayerSimulator(access, {
    start: ['Juice', 'More'],
    More: ['Tea', 'Soup', 'Food', null],
    Food: ['Bread', 'Rice'],
  });
}

function openLinkedBoard(access: Partial<AccessSettings> = {}) {
  return createPlayer(access).activate('More').wait(600);
}

test('a link opens its board when the sound has ended', () => {
  const player = createPlayer();
  player.soundDurationMs = 3000;

  expect(player.down('More').wait(2999).boardId).toBe('start');
  expect(player.wait(1).boardId).toBe('More');
});

test('a silent link shows its highlight before it opens', () => {
  const player = createPlayer();
  player.soundDurationMs = 0;

  expect(player.down('More').wait(500).view.highlightedSlot).toBe(1);
});

test('the highlight does not carry over to the linked board', () => {
  expect(
    openLinkedBoard({ keepsHighlight: true }).view.highlightedSlot,
  ).toBeUndefined();
});

test('another press during the sound replaces the link', () => {
  const player = createPlayer().tap('More').wait(300).tap('Juice');

  expect(player.wait(5000).boardId).toBe('start');
});

test.each(['contact', 'release', 'hold'] as const)(
  'a finger still on the glass does not press the new board in %s mode',
  activationMode => {
    const player = createPlayer({ activationMode });

    player.down('More', 0).down('More', 1).wait(800).up(0).wait(1000);
    player.move('Tea', 1).wait(2000).up(1);

    expect(player).toMatchObject({ boardId: 'More', spokenTexts: ['More'] });
  },
);

test('the bounce of that finger does not press the new board', () => {
  const player = createPlayer().down('More').wait(1000).up().wait(100);

  expect(player.tap('Soup').spokenTexts).toEqual(['More']);
});

test('that finger does not block the button now under it', () => {
  const player = createPlayer().down('More', 1).wait(1000);

  expect(player.tap('Soup').spokenTexts).toEqual(['More', 'Soup']);
});

test.each([
  ['the highlight', 500, 2000],
  ['a longer sound', 4000, 4000],
])('a choice without a link returns after %s', (_name, soundMs, returnMs) => {
  const player = openLinkedBoard();
  player.soundDurationMs = soundMs;

  expect(player.down('Tea').wait(returnMs - 1).boardId).toBe('More');
  expect(player.wait(1).boardId).toBe('start');
});

test('a choice two links deep returns to the start board', () => {
  const player = openLinkedBoard().tap('Food').wait(1000).tap('Rice');

  expect(player.wait(2000).boardId).toBe('start');
});

test('a kept highlight does not prevent the return', () => {
  const player = openLinkedBoard({ keepsHighlight: true }).tap('Tea');

  expect(player.wait(2000).boardId).toBe('start');
});

test('a minute without a press returns to the start board', () => {
  const player = openLinkedBoard();

  expect(player.wait(59_999).boardId).toBe('More');
  expect(player.wait(1).boardId).toBe('start');
});

test('a step switch restarts that minute', () => {
  const player = openLinkedBoard({ scanMode: 'twoSwitches' });

  expect(player.wait(50_000).key(' ').wait(50_000).boardId).toBe('More');
});

test('scanning follows a link and continues on the new board', () => {
  const player = createPlayer({ scanMode: 'twoSwitches' });

  player.key(' ').key('\n').wait(1000).key(' ').key('\n');

  expect(player.spokenTexts).toEqual(['More', 'Soup']);
});

test('a key pressed just before a link opens does not choose on the new board', () => {
  const player = createPlayer({ scanMode: 'twoSwitches' });

  player.key(' ').key('\n').wait(550).key('\n').wait(1000);

  expect(player.spokenTexts).toEqual(['More']);
});
