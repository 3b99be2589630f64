/** With a date before it, a heading of this length is still a valid title. */
const MAX_HEADING_LENGTH = 60;
const MAX_WORD_COUNT = 8;
const MIN_LETTER_RATIO = 0.5;

const EDGE_SYMBOLS = /^[^\p{L}\p{N}(]+|[^\p{L}\p{M}\p{N})]+$/gu;
const GREETING =
  /^(?:welcome|(?:herzlich )?willkommen|bienvenue|bienvenidos?)(?: (?:to|bei|chez|à|a) |$)/i;
const WORD = /[\p{L}&]{3}|\p{Lo}\p{M}*\p{Lo}/u;
const NON_HEADING_PATTERNS = [
  /^(?:\d+ )?\p{Ll}+(?!\p{L})/u, // It continues a sentence.
  /[,;:，、：]$|\p{L}-$/u, // It continues on the next line.
  /[。।]|(?:^| )[\p{Ll}\p{Lo}]{3,}\.(?: |$)|, \p{Ll}/u, // It has the punctuation of a sentence.
  /@|www\.|:\/\/|\d[.,]\d\d$/i, // It is an internet address or ends with a price.
  /(?:\d[a-z]+){2}/i, // It is a code or a formula.
  /^(?:dear|thank you|thanks|sehr geehrter?|vielen dank|merci|gracias|estimad[oa])\b/i,
  /^(?:page|seite|página) \d/i,
];

/** False for a logo that was read as symbols, a number, or a greeting without a name. */
export function containsWord(text: string): boolean {
  return WORD.test(trimHeading(text));
}

/** Returns `text` as it should appear in a title, or null if it does not read as a heading. */
export function formatHeading(text: string): string | null {
  const heading = trimHeading(text);
  const words = heading.split(' ');
  const letterCount = heading.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
  const isHeading =
    heading.length <= MAX_HEADING_LENGTH &&
    words.length <= MAX_WORD_COUNT &&
    letterCount >= words.join('').length * MIN_LETTER_RATIO &&
    !NON_HEADING_PATTERNS.some((pattern) => pattern.test(text) || pattern.test(heading));
  return isHeading ? convertUppercase(heading) : null;
}

function trimHeading(text: string): string {
  return text.replace(EDGE_SYMBOLS, '').replace(GREETING, '');
}

/** Converts 'CVS PHARMACY' to 'CVS Pharmacy'. A short heading, such as 'IKEA', is an acronym. */
function convertUppercase(heading: string): string {
  if (heading.length <= 4 || heading !== heading.toUpperCase()) return heading;
  return heading.replace(/\p{Lu}[\p{Lu}'’]+/gu, (word) =>
    /[AEIOUY]/.test(word.normalize('NFD')) ? word.charAt(0) + word.slice(1).toLowerCase() : word,
  );
}
