import type { Tracker } from '@/store/trackers';
import type { PlayerGameLine } from '@league/model';
import { aTracker } from '@test/fixtures/fan';
import { aLine, aLiveGame, aPlayer, NYK } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';

export const TEO = { playerId: 201, playerName: 'Teo Đurković', teamId: NYK };

/** The maximum that the free tier allows. */
export const THREE_FREE_TRACKERS = (['PTS', 'REB', 'AST'] as const).map((stat) =>
  aTracker({ id: stat, stat }),
);

/** Celtics at Knicks, live. Teo has 9 points; `marlonStats` overrides Marlon Quill's 14/6/4. */
export function putLiveGame(league = new FixedLeague(), marlonStats: Partial<PlayerGameLine> = {}) {
  const teo = aPlayer({ id: TEO.playerId, firstName: 'Teo', lastName: 'Đurković', teamId: NYK });
  league.players = [teo, aPlayer()];
  return league.putGame(aLiveGame(), {
    players: league.players,
    lines: [
      aLine({ pts: 14, reb: 6, ast: 4, fgm: 7, fga: 12, ...marlonStats }),
      aLine({ playerId: teo.id, teamId: NYK, pts: 9, fgm: 4, tpm: 1, fga: 10 }),
    ],
  });
}

/** Builds the `saved` option of `renderApp` and `openApp`. */
export const buildSavedTrackers = (...trackers: Tracker[]) => ({ trackers: { trackers } });
