import { formatGameId } from '@league/gameId';
import { teamById } from '@league/teams';
import type { Write } from '@server/db/write/transaction';
import { BadFile } from '@server/feed/badFile';
import type { ResultRow } from '@server/feed/results';
import { updateGames } from '../games';
import { hasSameTeams } from '../gameState';

const codeOf = (teamId: number): string => teamById(teamId)?.abbreviation ?? 'a guest';

export function storeResults(write: Write, rows: ResultRow[]): Promise<void> {
  const results = rows.map((row) => ({
    gameId: row.game_id,
    row: row.row,
    date: row.date,
    homeTeamId: row.home,
    awayTeamId: row.away,
    homeScore: row.home_score,
    awayScore: row.away_score,
  }));
  return updateGames(write, results, (draft, { gameId, row, ...result }) => {
    // A mistyped id would end another game for good. An earlier results row may be corrected.
    const listings = draft.evidence.reports.map(({ listing }) => listing);
    if (listings[0] && !listings.some((listing) => hasSameTeams(listing, result))) {
      const teams = `${codeOf(listings[0].awayTeamId)} at ${codeOf(listings[0].homeTeamId)}`;
      throw new BadFile(`the league lists game ${formatGameId(gameId)} as ${teams}`, row);
    }
    draft.evidence = { ...draft.evidence, result };
  });
}
