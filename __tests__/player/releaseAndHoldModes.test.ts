import {
  PlayerSimulator,
  testGestures,
} from '../../test-utils/playerSimulator';

describe('on release', () => {
  testGestures({ activationMode: 'release' }, [
    ['a contact is silent until it lifts', p => p.down('Juice'), []],
    ['a tap speaks', p => p.tap('Juice'), ['Juice']],
    [
      'a slide speaks where it lifts',
      p => p.down('Juice').move('Milk').up(),
      ['Milk'],
    ],
    [
      'a slide from the gap speaks',
      p => p.down('gap').move('Milk').up(),
      ['Milk'],
    ],
    ['a lift in the gap is silent', p => p.down('Juice').move('gap').up(), []],
    [
      'a slide from the exit is silent',
      p => p.down('exit').move('Milk').up(),
      [],
    ],
    ['a cancelled contact is silent', p => p.down('Juice').cancel(), []],
    ['a rotation abandons the contact', p => p.down('Juice').rotate().up(), []],
    [
      'a fist that lifts slowly speaks once',
      p => p.down('Juice', 0).down('Juice', 1).up(0).wait(900).up(1),
      ['Juice'],
    ],
    [
      'a fist across two buttons speaks once',
      p => p.down('Juice', 0).down('Milk', 1).up(0).wait(900).up(1),
      ['Juice'],
    ],
    [
      'a bounce is ignored',
      p => p.tap('Juice').wait(100).tap('Juice'),
      ['Juice'],
    ],
    [
      'a resting hand is silent when it lifts after a tap',
      p => p.down('Juice', 1).tap('Milk').wait(900).up(1),
      ['Milk'],
    ],
    [
      'a slide across a resting hand speaks',
      p =>
        p
          .down('Juice', 1)
          .tap('Milk')
          .wait(900)
          .down('gap')
          .move('Juice')
          .move('Water')
          .up(),
      ['Milk', 'Water'],
    ],
  ]);

  test('the marker follows the sliding contact', () => {
    const player = new PlayerSimulator({ activationMode: 'release' });

    expect(player.down('Juice').markedText).toBe('Juice');
    expect(player.move('gap').markedText).toBeNull();
    expect(player.move('Milk').markedText).toBe('Milk');
  });
});

describe('after a hold of 1 s', () => {
  const access = { activationMode: 'hold', holdMs: 1000 } as const;

  testGestures(access, [
    ['a shorter hold is silent', p => p.down('Juice').wait(999).up(), []],
    ['a full hold speaks', p => p.down('Juice').wait(1000).up(), ['Juice']],
    [
      'a much longer hold speaks once',
      p => p.down('Juice').wait(30_000),
      ['Juice'],
    ],
    [
      'the click that follows a short tap is silent',
      p => p.tap('Juice').activate('Juice'),
      [],
    ],
    [
      'a slide to another button starts again',
      p => p.down('Juice').wait(900).move('Milk').wait(900).up(),
      [],
    ],
    [
      'a slide speaks where it stays',
      p => p.down('Juice').wait(900).move('Milk'),
      ['Milk'],
    ],
    [
      'a slide after speaking is silent',
      p => p.down('Juice').wait(1000).move('Milk'),
      ['Juice'],
    ],
    [
      'a rolling fist keeps its time',
      p => p.down('Juice', 0).wait(600).down('Juice', 1).up(0).wait(400).up(1),
      ['Juice'],
    ],
    [
      'a fist across two buttons speaks the first',
      p => p.down('Milk', 0).wait(500).down('Juice', 1),
      ['Milk'],
    ],
    [
      'a resting hand does not block a hold',
      p => p.down('Juice', 1).wait(3000).down('Milk'),
      ['Juice', 'Milk'],
    ],
    [
      'a cancelled contact is silent',
      p => p.down('Juice').wait(900).cancel(),
      [],
    ],
    [
      'going to the background abandons the hold',
      p => p.down('Juice').setActive(false).setActive(true),
      [],
    ],
    ['a screen reader needs no hold', p => p.activate('Milk'), ['Milk']],
  ]);

  test('the ring shows only until the button speaks', () => {
    const player = new PlayerSimulator(access).down('Milk');

    expect(player.wait(999).view.heldSlot).toBe(1);
    expect(player.wait(1).view.heldSlot).toBeUndefined();
  });
});
