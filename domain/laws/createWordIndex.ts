/** Each term takes one bit of a 32-bit mask. */
export const MAX_TERM_COUNT = 30;

/** An inverted index over `texts`, which come from `normalizeText`. */
export function createWordIndex(texts: readonly string[]) {
  const textIndexesByWord = new Map<string, number[]>();
  texts.forEach((text, textIndex) => {
    for (const word of new Set(text.split(' '))) {
      const textIndexes = textIndexesByWord.get(word);
      if (textIndexes) textIndexes.push(textIndex);
      else textIndexesByWord.set(word, [textIndex]);
    }
  });

  return {
    words: [...textIndexesByWord.keys()],

    /** One mask for each text. Bit `n` is set when the text has any word of `wordsByTerm[n]`. */
    getTermMasks(wordsByTerm: string[][]): Int32Array {
      const masks = new Int32Array(texts.length);
      wordsByTerm.forEach((words, termIndex) => {
        for (const word of words) {
          textIndexesByWord.get(word)?.forEach(textIndex => {
            masks[textIndex] = (masks[textIndex] ?? 0) | (1 << termIndex);
          });
        }
      });
      return masks;
    },

    /** The union of the masks of all texts. */
    getCorpusMask(wordsByTerm: string[][]): number {
      return wordsByTerm.reduce(
        (mask, words, termIndex) =>
          words.some(word => textIndexesByWord.has(word)) ? mask | (1 << termIndex) : mask,
        0,
      );
    },
  };
}
