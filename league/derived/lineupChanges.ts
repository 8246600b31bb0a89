import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { MINUTE } from '../calendar';
import { formatList } from '../formatList';
import type { Team } from '../model';
import { fullName } from '../names';
import {
  areComparable,
  getPublishedAt,
  type DerivedUpdate,
  type NamedPlayer,
  type SourceGame,
} from './model';

const STARTER_COUNT = 5;
/** Starters are announced about this long before the tip. */
export const ANNOUNCEMENT_LEAD_TIME = 30 * MINUTE;

export interface StartingLineup {
  game: SourceGame;
  team: Team;
  /** Empty if unknown. */
  starters: NamedPlayer[];
}

function formatNames(players: NamedPlayer[]): string {
  return formatList(players.map(fullName));
}

function findChange(previous: StartingLineup, lineup: StartingLineup): DerivedUpdate | undefined {
  const { game, team, starters } = lineup;
  const areKnown = previous.starters.length === STARTER_COUNT && starters.length === STARTER_COUNT;
  if (!areKnown || !areComparable(previous.game, game)) return undefined;

  const added = differenceBy(starters, previous.starters, 'id');
  const removed = differenceBy(previous.starters, starters, 'id');
  if (added.length === 0) return undefined;

  const player = added.length === 1 ? added[0] : undefined;
  const headline = `${team.name} start ${formatNames(added)}`;
  const replacement = `${formatNames(added)} ${player ? 'replaces' : 'replace'} ${formatNames(removed)}`;
  return {
    gameId: game.id,
    subjectId: team.id,
    type: 'Lineup',
    teamId: team.id,
    playerId: player?.id,
    playerName: player && fullName(player),
    headline: player ? `${headline} in place of ${formatNames(removed)}` : headline,
    body: `${replacement}, who started the previous game. ${formatNames(starters)} are the starting five.`,
    publishedAt: getPublishedAt(game, ANNOUNCEMENT_LEAD_TIME),
  };
}

/** Returns a Lineup update for each lineup that differs from its team's immediately preceding one. */
export function findLineupChanges(lineups: readonly StartingLineup[]): DerivedUpdate[] {
  const lineupsByTeam = groupBy(sortBy(lineups, 'game.tipTime', 'game.id'), 'team.id');
  return Object.values(lineupsByTeam).flatMap((history) =>
    history.flatMap((lineup, index) => {
      const previous = history[index - 1];
      return (previous && findChange(previous, lineup)) ?? [];
    }),
  );
}
