import isEmpty from 'lodash/isEmpty';
import omitBy from 'lodash/omitBy';
import type { GamesReply, UpdatesReply } from '@league/replies';
import {
  createGamePatch,
  toSummaries,
  type GamePatch,
  type GameSummary,
} from '@league/stream/gamePatch';
import type { LeagueMessage, SyncMessage, TopicTimes } from '@league/stream/messages';
import { createUpdatesPatch, type UpdatesPatch } from '@league/stream/updatesPatch';

/** A larger change is sent as a topic, and clients request it compressed and only if they need it. */
const MAX_PATCH_LENGTH = 8000;

/** The state from which a generation's messages start. */
export interface StreamBaseline {
  generation: string;
  topics: TopicTimes;
  updates: UpdatesReply;
}

export interface LeagueChanges {
  /** The games with a new revision. `updatedAt` is the time of the latest change of any kind. */
  games: GamesReply;
  removedGameIds: number[];
  /** The whole list, if it changed. */
  updates: UpdatesReply | null;
  /** The other topics that changed. */
  topics: Omit<TopicTimes, 'games' | 'updates'>;
}

function isTooLarge(patch: object): boolean {
  return JSON.stringify(patch).length > MAX_PATCH_LENGTH;
}

/** Turns one generation's changes into numbered messages that hold only what changed. */
export class LeagueEncoder {
  private readonly generation: string;
  private readonly topics: TopicTimes;
  /** Each game as of the last change to its fields. */
  private readonly summaries = new Map<number, GameSummary>();
  private updates: UpdatesReply;
  private seq = 0;

  constructor({ generation, topics, updates }: StreamBaseline) {
    this.generation = generation;
    this.topics = { ...topics };
    this.updates = updates;
  }

  createSyncMessage(): SyncMessage {
    return { generation: this.generation, seq: this.seq, topics: { ...this.topics } };
  }

  createHeartbeat(): LeagueMessage {
    return this.createMessage({});
  }

  /** Returns undefined if nothing but revisions changed. */
  encodeChanges(changes: LeagueChanges): LeagueMessage | undefined {
    const { updatedAt } = changes.games;
    const topics: TopicTimes = { ...changes.topics };
    const content: Omit<LeagueMessage, 'seq'> = { topics };

    const games = this.createGamePatches(changes);
    if (isTooLarge(games)) topics.games = updatedAt;
    else content.games = games;
    if (changes.removedGameIds.length > 0)
      content.removed = { gameIds: changes.removedGameIds, updatedAt };
    if (games.length > 0 || content.removed) this.topics.games = updatedAt;

    if (changes.updates) {
      const patch = this.replaceUpdates(changes.updates);
      if (isTooLarge(patch)) topics.updates = patch.updatedAt;
      else content.updates = patch;
      this.topics.updates = patch.updatedAt;
    }

    Object.assign(this.topics, topics);
    const nonEmptyContent = omitBy(content, isEmpty);
    return isEmpty(nonEmptyContent) ? undefined : this.createMessage(nonEmptyContent);
  }

  private createMessage(content: Omit<LeagueMessage, 'seq'>): LeagueMessage {
    this.seq += 1;
    return { seq: this.seq, ...content };
  }

  private createGamePatches({ games, removedGameIds }: LeagueChanges): GamePatch[] {
    for (const id of removedGameIds) this.summaries.delete(id);
    const patches: GamePatch[] = [];
    for (const summary of toSummaries(games.games, games.milestones)) {
      const patch = createGamePatch(this.summaries.get(summary.game.id), summary);
      if (!patch) continue;
      patches.push(patch);
      this.summaries.set(summary.game.id, summary);
    }
    return patches;
  }

  private replaceUpdates(updates: UpdatesReply): UpdatesPatch {
    const patch = createUpdatesPatch(this.updates, updates);
    this.updates = updates;
    return patch;
  }
}
