import type { GameDetail } from '@/store/gameDetail';
import { BoxScore } from './box/BoxScore';
import { BoxToolbar } from './box/BoxToolbar';
import { GameFlow } from './flow/GameFlow';
import { Insights } from './insights/Insights';
import { TopPerformers } from './performers/TopPerformers';
import { NewPlaysButton } from './plays/NewPlaysButton';
import { PeriodJump } from './plays/PeriodJump';
import { PlayFilters } from './plays/PlayFilters';
import { getPlayRows } from './plays/playRows';
import type { Segment } from './segmentTypes';
import { Shots } from './shots/Shots';
import { StatsPlaceholder } from './StatsPlaceholder';
import { Summary, SummaryPlaceholder } from './summary/Summary';

// The box score and the plays are separate files, so a game can have either without the other.
function hasLines({ lines }: GameDetail): boolean {
  return lines.some(({ played }) => played);
}

function hasPlays({ plays }: GameDetail): boolean {
  return plays.length > 0;
}

const DEFAULTS = { usesBoxScore: false, isPadded: true, Placeholder: StatsPlaceholder };

/** In the order of the segment bar. A game opens on the first. */
export const SEGMENTS: readonly [Segment, ...Segment[]] = [
  {
    ...DEFAULTS,
    title: 'Summary',
    usesBoxScore: true,
    hasContent: (detail) => hasLines(detail) || hasPlays(detail),
    Placeholder: SummaryPlaceholder,
    Body: Summary,
  },
  {
    ...DEFAULTS,
    title: 'Box score',
    usesBoxScore: true,
    isPadded: false,
    hasContent: hasLines,
    Toolbar: BoxToolbar,
    Body: BoxScore,
  },
  {
    ...DEFAULTS,
    title: 'Play-by-play',
    isPadded: false,
    hasContent: hasPlays,
    Toolbar: PeriodJump,
    Overlay: NewPlaysButton,
    Body: PlayFilters,
    getRows: getPlayRows,
  },
  {
    ...DEFAULTS,
    title: 'Shots',
    hasContent: hasPlays,
    Body: Shots,
  },
  {
    ...DEFAULTS,
    title: 'Top performers',
    usesBoxScore: true,
    hasContent: hasLines,
    Body: TopPerformers,
  },
  {
    ...DEFAULTS,
    title: 'Flow',
    hasContent: hasPlays,
    Body: ({ game, detail }) => <GameFlow game={game} plays={detail.plays} />,
  },
  {
    ...DEFAULTS,
    title: 'Insights',
    premium: { reason: 'insights', subject: 'lineups, runs, pace and shooting efficiency' },
    usesBoxScore: true,
    hasContent: hasLines,
    Body: Insights,
  },
];
