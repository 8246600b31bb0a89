import escapeRegExp from 'lodash/escapeRegExp';
import { getTeamAliases } from '@league/teamAliases';
import { TEAMS } from '@league/teams';
import { teamIdNamed } from './teamNames';

/** Codes that are also words of a headline in capitals. */
const AMBIGUOUS_CODES = ['NO', 'WAS'];

const TEAM_PATTERNS = TEAMS.map((team) => {
  const names = [team.name, team.abbreviation, ...getTeamAliases(team)]
    .filter((name) => !AMBIGUOUS_CODES.includes(name))
    .map(escapeRegExp);
  return {
    team,
    // Case-sensitive, since `heat` and `nets` are ordinary words.
    namePattern: new RegExp(`\\b(${names.join('|')})\\b`),
    // A city next to an initial or another capitalized word is part of a person's name.
    cityPattern: new RegExp(`(?<!\\p{Lu}(\\p{Ll}*|\\.) )\\b${team.city}\\b(?! \\p{Lu})`, 'u'),
  };
});

/** Returns the teams that `text` names. A city that is part of `playerName` does not count. */
export function findMentionedTeamIds(text: string, playerName: string): number[] {
  return TEAM_PATTERNS.filter(({ team, namePattern, cityPattern }) => {
    const cityIdentifiesTeam =
      teamIdNamed(team.city) === team.id && !playerName.includes(team.city);
    return namePattern.test(text) || (cityIdentifiesTeam && cityPattern.test(text));
  }).map(({ team }) => team.id);
}
