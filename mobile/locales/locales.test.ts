import { REFUSALS } from '@shift-staff/core/refusals';
import { en } from './en';
import { lt } from './lt';

const PLURAL = /_(one|few|many|other)$/;

function flatten(words: object, prefix = ''): [string, string][] {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

/** Each key without its plural ending, with the values that its text takes. */
function shapeOf(words: object) {
  const shapes = flatten(words).map(([key, text]) => {
    const values = new Set(text.match(/{{(?!count)\w+/g));
    return `${key.replace(PLURAL, '')} ${[...values].sort()}`;
  });
  return [...new Set(shapes)].sort();
}

test('both languages have the same keys, taking the same values', () => {
  expect(shapeOf(lt)).toEqual(shapeOf(en));
});

test.each([
  ['English', en, ['one', 'other']],
  ['Lithuanian', lt, ['one', 'few', 'many', 'other']],
])(
  '%s has every plural form and words for every refusal',
  (_, words, forms) => {
    const keys = flatten(words).map(([key]) => key);
    const wanted = [
      ...keys
        .filter((key) => PLURAL.test(key))
        .flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`))),
      ...Object.keys(REFUSALS).map((code) => `errors.${code}`),
    ];
    expect(wanted.filter((key) => !keys.includes(key))).toEqual([]);
  },
);

test('no two features word the same error code', () => {
  const codes = flatten(en).flatMap(
    ([key]) => /^\w+\.errors\.(\w+)$/.exec(key)?.[1] ?? [],
  );
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});

test('Lithuanian plurals are right on an engine without Intl.PluralRules, as Hermes is', () => {
  const builtIn = Intl.PluralRules;
  delete (Intl as any).PluralRules;
  jest.doMock('expo', () => ({ registerRootComponent: jest.fn() }));
  jest.doMock('@/navigation/App', () => require('@/services/i18n'));
  try {
    require('../index');
    const t = require('@/services/i18n').i18n.getFixedT('lt');
    expect(
      [1, 2, 10, 11, 21, 22].map((count) => t('team.working', { count })),
    ).toEqual([
      'Dirba 1 žmogus',
      'Dirba 2 žmonės',
      'Dirba 10 žmonių',
      'Dirba 11 žmonių',
      'Dirba 21 žmogus',
      'Dirba 22 žmonės',
    ]);
  } finally {
    (Intl as any).PluralRules = builtIn;
  }
});
