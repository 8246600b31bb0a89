import partition from 'lodash/partition';
import { buildPlayLog, getPlayEntries, type PlayEntry } from '@league/playLog';
import type { PageRow, SegmentProps } from '../segmentTypes';
import { PlayLogRow } from './PlayLogRow';

/** The plays that pass the fan's filter and period jump, split at `view.maxShownSeq`. */
export function selectPlays({
  game,
  detail,
  view,
}: SegmentProps): Record<'shown' | 'withheld', PlayEntry[]> {
  const { playFilter, topPeriod = Infinity, maxShownSeq } = view;
  const entries = getPlayEntries(game, detail.plays, playFilter).filter(
    ({ play }) => play.period <= topPeriod,
  );
  const [shown, withheld] = partition(entries, ({ play }) => play.seq <= maxShownSeq);
  return { shown, withheld };
}

export function getPlayRows(props: SegmentProps): PageRow[] {
  return buildPlayLog(selectPlays(props).shown).map((entry) => ({
    key: entry.key,
    render: () => <PlayLogRow entry={entry} game={props.game} players={props.detail.players} />,
  }));
}
