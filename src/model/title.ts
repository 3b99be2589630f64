import { MAX_TITLE_LENGTH } from './limits';

export type TitleError = 'empty' | 'tooLong';

/** Composes accents, and collapses whitespace and control characters into single spaces. */
export function normalizeTitle(input: string): string {
  return input
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Counts code points, so that a character outside the BMP counts once. */
export function getTitleLength(input: string): number {
  return Array.from(normalizeTitle(input)).length;
}

export function validateTitle(input: string): TitleError | null {
  const length = getTitleLength(input);
  if (length === 0) return 'empty';
  return length > MAX_TITLE_LENGTH ? 'tooLong' : null;
}

export function formatDefaultTitle(scanNumber: number): string {
  return `Scan ${scanNumber}`;
}
