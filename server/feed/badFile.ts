/** A fault in a file, as opposed to one in the database. The message gives the cause. */
export class BadFile extends Error {
  constructor(cause: string, row?: number) {
    super(row === undefined ? cause : `row ${row}: ${cause}`);
  }
}
