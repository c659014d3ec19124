/** A cell that cannot be read. The importer adds the file, row, column and value. */
export class CellError extends Error {}
