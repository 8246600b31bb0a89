import type { GameReply } from '@league/replies';
import { playsUnchangedSince } from '../db/playEdits';
import type { GameDetail } from '../db/read/gameDetail';

/** Everything about a game's reply that depends on `since`. */
export interface GameDelta {
  playsFrom: number;
  includesPlayers: boolean;
  isUpToDate: boolean;
}

const WHOLE_GAME: GameDelta = { playsFrom: 0, includesPlayers: true, isUpToDate: false };

export function getGameDelta(detail: GameDetail, since: number | undefined): GameDelta {
  const { whole, edits, playersRevision } = detail;
  if (!since || since > whole.game.revision) return WHOLE_GAME;
  return {
    playsFrom: playsUnchangedSince({ plays: whole.plays, edits }, since),
    // With no box score, the client may still have the players from before the game was removed.
    includesPlayers: playersRevision > since || playersRevision === 0,
    isUpToDate: since === whole.game.revision,
  };
}

export function buildGameReply(whole: GameReply, delta: GameDelta): GameReply {
  const { playsFrom, includesPlayers } = delta;
  return {
    ...whole,
    players: includesPlayers ? whole.players : undefined,
    playsFrom,
    plays: whole.plays.slice(playsFrom),
  };
}
