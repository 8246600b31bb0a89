import range from 'lodash/range';
import { addDays } from '@league/calendar';
import { teamById } from '@league/teams';
import { dateTopic, teamTopic, type Change } from '../db/changes';
import {
  changesSince,
  readGameDetail,
  type GameDetail,
  type MissingGame,
} from '../db/read/gameDetail';
import { readGames } from '../db/read/games';
import { inSnapshot, type Snapshot } from '../db/read/snapshot';
import { readStandings } from '../db/read/standings';
import { readPlayers, readTeam } from '../db/read/teams';
import { readUpdates } from '../db/read/updates';
import type { Database } from '../db/schema';
import { Cache, type Source } from './cache';
import { ALWAYS_REVALIDATED, pack, SHARED_BRIEFLY, type PackedReply } from './packedReply';

const MOST_REPLY_BYTES = 64 * 2 ** 20;
/** Charged to each reply on top of its bytes, which also bounds the number of small ones. */
const BYTES_PER_ENTRY = 8 * 2 ** 10;
const MOST_GAME_DETAILS = 200;

function notFound(message: string, generation?: string): Promise<PackedReply> {
  return pack({ generation, message }, ALWAYS_REVALIDATED, 404);
}

/** Every route's reply, read from the database once for each change. */
export class Replies {
  private readonly db: Database;
  /** By the usual spelling of each path, so that other spellings cost no further reads. */
  private readonly packed = new Cache<PackedReply>(
    MOST_REPLY_BYTES,
    ({ bytes }) => bytes + BYTES_PER_ENTRY,
  );
  /** Fans hold many revisions of one game, and one read answers them all. */
  private readonly details = new Cache<GameDetail | MissingGame>(MOST_GAME_DETAILS);

  constructor(db: Database) {
    this.db = db;
  }

  cached(path: string): PackedReply | undefined {
    return this.packed.peek(path);
  }

  games(date: string, days?: number): Promise<PackedReply> {
    const path = `/games?date=${date}${days ? `&days=${days}` : ''}`;
    const dates = range(days ?? 1).map((day) => addDays(date, day));
    return this.read(path, dates.map(dateTopic), (snapshot) => readGames(snapshot, dates));
  }

  game(id: number, since?: number): Promise<PackedReply> {
    const path = `/games/${id}${since ? `?since=${since}` : ''}`;
    return this.packed.get(path, [id], () => this.packGame(id, since));
  }

  team(id: number): Promise<PackedReply> {
    const team = teamById(id);
    if (!team) return notFound('No team has this id.');
    return this.read(`/teams/${id}`, [teamTopic(id)], (snapshot) => readTeam(snapshot, team));
  }

  standings(): Promise<PackedReply> {
    return this.read('/standings', ['standings'], readStandings);
  }

  updates(): Promise<PackedReply> {
    return this.read('/updates', ['updates'], readUpdates);
  }

  players(): Promise<PackedReply> {
    return this.read('/players', ['players'], readPlayers);
  }

  drop(change: Change): void {
    this.details.drop(change);
    this.packed.drop(change);
  }

  clear(): void {
    this.details.clear();
    this.packed.clear();
  }

  private read(
    path: string,
    sources: Source[],
    query: (snapshot: Snapshot) => Promise<object>,
  ): Promise<PackedReply> {
    return this.packed.get(path, sources, async () => pack(await inSnapshot(this.db, query)));
  }

  private async packGame(id: number, since?: number): Promise<PackedReply> {
    const detail = await this.details.get(String(id), [id], () =>
      inSnapshot(this.db, (snapshot) => readGameDetail(snapshot, id)),
    );
    if (!detail.whole)
      return notFound('Stats are not yet available for this game.', detail.generation);

    // Fans ask for this very address the moment the game changes: no CDN may say "nothing new".
    const nothingNew = since === detail.whole.game.revision;
    return pack(changesSince(detail, since), nothingNew ? ALWAYS_REVALIDATED : SHARED_BRIEFLY);
  }
}
