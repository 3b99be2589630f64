import { resolveLocale } from './resolveLocale';

function createDeviceLocale(languageTag) {
  const [languageCode, regionCode = null] = languageTag.split('-');
  return { languageTag, languageCode, regionCode };
}

test.each([
  ['system', ['de-AT', 'en-US'], 'de-AT'],
  ['system', ['pl-PL', 'fr-FR'], 'fr-FR'],
  ['system', ['pl-PL'], 'en'],
  ['ja', ['en-GB'], 'ja'],
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
])('the setting %s with device locales %j gives %s', (language, languageTags, expectedLocale) => {
  expect(resolveLocale(language, languageTags.map(createDeviceLocale))).toBe(expectedLocale);
});
