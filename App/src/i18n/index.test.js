import { createI18n, RESOURCES, resolveLanguage } from './index';

/** Returns `{ 'namespace.key': text }`. English plural forms count as their base key. */
function flattenResources(resources, prefix = '') {
  return Object.assign(
    {},
    ...Object.entries(resources).map(([key, value]) =>
      typeof value === 'string'
        ? { [prefix + key.replace(/_(one|other)$/, '')]: value }
        : flattenResources(value, `${prefix}${key}.`),
    ),
  );
}

test('has the same keys in English and Chinese', () => {
  const getKeys = (resources) => Object.keys(flattenResources(resources)).sort();

  expect(getKeys(RESOURCES.zh)).toEqual(getKeys(RESOURCES.en));
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeEach(() => delete Intl.PluralRules);
  afterEach(() => Object.assign(Intl, { PluralRules }));

  test.each([
    ['en', 1, '1 book'],
    ['en', 2, '2 books'],
    ['zh', 1, '1 部古籍'],
    ['zh', 2, '2 部古籍'],
  ])('in %s a count of %d reads %s', (language, count, expectedText) => {
    expect(createI18n(language).t('search:bookCount', { count })).toBe(expectedText);
  });
});

// i18next then applies the English rule, and a missing `_one` key falls back to English text.
test('Chinese keys have no plural suffix', () => {
  expect(JSON.stringify(RESOURCES.zh)).not.toMatch(/_(one|other)":/);
});

test.each([
  ['zh', ['en'], 'zh'],
  ['system', ['fr', 'zh', 'en'], 'zh'],
  ['system', ['fr'], 'en'],
])('resolves the setting %s on a device with %j to %s', (setting, deviceCodes, expectedCode) => {
  expect(resolveLanguage(setting, deviceCodes)).toBe(expectedCode);
});
