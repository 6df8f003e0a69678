import { getPreviewProsody } from '../../src/domain/player/scanPreview';
import {
  PlayerSimulator,
  testGestures,
} from '../../test-utils/playerSimulator';

const ONE_SWITCH = { scanMode: 'oneSwitch', scanStepMs: 1000 } as const;
const TWO_SWITCHES = { scanMode: 'twoSwitches' } as const;

function holdKey(player: PlayerSimulator, character: string) {
  player.key(character).wait(500);
  for (let repeatIndex = 0; repeatIndex < 100; repeatIndex += 1) {
    player.key(character).wait(50);
  }
  return player;
}

describe('with one switch', () => {
  testGestures(ONE_SWITCH, [
    [
      'a touch on any button chooses the marked one',
      p => p.wait(1000).tap('Juice'),
      ['Milk'],
    ],
    [
      'a touch on the edge chooses',
      p => p.wait(1000).tap('leftEdge'),
      ['Milk'],
    ],
    [
      'the click that follows a touch is silent',
      p => p.wait(1000).tap('Juice').activate('Juice'),
      ['Milk'],
    ],
    [
      'a resting hand does not block the switch',
      p => p.down('gap', 1).wait(3000).tap('Juice'),
      ['Juice', 'Milk'],
    ],
    [
      'the switch is ignored during playback',
      p => p.key(' ').wait(400).key('\n'),
      ['Juice'],
    ],
    ['a held key chooses once', p => holdKey(p, ' '), ['Juice']],
    ['other keys are ignored', p => p.key('a').key('3'), []],
    [
      'a system switch still activates a button',
      p => p.activate('Water'),
      ['Water'],
    ],
  ]);

  test.each([' ', '\n', '1', '2'])('the key %j chooses', character => {
    const player = new PlayerSimulator(ONE_SWITCH).wait(1000).key(character);

    expect(player.spokenTexts).toEqual(['Milk']);
  });

  test('the marker skips empty slots and the exit', () => {
    const player = new PlayerSimulator(ONE_SWITCH);

    const markedTexts = [0, 1000, 1000, 1000].map(
      ms => player.wait(ms).markedText,
    );

    expect(markedTexts).toEqual(['Juice', 'Milk', 'Water', 'Juice']);
  });

  test('scanning pauses until a long sound has ended', () => {
    const player = new PlayerSimulator(ONE_SWITCH);
    player.soundDurationMs = 8000;

    expect(player.key(' ').wait(7999).markedText).toBeNull();
    expect(player.wait(1).markedText).toBe('Juice');
  });

  test('scanning rests after three idle rounds', () => {
    const player = new PlayerSimulator(ONE_SWITCH);

    expect(player.wait(8999).markedText).toBe('Water');
    expect(player.wait(1).markedText).toBeNull();
  });

  test('a staggered fist ends the rest without choosing', () => {
    const player = new PlayerSimulator(ONE_SWITCH).wait(60_000);

    player.down('Milk', 0).wait(600).down('Milk', 1);

    expect(player).toMatchObject({ markedText: 'Juice', spokenTexts: [] });
  });

  test('a covered board does not scan', () => {
    const player = new PlayerSimulator(ONE_SWITCH).setActive(false);

    expect(player.wait(1000).markedText).toBeNull();
  });

  test('a board without buttons does not scan', () => {
    const player = new PlayerSimulator(ONE_SWITCH, { start: [null, null] });

    expect(player.key(' ')).toMatchObject({
      markedText: null,
      spokenTexts: [],
    });
  });
});

describe('with two switches', () => {
  testGestures(TWO_SWITCHES, [
    ['Space steps and Enter chooses', p => p.key(' ').key('\n'), ['Milk']],
    ['1 steps and 2 chooses', p => p.key('1').key('2'), ['Milk']],
    [
      '1 and 2 work on a French keyboard layout',
      p => p.key('&').key('é'),
      ['Milk'],
    ],
    [
      'the left half steps and the right half chooses',
      p => p.tap('leftEdge').wait(300).tap('rightEdge'),
      ['Milk'],
    ],
    ['the marker waits for a step', p => p.wait(600_000).key('\n'), ['Juice']],
    [
      'quick steps all count',
      p => p.key(' ').wait(350).key(' ').wait(350).key(' ').key('\n'),
      ['Juice'],
    ],
    [
      'a tremor on the key steps once',
      p => p.key(' ').wait(200).key(' ').key('\n'),
      ['Milk'],
    ],
    ['a held key steps once', p => holdKey(p, ' ').key('\n'), ['Milk']],
    [
      'a bounce on the screen steps once',
      p =>
        p.down('leftEdge').wait(2000).up().wait(100).tap('leftEdge').key('\n'),
      ['Milk'],
    ],
    [
      'a fist across both halves only steps',
      p => p.down('leftEdge', 0).down('rightEdge', 1),
      [],
    ],
  ]);
});

describe('the spoken preview', () => {
  test('is off by default', () => {
    expect(new PlayerSimulator(ONE_SWITCH).wait(5000).previewedTexts).toEqual(
      [],
    );
  });

  test('names each marked button once', () => {
    const player = new PlayerSimulator({
      ...ONE_SWITCH,
      speaksScanPreview: true,
    });

    expect(player.wait(2500).previewedTexts).toEqual([
      'Juice',
      'Milk',
      'Water',
    ]);
  });

  test.each([0.5, 1, 1.4, 1.5, 2])(
    'differs clearly from an answer at pitch %d',
    pitch => {
      const preview = getPreviewProsody({ pitch, rate: 2 });

      expect(Math.abs(preview.pitch - pitch)).toBeGreaterThan(0.5);
      expect(Math.max(preview.pitch, preview.rate)).toBeLessThanOrEqual(2);
    },
  );
});
