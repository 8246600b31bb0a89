import type { Server, Socket } from 'socket.io';
import { z } from 'zod';
import type { Game } from '@league/model';
import type { GameReply } from '@league/replies';
import { createDetailPatch, type DetailPatch } from '@league/stream/detailPatch';
import {
  encodeDetailPatch,
  EVENTS,
  type ClientEvents,
  type ServerEvents,
} from '@league/stream/events';
import { MAX_WATCHED_GAMES } from '@league/stream/messages';

const gameIdsSchema = z.array(z.int32()).max(MAX_WATCHED_GAMES);

/** Resolves with null if the game has neither stats nor plays. */
export type LoadGame = (gameId: number) => Promise<GameReply | null>;

/** Puts `socket` in one room for each game that it watches. An invalid list is ignored. */
export function handleWatchEvents(socket: Socket<ClientEvents, ServerEvents>): void {
  socket.on('watch', (payload) => {
    const { data: gameIds } = gameIdsSchema.safeParse(payload);
    if (!gameIds) return;
    for (const room of socket.rooms) {
      if (room !== socket.id) void socket.leave(room);
    }
    void socket.join(gameIds.map(String));
  });
}

/** Sends the changed lines and plays of each game to the clients that watch it. */
export class WatchedGames {
  private readonly io: Server<ClientEvents, ServerEvents>;
  private readonly loadGame: LoadGame;
  /** The base of each watched game's next patch. */
  private readonly lastSent = new Map<number, GameReply>();

  constructor(io: Server<ClientEvents, ServerEvents>, loadGame: LoadGame) {
    this.io = io;
    this.loadGame = loadGame;
    io.sockets.adapter.on('delete-room', (room: string) => this.lastSent.delete(Number(room)));
  }

  async sendChanges({ id, revision }: Game): Promise<void> {
    if (!this.isWatched(id)) return;
    const game = await this.loadGame(id).catch(() => null);
    if (!this.isWatched(id)) return;
    // With no stats yet, or after a failed read, clients request the game or its preview themselves.
    if (!game || game.game.revision < revision) {
      this.sendPatch({ id, revision });
      return;
    }

    const previous = this.lastSent.get(id);
    // Loads can finish out of order.
    if (previous && previous.game.revision >= game.game.revision) return;
    this.lastSent.set(id, game);
    this.sendPatch(createDetailPatch(previous, game));
  }

  /** Call this at a new generation, whose revisions are not comparable with the previous one's. */
  clear(): void {
    this.lastSent.clear();
  }

  private sendPatch(patch: DetailPatch): void {
    this.io.to(String(patch.id)).emit(EVENTS.game, ...encodeDetailPatch(patch));
  }

  private isWatched(gameId: number): boolean {
    return this.io.sockets.adapter.rooms.has(String(gameId));
  }
}
