import type { LeagueApi, StreamListener } from '@/services/LeagueApi';
import { DAY, daysBetween } from '@league/calendar';
import { involvesAny } from '@league/game';
import type {
  Badge,
  BoxScoreTime,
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
  /** Defaults to the game's own time. */
  boxScoreAt?: BoxScoreTime;
}

const NO_STATS: Stats = { players: [], lines: [], badges: [], plays: [] };

/** A league that answers with whatever a test put in it. */
export class FixedLeague implements LeagueApi {
  generation = 'generation-0';
  /** The season of `standings`. */
  season = '2026-27';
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
  /** Outlives a removal, so that a restored game has a higher revision. */
  private readonly revisions = new Map<number, number>();
  private updates: Update[] = [];
  private resyncCount = 0;
  private changedAt = 0;

  /** Adds or changes a game as an import would: with a new revision, told to the stream. */
  putGame(game: Game, stats?: Partial<Stats>) {
    const { id } = game;
    const revision = (this.revisions.get(id) ?? 0) + 1;
    this.revisions.set(id, revision);
    const stored = { ...game, revision, updatedAt: this.change() };
    this.games.set(id, stored);
    if (stats) this.stats.set(id, { ...NO_STATS, ...this.stats.get(id), ...stats });
    this.emit((listener) => listener.onGames(this.gamesReply([stored])));
    return this;
  }

  removeGame(id: number) {
    this.games.delete(id);
    this.stats.delete(id);
    this.change();
    this.emit((listener) => listener.onGames({ ...this.gamesReply([]), removedGameIds: [id] }));
    return this;
  }

  putUpdates(updates: Update[]) {
    this.updates = updates;
    this.change();
    this.emit((listener) => listener.onUpdates({ ...this.envelope, updates }));
    return this;
  }

  /** Starts a new generation with only what `fill` puts in it, as of a backup made a day ago. */
  restoreBackup(fill: () => unknown = () => {}) {
    const { now, streaming } = this;
    for (const map of [this.games, this.stats, this.revisions]) map.clear();
    Object.assign(this, { updates: [], changedAt: 0, now: now - DAY, streaming: false });
    fill();
    Object.assign(this, { now, streaming });

    this.resyncCount += 1;
    this.generation = `generation-${this.resyncCount}`;
    this.emit((listener) => listener.onGames(this.gamesReply([])));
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
      game && stats ? this.buildGameReply(game, stats) : null,
    );
  }

  getStandings() {
    const { standings } = this;
    const season = standings.length > 0 ? this.season : undefined;
    return this.answer('/standings', { ...this.envelope, season, standings });
  }

  getTeam(id: number) {
    const team = teamById(id);
    const rest = {
      ...this.envelope,
      roster: this.players.filter(({ teamId }) => teamId === id),
      depthChart: this.depthChart.filter(({ teamId }) => teamId === id),
      games: [...this.games.values()].filter((game) => involvesAny(game, [id])),
    };
    return this.answer(`/teams/${id}`, team ? { team, ...rest } : null);
  }

  getUpdates() {
    return this.answer('/updates', { ...this.envelope, updates: this.updates });
  }

  getPlayers() {
    return this.answer('/players', { ...this.envelope, players: this.players });
  }

  openStream(listener: StreamListener) {
    this.listeners.add(listener);
    if (this.streaming) listener.onConnect();
    return () => void this.listeners.delete(listener);
  }

  private get updatedAt() {
    return new Date(this.changedAt).toISOString();
  }

  private get envelope() {
    return { generation: this.generation, updatedAt: this.updatedAt };
  }

  private buildGameReply(game: Game, stats: Stats) {
    const { period, clock, status, updatedAt } = game;
    const gameTime = { period, clock, final: status === 'Final' };
    const boxScoreAt = stats.lines.length > 0 ? (stats.boxScoreAt ?? gameTime) : undefined;
    return { ...this.envelope, updatedAt, game, playsFrom: 0, ...stats, boxScoreAt };
  }

  private gamesReply(games: Game[]) {
    const badges = games.flatMap(({ id }) => this.stats.get(id)?.badges ?? []);
    const milestones = badges.filter(({ kind }) => kind === 'Milestone');
    return { ...this.envelope, games, milestones };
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
