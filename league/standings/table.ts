import groupBy from 'lodash/groupBy';
import type { Standing, Team } from '../model';
import {
  lastTen,
  recordOf,
  streakOf,
  teamSeasons,
  winningPercentage,
  type Result,
  type TeamSeason,
} from './record';
import { rank, type Race } from './tieBreaks';

const POSTSEASON_PLACES = 10;

function splitBy(seasons: TeamSeason[], unit: 'conference' | 'division'): TeamSeason[][] {
  return Object.values(groupBy(seasons, ({ team }) => team[unit]));
}

function topTen(conference: TeamSeason[]): Team[] {
  const percentages = conference.map(({ outcomes }) => winningPercentage(outcomes));
  const cut = percentages.sort((a, b) => b - a)[POSTSEASON_PLACES - 1] ?? 0;
  return conference
    .filter(({ outcomes }) => winningPercentage(outcomes) >= cut)
    .map(({ team }) => team);
}

/** Division titles are settled first, and the order found on the way is not used again. */
function raceOf(seasons: TeamSeason[]): Race {
  const topTens = new Set(splitBy(seasons, 'conference').flatMap(topTen));
  const winners = splitBy(seasons, 'division').flatMap((division) =>
    rank(division, { topTens, divisionWinners: new Set() }).slice(0, 1),
  );
  return { topTens, divisionWinners: new Set(winners.map(({ team }) => team)) };
}

function gamesBack(season: TeamSeason, [leader = season]: readonly TeamSeason[]): number {
  const ahead = recordOf(leader.outcomes);
  const behind = recordOf(season.outcomes);
  return (ahead.wins - behind.wins + behind.losses - ahead.losses) / 2;
}

function standingOf(season: TeamSeason, conference: readonly TeamSeason[]): Standing {
  const division = conference.filter(({ team }) => team.division === season.team.division);
  return {
    teamId: season.team.id,
    ...recordOf(season.outcomes),
    gamesBack: gamesBack(season, conference),
    divGamesBack: gamesBack(season, division),
    streak: streakOf(season.outcomes),
    last10: lastTen(season.outcomes),
    confRank: conference.indexOf(season) + 1,
    divRank: division.indexOf(season) + 1,
  };
}

/** All 30 teams, East then West, by rank, from one regular season's results, oldest first. */
export function standingsOf(results: readonly Result[]): Standing[] {
  const seasons = teamSeasons(results);
  const race = raceOf(seasons);
  return splitBy(seasons, 'conference')
    .map((conference) => rank(conference, race))
    .flatMap((ranked) => ranked.map((season) => standingOf(season, ranked)));
}
