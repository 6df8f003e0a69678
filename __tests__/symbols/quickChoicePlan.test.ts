import fc from 'fast-check';
import type { Button } from '../../src/domain/button';
import { SWATCHES } from '../../src/domain/color';
import { createButtonFinder } from '../../src/domain/symbols/buttonPlan';
import { planChoices } from '../../src/domain/symbols/quickChoice';
import { loadSymbolCatalog } from '../../src/services/symbolCatalog';
import { createQuickChoiceBoard } from '../../src/store/plannedBoardThunks';
import { createFakeServices } from '../../test-utils/createFakeServices';
import { createButton } from '../../test-utils/factories';
import { launchStore } from '../../test-utils/launchStore';

function createEntries(texts: string[]) {
  return texts.map(text => ({ text, picture: null }));
}

async function planTexts(texts: string[], buttons: Button[] = []) {
  return planChoices(
    createEntries(texts),
    createButtonFinder(buttons),
    await loadSymbolCatalog('en'),
  );
}

test('"Not hungry" gets no picture beside "Hungry"', async () => {
  const plans = await planTexts(['Not hungry', 'Hungry']);

  expect(plans.map(plan => plan.picture?.kind)).toEqual(['none', 'symbol']);
});

test('two words never get the same preselected picture', async () => {
  const plans = await planTexts(['Apple juice', 'Orange juice']);

  expect(plans.map(plan => plan.picture?.kind)).toEqual(['symbol', 'none']);
});

test('new buttons differ in colour from each other and from a reused button', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(SWATCHES)),
      fc.constantFrom('A', 'B', 'C', 'D'),
      async (bgColor, text) => {
        const plans = await planTexts(
          ['A', 'B', 'C', 'D'],
          [createButton({ text, bgColor })],
        );
        expect(new Set(plans.map(plan => plan.bgColor)).size).toBe(4);
      },
    ),
  );
});

test('the button with the same accents is preferred', () => {
  const buttons = ['Pâte', 'Pâté'].map(text => createButton({ text }));

  expect(createButtonFinder(buttons)('pâte')).toBe(buttons[0]);
});

test('an empty field does not match a picture-only button', () => {
  expect(createButtonFinder([createButton({ text: '' })])(' ')).toBeUndefined();
});

test('saving loads the catalogue itself, so an early Play still gets pictures', async () => {
  const store = launchStore(createFakeServices());

  await store.dispatch(
    createQuickChoiceBoard(createEntries(['Juice', 'Milk']), 'en'),
  );

  expect(
    store.getState().setup.buttons.map(button => button.imageWidth),
  ).toEqual([72, 72]);
});

test('a kill at any write leaves the whole board or nothing', async () => {
  const outcomes = new Set<string>();
  for (let successCount = 0; successCount < 16; successCount++) {
    const services = createFakeServices();
    const store = launchStore(services);
    services.writeFaults.failFrom(successCount);

    await Promise.allSettled([
      store.dispatch(
        createQuickChoiceBoard(createEntries(['Juice', 'Milk']), 'en'),
      ),
    ]);

    services.writeFaults.clear();
    const { boards, buttons } = launchStore(services).getState().setup;
    outcomes.add(`${boards.length} boards, ${buttons.length} buttons`);
  }

  expect([...outcomes]).toEqual(['0 boards, 0 buttons', '1 boards, 2 buttons']);
});
