import groupBy from 'lodash/groupBy';
import { foldName, fullName } from '@league/names';
import type { Database, PlayersTable } from '@server/db/schema';

/** The one player that a name or an id means, if there is one. */
export type PlayerFinder = (nameOrId: string, teamId: number) => PlayersTable | undefined;

const withoutSuffix = (name: string): string => foldName(name).replace(/ (jr|sr|ii|iii|iv)$/, '');

/** Only within his own team may a name add or drop a suffix: elsewhere it could be a relative. */
export async function loadPlayerFinder(db: Database): Promise<PlayerFinder> {
  const players = await db.selectFrom('players').selectAll().execute();
  const byId = new Map(players.map((player) => [String(player.id), player]));
  const byName = new Map(
    Object.entries(groupBy(players, (player) => withoutSuffix(fullName(player)))),
  );

  return (nameOrId, teamId) => {
    const alike = byName.get(withoutSuffix(nameOrId)) ?? [];
    const exact = alike.filter((player) => foldName(fullName(player)) === foldName(nameOrId));
    const onTeam = (player: PlayersTable): boolean => player.teamId === teamId;
    const bestFirst = [exact.filter(onTeam), alike.filter(onTeam), exact];
    return byId.get(nameOrId) ?? bestFirst.find((matches) => matches.length === 1)?.[0];
  };
}
