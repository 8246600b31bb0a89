import type { LeagueApi, StreamListener } from '@/services/LeagueApi';
import { SECOND } from '@league/calendar';

export interface Fault {
  kind: 'none' | 'drop' | 'repeat' | 'delay';
  delay: number;
}

const NO_FAULT: Fault = { kind: 'none', delay: 0 };
const REQUEST_TIMEOUT = 8 * SECOND;

const sleep = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Applies the next of `faults` to each reply and each stream message of `league`. */
export class FaultyNetwork implements LeagueApi {
  /** Whether a request has been answered with an earlier reply, as a cache might. */
  hasRepeatedReply = false;

  getGames = this.wrapRoute('getGames');
  getGame = this.wrapRoute('getGame');
  getPreview = this.wrapRoute('getPreview');
  getStandings = this.wrapRoute('getStandings');
  getTeam = this.wrapRoute('getTeam');
  getUpdates = this.wrapRoute('getUpdates');
  getPlayers = this.wrapRoute('getPlayers');

  constructor(
    private readonly league: LeagueApi,
    public faults: Fault[],
  ) {}

  openStream(listener: StreamListener) {
    const timers: ReturnType<typeof setTimeout>[] = [];
    // No message outlives its connection.
    const dropDelayedMessages = () => timers.splice(0).forEach((timer) => clearTimeout(timer));
    const wrapEvent = (name: 'onSync' | 'onLeague' | 'onGame') => (message: never) => {
      const { kind, delay } = this.faults.shift() ?? NO_FAULT;
      const deliver = () => listener[name](message);
      if (kind === 'none' || kind === 'repeat') deliver();
      if (kind === 'delay' || kind === 'repeat') timers.push(setTimeout(deliver, delay));
    };

    const stream = this.league.openStream({
      onSync: wrapEvent('onSync'),
      onLeague: wrapEvent('onLeague'),
      onGame: wrapEvent('onGame'),
      onUnreadable: () => listener.onUnreadable(),
      onDisconnect() {
        dropDelayedMessages();
        listener.onDisconnect();
      },
    });
    return {
      watch: stream.watch,
      close() {
        dropDelayedMessages();
        stream.close();
      },
    };
  }

  private wrapRoute(route: Exclude<keyof LeagueApi, 'openStream'>) {
    const lastResponses = new Map<string, unknown>();
    return async (...request) => {
      const { kind, delay } = this.faults.shift() ?? NO_FAULT;
      const requestKey = JSON.stringify(request);
      if (kind === 'repeat' && lastResponses.has(requestKey)) {
        this.hasRepeatedReply = true;
        return lastResponses.get(requestKey);
      }
      if (kind === 'drop') {
        await sleep(REQUEST_TIMEOUT);
        throw new Error('The request timed out.');
      }
      const response = await this.league[route](...request);
      lastResponses.set(requestKey, response);
      if (kind === 'delay') await sleep(delay);
      return response;
    };
  }
}
