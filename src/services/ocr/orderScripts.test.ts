import { orderScripts } from './orderScripts';

describe('orderScripts', () => {
  test.each([
    [['de'], 'latin chinese japanese korean devanagari'],
    [['zh'], 'chinese latin japanese korean devanagari'],
    [['ja', 'en'], 'japanese latin chinese korean devanagari'],
    [['en', 'ko'], 'latin korean chinese japanese devanagari'],
    [['mr', 'hi'], 'devanagari latin chinese japanese korean'],
    [[null], 'latin chinese japanese korean devanagari'],
    [[], 'latin chinese japanese korean devanagari'],
  ])('orders the scripts for %j as %s', (languageCodes, expectedOrder) => {
    const locales = languageCodes.map((languageCode) => ({
      languageCode,
      languageTag: languageCode ?? 'und',
      regionCode: null,
    }));

    expect(orderScripts(locales).join(' ')).toBe(expectedOrder);
  });
});
