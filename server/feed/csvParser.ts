import { parse, type ParseConfig, type ParseResult } from 'papaparse';
import { BadFile } from './badFile';
import { exceedsCharacterCount } from './exceedsCharacterCount';

export interface ParsedRow {
  /** Starts at 1. */
  row: number;
  values: string[];
  hasQuoteError: boolean;
}

export const MAX_ROW_LENGTH = 100_000;

function validateSize(text: string, delimiter: string): void {
  const limits = [
    { name: 'line breaks', characters: '\r\n', maxCount: 1_000_000 },
    { name: 'quotation marks', characters: '"', maxCount: 5_000_000 },
    { name: 'cells', characters: delimiter, maxCount: 10_000_000 },
  ];
  for (const { name, characters, maxCount } of limits) {
    if (exceedsCharacterCount(text, characters, maxCount)) {
      throw new BadFile(`has more than ${maxCount} ${name}`);
    }
  }
}

/** People type `a, "b, c"`, but a quotation mark opens a cell only as its first character. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*){0,1000}")`, 'g');
  return text.replace(quotedCell, '$1$2');
}

/** Parses in chunks, so that `onRow` can throw before the rest of a huge file is in memory. */
export function forEachRow(text: string, delimiter: string, onRow: (row: ParsedRow) => void): void {
  validateSize(text, delimiter);

  let rowCount = 0;
  function handleChunk({ data, errors }: ParseResult<string[]>): void {
    // No row ends within this chunk.
    if (data.length === 0) {
      throw new BadFile(
        `is longer than ${MAX_ROW_LENGTH} characters, or a quotation mark is not closed`,
        rowCount + 1,
      );
    }
    const errorIndexes = new Set(errors.map(({ row }) => row));
    for (const [index, values] of data.entries()) {
      rowCount += 1;
      onRow({ row: rowCount, values, hasQuoteError: errorIndexes.has(index) });
    }
  }

  const lines = text.replace(/\r\n?/g, '\n').replace(/\n$/, '');
  const syntax: ParseConfig<string[]> = { delimiter, newline: '\n', fastMode: false };
  // Separate, because @types/papaparse declares these options for files but not for strings.
  const chunking = { chunkSize: MAX_ROW_LENGTH, chunk: handleChunk };
  parse<string[]>(removeSpaceBeforeQuotes(lines, delimiter), { ...syntax, ...chunking });
}
