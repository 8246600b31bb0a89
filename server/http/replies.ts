import range from 'lodash/range';
import { addDays } from '@league/calendar';
import { teamById } from '@league/teams';
import { dateTopic, teamTopic, type Change } from '../db/changes';
import { changesSince, readGameDetail, type GameDetail } from '../db/read/gameDetail';
import { readGames } from '../db/read/games';
import { inSnapshot, type Snapshot } from '../db/read/snapshot';
import { readStandings } from '../db/read/standings';
import { readPlayers, readTeam } from '../db/read/teams';
import { readUpdates } from '../db/read/updates';
import type { Database } from '../db/schema';
import { Cache, type Recipe, type Source } from './cache';
import { ALWAYS_REVALIDATED, pack, SHARED_BRIEFLY, type PackedReply } from './packedReply';

const MOST_REPLY_BYTES = 64 * 2 ** 20;
/** Charged to each reply on top of its bytes, which also bounds the number of small ones. */
const BYTES_PER_ENTRY = 8 * 2 ** 10;
const MOST_GAME_DETAILS = 200;

export type Answer = PackedReply | Promise<PackedReply>;

function notFound(message: string): Promise<PackedReply> {
  return pack({ message }, ALWAYS_REVALIDATED, 404);
}

/** Every route's reply, read from the database once for each change. */
export class Replies {
  private readonly db: Database;
  private readonly packed = new Cache<PackedReply>(
    MOST_REPLY_BYTES,
    ({ plain, gzipped }) => plain.length + gzipped.length + BYTES_PER_ENTRY,
  );
  /** Fans hold many revisions of one game, and one read answers them all. */
  private readonly details = new Cache<GameDetail | null>(MOST_GAME_DETAILS);

  constructor(db: Database) {
    this.db = db;
  }

  games(date: string, days: number): Answer {
    return this.packed.get(`games ${date} ${days}`, () => {
      const dates = range(days).map((day) => addDays(date, day));
      return this.recipe(dates.map(dateTopic), (snapshot) => readGames(snapshot, dates));
    });
  }

  game(id: number, since?: number): Answer {
    return this.packed.get(`game ${id} ${since}`, () => ({
      sources: [id],
      make: () => this.packGame(id, since),
    }));
  }

  team(id: number): Answer {
    const team = teamById(id);
    if (!team) return notFound('No team has this id.');
    return this.packed.get(`team ${id}`, () =>
      this.recipe([teamTopic(id)], (snapshot) => readTeam(snapshot, team)),
    );
  }

  standings(): Answer {
    return this.packed.get('standings', () => this.recipe(['standings'], readStandings));
  }

  updates(): Answer {
    return this.packed.get('updates', () => this.recipe(['updates'], readUpdates));
  }

  players(): Answer {
    return this.packed.get('players', () => this.recipe(['players'], readPlayers));
  }

  drop(change: Change): void {
    this.details.drop(change);
    this.packed.drop(change);
  }

  clear(): void {
    this.details.clear();
    this.packed.clear();
  }

  private recipe(
    sources: Source[],
    read: (snapshot: Snapshot) => Promise<object>,
  ): Recipe<PackedReply> {
    return { sources, make: async () => pack(await inSnapshot(this.db, read)) };
  }

  private async packGame(id: number, since?: number): Promise<PackedReply> {
    const detail = await this.details.get(String(id), () => ({
      sources: [id],
      make: () => inSnapshot(this.db, (snapshot) => readGameDetail(snapshot, id)),
    }));
    if (!detail) return notFound('Stats are not yet available for this game.');

    // Fans ask for this very address the moment the game changes: no CDN may say "nothing new".
    const nothingNew = since === detail.whole.game.revision;
    return pack(changesSince(detail, since), nothingNew ? ALWAYS_REVALIDATED : SHARED_BRIEFLY);
  }
}
