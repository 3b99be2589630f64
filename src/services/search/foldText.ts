/** Lowercase characters that Unicode does not decompose, and a keyboard's smart punctuation. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Accents and zero-width joiners. Devanagari vowel signs and kana voicing marks stay. */
const IGNORED_CHARACTER = /[\u0300-\u036f\u200c\u200d]/g;

/** CJK punctuation, kana and Han: scripts that break a line anywhere, and put no space there. */
const UNSPACED_CHARACTER = '[\\u3001-\\u30ff\\u3400-\\u9fff]';
const OPTIONAL_SPACE = new RegExp(
  ` (?:(?=${UNSPACED_CHARACTER})|(?<=${UNSPACED_CHARACTER} ))`,
  'g',
);

/** Returns the form in which a query and a text are compared. */
export function foldText(text: string): string {
  const decomposedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character);
  // Composing again keeps き from matching the start of ぎ, and 하 the start of 한.
  return decomposedText.normalize('NFC').replace(/\s+/g, ' ').replace(OPTIONAL_SPACE, '').trim();
}
