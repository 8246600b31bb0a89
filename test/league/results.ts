import type { Result } from '@league/standings/record';
import { teamId } from '@test/fixtures/model';

/** `BOS>NYK` is a Boston win by one point, `BOS>NYK+20` by twenty, and `BOS>NYK*3` three wins. */
export const results = (games: string): Result[] =>
  games.split(/\s+/).flatMap((game) => {
    const [, winner, loser, margin = 1, times = 1] = /^(\w+)>(\w+)(?:\+(\d+))?(?:\*(\d+))?$/.exec(
      game,
    )!;
    return Array(Number(times)).fill({
      homeTeamId: teamId(winner),
      awayTeamId: teamId(loser),
      homeScore: 100 + Number(margin),
      awayScore: 100,
    });
  });
