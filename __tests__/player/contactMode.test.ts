import {
  PlayerSimulator,
  testGestures,
} from '../../test-utils/playerSimulator';

describe('on default settings', () => {
  test('a button speaks on contact, before the lift', () => {
    expect(new PlayerSimulator().down('Juice').spokenTexts).toEqual(['Juice']);
  });

  testGestures({}, [
    ['a tap speaks once', p => p.tap('Juice'), ['Juice']],
    [
      'a slide onto another button speaks the first',
      p => p.down('Juice').wait(400).move('Milk').wait(400).up(),
      ['Juice'],
    ],
    [
      'a long hold speaks once',
      p => p.down('Juice').wait(30_000).up(),
      ['Juice'],
    ],
    [
      'a fist speaks once',
      p => p.down('Juice', 0).down('Juice', 1).down('Juice', 2),
      ['Juice'],
    ],
    [
      'a staggered fist speaks once',
      p => p.down('Juice', 0).wait(900).down('Juice', 1),
      ['Juice'],
    ],
    [
      'a rolling fist speaks once',
      p =>
        p
          .down('Juice', 0)
          .wait(400)
          .down('Juice', 1)
          .up(0)
          .wait(400)
          .down('Juice', 0),
      ['Juice'],
    ],
    [
      'a fist across two buttons speaks the first',
      p =>
        p.down('Milk', 0).wait(20).down('Juice', 1).wait(600).down('Juice', 2),
      ['Milk'],
    ],
    [
      'a press within 300 ms is ignored',
      p => p.tap('Juice').wait(249).tap('Milk'),
      ['Juice'],
    ],
    [
      'a press on another button after 300 ms speaks',
      p => p.tap('Juice').wait(250).tap('Milk'),
      ['Juice', 'Milk'],
    ],
    [
      'an ignored press does not extend the interval',
      p => p.tap('Juice').wait(150).tap('Milk').wait(50).tap('Milk'),
      ['Juice', 'Milk'],
    ],
    [
      'a bounce after a long hold is ignored',
      p => p.down('Juice').wait(1000).up().wait(299).tap('Juice'),
      ['Juice'],
    ],
    [
      'a bounce after the last contact of a fist is ignored',
      p =>
        p
          .down('Juice', 0)
          .down('Juice', 1)
          .up(0)
          .wait(1000)
          .up(1)
          .wait(100)
          .tap('Juice'),
      ['Juice'],
    ],
    [
      'the same button speaks again 300 ms after the lift',
      p => p.tap('Juice').wait(300).tap('Juice'),
      ['Juice', 'Juice'],
    ],
    [
      'another button speaks straight after a long hold',
      p => p.down('Juice').wait(1000).up().tap('Milk'),
      ['Juice', 'Milk'],
    ],
    [
      'a hand on the edge does not block a tap',
      p => p.down('leftEdge', 1).tap('Milk'),
      ['Milk'],
    ],
    [
      'a hand in the gap does not block a tap',
      p => p.down('gap', 1).tap('Milk'),
      ['Milk'],
    ],
    [
      'a hand on one button does not block another',
      p => p.down('Juice', 1).wait(1000).tap('Milk'),
      ['Juice', 'Milk'],
    ],
    [
      'a hand on the exit does not block a tap',
      p => p.down('exit', 1).tap('Milk'),
      ['Milk'],
    ],
    ['the gap is silent', p => p.tap('gap'), []],
    ['an empty slot is silent', p => p.tap('empty'), []],
    [
      'a slide from the gap is silent',
      p => p.down('gap').move('Milk').up(),
      [],
    ],
  ]);
});

describe('with irregular platform events', () => {
  testGestures({}, [
    [
      'a repeated start event still counts its lift as a bounce',
      p => p.down('Juice').down('Juice').wait(1000).up().tap('Juice'),
      ['Juice'],
    ],
    [
      'a button speaks again after a lost lift',
      p => p.down('Juice', 0).loseContact(0).wait(1000).tap('Juice', 1),
      ['Juice', 'Juice'],
    ],
    [
      'a button speaks again when a lost contact id is reused',
      p => p.down('Juice', 0).loseContact(0).wait(1000).tap('Juice', 0),
      ['Juice', 'Juice'],
    ],
    [
      'the click that follows a hold is silent',
      p => p.down('Juice').wait(1000).up().wait(350).activate('Juice'),
      ['Juice'],
    ],
    [
      'a covered board is silent',
      p => p.setActive(false).tap('Juice').wait(1000).activate('Milk'),
      [],
    ],
  ]);
});

describe('with an ignored interval of 2 s', () => {
  testGestures({ ignoreIntervalMs: 2000 }, [
    [
      'a press within it is ignored',
      p => p.tap('Juice').wait(1900).tap('Milk'),
      ['Juice'],
    ],
    [
      'a press after it speaks',
      p => p.tap('Juice').wait(1950).tap('Milk'),
      ['Juice', 'Milk'],
    ],
  ]);
});

describe('with "Finish speaking first"', () => {
  testGestures({ finishesSpeakingFirst: true }, [
    [
      'a press during playback is ignored',
      p => p.tap('Juice').wait(400).tap('Milk'),
      ['Juice'],
    ],
    [
      'a press after playback speaks',
      p => p.tap('Juice').wait(450).tap('Milk'),
      ['Juice', 'Milk'],
    ],
  ]);
});

describe('the highlight', () => {
  test('lasts 2 s from the contact', () => {
    const player = new PlayerSimulator().down('Milk');

    expect(player.wait(1999).view.highlightedSlot).toBe(1);
    expect(player.wait(1).view.highlightedSlot).toBeUndefined();
  });

  test('lasts its full time after moving to another button', () => {
    const player = new PlayerSimulator().tap('Milk').wait(1000).down('Juice');

    expect(player.wait(1999).view.highlightedSlot).toBe(0);
  });

  test('can stay until the next choice', () => {
    const player = new PlayerSimulator({ keepsHighlight: true }).tap('Milk');

    expect(player.wait(600_000).view.highlightedSlot).toBe(1);
    expect(player.tap('Juice').view.highlightedSlot).toBe(0);
  });
});
