import { dateTopic, teamTopic } from '../changes';
import type { GamesTable } from '../schema';
import { anyOf } from './statements';
import type { Write } from './transaction';

export function noteChange({ changedGameIds, changedTopics }: Write, game: GamesTable): void {
  changedGameIds.add(game.id);
  changedTopics.add(dateTopic(game.date));
  changedTopics.add(teamTopic(game.homeTeamId)).add(teamTopic(game.awayTeamId));
  if (game.boxScoreAt?.final) changedTopics.add('averages');
}

/** Gives a new revision to games whose lines another game's file, or a roster, has changed. */
export async function touchGames(write: Write, ids: readonly number[]): Promise<void> {
  if (ids.length === 0) return;
  const games = await write.db
    .updateTable('games')
    .set({ revision: write.revision, updatedAt: write.at })
    .where('id', '=', anyOf(ids))
    .returningAll()
    .execute();
  for (const game of games) noteChange(write, game);
}
