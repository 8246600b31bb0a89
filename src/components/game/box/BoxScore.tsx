import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { teamAccent } from '@/constants/teamColours';
import { RADIUS, SPACE } from '@/constants/theme';
import { describeShooting, getColumns } from '@/format/columns';
import { useTheme } from '@/hooks/useTheme';
import { teamBox, type BoxEntry } from '@league/boxScore';
import { isBoxScoreFinal } from '@league/boxScoreTime';
import { fullName } from '@league/names';
import { clubOf } from '@league/teams';
import type { PlayerItem } from '../PlayerRow';
import { PlayersSection } from '../PlayersSection';
import type { SegmentProps } from '../segmentTypes';
import { buildBoxRows } from './boxRows';
import { BoxTable } from './BoxTable';
import { OnCourtMark } from './OnCourtMark';

function toPlayerItem({ player, line }: BoxEntry): PlayerItem {
  return {
    id: line.playerId,
    name: fullName(player),
    jersey: player.jersey,
    reason: line.inactiveReason,
  };
}

export function BoxScore({ game, detail, view }: SegmentProps): ReactNode {
  const theme = useTheme();
  const side = view.boxSide;
  const club = clubOf(game, side);
  const box = teamBox(detail, club.id);
  const totals = detail.teamStats?.[side] ?? box.totals;
  const rows = buildBoxRows(game, detail, box, totals);

  return (
    <View testID={`box-${side}`} style={styles.sections}>
      <View style={[styles.panel, { borderColor: teamAccent(club.id, theme) }]}>
        <BoxTable
          rows={rows}
          columns={getColumns(detail.lines)}
          scrollX={view.boxScrollX}
          onPressPlayer={view.setOpenPlayerId}
        />
        <View style={styles.notes}>
          <Text size={13} weight={500}>
            {describeShooting(totals)}
          </Text>
          {rows.some(({ onCourt }) => onCourt) && (
            <View aria-hidden style={styles.legend}>
              <OnCourtMark />
              <Text size={13} tone="secondary">
                On court
              </Text>
            </View>
          )}
        </View>
      </View>
      <PlayersSection
        title={isBoxScoreFinal(detail, game) ? 'Did Not Play' : 'Has Not Played'}
        groups={[{ club, players: box.didNotPlay.map(toPlayerItem) }]}
      />
      <PlayersSection
        title="Inactive"
        groups={[{ club, players: box.inactive.map(toPlayerItem) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.section, paddingHorizontal: SPACE.gutter },
  // `BoxToolbar` draws the top edge.
  panel: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADIUS.table,
    borderBottomRightRadius: RADIUS.table,
    overflow: 'hidden',
  },
  notes: { gap: 4, padding: SPACE.gutter },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
