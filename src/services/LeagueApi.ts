import type {
  GameReply,
  GamesReply,
  LeadersReply,
  PlayerReply,
  PlayersReply,
  PlayoffsReply,
  PreviewReply,
  StandingsReply,
  TeamReply,
  UpdatesReply,
} from '@league/replies';
import type { DetailPatch } from '@league/stream/detailPatch';
import type { LeagueMessage, SyncMessage } from '@league/stream/messages';

export interface ApiResponse<T> {
  body: T;
  /** The server's clock as it responded. */
  serverTime: number;
  /** Absent from a 204. */
  generation?: string;
}

interface PartialFlag {
  /** Set when the reply also had games that this version cannot read. */
  partial?: boolean;
}

export type GamesList = GamesReply & PartialFlag;
export type TeamDetail = TeamReply & PartialFlag;

export interface RequestOptions {
  signal?: AbortSignal;
}

export interface StreamListener {
  /** The first event of every connection. */
  onSync(message: SyncMessage): void;
  onLeague(message: LeagueMessage): void;
  onGame(patch: DetailPatch): void;
  onUnreadable(): void;
  /** The stream reconnects by itself. */
  onDisconnect(): void;
}

export interface LeagueStream {
  /** Replaces the set of games for which the current connection receives `onGame`. */
  watch(gameIds: number[]): void;
  close(): void;
}

/** The backend. A request rejects if the server is slow, unreachable, refusing or unreadable. */
export interface LeagueApi {
  /** `body` is undefined if the games match `digest`. */
  getGames(
    date: string,
    days: number,
    options?: RequestOptions & { digest?: string },
  ): Promise<ApiResponse<GamesList | undefined>>;
  /** `body` is null if the game has no stats, and undefined if `since` is current in `generation`. */
  getGame(
    id: number,
    since?: number,
    options?: RequestOptions & { generation?: string },
  ): Promise<ApiResponse<GameReply | null | undefined>>;
  /** `body` is null if the server has no such game. */
  getPreview(id: number, options?: RequestOptions): Promise<ApiResponse<PreviewReply | null>>;
  getStandings(options?: RequestOptions): Promise<ApiResponse<StandingsReply>>;
  getTeam(id: number, options?: RequestOptions): Promise<ApiResponse<TeamDetail>>;
  getUpdates(options?: RequestOptions): Promise<ApiResponse<UpdatesReply>>;
  getPlayers(options?: RequestOptions): Promise<ApiResponse<PlayersReply>>;
  /** `body` is null if the server has no such player. */
  getPlayer(id: number, options?: RequestOptions): Promise<ApiResponse<PlayerReply | null>>;
  getLeaders(options?: RequestOptions): Promise<ApiResponse<LeadersReply>>;
  getPlayoffs(options?: RequestOptions): Promise<ApiResponse<PlayoffsReply>>;
  /** Never calls `listener` before it returns, or after `close`. */
  openStream(listener: StreamListener): LeagueStream;
}
