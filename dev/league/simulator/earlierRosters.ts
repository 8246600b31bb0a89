import chunk from 'lodash/chunk';
import { inventNews } from './news';
import { isActive, ROSTERS, type Athlete, type Roster } from './rosters';

const MOVED_PLAYER_COUNT = 4;

/** Pairs of backup centres. The importer derives no move for a player who has a Trade item. */
function selectTradedPairs(): Athlete[][] {
  const reportedPlayers = inventNews(0)
    .filter(({ type }) => type === 'Trade')
    .map(({ player }) => player);
  const candidates = ROSTERS.flatMap(({ athletes }) => athletes)
    .filter(({ role, order }) => role === 'C' && order === 2)
    .filter((athlete) => isActive(athlete) && !reportedPlayers.includes(athlete));
  return chunk(candidates.slice(0, MOVED_PLAYER_COUNT), 2);
}

const TRADED_PAIRS = selectTradedPairs();

/** Returns the player who had the roster slot of `athlete` before the trades, with no injury. */
function getEarlierAthlete(athlete: Athlete): Athlete {
  const pair = TRADED_PAIRS.find((each) => each.includes(athlete));
  const predecessor = pair?.find((each) => each !== athlete) ?? athlete;
  return { ...predecessor, teamId: athlete.teamId, jersey: athlete.jersey, injury: undefined };
}

/**
 * `ROSTERS` before this week's injuries and two unreported trades. The importer derives Lineup and
 * move items from the differences.
 */
export const EARLIER_ROSTERS: readonly Roster[] = ROSTERS.map(({ team, athletes }) => ({
  team,
  athletes: athletes.map(getEarlierAthlete),
}));
