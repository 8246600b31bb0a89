import type { Generated, JSONColumnType, Kysely } from 'kysely';
import type {
  Arena,
  BoxScoreTime,
  DepthEntry,
  Game,
  Play,
  Player,
  PlayerGameLine,
  Severity,
  Side,
  Update,
} from '@league/model';
import type { GameReply, PreviewReply } from '@league/replies';
import type { StatTotals } from '@league/season/averages';
import type { PerGame } from '@league/season/model';
import type { Evidence } from '@server/importer/evidence';
import type { Item } from '@server/importer/items';
import type { Topic } from './changes';
import type { PlayEdit } from './playEdits';

// Names are camelCase here and snake_case in SQL. Dates and instants are read as ISO text.

type OptionalTextField = `${Side}Team${'Name' | 'Code'}` | 'label' | 'broadcaster';

export interface GamesTable
  extends
    Omit<Game, OptionalTextField | 'statusNote' | 'ifNecessary' | 'seriesWins'>,
    Record<OptionalTextField, string | null> {
  statusNote: NonNullable<Game['statusNote']> | null;
  ifNecessary: boolean;
  seriesWins: NonNullable<Game['seriesWins']> | null;
  arena: Arena | null;
  /** Null if the game has no lines. */
  boxScoreAt: BoxScoreTime | null;
  /** The revision at which the players in its box score last changed; 0 with no box score. */
  playersRevision: number;
}

export type CareerStat = 'PTS' | 'REB' | 'AST';

/** A line, and its player as that game's box score had him. */
export interface LinesTable
  extends
    Omit<PlayerGameLine, 'oreb' | 'dreb' | 'pf' | 'onCourt' | 'inactiveReason'>,
    Omit<Player, 'id'> {
  /** The place in the box score: the away team first, each team in the league's order. */
  boxOrder: number;
  /** If true, the file did not give `starter`, `jersey` or `position`, which are false or empty. */
  fromPlayerGames: boolean;
  /** The time played in tenths of a second, of which `min` shows the whole seconds. */
  deciseconds: number;
  oreb: number | null;
  dreb: number | null;
  pf: number | null;
  onCourt: boolean | null;
  inactiveReason: string | null;
  /** When PTS, REB, AST, STL or BLK last changed; for a late import, no later than the game. */
  statsChangedAt: string;
  /** The stats in which this line beat his imported high and every earlier stored game. */
  careerHighs: Generated<CareerStat[]>;
}

/** What a player games file gives of a line. It is stored as JSON: a new shape needs a migration. */
export type PlayerGamesLine = Pick<
  LinesTable,
  keyof PerGame | 'playerId' | 'teamId' | 'firstName' | 'lastName' | 'played' | 'deciseconds'
>;

/** By team id. */
export type TeamPoints = Record<number, number>;

/**
 * One game's rows of a player games file, whether or not they are in `lines`. A game has one entry
 * for each `teamPoints`, so that a file with only some of its rows replaces no complete one.
 */
export interface PlayerGamesTable {
  gameId: number;
  teamPoints: JSONColumnType<TeamPoints>;
  lines: JSONColumnType<PlayerGamesLine[]>;
  /** A hash of `gameId` and `lines`. */
  digest: string;
  fileTime: string;
}

/** Derived from a player's played lines with a final box score, in one season and game type. */
export interface SeasonTotalsTable extends StatTotals {
  /** The game id with that season and type, and the serial 0. */
  baseGameId: number;
  playerId: number;
  /** His team in the last of those games. */
  lastTeamId: number;
}

/** What a box score has besides its lines. It is stored as JSON: a new shape needs a migration. */
export interface BoxScoreDetails
  extends
    Pick<GameReply, 'teamStats' | 'situation' | 'attendance'>,
    Pick<PreviewReply, 'officials' | 'starters' | 'inactive'> {
  /** The league date that the file gives the game. */
  date: string;
}

/** A game's plays, never empty. They may be stored before the game itself is known. */
export interface PlayListsTable {
  gameId: number;
  plays: JSONColumnType<Play[]>;
  edits: JSONColumnType<PlayEdit[]>;
}

interface CareerHighs {
  highPts: number | null;
  highReb: number | null;
  highAst: number | null;
}

/** Derived from `rosterEntries` and `lines`. */
export interface PlayersTable extends Player, CareerHighs {
  /** False once his team's roster leaves him out; `teamId` is then his last team. */
  onRoster: boolean;
}

/** A player as the latest roster of one team that included him listed him. */
export interface RosterEntriesTable extends Player, CareerHighs {
  fileTime: string;
  /** Decides between two teams' rosters with the same `fileTime`. */
  importedAt: string;
}

/** News, the current injuries from `injuryEntries`, and the updates derived from box scores. */
export interface UpdatesTable extends Omit<
  Update,
  'playerId' | 'playerName' | 'severity' | 'gameId'
> {
  otherTeamIds: number[];
  playerId: number | null;
  playerName: string | null;
  severity: Severity | null;
  derived: boolean;
  gameId: number | null;
}

/** A player's latest injury, as the reports of `teamId` listed it. `id` is that of its update. */
export interface InjuryEntriesTable {
  id: string;
  teamId: number;
  playerName: string;
  severity: Severity;
  reason: string;
  /** The time of the first report that listed it. */
  publishedAt: string;
  /** The time of the last report that listed it. */
  listedAt: string;
  /** The time of the first report of `teamId` after `listedAt`. */
  omittedAt: string | null;
  /** The player's team, if a roster or a box score after `listedAt` has him on another one. */
  newTeamId: number | null;
  /** When he was first seen on another team. */
  movedAt: string | null;
}

/** The dates that a schedule covers. It removes the unstarted games that it omits there. */
export interface ScheduleSpansTable {
  firstDate: string;
  lastDate: string;
  fileName: string;
  fileTime: string;
  /** Games whose evidence was deleted, so that it is unknown whether the schedule lists them. */
  exemptGameIds: number[];
}

export interface Tables {
  games: GamesTable;
  lines: LinesTable;
  seasonTotals: SeasonTotalsTable;
  /** From each game's latest box score, which may be from before the tip. */
  boxScores: { gameId: number; details: JSONColumnType<BoxScoreDetails> };
  playLists: PlayListsTable;
  players: PlayersTable;
  /** As imported: an entry counts only while its player is on that team's roster. */
  depthEntries: DepthEntry;
  updates: UpdatesTable;
  /** When each topic last changed, removals included. A topic with no row never has. */
  topics: { topic: Topic; updatedAt: string };
  /** Tombstones, so that servers can stream removals. A restored game loses its row. */
  removedGames: { gameId: number; removedAt: string };
  /** One row. A new `rescanToken` makes running watchers scan all their files again. */
  importClock: { latest: string; generation: string; rescanToken: string };

  // The importer's own records.
  /** Files whose latest version was refused. `name` is an absolute path on the importer's host. */
  refusedFiles: { name: string; refusedAt: string };
  /** Derived updates that the operator removed, so that they are not derived again. */
  removedUpdates: { id: string };
  importedFiles: { name: string; digest: string };
  gameEvidence: { gameId: number; evidence: JSONColumnType<Evidence> };
  /** The files that name each item. */
  itemSources: { item: Item; fileName: string; fileTime: string };
  scheduleSpans: ScheduleSpansTable;
  playerGames: PlayerGamesTable;
  rosterEntries: RosterEntriesTable;
  injuryEntries: InjuryEntriesTable;
  /** Each team's latest submitted report. */
  injuryReports: { teamId: number; gameDate: string; fileTime: string };
}

export type Database = Kysely<Tables>;
