import { formatISO } from 'date-fns/formatISO';

import type { TextBlock } from '../../model/textBlock';
import { validateTitle } from '../../model/title';
import { scoreText } from '../ocr/scoreText';
import { findHeadings } from './findHeadings';
import { findPrintedDate, type DateContext } from './findPrintedDate';
import { listPageLines } from './pageLines';

const MAX_SUGGESTION_COUNT = 3;

/** Often the largest heading, but it does not tell one document from the next. */
const DOCUMENT_TYPE =
  /^(?:(?:tax |sales )?(?:invoice|receipt)|statement|bill|rechnung|quittung|kassenbon|factur[ae]|recibo|reçu|发票|收据|請求書|領収[書証]|レシート|영수증|청구서|रसीद|चालान|बिल)(?: n[or]\b)?\P{L}*$/iu;

/** Returns up to three valid titles for a page, best first. */
export function suggestTitles(blocks: readonly TextBlock[], context: DateContext): string[] {
  const lines = listPageLines(blocks);
  const date = findPrintedDate(lines, context);
  const isoDate = date ? formatISO(date, { representation: 'date' }) : '';

  const { isPlausible } = scoreText(lines.map(({ text }) => text).join('\n'));
  const headings = isPlausible ? findHeadings(lines) : [];
  const [heading, secondHeading] = new Set([
    ...headings.filter((text) => !DOCUMENT_TYPE.test(text)).slice(0, 1),
    ...headings,
  ]);
  if (!heading) return date ? [isoDate] : [];

  const titles = secondHeading
    ? [
        `${isoDate} ${heading}`,
        `${isoDate} ${secondHeading}`,
        `${heading} ${secondHeading}`,
        heading,
      ]
    : [`${isoDate} ${heading}`, heading];
  return [...new Set(titles.map((title) => title.trim()))]
    .filter((title) => validateTitle(title) === null)
    .slice(0, MAX_SUGGESTION_COUNT);
}
