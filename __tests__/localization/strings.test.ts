import { en } from '../../src/localization/en';
import { es } from '../../src/localization/es';
import { fr } from '../../src/localization/fr';
import { createI18n } from '../../src/localization/i18n';

/** Maps each key path to the sorted placeholders of its string. */
function listPlaceholders(strings: object): object {
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? (value.match(/{{\w+}}/g) ?? []).sort()
        : listPlaceholders(value),
    ]),
  );
}

test.each([
  ['French', fr],
  ['Spanish', es],
])('%s has the placeholders of English', (_, strings) => {
  expect(listPlaceholders(strings)).toEqual(listPlaceholders(en));
});

test('uses the French singular for zero', () => {
  const { t } = createI18n('fr');

  expect(t('common.boardCount', { count: 0 })).toBe('0 tableau');
});

test.each(['<b>&"', '$t(common.save)', '{{name}}', '$&'])(
  'inserts the board name %s as it is',
  name => {
    const { t } = createI18n('en');

    expect(t('boards.menu.label', { name })).toBe(`Options for ${name}`);
  },
);
