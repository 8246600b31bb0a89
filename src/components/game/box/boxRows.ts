import compact from 'lodash/compact';
import { getColumns, type Column, type RowStats } from '@/format/columns';
import { formatFoulStatus } from '@/format/stats';
import type { GameDetail } from '@/store/gameDetail';
import { hasStarters, type BoxEntry, type TeamBox } from '@league/boxScore';
import { getBoxScoreTime } from '@league/boxScoreTime';
import { isInPlay } from '@league/game';
import type { Badge, Game, TeamStats } from '@league/model';
import { fullName, getDistinctName } from '@league/names';
import { isCourtStateCurrent } from '@league/situation';

export interface BoxRow {
  kind: 'heading' | 'player' | 'team' | 'totals';
  playerId?: number;
  title: string;
  /** The title for screen readers, with a player's whole name. */
  name: string;
  onCourt?: boolean;
  foulStatus?: string;
  badges: Badge[];
  /** One for each column. */
  cells: (string | undefined)[];
}

/** A team's starters, bench, team row and totals. The starters' heading is in the toolbar. */
export function buildBoxRows(
  game: Game,
  detail: GameDetail,
  box: TeamBox,
  totals: TeamStats,
): BoxRow[] {
  const { starters, bench } = box;
  const columns = getColumns(detail.lines);
  const teammates = [...starters, ...bench].map(({ player }) => player);
  const { period } = getBoxScoreTime(detail);

  function buildRow(kind: BoxRow['kind'], title: string, stats: RowStats): BoxRow {
    const cells = columns.map(({ format }) => format(stats));
    return { kind, title, name: title, badges: [], cells };
  }

  function buildPlayerRow({ player, line, badges }: BoxEntry): BoxRow {
    return {
      ...buildRow('player', getDistinctName(player, teammates), line),
      playerId: line.playerId,
      name: fullName(player),
      onCourt: line.onCourt && isCourtStateCurrent(detail, game),
      foulStatus: isInPlay(game) ? formatFoulStatus(line.pf ?? 0, period) : undefined,
      badges,
    };
  }

  const { teamReb, teamTov } = totals;
  const hasTeamRow = teamReb !== undefined || teamTov !== undefined;
  return compact([
    ...starters.map(buildPlayerRow),
    bench.length > 0 && hasStarters(detail.lines) && buildRow('heading', 'Bench', {}),
    ...bench.map(buildPlayerRow),
    hasTeamRow && buildRow('team', 'Team', { reb: teamReb, tov: teamTov }),
    buildRow('totals', 'Totals', totals),
  ]);
}

/** A row as one sentence for screen readers. */
export function describeRow(row: BoxRow, columns: readonly Column[]): string {
  const { name, onCourt, foulStatus, badges, cells } = row;
  const marks = [onCourt && 'on court', foulStatus, ...badges.map(({ label }) => label)];
  const figures = columns.map((column, index) => cells[index] && `${column.name} ${cells[index]}`);
  return compact([compact([name, ...marks]).join(', '), compact(figures).join(', ')]).join(': ');
}
