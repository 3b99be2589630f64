import type { Chrono } from 'chrono-node/en';

export interface DateMatch {
  date: Date;
  /** The text between the previous date, or the start of the line, and this date. */
  textBefore: string;
}

/** chrono is slow without a JIT, and reads phone numbers as dates, so it sees only these lines. */
const DATE_HINT = new RegExp(
  [
    /(?<!\d)(?:19|20)\d\d(?!\d)/, // 2027
    /(?<!\d[./-]?)\d\d?[./-]\d\d?[./-]\d\d(?![./-]?\d)/, // 05/01/27
    /\d[ -]?[a-z]{3}[ -]?\d\d(?![.,:]?\d)/, // 05-Jan-27
    /令和|平成|昭和|(?:一九|二[〇零])..年/, // 令和9年, 二〇二七年
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'i',
);

/** chrono has no Hindi locale, so these are translated for its English one. */
const HINDI_MONTHS: Record<string, string> = {
  जनवरी: 'January',
  फरवरी: 'February',
  फ़रवरी: 'February',
  मार्च: 'March',
  अप्रैल: 'April',
  मई: 'May',
  जून: 'June',
  जुलाई: 'July',
  अगस्त: 'August',
  सितंबर: 'September',
  सितम्बर: 'September',
  अक्टूबर: 'October',
  नवंबर: 'November',
  नवम्बर: 'November',
  दिसंबर: 'December',
  दिसम्बर: 'December',
};

interface LocaleParsers {
  isYearFirst: boolean;
  parsers: Chrono[];
}

const parsersByLocale = new Map<string, LocaleParsers>();

/**
 * Returns the dates of `line` that state a day, a month and a year, in any of the app's languages.
 * `locale` decides the order of a numeric date.
 */
export function parseDates(line: string, locale: string): DateMatch[] {
  const asciiDigitLine = line
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String('०१२३४५६७८९'.indexOf(digit)));
  if (!DATE_HINT.test(asciiDigitLine)) return [];

  const localeParsers = parsersByLocale.get(locale) ?? createParsers(locale);
  parsersByLocale.set(locale, localeParsers);
  const text = rewriteUnsupportedForms(asciiDigitLine, localeParsers.isYearFirst);
  for (const parser of localeParsers.parsers) {
    const matches = parseCompleteDates(parser, text);
    if (matches.length > 0) return matches;
  }
  return [];
}

function parseCompleteDates(parser: Chrono, text: string): DateMatch[] {
  let previousEnd = 0;
  return parser
    .parse(text)
    .filter(({ start }) =>
      (['year', 'month', 'day'] as const).every((unit) => start.isCertain(unit)),
    )
    .map(({ start, index, text: dateText }) => {
      const textBefore = text.slice(previousEnd, index);
      previousEnd = index + dateText.length;
      // `start.date()` would apply a printed time zone, which can change the day.
      const date = new Date(
        Number(start.get('year')),
        Number(start.get('month')) - 1,
        Number(start.get('day')),
      );
      return { date, textBefore };
    });
}

function rewriteUnsupportedForms(line: string, isYearFirst: boolean): string {
  const text = line
    .replace(/[\u0900-\u0963]+/g, (word) => HINDI_MONTHS[word] ?? word)
    .replace(/ ?(令和|平成|昭和|[年月日]) ?/g, '$1')
    .replace(/(\d)\. (\d\d?)\. (\d)/g, '$1.$2.$3'); // 2027. 1. 5.
  return isYearFirst ? text.replace(/\b\d\d([./-])\d\d?\1\d\d?\b/g, '20$&') : text; // 27/01/05
}

function createParsers(locale: string): LocaleParsers {
  const sampleDate = new Date(2033, 10, 22).toLocaleDateString(locale);
  const isDayFirst = sampleDate.startsWith('22');

  // Inline requires keep chrono's modules from being evaluated while the app starts.
  /* eslint-disable @typescript-eslint/no-require-imports */
  const english: typeof import('chrono-node/en') = require('chrono-node/en');
  const otherLanguages: { strict: Chrono }[] = [
    require('chrono-node/de'),
    require('chrono-node/es'),
    require('chrono-node/fr'),
    require('chrono-node/ja'),
    require('chrono-node/ko'),
    require('chrono-node/zh'),
  ];
  /* eslint-enable @typescript-eslint/no-require-imports */

  const isStrict = true;
  return {
    isYearFirst: sampleDate.startsWith('2033'),
    parsers: [
      new english.Chrono(english.configuration.createConfiguration(isStrict, isDayFirst)),
      ...otherLanguages.map((language) => language.strict),
    ],
  };
}
