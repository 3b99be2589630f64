import { formatISO } from 'date-fns/formatISO';

import { parseDates } from './parseDates';

function listIsoDates(line: string, locale = 'en-GB'): string[] {
  return parseDates(line, locale).map(({ date }) => formatISO(date, { representation: 'date' }));
}

describe('parseDates', () => {
  test.each([
    '5 February 2026',
    'Date: Feb 5th, 2026',
    '05-Feb-26',
    '05FEB26',
    '05/02/26 14:32',
    '05.02.2026',
    '5. 2. 2026',
    '2026-02-05',
    '2026-02-05T23:30:00-11:00',
    '2026/02/05',
    '2026. 2. 5.',
    'Berlin, den 5. Februar 2026',
    '5 de febrero de 2026',
    'le 5 février 2026',
    '日期：2026 年 2 月 5 日',
    '二〇二六年二月五日',
    '２０２６年２月５日',
    '令和 8 年 2 月 5 日',
    '2026년 2월 5일',
    '5 फ़रवरी 2026',
    '५ फरवरी २०२६',
  ])('reads "%s"', (line) => {
    expect(listIsoDates(line)).toEqual(['2026-02-05']);
  });

  test.each([
    ['05/01/2026', 'en-US', '2026-05-01'],
    ['05/01/2026', 'en', '2026-05-01'],
    ['05/01/2026', 'en-GB', '2026-01-05'],
    ['05/01/2026', 'es-MX', '2026-01-05'],
    ['05/01/2026', 'fr', '2026-01-05'],
    ['05/01/2026', 'hi-IN', '2026-01-05'],
    ['25/01/2026', 'en-US', '2026-01-25'],
    ['26.01.05', 'de-DE', '2005-01-26'],
    ['26.01.05', 'ko-KR', '2026-01-05'],
    ['26/01/05', 'ja-JP', '2026-01-05'],
    ['2026/01/05', 'zh-CN', '2026-01-05'],
  ])('reads %s in %s as %s', (line, locale, expectedDate) => {
    expect(listIsoDates(line, locale)).toEqual([expectedDate]);
  });

  test.each([
    'January 2026',
    '5 January',
    'today, 2026',
    '31/02/2026',
    '2026/16/11',
    'Invoice 2026-014',
    'Tel 01.23.12.67.89',
    '2 MAY 12.50',
    '27年6月2日',
  ])('finds no complete date in "%s"', (line) => {
    expect(listIsoDates(line)).toEqual([]);
  });

  test('does not load chrono on import', () => {
    const loadChrono = jest.fn(() => ({}));
    jest.isolateModules(() => {
      jest.doMock('chrono-node/en', loadChrono);
      jest.requireActual('./parseDates');
      jest.dontMock('chrono-node/en');
    });

    expect(loadChrono).not.toHaveBeenCalled();
  });
});
