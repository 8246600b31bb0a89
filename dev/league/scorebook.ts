import type { GameTime } from '@league/clock';
import type { Side } from '@league/model';
import { PlayCounts, type Counts } from '@league/playCounts';
import { getPointsScored, type PlayAction } from '@league/plays';
import { convertAction } from '@server/feed/actions';
import { parseDuration, type Action, type ScoreSheet } from './feed';
import { Situation } from './situation';

/** A live game's box score is rebuilt after each action, and conversion is its slowest step. */
const playCache = new WeakMap<Action, PlayAction>();

function getPlay(action: Action, { awayTeam, homeTeam }: ScoreSheet): PlayAction {
  const cached = playCache.get(action);
  if (cached) return cached;
  const clock = parseDuration(action.clock);
  const play = convertAction({ ...action, clock }, [awayTeam.teamId, homeTeam.teamId]);
  playCache.set(action, play);
  return play;
}

/** A game's plays and running totals, kept one action at a time. */
export class Scorebook {
  readonly plays: PlayAction[] = [];
  readonly score: Record<Side, number> = { away: 0, home: 0 };
  readonly situation = new Situation();
  private readonly playCounts = new PlayCounts();

  constructor(readonly sheet: ScoreSheet) {}

  get time(): GameTime {
    return this.plays.at(-1) ?? { period: 0, clock: '' };
  }

  getCounts(personId: number): Counts {
    return this.playCounts.getCounts(personId);
  }

  record(action: Action): void {
    const play = getPlay(action, this.sheet);
    const side = this.getSide(action);
    this.plays.push(play);
    this.playCounts.addPlay(play);
    this.situation.record(action, play, side);
    if (side) this.score[side] += getPointsScored(play);
  }

  private getSide({ teamId }: Action): Side | undefined {
    if (!teamId) return undefined;
    return teamId === this.sheet.homeTeam.teamId ? 'home' : 'away';
  }
}
