import { TEAM_COLOURS } from '@/constants/teamColours';
import { THEMES } from '@/constants/theme';
import { TEAMS } from '@league/teams';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.values(THEMES))(
  '$scheme text reaches 4.5:1 on the page and on cards',
  ({ colours }) => {
    for (const tone of ['ink', 'secondary', 'idle', 'figure', 'red', 'orange', 'green'] as const) {
      for (const ground of ['page', 'card', 'strongHighlight', 'lightHighlight'] as const) {
        expect([tone, ground, contrast(colours[tone], colours[ground]) >= 4.5]).toEqual([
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
  expect(contrast(primary, THEMES.light.colours.card)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(secondary, THEMES.dark.colours.page)).toBeGreaterThanOrEqual(4.5);
});
