import { formatFoulStatus } from '@/format/stats';
import type { BoxEntry, TeamBox } from '@league/boxScore';
import type { Badge } from '@league/model';
import { fullName, shortName } from '@league/names';
import { COLUMNS, type Column } from './columns';

export interface BoxRow {
  kind: 'heading' | 'player' | 'totals';
  key: string;
  title: string;
  /** The title for screen readers, with a player's whole name. */
  name: string;
  badges: Badge[];
  foulStatus?: string;
  /** One for each column. */
  cells: string[];
}

function row(
  kind: BoxRow['kind'],
  title: string,
  cell: (of: Column) => string | undefined,
): BoxRow {
  const cells = COLUMNS.map((column) => cell(column) ?? '');
  return { kind, key: title, title, name: title, badges: [], cells };
}

/** A team's starters, bench and totals. `livePeriod` enables foul marks. */
export function boxRows({ starters, bench, totals }: TeamBox, livePeriod?: number): BoxRow[] {
  const shortNames = [...starters, ...bench].map(({ player }) => shortName(player));

  function playerRow({ player, line, badges }: BoxEntry): BoxRow {
    const [short, name] = [shortName(player), fullName(player)];
    // Team-mates can share an initial and a surname.
    const title = shortNames.indexOf(short) === shortNames.lastIndexOf(short) ? short : name;
    const key = String(line.playerId);
    const foulStatus = livePeriod ? formatFoulStatus(line.pf ?? 0, livePeriod) : undefined;
    return { ...row('player', title, ({ ofLine }) => ofLine(line)), key, name, badges, foulStatus };
  }

  function unit(title: string, entries: BoxEntry[]): BoxRow[] {
    if (entries.length === 0) return [];
    return [row('heading', title, ({ label }) => label), ...entries.map(playerRow)];
  }

  return [
    ...unit('Starters', starters),
    ...unit('Bench', bench),
    row('totals', 'Totals', ({ ofTeam }) => ofTeam?.(totals)),
  ];
}

/** A row as one sentence, since its name and its figures are drawn in separate columns. */
export function describeRow({ name, cells }: BoxRow): string {
  const figures = COLUMNS.flatMap((column, index) =>
    cells[index] ? [`${column.name} ${cells[index]}`] : [],
  );
  return `${name}: ${figures.join(', ')}`;
}
