import { HOUR } from '@league/calendar';
import type { Team } from '@league/model';
import { fullName } from '@league/names';
import { fullTeamName } from '@league/teams';
import { Random } from '../random';
import { isActive, ROSTERS, type Athlete, type Roster } from './rosters';
import { drawMatchups, type Matchup } from './season';

const TRADES = 8;
const RETURNS = ['a second-round pick', 'two second-round picks', 'a protected first-round pick'];
const ROLE_NAMES: Record<string, string> = {
  PG: 'point guard',
  SG: 'shooting guard',
  SF: 'small forward',
  PF: 'power forward',
  C: 'centre',
};

interface Story {
  type: 'Trade' | 'Lineup';
  team: Team;
  player: Athlete;
  headline: string;
  body: string;
}

export interface NewsItem extends Story {
  publishedAt: number;
}

function tradeStory({ away: seller, home: { team, athletes } }: Matchup, random: Random): Story {
  const player = random.pick(athletes.filter(({ order }) => order === 2));
  return {
    type: 'Trade',
    team,
    player,
    headline: `${team.name} acquire ${fullName(player)} from the ${seller.team.name}`,
    body: `The ${fullTeamName(team)} have sent ${random.pick(RETURNS)} to the ${fullTeamName(seller.team)} for ${fullName(player)}. He will wear number ${player.jersey} and come off the bench at ${ROLE_NAMES[player.role]}.`,
  };
}

/** Who stands in for an injured starter, or else who keeps his place. */
function lineupStory({ team, athletes }: Roster, random: Random): Story {
  const firstChoices = athletes.filter(({ order }) => order === 1);
  const usual = firstChoices.find((athlete) => !isActive(athlete)) ?? random.pick(firstChoices);
  const player = athletes.find((each) => each.role === usual.role && isActive(each)) ?? usual;
  const opening = `${fullName(player)} will start at ${ROLE_NAMES[player.role]} for the ${fullTeamName(team)}`;
  const wording =
    player === usual
      ? {
          headline: `${fullName(player)} keeps his starting place for the ${team.name}`,
          body: `${opening} again. The coaches plan no change to the rotation this week.`,
        }
      : {
          headline: `${fullName(player)} moves into the ${team.name}' starting five`,
          body: `${opening} while ${fullName(usual)} is injured.`,
        };
  return { type: 'Lineup', team, player, ...wording };
}

/** The last few days' trades and lineup changes, in keeping with the rosters. */
export function inventNews(now: number): NewsItem[] {
  const random = new Random(TRADES);
  const stories = [
    ...drawMatchups(random)
      .slice(0, TRADES)
      .map((teams) => tradeStory(teams, random)),
    ...ROSTERS.map((roster) => lineupStory(roster, random)),
  ];
  return random.shuffle(stories).map((story, index) => ({
    ...story,
    publishedAt: now - (index + random.between(0.1, 0.9)) * 3 * HOUR,
  }));
}
