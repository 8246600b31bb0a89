import omit from 'lodash/omit';
import { readFeed } from '@server/feed/readFeed';
import { NOW } from '@test/fixtures/model';

export const readText = (content: string | Buffer, fileTime = NOW) =>
  readFeed(Buffer.from(content), Date.parse(fileTime));

/** A CSV file's rows without their row numbers. */
export function readCsvRows(text: string, fileTime = NOW) {
  const feed = readText(text, fileTime);
  if (!('rows' in feed)) throw new Error(`Expected a CSV feed, got ${feed.kind}`);
  return feed.rows.map((row) => omit(row, 'row'));
}
