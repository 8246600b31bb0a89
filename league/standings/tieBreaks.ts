import sumBy from 'lodash/sumBy';
import type { Team } from '../model';
import { winningPercentage, type TeamSeason } from './record';

/** What the tie-breaks need to know about the rest of the league. */
export interface Race {
  divisionWinners: ReadonlySet<Team>;
  /** Each conference's ten best records, ties included. */
  topTens: ReadonlySet<Team>;
}

/** Scores one of the tied teams. The highest score ranks first. */
type Step = (season: TeamSeason, tied: readonly Team[], race: Race) => number;

function against({ outcomes }: TeamSeason, counts: (opponent: Team) => boolean): number {
  return winningPercentage(outcomes.filter(({ opponent }) => counts(opponent)));
}

function sharesConference({ team }: TeamSeason, opponent: Team): boolean {
  return team.conference === opponent.conference;
}

const overall: Step = ({ outcomes }) => winningPercentage(outcomes);

const amongTied: Step = (season, tied) => against(season, (opponent) => tied.includes(opponent));

const divisionWinner: Step = ({ team }, _tied, race) => Number(race.divisionWinners.has(team));

const inSharedDivision: Step = (season, tied) =>
  against(season, (opponent) => tied.every(({ division }) => division === opponent.division));

const inConference: Step = (season) =>
  against(season, (opponent) => sharesConference(season, opponent));

const ownTopTen: Step = (season, _tied, { topTens }) =>
  against(season, (opponent) => topTens.has(opponent) && sharesConference(season, opponent));

const otherTopTen: Step = (season, _tied, { topTens }) =>
  against(season, (opponent) => topTens.has(opponent) && !sharesConference(season, opponent));

const pointDifferential: Step = ({ outcomes }) => sumBy(outcomes, 'margin');

/** The league draws lots. The lower id stands in, so that every server agrees. */
const draw: Step = ({ team }) => -team.id;

const TWO_TEAMS = [
  overall,
  amongTied,
  divisionWinner,
  inSharedDivision,
  inConference,
  ownTopTen,
  otherTopTen,
  pointDifferential,
  draw,
];

const THREE_OR_MORE = [
  overall,
  divisionWinner,
  amongTied,
  inSharedDivision,
  inConference,
  ownTopTen,
  pointDifferential,
  draw,
];

/** Best first. When a step splits the group, those still tied start again from the first step. */
export function rank(group: readonly TeamSeason[], race: Race): readonly TeamSeason[] {
  if (group.length < 2) return group;
  const tied = group.map(({ team }) => team);

  for (const step of group.length === 2 ? TWO_TEAMS : THREE_OR_MORE) {
    const scores = group.map((season) => step(season, tied, race));
    const levels = [...new Set(scores)].sort((a, b) => b - a);
    if (levels.length > 1) {
      return levels
        .map((level) => group.filter((_, index) => scores[index] === level))
        .flatMap((stillTied) => rank(stillTied, race));
    }
  }
  return group;
}
