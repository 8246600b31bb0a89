import without from 'lodash/without';
import { useState, type ReactNode } from 'react';
import { LeaderList } from '@/components/leaders/LeaderList';
import { Bracket } from '@/components/playoffs/Bracket';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { GROUPINGS } from '@/format/standings';
import { useUncoverable } from '@/hooks/unmasked/useUncoverable';
import { leadersResource, playoffsResource, standingsResource } from '@/store/resources';
import { CoverablePage } from './CoverablePage';
import { StandingsList } from './StandingsList';

const SEGMENTS = [...GROUPINGS, 'Leaders', 'Playoffs'] as const;

type Segment = (typeof SEGMENTS)[number];

/** A bracket stays until the next regular season has a result. */
function isBracketCurrent(playoffsSeason: string | undefined, standingsSeason = ''): boolean {
  return playoffsSeason !== undefined && playoffsSeason >= standingsSeason;
}

export function StandingsScreen(): ReactNode {
  // Called here, so that an uncovered segment stays so while the fan looks at another.
  const standings = useUncoverable(standingsResource, (reply) => reply);
  const leaders = useUncoverable(leadersResource, (reply) => reply);
  const playoffs = useUncoverable(playoffsResource, (reply) => reply);

  const hasBracket = isBracketCurrent(playoffs.data?.season, standings.data?.season);
  const segments = hasBracket ? SEGMENTS : without(SEGMENTS, 'Playoffs');
  const [selectedSegment, setSelectedSegment] = useState<Segment>('Conference');
  const segment = segments.includes(selectedSegment) ? selectedSegment : 'Conference';

  return (
    <>
      <SegmentedTabs<Segment> options={segments} selected={segment} onSelect={setSelectedSegment} />
      {(segment === 'Conference' || segment === 'Division') && (
        <CoverablePage from={standings} subject="standings">
          {(reply) => (
            <StandingsList
              key={segment}
              reply={reply}
              grouping={segment}
              onRefresh={standings.refresh}
            />
          )}
        </CoverablePage>
      )}
      {segment === 'Leaders' && (
        <CoverablePage from={leaders} subject="leaders">
          {(reply) => <LeaderList reply={reply} onRefresh={leaders.refresh} />}
        </CoverablePage>
      )}
      {segment === 'Playoffs' && (
        <CoverablePage from={playoffs} subject="playoffs">
          {(reply) => <Bracket reply={reply} onRefresh={playoffs.refresh} />}
        </CoverablePage>
      )}
    </>
  );
}
