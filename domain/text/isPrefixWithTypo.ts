/** Whether `word` starts with `term` after at most one substitution, deletion, insertion or swap. */
export function isPrefixWithTypo(term: string, word: string): boolean {
  if (word.length < term.length - 1) return false;
  let index = 0;
  while (index < term.length && term[index] === word[index]) index += 1;

  const remainder = term.slice(index + 1);
  const isSwapped = term[index] === word[index + 1] && term[index + 1] === word[index];
  return (
    word.startsWith(remainder, index + 1) ||
    word.startsWith(remainder, index) ||
    word.startsWith(term.slice(index), index + 1) ||
    (isSwapped && word.startsWith(term.slice(index + 2), index + 2))
  );
}
