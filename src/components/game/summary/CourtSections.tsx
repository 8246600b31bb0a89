import orderBy from 'lodash/orderBy';
import type { ReactNode } from 'react';
import { formatCount, formatFoulStatus } from '@/format/stats';
import { getBoxEntry } from '@league/boxScore';
import { getBoxScoreTime } from '@league/boxScoreTime';
import { getFoulStatus } from '@league/fouls';
import type { PlayerGameLine } from '@league/model';
import { fullName } from '@league/names';
import { isCourtStateCurrent } from '@league/situation';
import { getClubs } from '@league/teams';
import type { PlayerItem } from '../PlayerRow';
import { PlayersSection } from '../PlayersSection';
import type { SegmentProps } from '../segmentTypes';

interface Props extends SegmentProps {
  title: string;
  lines: PlayerGameLine[];
}

/** The players of `lines`, with their points and fouls. */
function LinesSection({ title, lines, game, detail, view }: Props): ReactNode {
  const { period } = getBoxScoreTime(detail);

  function toPlayerItem(line: PlayerGameLine): PlayerItem {
    const { playerId, pts, pf } = line;
    const { player } = getBoxEntry(detail, line);
    const item = { id: playerId, name: fullName(player), jersey: player.jersey, points: pts };
    if (pf === undefined) return item;
    const warning = formatFoulStatus(pf, period);
    return {
      ...item,
      status: warning ?? formatCount(pf, 'foul'),
      isWarning: warning !== undefined,
    };
  }

  const groups = getClubs(game).map((club) => ({
    club,
    players: lines.filter(({ teamId }) => teamId === club.id).map(toPlayerItem),
  }));
  return <PlayersSection title={title} groups={groups} onPressPlayer={view.setOpenPlayerId} />;
}

export function OnCourt(props: SegmentProps): ReactNode {
  const { game, detail } = props;
  if (!isCourtStateCurrent(detail, game)) return null;
  const lines = detail.lines.filter(({ onCourt }) => onCourt);
  return <LinesSection title="On Court" lines={lines} {...props} />;
}

export function FoulTrouble(props: SegmentProps): ReactNode {
  const { period } = getBoxScoreTime(props.detail);
  const lines = props.detail.lines.filter(({ pf = 0 }) => getFoulStatus(pf, period));
  return <LinesSection title="Foul Trouble" lines={orderBy(lines, 'pf', 'desc')} {...props} />;
}
