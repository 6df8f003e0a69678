import fc from 'fast-check';
import { createObf } from '../../test-utils/setupFiles';
import { encodeJson, importOnNewDevice } from '../../test-utils/transfer';

function importGrid(
  buttons: (string | object)[],
  order: unknown[][],
  fields?: object,
) {
  return importOnNewDevice(
    encodeJson(createObf(buttons, { grid: { order }, ...fields })),
  );
}

test.each<[string, string, unknown[][], (string | null)[][]]>([
  [
    '2×2 with null cells keeps its positions',
    'ab',
    [
      [1, null],
      [null, 2],
    ],
    [['a', null, null, 'b']],
  ],
  [
    '2×2 with a short row keeps its positions',
    'abc',
    [[1], [3, 2]],
    [['a', null, 'c', 'b']],
  ],
  ['1×2 keeps its empty slot', 'a', [[null, '1']], [[null, 'a']]],
  ['2×1 becomes a board of two', 'ab', [[2], [1]], [['b', 'a']]],
  ['1×3 becomes a board of four', 'abc', [[1, 2, 3]], [['a', 'b', 'c', null]]],
  [
    '4×5 with four buttons becomes one board',
    'abcd',
    [[1, 2, 3, null, null], [4], [], []],
    [['a', 'b', 'c', 'd']],
  ],
  [
    '2×3 with two buttons becomes a board of two',
    'ab',
    [
      [null, null, 2],
      [1, null, null],
    ],
    [['b', 'a']],
  ],
  [
    '2×3 becomes boards of four in reading order',
    'abcdef',
    [
      [6, 5, 4],
      [3, 2, 1],
    ],
    [
      ['f', 'e', 'd', 'c'],
      ['b', 'a', null, null],
    ],
  ],
  [
    '1×2 that names an absent button leaves its slot empty',
    'a',
    [[9, 1]],
    [[null, 'a']],
  ],
  [
    '1×2 is followed by the buttons that it lacks',
    'abc',
    [[3, 1]],
    [
      ['c', 'a'],
      ['b', null],
    ],
  ],
])('a grid of %s', async (_, labels, order, expected) => {
  expect((await importGrid([...labels], order)).slotTexts).toEqual(expected);
});

test('a file with no format, grid, id or locale keeps the order of its buttons', async () => {
  const obf = { buttons: [{ label: 'a' }, { label: 'b' }, { label: 'c' }] };

  expect((await importOnNewDevice(encodeJson(obf))).slotTexts).toEqual([
    ['a', 'b', 'c', null],
  ]);
});

test('buttons with the same id are all kept', async () => {
  const buttons = ['a', 'b', 'c'].map(label => ({ id: 1, label }));

  expect((await importGrid(buttons, [[1, 1]])).slotTexts).toEqual([
    ['a', 'b'],
    ['c', null],
  ]);
});

test('a button in two cells stays one button', async () => {
  const { buttons, slotTexts } = await importGrid(['a'], [[1, 1]]);

  expect(slotTexts).toEqual([['a', 'a']]);
  expect(buttons).toHaveLength(1);
});

test('the boards of a large grid are numbered and form one group', async () => {
  const { boards, groups } = await importGrid([...'abcde'], []);

  expect(boards.map(board => board.name)).toEqual(['Main (1/2)', 'Main (2/2)']);
  expect(groups).toMatchObject([
    { name: 'Main', boardIds: boards.map(board => board.id) },
  ]);
});

test('a name above 40 characters is shortened before its number, and reported', async () => {
  const { boards, omissions } = await importGrid([...'abcde'], [], {
    name: 'n'.repeat(41),
  });

  expect(boards[1].name).toBe(`${'n'.repeat(33)}… (2/2)`);
  expect(omissions).toEqual({ shortenedTexts: 1 });
});

test('a board without a name is named after its buttons', async () => {
  expect(
    (await importGrid(['Yes', 'No'], [], { name: null })).boards[0].name,
  ).toBe('Yes / No');
});

test('no visible button is dropped, whatever the ids and the grid', async () => {
  const idArbitrary = fc.option(fc.nat(6));

  await fc.assert(
    fc.asyncProperty(
      fc.array(idArbitrary, { minLength: 1 }),
      fc.array(fc.array(idArbitrary, { maxLength: 4 }), { maxLength: 4 }),
      async (ids, order) => {
        const buttons = ids.map((id, index) => ({
          id,
          label: `Word ${index}`,
        }));

        const { slotTexts } = await importGrid(buttons, order);

        expect(new Set(slotTexts.flat().filter(Boolean))).toEqual(
          new Set(buttons.map(({ label }) => label)),
        );
      },
    ),
  );
});
