let createI18n;

beforeAll(() => {
  // As on Hermes.
  delete Intl.PluralRules;
  ({ createI18n } = jest.requireActual('./createI18n'));
});

test.each([
  ['en-GB', 0, '0 pages'],
  ['en-GB', 1, '1 page'],
  ['de-DE', 2000, '2.000 Seiten'],
  ['fr-FR', 0, '0 page'],
  ['fr-CA', 2, '2 pages'],
  ['ja-JP', 1, '1ページ'],
  ['zh-CN', 1, '1 页'],
  ['ko', 1, '1페이지'],
  ['hi-IN', 2, '2 पेज'],
  ['es-MX', 1, '1 página'],
])('in %s, a count of %i reads %j', (locale, count, expectedText) => {
  expect(createI18n(locale).t('common.pageCount', { count })).toBe(expectedText);
});

test.each(['<b>&', '$t(common.delete)', '{{title}}', '$& $1'])(
  'the title %j stays text',
  (title) => {
    expect(createI18n('en').t('scan.addPageTo', { title })).toBe(`Add a page to ${title}`);
  },
);
