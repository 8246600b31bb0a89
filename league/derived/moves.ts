import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { DAY } from '../calendar';
import type { Team } from '../model';
import { fullName } from '../names';
import { fullTeamName } from '../teams';
import {
  areComparable,
  getPublishedAt,
  type DerivedUpdate,
  type NamedPlayer,
  type SourceGame,
} from './model';

/** The old team lists a player until his trade is official, which can be days after it is reported. */
export const TRADE_REPORT_MARGIN = 3 * DAY;

/** A player in a game's box score, whether or not he played. */
export interface Appearance {
  game: SourceGame;
  team: Team;
  player: NamedPlayer;
}

/** A Trade update from a news file. */
export interface TradeReport {
  playerId: number | null;
  publishedAt: string;
}

/** Sorts one player's appearances, oldest first. If two teams list him on one date, the old one is first. */
function sortAppearances(appearances: Appearance[]): Appearance[] {
  const appearancesByDate = groupBy(sortBy(appearances, 'game.tipTime', 'game.id'), 'game.date');
  const sorted: Appearance[] = [];
  for (const sameDate of Object.values(appearancesByDate)) {
    const lastTeamId = sorted.at(-1)?.team.id;
    sorted.push(...sortBy(sameDate, ({ team }) => team.id !== lastTeamId));
  }
  return sorted;
}

function isMove(from: Appearance, to: Appearance): boolean {
  return from.team.id !== to.team.id && areComparable(from.game, to.game);
}

function isReported(from: Appearance, to: Appearance, reports: readonly TradeReport[]): boolean {
  return reports.some(
    ({ playerId, publishedAt }) =>
      playerId === to.player.id &&
      Date.parse(publishedAt) >= from.game.tipTime - TRADE_REPORT_MARGIN &&
      Date.parse(publishedAt) <= to.game.tipTime + TRADE_REPORT_MARGIN,
  );
}

/** Box scores cannot tell a trade from a signing, so the text says neither. */
function createMove(from: Appearance, { game, team, player }: Appearance): DerivedUpdate {
  const playerName = fullName(player);
  return {
    gameId: game.id,
    subjectId: player.id,
    type: 'Trade',
    teamId: team.id,
    otherTeamIds: [from.team.id],
    playerId: player.id,
    playerName,
    headline: `${playerName} moves from the ${from.team.name} to the ${team.name}`,
    body: `${playerName} is now listed with the ${fullTeamName(team)}. He was last listed with the ${fullTeamName(from.team)}.`,
    publishedAt: getPublishedAt(game),
  };
}

/** Returns a Trade update for each first appearance with a new team that none of `reports` covers. */
export function findMoves(
  appearances: readonly Appearance[],
  reports: readonly TradeReport[],
): DerivedUpdate[] {
  const histories = Object.values(groupBy(appearances, 'player.id')).map(sortAppearances);
  return histories.flatMap((history) =>
    history.flatMap((to, index) => {
      const from = history[index - 1];
      return from && isMove(from, to) && !isReported(from, to, reports) ? createMove(from, to) : [];
    }),
  );
}
