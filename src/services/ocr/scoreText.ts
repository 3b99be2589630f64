const MIN_PLAUSIBLE_WORD_RATIO = 0.7;

/** Consecutive cased letters, or consecutive letters and marks of caseless scripts. */
const LETTER_RUN = /[\p{Lu}\p{Ll}]+|[\p{Lo}\p{Lm}\p{M}]+/gu;
/** Three or more cased letters (WORD, Word or word), or two or more caseless ones. */
const WORD = /^(?:\p{Lu}{3,}|\p{L}\p{Ll}{2,}|[\p{Lo}\p{Lm}\p{M}]{2,})$/u;
/** Misread text is full of short runs, so only the commonest ones in Latin prose are words. */
const SHORT_WORD = /^(?:a[lnst]|be|by|d[aeiou]|e[lnst]|i[lmnst]|l[ae]|o[fnr]|se|to|un|we|zu)$/;
const KANA_OR_HANGUL = /[\u3041-\u30ff\uac00-\ud7a3]/g;

export interface TextScore {
  /** The number of letters in well-formed words. It compares results for the same image. */
  score: number;
  /** Whether most letters are in well-formed words. Digits and punctuation do not count. */
  isPlausible: boolean;
}

/** Rates recognised text by its shape, because ML Kit reports no confidence. */
export function scoreText(text: string): TextScore {
  const letterRuns = text.match(LETTER_RUN) ?? [];
  const wordLetters = letterRuns.filter((run) => WORD.test(run) || SHORT_WORD.test(run)).join('');
  // Kana and Hangul count twice: a Chinese model misreads them as an equal number of Han letters.
  const bonus = wordLetters.match(KANA_OR_HANGUL)?.length ?? 0;
  return {
    score: wordLetters.length + bonus,
    isPlausible: wordLetters.length > letterRuns.join('').length * MIN_PLAUSIBLE_WORD_RATIO,
  };
}
