import sortBy from 'lodash/sortBy';
import { featsOf } from '../badges';
import { hasStarters } from '../boxScore';
import { clockSeconds, formatClock, periodSeconds } from '../clock';
import type { RosterEntry } from '../lineups';
import type { Badge, Game, Play, Player, PlayerGameLine } from '../model';
import { fullName } from '../names';
import { getPeriodScores, hasTypedPlays } from '../plays';
import { rebuildBoxScore } from '../rebuildBoxScore';
import type { GameReply } from '../replies';
import { maskGame } from './cover';
import { getPlaysUpTo } from './cursor';

type GameDetail = Omit<GameReply, 'playsFrom'> & { players: Player[] };

const TIP = { period: 1, clock: formatClock(periodSeconds(1)), awayScore: 0, homeScore: 0 };

function rewindScore(game: Game, plays: readonly Play[]): Game {
  const lastPlay = plays.at(-1);
  const { period, clock, awayScore, homeScore } = lastPlay ?? TIP;
  const { isCovered, ...listing } = maskGame(game);
  return {
    ...listing,
    status: period === 2 && clockSeconds(clock) === 0 ? 'Halftime' : 'Live',
    statusNote: undefined,
    endedAt: null,
    period,
    clock,
    awayScore,
    homeScore,
    periodScores: getPeriodScores(plays, period),
  };
}

/** A box score lists its bench in the order of entry, which would say who plays next. */
function sortRoster({ lines, players }: GameDetail, plays: readonly Play[]): RosterEntry[] {
  const bench = sortBy(
    lines.filter(({ starter }) => !starter),
    ({ playerId }) => plays.find((play) => play.playerId === playerId)?.seq ?? Infinity,
    ({ playerId }) => players.find(({ id }) => id === playerId)?.lastName,
    'playerId',
  );
  return [...lines.filter(({ starter }) => starter), ...bench];
}

/** Career highs are left out, because only the server knows them. */
function getBadges({ players, updatedAt }: GameDetail, line: PlayerGameLine): Badge[] {
  const { gameId, playerId, teamId } = line;
  const player = players.find(({ id }) => id === playerId);
  if (!player) return [];
  const holder = { gameId, playerId, teamId, playerName: fullName(player), earnedAt: updatedAt };
  return featsOf({ ...line, careerHighs: [] }).map((feat) => ({ ...holder, ...feat }));
}

/**
 * The game as it stood after the play `seq`. It has no timeouts, bonus, attendance or inactive
 * reasons, because a box score gives those only as of its own time.
 */
export function rewindGame(detail: GameDetail, seq: number): GameDetail {
  const { updatedAt, players, arena, officials } = detail;
  const plays = getPlaysUpTo(detail.plays, { seq });
  const game = rewindScore(detail.game, plays);
  const rewound = { updatedAt, game, players, arena, officials, plays, lines: [], badges: [] };
  if (!hasTypedPlays(plays) || !hasStarters(detail.lines)) return rewound;

  const { lines, teamStats } = rebuildBoxScore(game, sortRoster(detail, plays), plays);
  return {
    ...rewound,
    boxScoreAt: { period: game.period, clock: game.clock, final: false },
    lines,
    teamStats,
    badges: lines.flatMap((line) => getBadges(detail, line)),
  };
}
