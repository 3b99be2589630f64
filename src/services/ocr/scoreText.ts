const MIN_PLAUSIBLE_WORD_RATIO = 0.6;

const LETTER_RUN = /\p{Script=Latin}+|(?:(?!\p{Script=Latin})[\p{L}\p{M}])+/gu;
const LATIN_LETTER = /\p{Script=Latin}/u;
const REGULAR_CASE_WORD = /^(?:\p{Lu}{3,}|\p{L}\p{Ll}{2,})$/u;
const VOWEL = /[aeiouy]|[^a-z]/i;

export interface TextScore {
  wordLetterCount: number;
  isPlausible: boolean;
}

export function scoreText(text: string): TextScore {
  const runs = text.match(LETTER_RUN) ?? [];
  const wordLetterCount = runs.filter(isWord).join('').length;
  return {
    wordLetterCount,
    isPlausible: wordLetterCount > runs.join('').length * MIN_PLAUSIBLE_WORD_RATIO,
  };
}

function isWord(run: string): boolean {
  return LATIN_LETTER.test(run) ? REGULAR_CASE_WORD.test(run) && VOWEL.test(run) : run.length >= 2;
}
