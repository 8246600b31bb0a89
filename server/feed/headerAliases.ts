/**
 * The headings that each format accepts for a column, in order of preference for a file that has
 * several. A column that is not listed goes by its own name only.
 */
export const HEADER_ALIASES = {
  results: {
    date: ['date', 'GAME_DATE', 'GAME_DATE_EST'],
    away: ['away', 'AWAY_TEAM_ID', 'VISITOR_TEAM_ID', 'TEAM_ID_AWAY', 'AWAY_TEAM'],
    home: ['home', 'HOME_TEAM_ID', 'TEAM_ID_HOME', 'HOME_TEAM'],
    away_score: ['away_score', 'AWAY_PTS', 'PTS_AWAY'],
    home_score: ['home_score', 'HOME_PTS', 'PTS_HOME'],
    status: ['status', 'GAME_STATUS_ID', 'GAME_STATUS'],
  },
  playerIndex: {
    team: ['TEAM_ID'],
    player_id: ['PERSON_ID', 'PLAYER_ID'],
    first_name: ['PLAYER_FIRST_NAME'],
    last_name: ['PLAYER_LAST_NAME'],
    jersey: ['JERSEY_NUMBER'],
  },
  injuryReport: {
    player: ['Player Name', 'player'],
    status: ['Current Status', 'status'],
  },
};
