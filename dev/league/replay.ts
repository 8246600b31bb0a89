import { SECOND } from '@league/calendar';
import { SIDES } from '@league/game';
import type { LeagueGame } from './feed';
import { recordedRostersFile } from './files/csv';
import { scheduleFile } from './files/json';
import { freshGameIds } from './gameIds';
import { createBroadcast, PREGAME_LEAD_MS, type LiveLeague } from './liveLeague';
import { listedAt, retimed, tipOf } from './timeline';

/** Time to open the app and pick teams before the first listed tip. */
export const REPLAY_LEAD = 45 * SECOND;

/** A recorded night as tonight, `speed` times as fast as it was played. */
export function replayNight(night: readonly LeagueGame[], now: number, speed: number): LiveLeague {
  const nextId = freshGameIds(now);
  const firstTip = Math.min(...night.map(tipOf));
  const move = (instant: number): number => now + REPLAY_LEAD + (instant - firstTip) / speed;

  const games = night.map((recorded) => {
    const game = { ...recorded, box: { ...recorded.box, gameId: nextId() } };
    return listedAt(retimed(game, move), move(tipOf(game)));
  });
  const teams = games.flatMap(({ box }) => SIDES.map((side) => box[`${side}Team`]));
  return {
    broadcasts: games.map(createBroadcast),
    pregameLeadMs: PREGAME_LEAD_MS / speed,
    injuries: [],
    outbox: [recordedRostersFile(teams), scheduleFile(games)],
  };
}
