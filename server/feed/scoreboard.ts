import { z } from 'zod';
import { dateCell } from './dates';
import { createGameListSchema, createGameReport, leagueGame } from './gameReport';

export const scoreboardFile = z
  .object({ scoreboard: z.object({ gameDate: dateCell, games: createGameListSchema(leagueGame) }) })
  .transform(({ scoreboard: { gameDate, games } }) =>
    games.map((game) => createGameReport('scoreboard', game, gameDate)),
  );
