import sortBy from 'lodash/sortBy';
import type { Game, Side } from '@league/model';
import { getColourDistance, getContrastRatio, setLuminance } from './colourSpace';
import { teamColours } from './teamColours';
import type { ColourRole, Theme } from './theme';

/** The least `getColourDistance` at which two small marks are easy to tell apart. */
const MIN_DISTANCE = 0.16;
/** Reaches 3:1 on the page and on cards in both themes. */
const MIDTONE_LUMINANCE = 0.24;

/** Returns the chart colours of `teamId`, preferred first. The first is its `teamAccent`. */
function getCandidates(teamId: number, { scheme, colours }: Theme): string[] {
  const { primary, secondary } = teamColours(teamId);
  const [accent, alternate] = scheme === 'dark' ? [secondary, primary] : [primary, secondary];
  return [
    accent,
    setLuminance(alternate, MIDTONE_LUMINANCE),
    setLuminance(accent, MIDTONE_LUMINANCE),
    colours.ink,
  ];
}

/** Returns two distinguishable chart colours. In a clash, the away team changes first. */
export function getMatchupColours(
  game: Pick<Game, 'awayTeamId' | 'homeTeamId'>,
  theme: Theme,
): Record<Side, string> {
  const awayCandidates = getCandidates(game.awayTeamId, theme);
  const pairs = getCandidates(game.homeTeamId, theme).flatMap((home, homeIndex) =>
    awayCandidates.map((away, awayIndex) => ({ away, home, rank: awayIndex + homeIndex })),
  );
  // A pair always qualifies, as any midtone is far enough from `ink`.
  const { away, home } = sortBy(pairs, 'rank').find(
    (pair) => getColourDistance(pair.away, pair.home) >= MIN_DISTANCE,
  )!;
  return { away, home };
}

/** Returns the tone for text on `fill`, a colour from `getMatchupColours`. */
export function getLabelTone(fill: string, { colours }: Theme): ColourRole {
  return getContrastRatio(fill, colours.page) >= getContrastRatio(fill, colours.ink)
    ? 'page'
    : 'ink';
}
