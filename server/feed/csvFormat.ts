import type { z } from 'zod';

/** A row's text by column. A column that the file lacks is undefined, and a blank cell is ''. */
export type Cells = Partial<Record<string, string>>;

export interface CsvRecord {
  /** The row number that a spreadsheet would show. */
  row: number;
  cells: Cells;
}

/** Why a valid row is not imported, as printed for the operator. */
export type SkipReason =
  | 'other league'
  | 'guest club'
  | 'All-Star game'
  | 'unplayed game'
  | 'unfinished game'
  | 'unidentified game'
  | 'no opponent row'
  | 'free agent'
  | 'former player';

export interface DateColumn {
  column: string;
  /** `game`: the day a game was played; `report`: a day near the file's time; `instant`: a time. */
  type: 'game' | 'report' | 'instant';
}

export interface CsvFormat {
  name: string;
  /** Reads a row's cells. Its keys are the columns, and an optional one may be left out. */
  row: z.ZodObject;
  /** An entry of `HEADER_ALIASES`. */
  aliases?: Record<string, string[]>;
  /** False if these normalized headings rule the format out, whichever of its columns they have. */
  acceptsHeadings?(headings: string[]): boolean;
  /** An incomplete header with these columns is of this format, however many others it lacks. */
  identifyingColumns?: string[];
  /** Matches normalized headings that suggest this format when no format's header is complete. */
  headingHint?: RegExp;
  /** The columns that tell one row from another. */
  key: string[];
  dates?: DateColumn;
  /** Optional columns that only `getSkipReason` reads. */
  filterColumns?: string[];
  /** Runs before validation. A row with no reason must satisfy `row`. */
  getSkipReason?(cells: Cells): SkipReason | undefined;
}
