import { CATALOGUES } from '.';

/** One line for each string: its key without the plural suffix, and its placeholders. */
function listPlaceholders(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    const placeholders = value.match(/{{.*?}}/g) ?? [];
    return `${prefix}${key.replace(/_(one|other)$/, '')}: ${placeholders.sort().join(' ')}`;
  });
}

const { en, ...translations } = CATALOGUES;

test.each(Object.keys(translations))('%s has the keys and placeholders of English', (language) => {
  expect(new Set(listPlaceholders(translations[language]))).toEqual(new Set(listPlaceholders(en)));
});
