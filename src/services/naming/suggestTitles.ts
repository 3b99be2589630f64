import { formatISO } from 'date-fns/formatISO';

import type { TextBlock } from '../../model/textBlock';
import { validateTitle } from '../../model/title';
import { scoreText } from '../ocr/scoreText';
import { findHeadings } from './findHeadings';
import { findPrintedDate, type DateContext } from './findPrintedDate';
import { listPageLines } from './pageLines';
import { parseDates } from './parseDates';

const MAX_SUGGESTION_COUNT = 3;

/** Often the largest heading, but it does not tell one document from the next. */
const DOCUMENT_TYPES = [
  '(?:tax |sales )?(?:invoice|receipt)|statement|bill',
  'rechnung|quittung|kassenbon|factur[ae]|recibo|reçu',
  '发票|收据|請求書|領収[書証]|レシート|영수증|청구서|रसीद|चालान|बिल',
].join('|');
const DOCUMENT_TYPE = new RegExp(`^(?:${DOCUMENT_TYPES})(?: n[or])?[\\d .:#/-]*$`, 'i');

/** Returns up to three valid titles for a page, best first. */
export function suggestTitles(blocks: readonly TextBlock[], context: DateContext): string[] {
  const lines = listPageLines(blocks);
  const date = findPrintedDate(lines, context);
  const isoDate = date ? formatISO(date, { representation: 'date' }) : '';

  const { isPlausible } = scoreText(lines.map(({ text }) => text).join('\n'));
  const headings = (isPlausible ? findHeadings(lines) : []).filter(
    (text) => parseDates(text, context.locale).length === 0,
  );
  const heading = headings.find((text) => !DOCUMENT_TYPE.test(text)) ?? headings[0];
  if (!heading) return date ? [isoDate] : [];

  const secondHeading = headings.find((text) => text !== heading);
  const titles = [`${isoDate} ${heading}`];
  if (secondHeading) titles.push(`${isoDate} ${secondHeading}`, `${heading} ${secondHeading}`);
  titles.push(heading);
  return [...new Set(titles.map((title) => title.trim()))]
    .filter((title) => validateTitle(title) === null)
    .slice(0, MAX_SUGGESTION_COUNT);
}
