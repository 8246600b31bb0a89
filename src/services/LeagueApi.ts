import type {
  GameReply,
  GamesReply,
  PlayersReply,
  StandingsReply,
  TeamReply,
  UpdatesReply,
} from '@league/replies';

/** A reply and the server's clock as it answered. A body of null is a 404. */
export interface Answer<T> {
  body: T;
  serverTime: number;
}

interface PartialFlag {
  /** Set when the reply also held games that this version cannot read. */
  partial?: boolean;
}

export type GamesList = GamesReply & PartialFlag;
export type TeamDetail = TeamReply & PartialFlag;

export interface StreamListener {
  onConnect(): void;
  /** An attempt to connect failed. The stream keeps trying. */
  onAttemptFailed(): void;
  onGames(changed: GamesReply): void;
  onUpdates(reply: UpdatesReply): void;
}

/** The backend. A request rejects if the server is slow, unreachable, refusing or unreadable. */
export interface LeagueApi {
  getGames(date: string, days: number): Promise<Answer<GamesList>>;
  getGame(id: number, since?: number): Promise<Answer<GameReply | null>>;
  getStandings(): Promise<Answer<StandingsReply>>;
  getTeam(id: number): Promise<Answer<TeamDetail | null>>;
  getUpdates(): Promise<Answer<UpdatesReply>>;
  getPlayers(): Promise<Answer<PlayersReply>>;
  /** Returns the function that closes the stream. */
  openStream(listener: StreamListener): () => void;
}
