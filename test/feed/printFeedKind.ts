// Reads one file in a process of its own, so that a test can limit the heap.
import { readFileSync } from 'node:fs';
import { BadFile } from '@server/feed/badFile';
import { readFeed } from '@server/feed/readFeed';

try {
  console.log(`read: ${readFeed(readFileSync(process.argv[2]!), Date.now()).kind}`);
} catch (error) {
  if (!(error instanceof BadFile)) throw error;
  console.log(`refused: ${error.message}`);
}
