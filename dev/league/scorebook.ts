import range from 'lodash/range';
import {
  clockSeconds,
  elapsedSeconds,
  isOvertime,
  periodName,
  REGULATION_PERIODS,
} from '@league/clock';
import { SIDES } from '@league/game';
import type { Side } from '@league/model';
import {
  feedDuration,
  gameTimeOf,
  type Action,
  type Box,
  type BoxTeam,
  type ScoreSheet,
} from './feed';
import { countAction, emptyStats, pointsOf, type Stats } from './stats';

interface Entry {
  side: Side;
  played: boolean;
  seconds: number;
  stats: Stats;
}

/** The official scorer: takes a game's actions in order, and knows the box score so far. */
export class Scorebook {
  readonly score = { away: 0, home: 0 };
  time = { period: 0, clock: '' };
  private ended = false;
  private readonly periodScores: Record<Side, number[]> = { away: [], home: [] };
  private readonly entries = new Map<number, Entry>();
  private readonly onCourt = new Set<Entry>();
  /** Free throws count for and against those who were on at the foul, whoever came in since. */
  private onCourtAtFoul: Entry[] = [];

  constructor(private readonly sheet: ScoreSheet) {
    for (const side of SIDES) {
      for (const { personId, starter } of sheet[`${side}Team`].players) {
        const entry = { side, played: false, seconds: 0, stats: emptyStats() };
        this.entries.set(personId, entry);
        if (starter === '1') this.onCourt.add(entry);
      }
    }
  }

  statsOf(personId: number): Stats {
    return this.entries.get(personId)?.stats ?? emptyStats();
  }

  record(action: Action): void {
    this.runClockTo(action);
    if (action.actionType === 'game') this.ended = true;
    if (action.actionType === 'foul') this.onCourtAtFoul = [...this.onCourt];

    const entry = this.entries.get(action.personId);
    if (!entry) return;
    countAction(entry.stats, action);
    if (action.shotResult === 'Made') this.addPoints(entry.side, action);
    if (action.actionType !== 'substitution') return;
    if (action.subType === 'in') this.onCourt.add(entry);
    else this.onCourt.delete(entry);
  }

  box(): Box {
    const { gameId, gameCode, gameTimeUTC } = this.sheet;
    return {
      gameId,
      gameCode,
      gameTimeUTC,
      ...this.status(),
      period: this.time.period,
      gameClock: feedDuration(clockSeconds(this.time.clock)),
      awayTeam: this.team('away'),
      homeTeam: this.team('home'),
    };
  }

  private runClockTo(action: Action): void {
    const time = gameTimeOf(action);
    const seconds = elapsedSeconds(time) - elapsedSeconds(this.time);
    this.time = time;
    for (const entry of this.onCourt) {
      entry.played = true;
      entry.seconds += seconds;
    }
  }

  private addPoints(side: Side, shot: Action): void {
    const points = pointsOf(shot);
    const scores = this.periodScores[side];
    scores[shot.period] = (scores[shot.period] ?? 0) + points;
    this.score[side] += points;
    if (shot.assistPersonId) this.statsOf(shot.assistPersonId).assists += 1;
    for (const entry of shot.actionType === 'freethrow' ? this.onCourtAtFoul : this.onCourt) {
      entry.stats.plusMinusPoints += entry.side === side ? points : -points;
    }
  }

  private status(): Pick<Box, 'gameStatus' | 'gameStatusText'> {
    if (this.ended) return { gameStatus: 3, gameStatusText: 'Final' };
    if (this.time.period === 0) return { gameStatus: 1, gameStatusText: 'pregame' };
    return { gameStatus: 2, gameStatusText: periodName(this.time.period) };
  }

  private team(side: Side): BoxTeam {
    const { teamId, teamCity, teamName, teamTricode, players } = this.sheet[`${side}Team`];
    return {
      teamId,
      teamCity,
      teamName,
      teamTricode,
      score: this.score[side],
      periods: range(1, Math.max(this.time.period, REGULATION_PERIODS) + 1).map((period) => ({
        period,
        periodType: isOvertime(period) ? 'OVERTIME' : 'REGULAR',
        score: this.periodScores[side][period] ?? 0,
      })),
      players: players.map((player) => {
        const entry = this.entries.get(player.personId);
        const minutes = feedDuration(entry?.seconds ?? 0);
        const statistics = { ...this.statsOf(player.personId), minutes };
        return { ...player, played: entry?.played ? '1' : '0', statistics };
      }),
    };
  }
}

/** The box score after these actions, the game's first ones. */
export function boxAfter(sheet: ScoreSheet, actions: readonly Action[]): Box {
  const book = new Scorebook(sheet);
  for (const action of actions) book.record(action);
  return book.box();
}
