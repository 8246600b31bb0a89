import type { LeagueStream, StreamListener } from '@/services/LeagueApi';
import type { Game } from '@league/model';
import type { GameReply } from '@league/replies';
import { createDetailPatch } from '@league/stream/detailPatch';
import {
  LeagueEncoder,
  type LeagueChanges,
  type StreamBaseline,
} from '@server/stream/LeagueEncoder';

type StreamEvent = (listener: StreamListener) => void;

interface Client {
  listener: StreamListener;
  isConnected: boolean;
  watchedIds: number[];
}

/** The stream of a `FixedLeague`, on the server's own encoder. */
export class FixedStream {
  /** Every stream that is open, whether or not it is connected. */
  readonly clients = new Set<Client>();
  /** The payload of every `watch` event, in order. */
  readonly watchEvents: number[][] = [];

  private encoder: LeagueEncoder;
  private isAvailable = true;
  private readonly lastSentGames = new Map<number, GameReply>();

  constructor(baseline: StreamBaseline) {
    this.encoder = new LeagueEncoder(baseline);
  }

  open(listener: StreamListener): LeagueStream {
    const client: Client = { listener, isConnected: false, watchedIds: [] };
    this.clients.add(client);
    void Promise.resolve().then(() => this.reconnect());
    return {
      watch: (gameIds) => {
        this.watchEvents.push(gameIds);
        client.watchedIds = gameIds;
      },
      close: () => void this.clients.delete(client),
    };
  }

  /** Once it is available again, clients connect at the next message or call of `reconnect`. */
  setAvailable(isAvailable: boolean) {
    this.isAvailable = isAvailable;
    if (isAvailable) return;
    for (const client of this.getConnectedClients()) {
      Object.assign(client, { isConnected: false, watchedIds: [] });
      this.send(client, (listener) => listener.onDisconnect());
    }
  }

  reconnect() {
    const message = this.encoder.createSyncMessage();
    for (const client of this.clients) {
      if (client.isConnected || !this.isAvailable) continue;
      client.isConnected = true;
      this.send(client, (listener) => listener.onSync(message));
    }
  }

  startGeneration(baseline: StreamBaseline) {
    this.encoder = new LeagueEncoder(baseline);
    this.lastSentGames.clear();
    const message = this.encoder.createSyncMessage();
    this.broadcast((listener) => listener.onSync(message));
  }

  sendChanges(changes: LeagueChanges) {
    const message = this.encoder.encodeChanges(changes);
    if (message) this.broadcast((listener) => listener.onLeague(message));
  }

  sendHeartbeat() {
    const message = this.encoder.createHeartbeat();
    this.broadcast((listener) => listener.onLeague(message));
  }

  sendGame({ id, revision }: Game, reply: GameReply | null) {
    const patch = reply ? createDetailPatch(this.lastSentGames.get(id), reply) : { id, revision };
    if (reply) this.lastSentGames.set(id, reply);
    for (const client of this.getConnectedClients()) {
      if (client.watchedIds.includes(id)) this.send(client, (listener) => listener.onGame(patch));
    }
  }

  private broadcast(event: StreamEvent) {
    for (const client of this.getConnectedClients()) this.send(client, event);
    this.reconnect();
  }

  private send(client: Client, event: StreamEvent) {
    void Promise.resolve().then(() => {
      if (this.clients.has(client)) event(client.listener);
    });
  }

  private getConnectedClients() {
    return [...this.clients].filter(({ isConnected }) => isConnected);
  }
}
