/** The textbook Damerau-Levenshtein table (optimal string alignment), as an oracle for the search code. */
export function computeEditDistance(first: string, second: string): number {
  const table: number[][] = [];
  const getCell = (row: number, column: number): number => table[row]?.[column] ?? Math.max(row, column);
  for (let row = 1; row <= first.length; row++) {
    const cells = (table[row] = [row]);
    for (let column = 1; column <= second.length; column++) {
      const isTransposition =
        row > 1 && column > 1 && first[row - 1] === second[column - 2] && first[row - 2] === second[column - 1];
      cells[column] = Math.min(
        getCell(row - 1, column) + 1,
        getCell(row, column - 1) + 1,
        getCell(row - 1, column - 1) + Number(first[row - 1] !== second[column - 1]),
        isTransposition ? getCell(row - 2, column - 2) + 1 : Infinity,
      );
    }
  }
  return getCell(first.length, second.length);
}
