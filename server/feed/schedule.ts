import { z } from 'zod';
import { REGULATION_PERIODS } from '@league/clock';
import { dateCell, inDateOrder } from './dates';
import { instant, listOf } from './fields';
import {
  createGameListSchema,
  createGameReport,
  GAME_STATUS,
  leagueGame,
  parseWithdrawal,
  type GameReport,
} from './gameReport';

export interface Schedule {
  /** Every league date that the file has an entry for. */
  dates: string[];
  reports: GameReport[];
}

const scheduledGame = leagueGame
  .omit({ period: true, gameClock: true, gameTimeUTC: true })
  .extend({ gameDateTimeUTC: instant });

const scheduledDay = z.object({
  gameDate: z
    .string()
    .transform((text) => inDateOrder(text, 'monthFirst'))
    .pipe(dateCell),
  games: createGameListSchema(scheduledGame),
});

/** A schedule has no period or clock, so it tells of finals but not of games in play. */
function parseFinalPeriod({ gameStatus, gameStatusText }: z.output<typeof scheduledGame>): number {
  if (gameStatus !== GAME_STATUS.final || parseWithdrawal(gameStatusText)) return 0;
  const overtime = /(\d?)OT(\d?)/.exec(gameStatusText);
  return REGULATION_PERIODS + (overtime ? Number(overtime[1] || overtime[2] || 1) : 0);
}

export const scheduleFile = z
  .object({ leagueSchedule: z.object({ gameDates: listOf(scheduledDay, 1000) }) })
  .transform(({ leagueSchedule }): Schedule => ({
    dates: leagueSchedule.gameDates.map(({ gameDate }) => gameDate),
    reports: leagueSchedule.gameDates.flatMap(({ gameDate, games }) =>
      games.map((game) => {
        const timing = {
          period: parseFinalPeriod(game),
          gameClock: 0,
          gameTimeUTC: game.gameDateTimeUTC,
        };
        return createGameReport('schedule', { ...game, ...timing }, gameDate);
      }),
    ),
  }));
