import { getPointsScored, type PlayAction } from './plays';

const ZERO_COUNTS = {
  pts: 0,
  reb: 0,
  oreb: 0,
  dreb: 0,
  ast: 0,
  stl: 0,
  blk: 0,
  tov: 0,
  fgm: 0,
  fga: 0,
  tpm: 0,
  tpa: 0,
  ftm: 0,
  fta: 0,
  pf: 0,
};

export type Counts = typeof ZERO_COUNTS;

/** Each player's counting stats, kept one play at a time. */
export class PlayCounts {
  private readonly countsByPlayer = new Map<number, Counts>();

  getCounts(playerId: number): Counts {
    const counts = this.countsByPlayer.get(playerId) ?? { ...ZERO_COUNTS };
    this.countsByPlayer.set(playerId, counts);
    return counts;
  }

  addPlay(play: PlayAction): void {
    const { type, subType, shot, playerId, assistPlayerId } = play;
    if (playerId === undefined) return;
    if (shot?.made && assistPlayerId !== undefined) this.getCounts(assistPlayerId).ast += 1;

    const counts = this.getCounts(playerId);
    counts.pts += getPointsScored(play);
    if (shot) {
      counts.fga += 1;
      if (shot.made) counts.fgm += 1;
    }
    if (shot?.points === 3) {
      counts.tpa += 1;
      if (shot.made) counts.tpm += 1;
    }
    if (type === 'freethrow') {
      counts.fta += 1;
      if (play.freeThrowMade) counts.ftm += 1;
    }
    if (type === 'rebound') {
      counts.reb += 1;
      counts[subType === 'offensive' ? 'oreb' : 'dreb'] += 1;
    }
    if (type === 'steal') counts.stl += 1;
    if (type === 'block') counts.blk += 1;
    if (type === 'turnover') counts.tov += 1;
    if (type === 'foul' && subType !== 'technical') counts.pf += 1;
  }
}
