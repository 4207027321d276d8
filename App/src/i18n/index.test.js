import { RESOURCES, resolveLanguage } from './index';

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

test.each([
  ['zh', ['en'], 'zh'],
  ['system', ['fr', 'zh', 'en'], 'zh'],
  ['system', ['fr'], 'en'],
])('resolves the setting %s on a device with %j to %s', (setting, deviceCodes, expectedCode) => {
  expect(resolveLanguage(setting, deviceCodes)).toBe(expectedCode);
});
