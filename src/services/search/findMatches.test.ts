import * as fc from 'fast-check';

import { findMatches } from './findMatches';
import { foldText } from './foldText';

function listHighlights(text: string, query: string): string[] {
  return findMatches(text, query).map(({ start, end }) => text.slice(start, end));
}

describe('findMatches', () => {
  test.each([
    ['invoice', 'Invoice'],
    ['cafe', 'Café'],
    ['CAFÉ', 'cafe'],
    ['cafe', 'Cafe\u0301'],
    ['cafe\u0301', 'Café'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['straße', 'STRASSE'],
    ['istanbul', 'İSTANBUL'],
    ['diyarbakir', 'Diyarbakır'],
    ['soren', 'Søren'],
    ['1200', '１２００'],
    ['office', 'Oﬃce'],
    ['oeuvre', 'Œuvre'],
    ['o’brien', "O'Brien"],
    ['ガス', 'ｶﾞｽ'],
    ['かぎ', 'かき\u3099'],
    ['한국', '한국'.normalize('NFD')],
    ['काम', 'काम'],
    ['𠮷', '𠮷'],
    ['(', '('],
    ['*', '*'],
    ['\\', '\\'],
    ['  total ', 'Total'],
    ['total due', 'Total\ndue'],
    ['total  due', 'Total \r\n due'],
    ['영수증 번호', '영수증\n번호'],
    ['洗涤说明', '洗涤\n说明'],
    ['洗涤 说明', '洗涤\n说明'],
    ['システム', 'シス\nテム'],
    ['2027年', '2027\n年'],
  ])('the query %j highlights %j', (query, expectedHighlight) => {
    expect(listHighlights(`Maß ﬁ:  ${expectedHighlight} end`, query)).toEqual([expectedHighlight]);
  });

  test.each([
    ['कम', 'काम'],
    ['かき', 'かぎ'],
    ['かき', 'かき\u3099'],
    ['カ', 'ｶﾞ'],
    ['하', '한'],
    ['totaldue', 'Total\ndue'],
    ['t.*l', 'Total'],
    ['', 'Total'],
    [' ', 'Total due'],
  ])('the query %j does not find %j', (query, text) => {
    expect(findMatches(text, query)).toEqual([]);
  });

  test.each([
    ['s', 'Maß', 'ß'],
    ['f', 'Oﬃce', 'ﬃ'],
    ['कम', 'कमी', 'कमी'],
  ])('the query %j in %j highlights all of %j, once', (query, text, expectedHighlight) => {
    expect(listHighlights(text, query)).toEqual([expectedHighlight]);
  });

  test('returns every match in order', () => {
    expect(listHighlights('Café, CAFE and cafés', 'cafe')).toEqual(['Café', 'CAFE', 'café']);
  });

  test('stops at maxCount', () => {
    expect(findMatches('tax, tax', 'tax', 1)).toEqual([{ start: 0, end: 3 }]);
  });
});

describe('findMatches properties', () => {
  const options = { seed: 2027, numRuns: 1000 };

  test('highlights exactly the original characters between any other text', () => {
    const spelling = fc.constantFrom(
      { printed: 'É', typed: 'e' },
      { printed: 'e\u0301', typed: 'E' },
      { printed: 'ß', typed: 'ss' },
      { printed: 'İ', typed: 'i' },
      { printed: 'ﬃ', typed: 'ffi' },
      { printed: 'ｶﾞ', typed: 'ガ' },
      { printed: '한'.normalize('NFD'), typed: '한' },
      { printed: '𠮷', typed: '𠮷' },
      { printed: 'x \n y', typed: 'x y' },
      { printed: '说\n明', typed: '说明' },
    );
    const otherText = fc.string({
      unit: fc.constantFrom(...' \nÞǆ½…㈱語ﾊक😀¨', 'o\u0308', 'ﾊﾟ', 'का', '국'.normalize('NFD')),
    });
    const spellings = fc.array(spelling, { minLength: 1 });

    fc.assert(
      fc.property(otherText, spellings, otherText, (before, parts, after) => {
        const printedText = parts.map(({ printed }) => printed).join('');
        const query = parts.map(({ typed }) => typed).join('');

        expect(findMatches(before + printedText + after, query)).toEqual([
          { start: before.length, end: before.length + printedText.length },
        ]);
      }),
      options,
    );
  });

  test('stays aligned after arbitrary Unicode', () => {
    const character = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(...' \nかᄒ하ㅎㅏㄳﾞ゛´\u0301\u3099\u093c\u11ab\u200d\u00ad'),
    );

    fc.assert(
      fc.property(fc.string({ unit: character }), (before) => {
        fc.pre(!foldText(before).includes('total'));

        expect(listHighlights(`${before}Total due`, 'total')).toEqual(['Total']);
      }),
      options,
    );
  });
});
