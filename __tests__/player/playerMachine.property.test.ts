import fc from 'fast-check';
import {
  type AccessSettings,
  ACTIVATION_MODES,
  HOLD_RANGE_MS,
  IGNORE_INTERVAL_RANGE_MS,
  SCAN_MODES,
} from '../../src/domain/settings';
import { PlayerSimulator } from '../../test-utils/playerSimulator';

const CONTACT_IDS = [0, 1, 2];
const SETTLE_MS = 4000;

type Step =
  | { type: 'down' | 'move'; id: number; name: string }
  | { type: 'up' | 'cancel' | 'loseContact'; id: number }
  | { type: 'wait'; durationMs: number }
  | { type: 'rotate' }
  | { type: 'setActive'; isActive: boolean };

const arbitraryId = fc.constantFrom(...CONTACT_IDS);
const arbitraryName = fc.constantFrom(
  'Juice',
  'Milk',
  'Water',
  'empty',
  'gap',
  'exit',
);
const arbitraryContactStep = fc.record({
  type: fc.constantFrom('down', 'move'),
  id: arbitraryId,
  name: arbitraryName,
});
const arbitrarySteps: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: arbitraryContactStep },
    {
      weight: 4,
      arbitrary: fc.record({
        type: fc.constantFrom('up', 'cancel', 'loseContact'),
        id: arbitraryId,
      }),
    },
    {
      weight: 6,
      arbitrary: fc.record({
        type: fc.constant('wait'),
        durationMs: fc.nat(3500),
      }),
    },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('rotate') }) },
    {
      weight: 1,
      arbitrary: fc.record({
        type: fc.constant('setActive'),
        isActive: fc.boolean(),
      }),
    },
  ),
  { maxLength: 40, size: 'max' },
);

const arbitraryAccess: fc.Arbitrary<Partial<AccessSettings>> = fc.record({
  activationMode: fc.constantFrom(...ACTIVATION_MODES),
  holdMs: fc.integer(HOLD_RANGE_MS),
  ignoreIntervalMs: fc.integer(IGNORE_INTERVAL_RANGE_MS),
  finishesSpeakingFirst: fc.boolean(),
  keepsHighlight: fc.boolean(),
  scanMode: fc.constantFrom('off', 'off', ...SCAN_MODES),
});

function performStep(player: PlayerSimulator, step: Step) {
  switch (step.type) {
    case 'down':
    case 'move':
      return player[step.type](step.name, step.id);
    case 'wait':
      return player.wait(step.durationMs);
    case 'rotate':
      return player.rotate();
    case 'setActive':
      return player.setActive(step.isActive);
    default:
      return player[step.type](step.id);
  }
}

function assertForEverySequence(
  check: (player: PlayerSimulator, steps: Step[]) => void,
) {
  fc.assert(
    fc.property(arbitraryAccess, arbitrarySteps, (access, steps) =>
      check(new PlayerSimulator(access), steps),
    ),
    { numRuns: 400 },
  );
}

test('no sequence speaks twice without a new contact in between', () => {
  assertForEverySequence((player, steps) => {
    let countAtLastContact = 0;
    let allowedCount = 0;
    for (const step of steps) {
      if (step.type === 'down') {
        countAtLastContact = player.spokenTexts.length;
        allowedCount = 1;
      }
      performStep(player, step);

      expect(
        player.spokenTexts.length - countAtLastContact,
      ).toBeLessThanOrEqual(allowedCount);
    }
  });
});

test('no sequence leaves the buttons unresponsive, even with every lift lost', () => {
  assertForEverySequence((player, steps) => {
    steps.forEach(step => performStep(player, step));
    CONTACT_IDS.forEach(id => player.loseContact(id));
    player.setActive(true).wait(SETTLE_MS * 2);
    if (player.view.isScanResting) {
      player.tap('Milk').wait(SETTLE_MS);
    }
    const spokenCount = player.spokenTexts.length;

    player.down('Milk').wait(HOLD_RANGE_MS.max).up();

    expect(player.spokenTexts).toHaveLength(spokenCount + 1);
  });
});

test('no sequence prevents the exit hold', () => {
  assertForEverySequence((player, steps) => {
    steps.forEach(step => performStep(player, step));
    player.setActive(true).wait(SETTLE_MS);
    const { exitCount } = player;

    player.down('exit', CONTACT_IDS.length).wait(2000);

    expect(player.exitCount).toBe(exitCount + 1);
  });
});
