import times from 'lodash/times';
import type { LeagueApi, StreamListener } from '@/services/LeagueApi';
import { addDays, DAY } from '@league/calendar';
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
import type {
  GameReply,
  LeadersReply,
  PlayerReply,
  PlayoffsReply,
  PreviewReply,
} from '@league/replies';
import { getGamesDigest } from '@league/stream/gamePatch';
import { sortUpdates } from '@league/stream/updatesPatch';
import { teamById } from '@league/teams';
import { dateTopic, teamTopic, type Topic } from '@server/db/changes';
import type { LeagueChanges } from '@server/stream/LeagueEncoder';
import { NOW } from '@test/fixtures/model';
import { FixedStream } from './FixedStream';

export interface Stats extends Pick<
  GameReply,
  'teamStats' | 'situation' | 'arena' | 'attendance' | 'officials'
> {
  players: Player[];
  lines: PlayerGameLine[];
  badges: Badge[];
  plays: Play[];
  /** Defaults to the game's own time. */
  boxScoreAt?: BoxScoreTime;
}

const NO_STATS: Stats = { players: [], lines: [], badges: [], plays: [] };

export type Preview = Pick<PreviewReply, 'arena' | 'officials' | 'starters' | 'inactive'>;

const EMPTY_PREVIEW: Preview = { officials: [], starters: [], inactive: [] };

type Career = Pick<PlayerReply, 'seasons' | 'games'> & { onRoster: boolean };
type Bracket = Pick<PlayoffsReply, 'playIn' | 'series'>;

const EMPTY_CAREER: Career = { seasons: [], games: [], onRoster: true };
const NO_LEADERS: LeadersReply['leaders'] = {
  pts: [],
  reb: [],
  ast: [],
  stl: [],
  blk: [],
  tpm: [],
};

function getGameTopics(game: Game | undefined): Topic[] {
  return game ? [dateTopic(game.date), teamTopic(game.homeTeamId), teamTopic(game.awayTeamId)] : [];
}

/** A league that answers with whatever a test put in it, and streams every change. */
export class FixedLeague implements LeagueApi {
  generation = 'generation0';
  /** The season of `standings`, `leaders`, `playoffs` and the rosters' averages. */
  season = '2026-27';
  /** The server's clock. */
  now = Date.parse(NOW);
  /** While true, every request fails but the stream works. */
  isHttpDown = false;
  /** How many milliseconds a reply takes to arrive. Its content is that of the request's time. */
  latency = 0;
  depthChartDerived: true | undefined;
  readonly requests: string[] = [];
  readonly stream: FixedStream;

  private readonly games = new Map<number, Game>();
  private readonly stats = new Map<number, Stats>();
  private readonly previews = new Map<number, Partial<Preview>>();
  private readonly careers = new Map<number, Career>();
  private readonly topicTimes = new Map<Topic, number>();
  private readonly lists = {
    standings: [] as Standing[],
    players: [] as Player[],
    depthChart: [] as DepthEntry[],
    updates: [] as Update[],
    leaders: NO_LEADERS,
    playoffs: { playIn: [], series: [] } as Bracket & { season?: string },
  };
  private isDown = false;
  private isStreaming = true;
  private resyncCount = 0;
  private changedAt = 0;

  constructor() {
    this.stream = new FixedStream(this.buildStreamBaseline());
  }

  /** While true, every request fails and the stream is disconnected. */
  get down() {
    return this.isDown;
  }

  set down(isDown) {
    this.isDown = isDown;
    this.stream.setAvailable(this.isStreaming && !isDown);
  }

  /** While false, the stream is disconnected. */
  get streaming() {
    return this.isStreaming;
  }

  set streaming(isStreaming) {
    this.isStreaming = isStreaming;
    this.stream.setAvailable(isStreaming && !this.isDown);
  }

  set standings(standings: Standing[]) {
    this.lists.standings = standings;
    this.publish({ topics: { standings: this.change('standings') } });
  }

  get players() {
    return this.lists.players;
  }

  set players(players: Player[]) {
    this.lists.players = players;
    const updatedAt = this.change('players', 'teams');
    this.publish({ topics: { players: updatedAt, teams: updatedAt } });
  }

  set depthChart(depthChart: DepthEntry[]) {
    this.lists.depthChart = depthChart;
    this.publish({ topics: { teams: this.change('teams') } });
  }

  set leaders(leaders: Partial<LeadersReply['leaders']>) {
    this.lists.leaders = { ...NO_LEADERS, ...leaders };
    this.publish({ topics: { averages: this.change('averages') } });
  }

  set playoffs(bracket: Bracket) {
    this.lists.playoffs = { season: this.season, ...bracket };
    this.publish({ topics: { playoffs: this.change('playoffs') } });
  }

  /** Sets the averages and game log of one of `players`. */
  putCareer(playerId: number, career: Partial<Career>) {
    this.careers.set(playerId, { ...EMPTY_CAREER, ...career });
    this.publish({ topics: { averages: this.change('averages') } });
    return this;
  }

  /** Adds or changes a game as an import would: with a new revision, told to the stream. */
  putGame(game: Game, stats?: Partial<Stats>) {
    if (stats) this.stats.set(game.id, { ...NO_STATS, ...this.stats.get(game.id), ...stats });
    return this.putGames([game]);
  }

  /** Adds or changes a game as a pre-game box score would. */
  putPreview(game: Game, preview: Partial<Preview>) {
    this.previews.set(game.id, preview);
    return this.putGames([game]);
  }

  /** Adds or changes games in one import. */
  putGames(games: Game[]) {
    const previousGames = games.map(({ id }) => this.games.get(id));
    const updatedAt = this.change(...[...previousGames, ...games].flatMap(getGameTopics));
    const storedGames = games.map((game) => ({ ...game, revision: this.changedAt, updatedAt }));
    for (const game of storedGames) this.games.set(game.id, game);

    this.publish({ games: this.buildGamesReply(storedGames) });
    for (const game of storedGames) this.stream.sendGame(game, this.buildGameReply(game.id));
    return this;
  }

  removeGame(id: number) {
    this.change(...getGameTopics(this.games.get(id)));
    this.games.delete(id);
    this.stats.delete(id);
    this.previews.delete(id);
    this.publish({ removedGameIds: [id] });
    return this;
  }

  putUpdates(updates: Update[]) {
    this.lists.updates = sortUpdates(updates);
    this.change('updates');
    this.publish({ updates: this.buildUpdatesReply() });
    return this;
  }

  /** Starts a new generation with only what `fill` puts in it, as of a backup made a day ago. */
  restoreBackup(fill: () => unknown = () => {}) {
    const { now, streaming } = this;
    for (const map of [this.games, this.stats, this.previews, this.topicTimes]) map.clear();
    this.lists.updates = [];
    Object.assign(this, { changedAt: 0, now: now - DAY, streaming: false });
    fill();
    Object.assign(this, { now, streaming });

    this.resyncCount += 1;
    this.generation = `generation${this.resyncCount}`;
    this.stream.startGeneration(this.buildStreamBaseline());
    return this;
  }

  /** Returns the time of a new change to `topics`. */
  change(...topics: Topic[]) {
    this.changedAt = Math.max(this.now, this.changedAt + 1);
    for (const topic of topics) this.topicTimes.set(topic, this.changedAt);
    return this.getVersion().updatedAt;
  }

  getGames(date: string, days: number, { digest }: { digest?: string } = {}) {
    const dates = times(days, (offset) => addDays(date, offset));
    const games = [...this.games.values()].filter((game) => dates.includes(game.date));
    const reply = this.buildGamesReply(games, dates.map(dateTopic));
    return this.respond(
      `/games?date=${date}&days=${days}${digest ? `&digest=${digest}` : ''}`,
      digest === getGamesDigest(reply) ? undefined : reply,
    );
  }

  getGame(id: number, since?: number, { generation }: { generation?: string } = {}) {
    const reply = this.buildGameReply(id);
    const isUnchanged = reply && generation === this.generation && since === reply.game.revision;
    return this.respond(
      `/games/${id}${since === undefined ? '' : `?since=${since}&generation=${generation}`}`,
      isUnchanged ? undefined : reply,
    );
  }

  getPreview(id: number) {
    const game = this.games.get(id);
    const preview = { ...EMPTY_PREVIEW, ...this.previews.get(id), generation: this.generation };
    const reply = game ? { ...preview, updatedAt: game.updatedAt, game } : null;
    return this.respond(`/games/${id}/preview`, reply);
  }

  getStandings() {
    const { standings } = this.lists;
    const season = standings.length > 0 ? this.season : undefined;
    return this.respond('/standings', { ...this.getVersion(['standings']), season, standings });
  }

  getTeam(id: number) {
    const roster = this.lists.players.filter(({ teamId }) => teamId === id);
    return this.respond(`/teams/${id}`, {
      ...this.getVersion(['teams', 'averages', teamTopic(id)]),
      team: teamById(id)!,
      roster,
      averages: this.buildRosterAverages(roster),
      depthChartDerived: this.depthChartDerived,
      depthChart: this.lists.depthChart.filter(({ teamId }) => teamId === id),
      games: [...this.games.values()].filter((game) => involvesAny(game, [id])),
    });
  }

  getUpdates() {
    return this.respond('/updates', this.buildUpdatesReply());
  }

  getPlayers() {
    const { players } = this.lists;
    return this.respond('/players', { ...this.getVersion(['players']), players });
  }

  getPlayer(id: number) {
    const player = this.lists.players.find((each) => each.id === id);
    const { onRoster, ...career } = this.careers.get(id) ?? EMPTY_CAREER;
    const version = this.getVersion(['players', 'averages']);
    const reply = player ? { ...version, player: { ...player, onRoster }, ...career } : null;
    return this.respond(`/players/${id}`, reply);
  }

  getLeaders() {
    const version = this.getVersion(['averages', 'players', 'standings']);
    const { leaders } = this.lists;
    return this.respond('/leaders', { ...version, season: this.season, leaders });
  }

  getPlayoffs() {
    return this.respond('/playoffs', { ...this.getVersion(['playoffs']), ...this.lists.playoffs });
  }

  openStream(listener: StreamListener) {
    return this.stream.open(listener);
  }

  /** `updatedAt` is the last change to any of `topics` or, if they are omitted, to anything. */
  private getVersion(topics?: Topic[]) {
    const changeTimes = topics?.map((topic) => this.topicTimes.get(topic) ?? 0) ?? [this.changedAt];
    const updatedAt = new Date(Math.max(...changeTimes)).toISOString();
    return { generation: this.generation, updatedAt };
  }

  private buildStreamBaseline() {
    const getTime = (...topics: Topic[]) => this.getVersion(topics).updatedAt;
    const topics = {
      games: this.getVersion().updatedAt,
      standings: getTime('standings'),
      updates: getTime('updates'),
      players: getTime('players'),
      teams: getTime('teams'),
      averages: getTime('averages'),
      playoffs: getTime('playoffs'),
    };
    return { generation: this.generation, topics, updates: this.buildUpdatesReply() };
  }

  private buildGameReply(id: number) {
    const [game, stats] = [this.games.get(id), this.stats.get(id)];
    if (!game || !stats) return null;
    const { period, clock, status, updatedAt } = game;
    const gameTime = { period, clock, final: status === 'Final' };
    const boxScoreAt = stats.lines.length > 0 ? (stats.boxScoreAt ?? gameTime) : undefined;
    return { generation: this.generation, updatedAt, game, playsFrom: 0, ...stats, boxScoreAt };
  }

  private buildGamesReply(games: Game[], topics?: Topic[]) {
    const badges = games.flatMap(({ id }) => this.stats.get(id)?.badges ?? []);
    const milestones = badges.filter(({ kind }) => kind === 'Milestone');
    return { ...this.getVersion(topics), games, milestones };
  }

  private buildRosterAverages(roster: Player[]) {
    const players = roster.flatMap(({ id }) =>
      (this.careers.get(id)?.seasons ?? [])
        .filter(({ season, gameType }) => season === this.season && gameType === 'Regular')
        .map(({ gamesPlayed, perGame }) => ({ playerId: id, gamesPlayed, perGame })),
    );
    return players.length > 0 ? { season: this.season, players } : undefined;
  }

  private buildUpdatesReply() {
    return { ...this.getVersion(['updates']), updates: this.lists.updates };
  }

  private publish(changes: Partial<LeagueChanges>) {
    const games = this.buildGamesReply([]);
    this.stream.sendChanges({ games, removedGameIds: [], updates: null, topics: {}, ...changes });
  }

  private async respond<T>(request: string, body: T) {
    this.requests.push(request);
    if (this.down || this.isHttpDown) throw new Error('The league is down.');
    const generation = body === undefined ? undefined : this.generation;
    if (this.latency > 0) await new Promise((resolve) => setTimeout(resolve, this.latency));
    return { body, generation, serverTime: this.now };
  }
}
