import { TEAM_COLOURS } from '@/constants/teamColours';
import { THEMES } from '@/constants/theme';
import { TEAMS } from '@league/teams';
import { getContrast } from './colourMetrics';

test.each(Object.values(THEMES))(
  '$scheme text reaches 4.5:1 on the page and on cards',
  ({ colours }) => {
    for (const tone of ['ink', 'secondary', 'idle', 'figure', 'red', 'orange', 'green'] as const) {
      for (const ground of ['page', 'card', 'strongHighlight', 'lightHighlight'] as const) {
        expect([tone, ground, getContrast(colours[tone], colours[ground]) >= 4.5]).toEqual([
          tone,
          ground,
          true,
        ]);
      }
    }
  },
);

test.each(TEAMS)("the $name' colours can be read in both themes", ({ abbreviation }) => {
  const { primary, secondary } = TEAM_COLOURS[abbreviation];
  expect(getContrast(primary, THEMES.light.colours.card)).toBeGreaterThanOrEqual(4.5);
  expect(getContrast(secondary, THEMES.dark.colours.page)).toBeGreaterThanOrEqual(4.5);
});
