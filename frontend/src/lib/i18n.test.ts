import { translators } from './i18n';

function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key}: ${[...new Set(value.match(/{{\w+}}/g))].sort()}`]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys and placeholders', () => {
  const turkishKeys = listPlaceholders(translators.tr.getDataByLanguage('tr'));
  expect(listPlaceholders(translators.en.getDataByLanguage('en')).sort()).toEqual(turkishKeys.sort());
});
