import type { Frame, LineLayout, TextBlock } from '../../model/textBlock';
import { findMatches, type TextRange } from './findMatches';

/** Returns the frames of the words that match `query`. The fallback is the line or block. */
export function findMatchFrames(blocks: readonly TextBlock[], query: string): Frame[] {
  const words: LocatedWord[] = [];
  let pageText = '';
  for (const block of blocks) {
    for (const line of block.lineLayouts) {
      words.push(...locateWords(line, pageText.length, line.frame ?? block.frame));
      pageText += `${line.text}\n`;
    }
  }

  const isMatched = new Uint8Array(pageText.length);
  for (const { start, end } of findMatches(pageText, query)) isMatched.fill(1, start, end);
  const matchedWords = words.filter(({ start, end }) => isMatched.subarray(start, end).includes(1));
  return [...new Set(matchedWords.map((word) => word.frame))];
}

/** A word's range in the page's text, and its frame on the page's image. */
interface LocatedWord extends TextRange {
  frame: Frame;
}

function locateWords(line: LineLayout, lineStart: number, lineFrame: Frame): LocatedWord[] {
  let searchIndex = 0;
  return (line.words.length > 0 ? line.words : [line]).flatMap(({ text, frame = lineFrame }) => {
    const index = line.text.indexOf(text, searchIndex);
    if (index === -1) return [];
    searchIndex = index + text.length;
    return { start: lineStart + index, end: lineStart + searchIndex, frame };
  });
}
