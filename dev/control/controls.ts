import maxBy from 'lodash/maxBy';
import type { Side } from '@league/model';
import { fullName } from '@league/names';
import type { BoxPlayer, BoxTeam } from '../league/feed';
import { injuryReportFile } from '../league/files/csv';
import { boxAsOf } from '../league/files/json';
import {
  advance,
  isPlayable,
  postpone,
  type Broadcast,
  type LiveLeague,
} from '../league/liveLeague';
import { closeWithin, finalBuzzer, minutesPlayed, pointsReached } from '../league/moments';
import { createPlayoffNight } from '../league/playoffNight';
import type { Publisher } from '../league/Publisher';
import { Random } from '../league/random';
import { isSimulated } from '../league/simulator/plan';
import { inventAilment } from '../league/simulator/rosters';
import { CRUNCH_MINUTES, MILESTONE_POINTS } from '../league/simulator/steering';
import { ONLY_BEFORE_THE_TIP, type Control, type Order } from './protocol';
import { skipTo } from './skip';

export class Refusal extends Error {
  readonly statusCode = 409;
}

interface Target {
  league: LiveLeague;
  broadcast: Broadcast;
  side: Side;
  now: number;
}

const nameOf = ({ firstName, familyName }: BoxPlayer): string =>
  fullName({ firstName, lastName: familyName });

const teamSoFar = ({ broadcast, side }: Target): BoxTeam =>
  boxAsOf(broadcast.game, broadcast.actionCount)[`${side}Team`];

function raiseMilestone(target: Target): string {
  const { broadcast, side, now } = target;
  const soFar = teamSoFar(target).players;
  const hopefuls = broadcast.game.box[`${side}Team`].players.filter(
    (_, index) => (soFar[index]?.statistics.points ?? 0) < MILESTONE_POINTS,
  );
  const scorer = maxBy(hopefuls, ({ statistics }) => statistics.points);
  const hotHandId = scorer?.personId ?? 0;
  if (
    !scorer ||
    !skipTo(broadcast, pointsReached(hotHandId, MILESTONE_POINTS), now, { hotHandId })
  ) {
    throw new Refusal(`Nobody there will reach ${MILESTONE_POINTS} points. Pick another game.`);
  }
  return `${nameOf(scorer)} has reached ${MILESTONE_POINTS} points.`;
}

function reportInjury(target: Target): string {
  const { league, now } = target;
  const { teamTricode: team, players } = teamSoFar(target);
  const report = league.injuries.filter((row) => row.team === team);
  const player = players.find((each) => !report.map(fullName).includes(nameOf(each)));
  if (!player) throw new Refusal('That whole team is injured already. Pick another game.');

  const { firstName, familyName: lastName } = player;
  const ailment = inventAilment(new Random(now));
  const injury = { team, firstName, lastName, ailment, severity: 'Questionable' } as const;
  league.injuries.push(injury);
  league.outbox.push(injuryReportFile(now, [...report, injury]));
  return `${nameOf(player)} is listed as questionable.`;
}

/** Each does its work, and says in a sentence what happened. */
const HANDLERS: Record<Control, (target: Target) => string> = {
  tip({ broadcast, now }) {
    skipTo(broadcast, minutesPlayed(0), now);
    return 'The game has tipped off.';
  },
  close({ broadcast, now }) {
    if (!skipTo(broadcast, closeWithin(CRUNCH_MINUTES), now, { close: true })) {
      throw new Refusal('That game will not be close at the end. Pick another game.');
    }
    return 'The game is within one basket, late on.';
  },
  milestone: raiseMilestone,
  injury: reportInjury,
  end({ broadcast, now }) {
    skipTo(broadcast, finalBuzzer, now);
    const { awayTeam, homeTeam } = broadcast.game.box;
    return `Final: ${awayTeam.teamName} ${awayTeam.score}, ${homeTeam.teamName} ${homeTeam.score}.`;
  },
  postpone({ league, broadcast }) {
    postpone(league, broadcast);
    return 'The game is postponed.';
  },
};

export function applyControl(league: LiveLeague, order: Order, now: number): string {
  const { id, control, side } = order;
  const broadcast = league.broadcasts.find(({ game }) => +game.box.gameId === id);
  if (!broadcast || !isPlayable(broadcast, league)) {
    throw new Refusal('That game is not on. Pick another game.');
  }
  if (broadcast.actionCount > 0 && ONLY_BEFORE_THE_TIP.includes(control)) {
    throw new Refusal('That game has tipped off.');
  }
  const message = HANDLERS[control]({ league, broadcast, side, now });
  advance(league, now);
  return message;
}

export async function jumpToPlayoffs(publisher: Publisher, now: number): Promise<string> {
  if (!publisher.league.broadcasts.every(({ game }) => isSimulated(game))) {
    throw new Refusal('A replay has no playoffs. Run npm run dev without --replay.');
  }
  await publisher.replaceLeague(createPlayoffNight(now), now);
  return 'The playoffs are in the second round, and a Game 7 is live.';
}
