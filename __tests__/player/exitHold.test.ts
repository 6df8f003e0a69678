import { PlayerSimulator } from '../../test-utils/playerSimulator';

type ExitCase = [string, (player: PlayerSimulator) => unknown];

function countExits(performGesture: ExitCase[1]): number {
  const player = new PlayerSimulator();
  performGesture(player);
  return player.wait(10_000).exitCount;
}

test.each<ExitCase>([
  ['a hold of 2 s', p => p.down('exit').wait(2000).up()],
  ['a much longer hold', p => p.down('exit')],
  [
    'a shaky hold',
    p => p.down('exit').wait(500).move('besideExit').wait(500).move('exit'),
  ],
  [
    'a hold while a hand rests on a button',
    p => p.down('Juice', 1).down('exit'),
  ],
  [
    'a hold while a button is tapped',
    p => p.down('exit').wait(500).tap('Juice', 1),
  ],
  [
    'a hold that a second finger brushes',
    p => p.down('exit').wait(500).tap('exit', 1),
  ],
  ['a screen reader activation', p => p.activate('exit')],
])('%s exits once', (_title, performGesture) => {
  expect(countExits(performGesture)).toBe(1);
});

test.each<ExitCase>([
  ['a hold just under 2 s', p => p.down('exit').wait(1999).up()],
  [
    'two short holds',
    p => p.down('exit').wait(1500).up().down('exit').wait(1500).up(),
  ],
  ['a tap and its click', p => p.tap('exit').activate('exit')],
  ['a slide onto the exit', p => p.down('Milk').move('exit')],
  ['a slide away from the exit', p => p.down('exit').wait(500).move('Juice')],
  ['a cancelled hold', p => p.down('exit').wait(500).cancel()],
  ['a hold across a rotation', p => p.down('exit').rotate()],
  [
    'a hold across the background',
    p => p.down('exit').setActive(false).setActive(true),
  ],
])('%s does not exit', (_title, performGesture) => {
  expect(countExits(performGesture)).toBe(0);
});

test('a short tap shows the hint for 2 s', () => {
  const player = new PlayerSimulator().tap('exit');

  expect(player.wait(1999).view.exitStatus).toBe('hinting');
  expect(player.wait(1).view.exitStatus).toBe('idle');
});

test('a hold during scanning exits without choosing', () => {
  const player = new PlayerSimulator({ scanMode: 'oneSwitch' });

  player.down('exit').wait(2000).up();

  expect(player).toMatchObject({ exitCount: 1, spokenTexts: [] });
});

test('a hold continues while a link changes the board', () => {
  const player = new PlayerSimulator(
    {},
    { start: ['Juice', 'More'], More: ['Tea', 'Soup'] },
  );

  player.tap('More', 1).down('exit').wait(2000);

  expect(player).toMatchObject({ exitCount: 1, boardId: 'More' });
});
