import { z } from 'zod';
import { dateCell } from './dates';
import { listOf } from './fields';
import { hasBothTeams, leagueGame, reportOf } from './gameReport';

export const scoreboardFile = z
  .object({ scoreboard: z.object({ gameDate: dateCell, games: listOf(leagueGame, 2000) }) })
  .transform(({ scoreboard: { gameDate, games } }) =>
    games.filter(hasBothTeams).map((game) => reportOf('scoreboard', game, gameDate)),
  );
