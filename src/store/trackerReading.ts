import isEqual from 'lodash/isEqual';
import type { Feat } from '@league/badges';
import { getTrailingTime, isBoxScoreFinal } from '@league/boxScoreTime';
import type { GameTime } from '@league/clock';
import { hasTippedOff } from '@league/game';
import type { Game, PlayerGameLine } from '@league/model';
import { clubOf } from '@league/teams';
import { followedGame } from '@league/tracker/followedGame';
import { getPlayerStatus, type PlayerStatus } from '@league/tracker/playerStatus';
import { progressOf, type Progress } from '@league/tracker/progress';
import { gameResource, selectGameDetail } from './gameDetail';
import { getEntry, type Replies } from './replies';
import { playersResource } from './resources';
import { getCachedGames, scoreboard } from './scoreboard';
import { getServerTime } from './serverClock';
import type { Tracker } from './trackers';

export interface Matchup extends Pick<Game, 'id' | 'date' | 'tipTime' | 'status' | 'isCovered'> {
  atHome: boolean;
  opponent: string;
}

/** What a tracker shows. It leaves out score and clock, which change with everyone's plays. */
export interface Reading {
  teamId: number;
  matchup?: Matchup;
  progress?: Progress;
  playerStatus?: PlayerStatus;
  /** The box score's time, while it trails the game. */
  statsAsOf?: GameTime;
  badges: Feat[];
  /** Why there is no progress. */
  gap?: 'loading' | 'failed' | 'noGame' | 'noStats' | 'inactive' | 'covered';
}

export function getCurrentTeamId({ playerId, teamId }: Tracker, replies: Replies): number {
  const players = getEntry(playersResource, replies).data?.players;
  return players?.find(({ id }) => id === playerId)?.teamId ?? teamId;
}

/** Undefined if the game has no lines, as when it is covered. */
function isInBoxScore(playerId: number, gameId: number, replies: Replies): boolean | undefined {
  const lines = getEntry(gameResource(gameId), replies).data?.lines ?? [];
  return lines.length > 0 ? lines.some((line) => line.playerId === playerId) : undefined;
}

export function gameOf(tracker: Tracker, replies: Replies): Game | undefined {
  return followedGame(
    Object.values(getCachedGames(replies).byId),
    {
      teamId: getCurrentTeamId(tracker, replies),
      firstTeamId: tracker.teamId,
      madeAt: Date.parse(tracker.createdAt),
      isListed: (gameId) => isInBoxScore(tracker.playerId, gameId, replies),
    },
    getServerTime(),
  );
}

function matchupOf(game: Game, teamId: number): Matchup {
  const { id, date, tipTime, status, isCovered } = game;
  const atHome = game.homeTeamId === teamId;
  const opponent = clubOf(game, atHome ? 'away' : 'home').abbreviation;
  return { id, date, tipTime, status, isCovered, atHome, opponent };
}

export function readTracker(tracker: Tracker, replies: Replies): Reading {
  const blank = { teamId: getCurrentTeamId(tracker, replies), badges: [] };
  const game = gameOf(tracker, replies);
  if (!game) {
    if (getCachedGames(replies).loadedFrom) return { ...blank, gap: 'noGame' };
    return { ...blank, gap: getEntry(scoreboard, replies).failureCount ? 'failed' : 'loading' };
  }

  const isHis = ({ playerId }: Pick<PlayerGameLine, 'playerId'>): boolean =>
    playerId === tracker.playerId;
  const box = selectGameDetail(game.id, replies);
  const { failureCount } = getEntry(gameResource(game.id), replies);
  const line = box?.lines.find(isHis);
  const known = { ...blank, matchup: matchupOf(game, line?.teamId ?? blank.teamId) };
  if (game.isCovered) return { ...known, gap: 'covered' };
  if (!hasTippedOff(game)) return { ...known, progress: progressOf(tracker, undefined, false) };
  if (box === undefined) return { ...known, gap: failureCount ? 'failed' : 'loading' };
  if (!box?.lines.length) return { ...known, gap: 'noStats' };

  const isFinal = isBoxScoreFinal(box, game);
  const playerStatus = line && getPlayerStatus(line, box, game);
  if (playerStatus?.kind === 'Inactive' && !isFinal)
    return { ...known, playerStatus, gap: 'inactive' };
  return {
    ...known,
    playerStatus,
    progress: progressOf(tracker, line, isFinal),
    statsAsOf: getTrailingTime(box, game),
    badges: box.badges.filter(isHis).map(({ kind, stat, label }) => ({ kind, stat, label })),
  };
}

const lastReadings = new WeakMap<Tracker, Reading>();

/** Keeps its identity until something in it changes, so only that tracker is drawn again. */
export function readingOf(tracker: Tracker, replies: Replies): Reading {
  const [last, fresh] = [lastReadings.get(tracker), readTracker(tracker, replies)];
  if (last && isEqual(last, fresh)) return last;
  lastReadings.set(tracker, fresh);
  return fresh;
}
