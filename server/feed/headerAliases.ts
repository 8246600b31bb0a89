import { squash } from './cells';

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
  playerGames: {
    player_id: ['PLAYER_ID', 'PERSON_ID'],
    player_name: ['PLAYER_NAME', 'personName', 'PLAYER', 'familyName'],
    min: ['MIN', 'minutes'],
    pts: ['PTS', 'points'],
    reb: ['REB', 'reboundsTotal'],
    ast: ['AST', 'assists'],
    stl: ['STL', 'steals'],
    blk: ['BLK', 'blocks'],
    tov: ['TOV', 'TO', 'turnovers'],
    fgm: ['FGM', 'fieldGoalsMade'],
    fga: ['FGA', 'fieldGoalsAttempted'],
    tpm: ['FG3M', 'threePointersMade'],
    tpa: ['FG3A', 'threePointersAttempted'],
    ftm: ['FTM', 'freeThrowsMade'],
    fta: ['FTA', 'freeThrowsAttempted'],
    oreb: ['OREB', 'reboundsOffensive'],
    dreb: ['DREB', 'reboundsDefensive'],
    pf: ['PF', 'foulsPersonal'],
    plus_minus: ['PLUS_MINUS', 'plusMinusPoints'],
  },
  injuryReport: {
    player: ['Player Name', 'player'],
    status: ['Current Status', 'status'],
  },
};

const { player_id, player_name } = HEADER_ALIASES.playerGames;
const PLAYER_HEADINGS = [...player_id, ...player_name].map(squash);

/** Tells player games from team games, whose other columns are the same. */
export function hasPlayerHeading(headings: string[]): boolean {
  return headings.some((heading) => PLAYER_HEADINGS.includes(heading));
}
