import { findMentionedTeamIds } from '@server/feed/teamMentions';
import { teamId } from '@test/fixtures/model';

test.each([
  ['Celtics send a pick to the Trail Blazers', ['BOS', 'POR']],
  ["The Sixers' guard goes to PHX", ['PHI', 'PHX']],
  ['He joins the Los Angeles Clippers. New York gets cash', ['LAC', 'NYK']],
  ['He returns to Los Angeles', []],
  ['Talks heat up as the deal nets a pick that was owed', []],
  ['Swapped for P.J. Washington, Brandon Boston and Orlando Robinson', []],
  ['NO DEAL WAS MADE', []],
])('%j mentions %j', (text, codes) => {
  expect(findMentionedTeamIds(text, '')).toEqual(codes.map(teamId));
});

test("the player's own surname is not a city", () => {
  expect(findMentionedTeamIds('Mavs land Washington', 'P.J. Washington')).toEqual([teamId('DAL')]);
});
