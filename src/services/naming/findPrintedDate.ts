import { findLabelLine, type PageLine } from './pageLines';
import { parseDates } from './parseDates';

export interface DateContext {
  /** A BCP 47 tag. It decides whether 05/01/2027 is in January or in May. */
  locale: string;
  /** A later date is a deadline or a misread, not the date of issue. */
  scannedAt: Date;
}

const MAX_AGE_YEARS = 100;

/** Labels of deadlines, birthdays, periods and date-like numbers, in the app's languages. */
const OTHER_DATE_LABEL = new RegExp(
  [
    '\\b(?:due|exp|expir\\w+|valid|until|by|before|birth\\w*|born|dob|since|period|sort code)\\b',
    'fällig|gültig|zahlbar|geburt|geboren|zeitraum',
    'vencimiento|caducidad|nacimiento|hasta',
    'échéance|naissance|jusqu|période',
    '期限|有效期|到期|出生|生年月日|기한|유효|생년월일|जन्म|देय|अंतिम',
  ].join('|'),
  'i',
);
/** Two lowercase words in a row: the date is mentioned in a sentence. */
const SENTENCE = /(?:^| )\p{Ll}{2,} \p{Ll}{2,} $/u;
const DATE_LABEL = /\b(?:dated?|issued?|fecha)\b|datum/i;

/** Returns the date of issue: the topmost date that is not labelled or used as something else. */
export function findPrintedDate(
  lines: PageLine[],
  { locale, scannedAt }: DateContext,
): Date | null {
  for (const line of lines) {
    for (const { date, textBefore } of parseDates(line.text, locale)) {
      if (date > scannedAt || scannedAt.getFullYear() - date.getFullYear() > MAX_AGE_YEARS)
        continue;
      if (SENTENCE.test(textBefore) && !DATE_LABEL.test(textBefore)) continue;
      const label = /\p{L}/u.test(textBefore) ? textBefore : findLabelLine(lines, line)?.text;
      if (!OTHER_DATE_LABEL.test(label ?? '')) return date;
    }
  }
  return null;
}
