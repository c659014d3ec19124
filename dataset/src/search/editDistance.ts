/** The specification's typo budget. A term with a digit is a number or a code, and gets none. */
export function getAllowedEditCount(term: string): number {
  if (term.length < 5 || /\d/.test(term)) return 0;
  return term.length < 9 ? 1 : 2;
}

/** An edit is an insertion, a deletion, a substitution or a transposition of adjacent letters. */
export function isWithinEdits(first: string, second: string, editCount: number): boolean {
  if (first === second) return true;
  if (editCount === 0 || Math.abs(first.length - second.length) > editCount) return false;

  let index = 0;
  while (first[index] === second[index]) index++;
  const firstRest = first.slice(index + 1);
  const secondRest = second.slice(index + 1);
  return (
    isWithinEdits(firstRest, secondRest, editCount - 1) ||
    isWithinEdits(firstRest, second.slice(index), editCount - 1) ||
    isWithinEdits(first.slice(index), secondRest, editCount - 1) ||
    (first[index] === second[index + 1] &&
      first[index + 1] === second[index] &&
      isWithinEdits(firstRest.slice(1), secondRest.slice(1), editCount - 1))
  );
}
