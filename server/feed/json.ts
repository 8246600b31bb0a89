import has from 'lodash/has';
import { z } from 'zod';
import { BadFile } from './badFile';
import { exceedsCharacterCount } from './exceedsCharacterCount';

// The largest league file, a full season's schedule, has under 200,000.
const MAX_VALUES = 1_000_000;

/** Fields that the stats site's responses have and liveData files do not. */
const STATS_SITE_PATHS = [
  'resultSets',
  'resultSet',
  'boxScoreTraditional',
  'boxScoreSummary',
  'boxScoreAdvanced',
  'game.videoAvailable',
  'game.actions[0].actionId',
];

export function parseJson(text: string): unknown {
  // Every nested value follows an opening bracket or a comma.
  if (exceedsCharacterCount(text, '[{,', MAX_VALUES)) {
    throw new BadFile(`has more than ${MAX_VALUES} JSON values, far more than any league file`);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    const detail = (error as Error).message.replace(/[\s\p{Control}]+/gu, ' ');
    throw new BadFile(`is cut off or is not valid JSON (${detail})`);
  }
}

/** The error for unreadable `json`. A wrong source explains more than `cause`, so it comes first. */
export function createJsonError(json: unknown, cause: string): BadFile {
  const isFromStatsSite = STATS_SITE_PATHS.some((path) => has(json, path));
  return new BadFile(
    isFromStatsSite
      ? 'is a stats-site file, not liveData: supply the liveData scoreboard, box score or play-by-play'
      : cause,
  );
}

export function validateJson<Content>(json: unknown, schema: z.ZodType<Content>): Content {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  const problem = has(json, path) ? message : 'is missing';
  throw createJsonError(json, `${z.core.toDotPath(path)}: ${problem}`);
}
