import findLastIndex from 'lodash/findLastIndex';
import isEqual from 'lodash/isEqual';
import { localDay } from '@/store/slate';
import { isInPlay } from '@league/game';
import { parsePlayoffId, type PlayoffSlot } from '@league/gameId';
import type { Conference, Game } from '@league/model';
import type { Series } from '@league/season/model';
import { WINS_NEEDED } from '@league/series';
import { teamById } from '@league/teams';
import { formatSeriesScore } from './series';
import { formatStatus } from './status';
import { formatDay, type LocalClock } from './time';

type SeriesTeam = Series['teams'][number];

export const UNPLAYED_SERIES_LINE = 'Best of seven';

/** The series indices of one conference from top to bottom, so that each pair meets next. */
const CONFERENCE_ROUNDS = [
  { roundNumber: 1, title: 'First Round', seriesOrder: [0, 3, 2, 1] },
  { roundNumber: 2, title: 'Semifinals', seriesOrder: [0, 1] },
  { roundNumber: 3, title: 'Conference Finals', seriesOrder: [0] },
];

export interface BracketSlot {
  /** Undefined until the series has a listed game. */
  series: Series | undefined;
  /** The winners of the two series that lead to this slot. */
  qualifiedTeams: (SeriesTeam | undefined)[];
}

export interface BracketRound {
  title: string;
  slots: BracketSlot[];
}

export function getSeriesWinner(series: Series | undefined): SeriesTeam | undefined {
  return series?.teams.find(({ wins }) => wins >= WINS_NEEDED);
}

function findSeries(allSeries: readonly Series[], slot: PlayoffSlot): Series | undefined {
  return allSeries.find(({ games: [game] }) => game && isEqual(parsePlayoffId(game.id), slot));
}

/** Returns the three rounds of `conference`, each with all of its slots. */
export function buildBracketRounds(
  allSeries: readonly Series[],
  conference: Conference,
): BracketRound[] {
  const rounds: BracketRound[] = [];
  for (const { roundNumber, title, seriesOrder } of CONFERENCE_ROUNDS) {
    const previousSlots = rounds.at(-1)?.slots ?? [];
    const slots = seriesOrder.map((seriesIndex, slotIndex) => ({
      series: findSeries(allSeries, { roundNumber, conference, seriesIndex }),
      qualifiedTeams: [0, 1].map((offset) =>
        getSeriesWinner(previousSlots[2 * slotIndex + offset]?.series),
      ),
    }));
    rounds.push({ title, slots });
  }
  return rounds;
}

/** Returns the index of the first round with a series under way, or else of the last with a series. */
export function getCurrentRoundIndex(rounds: readonly BracketRound[]): number {
  const seriesByRound = rounds.map(({ slots }) => slots.flatMap(({ series }) => series ?? []));
  const activeIndex = seriesByRound.findIndex((allSeries) => !allSeries.every(getSeriesWinner));
  if (activeIndex >= 0) return activeIndex;
  const lastIndex = findLastIndex(seriesByRound, (allSeries) => allSeries.length > 0);
  return Math.max(0, lastIndex);
}

export function formatSeriesLine({ teams }: Series): string {
  const namedTeams = teams.map(({ teamId, wins }) => ({
    name: teamById(teamId)?.abbreviation ?? '',
    wins,
  }));
  return formatSeriesScore(namedTeams) ?? UNPLAYED_SERIES_LINE;
}

/** A game's status and date, without the clock that `/playoffs` omits. */
export function formatBracketStatus(game: Game, clock: LocalClock, today: string): string {
  if (isInPlay(game)) return 'Live';
  const { label } = formatStatus(game, clock);
  if (game.status === 'Postponed') return label;
  const day = formatDay(localDay(game, clock.zone), today, 'MMM D');
  return game.status === 'Final' ? day : `${day}, ${label}`;
}
