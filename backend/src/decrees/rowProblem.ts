/** Stops the import of one row. `resolutions` lists what the editor can do about it. */
export class RowProblem extends Error {
  constructor(
    message: string,
    readonly resolutions: string[],
  ) {
    super(message);
    this.name = 'RowProblem';
  }
}
