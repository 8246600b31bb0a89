import type { Selectable } from 'kysely';
import { featsOf } from '@league/badges';
import type { Badge, Game, Player, PlayerGameLine, Update } from '@league/model';
import { fullName } from '@league/names';
import type { GamesTable, LinesTable, UpdatesTable } from '../schema';

type LineRow = Selectable<LinesTable>;

export function toGame({ playersRevision, boxScoreAt, arena, ...row }: GamesTable): Game {
  return {
    ...row,
    statusNote: row.statusNote ?? undefined,
    ifNecessary: row.ifNecessary || undefined,
    seriesWins: row.seriesWins ?? undefined,
    label: row.label ?? undefined,
    broadcaster: row.broadcaster ?? undefined,
    homeTeamCode: row.homeTeamCode ?? undefined,
    awayTeamCode: row.awayTeamCode ?? undefined,
    homeTeamName: row.homeTeamName ?? undefined,
    awayTeamName: row.awayTeamName ?? undefined,
  };
}

export function toLine(row: LineRow): PlayerGameLine {
  const {
    boxOrder,
    firstName,
    lastName,
    position,
    jersey,
    statsChangedAt,
    careerHighs,
    fromPlayerGames,
    deciseconds,
    ...line
  } = row;
  return {
    ...line,
    oreb: row.oreb ?? undefined,
    dreb: row.dreb ?? undefined,
    pf: row.pf ?? undefined,
    onCourt: row.onCourt ?? undefined,
    inactiveReason: row.inactiveReason ?? undefined,
  };
}

export function toPlayer(row: Omit<Player, 'id'> & Pick<LineRow, 'playerId'>): Player {
  const { playerId, firstName, lastName, position, jersey, teamId } = row;
  return { id: playerId, firstName, lastName, position, jersey, teamId };
}

export function toBadges(row: LineRow): Badge[] {
  const { playerId, teamId, gameId, statsChangedAt } = row;
  const holder = { playerId, playerName: fullName(row), teamId, gameId };
  return featsOf(row).map((feat) => ({ ...holder, ...feat, earnedAt: statsChangedAt }));
}

export function toUpdate(row: UpdatesTable): Update {
  return {
    ...row,
    otherTeamIds: row.otherTeamIds.length > 0 ? row.otherTeamIds : undefined,
    playerId: row.playerId ?? undefined,
    playerName: row.playerName ?? undefined,
    severity: row.severity ?? undefined,
    derived: row.derived || undefined,
    gameId: row.gameId ?? undefined,
  };
}
