import { containsWord, formatHeading } from './headingText';
import type { PageLine } from './pageLines';

/** Headings are taken from this share of the text's height, measured from its top. */
const HEADER_AREA_RATIO = 0.3;
const MIN_HEADING_SIZE = 1.3;
const MAX_WRAPPED_LINE_SIZE_DIFFERENCE = 0.15;
const MAX_PARAGRAPH_LINE_WIDTH_DIFFERENCE = 0.05;

/** Returns the headings of a page, most prominent first. `lines` are in order from the top. */
export function findHeadings(lines: PageLine[]): string[] {
  const top = lines[0]?.frame.y ?? 0;
  const headerBottom = top + ((lines.at(-1)?.frame.y ?? 0) - top) * HEADER_AREA_RATIO;
  const textLines = joinWrappedLines(lines.filter(({ text }) => containsWord(text)));

  function isCandidate(line: PageLine, index: number): boolean {
    if (line.frame.height > line.frame.width) return false;
    if (index > 0 && line.frame.y > headerBottom) return false;
    const [firstLine, secondLine] = textLines.filter(
      (other) => other.blockIndex === line.blockIndex,
    );
    if (isLarge(line)) return line === firstLine;
    // A receipt has one font size, and names the shop on its first line.
    return index === 0 && !(secondLine && areParagraphLines(line, secondLine));
  }

  return textLines
    .filter(isCandidate)
    .sort((a, b) => b.relativeSize - a.relativeSize)
    .flatMap(({ text }) => formatHeading(text) ?? []);
}

function areParagraphLines(a: PageLine, b: PageLine): boolean {
  return Math.abs(a.frame.width / b.frame.width - 1) < MAX_PARAGRAPH_LINE_WIDTH_DIFFERENCE;
}

function isLarge(line: PageLine): boolean {
  return line.relativeSize >= MIN_HEADING_SIZE;
}

/** Joins consecutive large lines of one block and one size. */
function joinWrappedLines(lines: PageLine[]): PageLine[] {
  const joinedLines: PageLine[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    const isWrapped =
      isLarge(line) &&
      previous?.blockIndex === line.blockIndex &&
      Math.abs(previous.relativeSize / line.relativeSize - 1) < MAX_WRAPPED_LINE_SIZE_DIFFERENCE;
    if (isWrapped) previous.text += ` ${line.text}`;
    else joinedLines.push({ ...line });
  }
  return joinedLines;
}
