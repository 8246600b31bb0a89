import { getLabelTone, getMatchupColours } from '@/constants/matchupColours';
import { TEAM_COLOURS } from '@/constants/teamColours';
import { THEMES } from '@/constants/theme';
import { TEAMS } from '@league/teams';
import { getContrast, getDeltaE } from './colourMetrics';

const GUEST_IDS = [15016, 15020];
/** A difference of 2.3 is just noticeable. */
const MIN_DELTA_E = 30;

const teamIds = [...TEAMS.map(({ id }) => id), ...GUEST_IDS];
const matchups = teamIds.flatMap((awayTeamId) =>
  teamIds.filter((id) => id !== awayTeamId).map((homeTeamId) => ({ awayTeamId, homeTeamId })),
);

function createMatchup(awayCode: string, homeCode: string) {
  const getId = (code) => TEAMS.find(({ abbreviation }) => abbreviation === code).id;
  return { awayTeamId: getId(awayCode), homeTeamId: getId(homeCode) };
}

describe.each(Object.values(THEMES))('every matchup in the $scheme theme', (theme) => {
  const results = matchups.map((matchup) => ({ ...matchup, ...getMatchupColours(matchup, theme) }));

  test('has two distinguishable colours', () => {
    expect(results).toHaveLength(32 * 31);
    expect(results.filter(({ away, home }) => getDeltaE(away, home) < MIN_DELTA_E)).toEqual([]);
  });

  test.each(['page', 'card'])('reaches 3:1 on the %s', (background) => {
    const isFaint = (colour) => getContrast(colour, theme.colours[background]) < 3;
    expect(results.filter(({ away, home }) => isFaint(away) || isFaint(home))).toEqual([]);
  });

  test('has a label tone that reaches 4.5:1 on each colour', () => {
    const fills = results.flatMap(({ away, home }) => [away, home]);
    const isFaint = (fill) => getContrast(fill, theme.colours[getLabelTone(fill, theme)]) < 4.5;
    expect(fills.filter(isFaint)).toEqual([]);
  });

  test('keeps a colour of its own for the home team', () => {
    const isLeagueTeam = (id) => !GUEST_IDS.includes(id);
    const neutral = results.filter(
      ({ home, homeTeamId }) => home === theme.colours.ink && isLeagueTeam(homeTeamId),
    );
    expect(neutral).toEqual([]);
  });
});

test('teams that do not clash keep their accents', () => {
  expect(getMatchupColours(createMatchup('LAL', 'CHA'), THEMES.dark)).toEqual({
    away: TEAM_COLOURS.LAL.secondary,
    home: TEAM_COLOURS.CHA.secondary,
  });
});

test('the Kings are purple at the silver Mavericks in the dark theme', () => {
  expect(getMatchupColours(createMatchup('SAC', 'DAL'), THEMES.dark)).toEqual({
    away: '#b05ef8',
    home: TEAM_COLOURS.DAL.secondary,
  });
});
