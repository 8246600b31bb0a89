import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import attempt from 'lodash/attempt';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import { z } from 'zod';
import { leagueDate } from '@league/calendar';
import { actionSchema, boxSchema, type Action, type Box, type LeagueGame } from './feed';
import { tipOf } from './timeline';

const finalBoxSchema = z.object({ game: boxSchema.extend({ gameStatus: z.literal(3) }) });

const wholePlayByPlaySchema = z.object({
  game: z.object({
    gameId: z.string(),
    actions: z.array(actionSchema).refine((actions) => actions.at(-1)?.actionType === 'game'),
  }),
});

/** The finished games of a folder: those with both a box score and a play-by-play. */
export async function readRecordedGames(folder: string): Promise<LeagueGame[]> {
  const names = await readdir(folder).catch((cause: unknown) => {
    throw new Error(`Cannot read the folder ${folder}.`, { cause });
  });
  const boxes = new Map<string, Box>();
  const plays = new Map<string, Action[]>();
  for (const name of names.filter((each) => /\.json$/i.test(each))) {
    const text = new TextDecoder().decode(await readFile(path.join(folder, name)));
    const content: unknown = attempt(JSON.parse, text);
    const box = finalBoxSchema.safeParse(content).data?.game;
    const playByPlay = wholePlayByPlaySchema.safeParse(content).data?.game;
    if (box) boxes.set(box.gameId, box);
    if (playByPlay) plays.set(playByPlay.gameId, playByPlay.actions);
  }
  return [...boxes.values()].flatMap((box) => {
    const actions = plays.get(box.gameId);
    return actions ? { box, actions } : [];
  });
}

/** The games of one league date, or else those of the folder's busiest night. */
export async function readRecordedNight(folder: string, date?: string): Promise<LeagueGame[]> {
  const nights = groupBy(await readRecordedGames(folder), (game) => leagueDate(tipOf(game)));
  const night = date ? nights[date] : maxBy(Object.values(nights), 'length');
  if (night) return night;

  const dates = Object.keys(nights).sort().join(', ');
  throw new Error(
    dates
      ? `${folder} has no games on ${date}, only on ${dates}.`
      : `${folder} has no finished game with both a box score and a play-by-play.`,
  );
}
