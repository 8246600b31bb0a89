import type { LeagueApi, StreamListener } from '@/services/LeagueApi';
import { daysBetween } from '@league/calendar';
import { involvesAny } from '@league/game';
import type {
  Badge,
  DepthEntry,
  Game,
  Play,
  Player,
  PlayerGameLine,
  Standing,
  Update,
} from '@league/model';
import { teamById } from '@league/teams';
import { NOW } from '@test/fixtures/model';

export interface Stats {
  players: Player[];
  lines: PlayerGameLine[];
  badges: Badge[];
  plays: Play[];
}

const NO_STATS: Stats = { players: [], lines: [], badges: [], plays: [] };

/** A league that answers with whatever a test put in it. */
export class FixedLeague implements LeagueApi {
  standings: Standing[] = [];
  players: Player[] = [];
  depthChart: DepthEntry[] = [];
  /** The server's clock. */
  now = Date.parse(NOW);
  /** While true, every request fails. */
  down = false;
  /** While false, the stream neither connects nor sends. */
  streaming = true;
  readonly requests: string[] = [];
  readonly listeners = new Set<StreamListener>();

  private readonly games = new Map<number, Game>();
  private readonly stats = new Map<number, Stats>();
  private updates: Update[] = [];
  private changedAt = 0;

  /** Adds or changes a game as an import would: with a new revision, told to the stream. */
  putGame(game: Game, stats?: Partial<Stats>) {
    const { id } = game;
    const revision = (this.games.get(id)?.revision ?? 0) + 1;
    const stored = { ...game, revision, updatedAt: this.change() };
    this.games.set(id, stored);
    if (stats) this.stats.set(id, { ...NO_STATS, ...this.stats.get(id), ...stats });
    this.emit((listener) => listener.onGames(this.gamesReply([stored])));
    return this;
  }

  putUpdates(updates: Update[]) {
    this.updates = updates;
    const updatedAt = this.change();
    this.emit((listener) => listener.onUpdates({ updatedAt, updates }));
    return this;
  }

  /** Moves `updatedAt` on. Call it after replacing a public list while the app is open. */
  change() {
    this.changedAt = Math.max(this.now, this.changedAt + 1);
    return this.updatedAt;
  }

  getGames(date: string, days: number) {
    const games = [...this.games.values()].filter(
      (game) => game.date >= date && daysBetween(date, game.date) < days,
    );
    return this.answer(`/games?date=${date}&days=${days}`, this.gamesReply(games));
  }

  getGame(id: number, since?: number) {
    const [game, stats] = [this.games.get(id), this.stats.get(id)];
    return this.answer(
      `/games/${id}${since === undefined ? '' : `?since=${since}`}`,
      game && stats ? { updatedAt: game.updatedAt, game, playsFrom: 0, ...stats } : null,
    );
  }

  getStandings() {
    return this.answer('/standings', { updatedAt: this.updatedAt, standings: this.standings });
  }

  getTeam(id: number) {
    const team = teamById(id);
    const rest = {
      updatedAt: this.updatedAt,
      roster: this.players.filter(({ teamId }) => teamId === id),
      depthChart: this.depthChart.filter(({ teamId }) => teamId === id),
      games: [...this.games.values()].filter((game) => involvesAny(game, [id])),
    };
    return this.answer(`/teams/${id}`, team ? { team, ...rest } : null);
  }

  getUpdates() {
    return this.answer('/updates', { updatedAt: this.updatedAt, updates: this.updates });
  }

  getPlayers() {
    return this.answer('/players', { updatedAt: this.updatedAt, players: this.players });
  }

  openStream(listener: StreamListener) {
    this.listeners.add(listener);
    if (this.streaming) listener.onConnect();
    return () => void this.listeners.delete(listener);
  }

  private get updatedAt() {
    return new Date(this.changedAt).toISOString();
  }

  private gamesReply(games: Game[]) {
    const badges = games.flatMap(({ id }) => this.stats.get(id)?.badges ?? []);
    const milestones = badges.filter(({ kind }) => kind === 'Milestone');
    return { updatedAt: this.updatedAt, games, milestones };
  }

  private emit(send: (listener: StreamListener) => void) {
    if (this.streaming && !this.down) this.listeners.forEach(send);
  }

  private async answer<T>(request: string, body: T) {
    this.requests.push(request);
    if (this.down) throw new Error('The league is down.');
    return { body, serverTime: this.now };
  }
}
