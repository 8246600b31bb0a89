import { BOS, DEN, LAL, NYK } from '@test/fixtures/model';
import { buildPlayerGames } from '@test/fixtures/playerGames';

const createCsvBuilder =
  (header: string) =>
  (...rows: (string | number)[][]) =>
    `${[header, ...rows].join('\n')}\n`;

export const buildTeamGames = createCsvBuilder('GAME_ID,GAME_DATE,TEAM_ID,MATCHUP,WL,PTS');
export const buildSeasonTable = createCsvBuilder(
  'GAME_ID,GAME_DATE,HOME_TEAM_ID,AWAY_TEAM_ID,HOME_PTS,AWAY_PTS,STATUS',
);
export const buildPlayerIndex = createCsvBuilder(
  'PERSON_ID,PLAYER_LAST_NAME,PLAYER_FIRST_NAME,TEAM_ID,JERSEY_NUMBER,POSITION,ROSTER_STATUS',
);

/** The same games and players as in `CSV_SAMPLES`. */
export const FRAME_SAMPLES = {
  teamGames: buildTeamGames(
    ['0022500061', '2025-10-22', NYK, 'NYK @ BOS', 'L', 109],
    ['0022500062', '2025-11-04', LAL, 'LAL vs. DEN', 'L', 98],
    ['0022500061', '2025-10-22', BOS, 'BOS vs. NYK', 'W', 132],
    ['0022500062', '2025-11-04', DEN, 'DEN @ LAL', 'W', 103],
  ),
  seasonTable: buildSeasonTable(
    ['0022500061', '2025-10-22', BOS, NYK, 132, 109, 3],
    ['0022500062', '2025-11-04', LAL, DEN, 98, 103, 3],
  ),
  playerGames: buildPlayerGames(
    { gameId: 22500061, pts: 132, plusMinus: 23 },
    {
      gameId: 22500061,
      playerId: 201,
      teamId: NYK,
      firstName: 'Teo',
      lastName: 'Đurković',
      pts: 109,
      plusMinus: -23,
    },
  ),
  playerIndex: buildPlayerIndex(
    [101, 'Quill', 'Marlon', BOS, '7', 'G', '1.0'],
    [102, 'Marsh Jr.', 'Eli', BOS, '0', 'F-C', '1.0'],
    [201, 'Đurković', 'Teo', NYK, '00', 'C', '1.0'],
  ),
};
