import { isOvertime, periodSeconds, REGULATION_PERIODS } from '@league/clock';
import { buildBoxFromScorebook } from '../boxScore';
import { Court } from './court';
import { inventScheduleDetails } from './gameDetails';
import type { GamePlan, SimulatedGame, SimulationOverride } from './plan';
import { playPossession } from './possession';
import { makeSubstitutions } from './rotation';
import type { Squad } from './squad';

const MAX_ATTEMPTS = 200;

function playPeriod(court: Court, firstOffence: Squad): void {
  court.period += 1;
  court.clock = periodSeconds(court.period);
  const hasJumpBall = court.period === 1 || isOvertime(court.period);
  court.possession = hasJumpBall ? undefined : firstOffence;
  makeSubstitutions(court);
  court.addAction({ actionType: 'period', subType: 'start', text: 'Period Start' });
  if (hasJumpBall) {
    court.runClock(3);
    court.possession = firstOffence;
    const athlete = court.random.pick(firstOffence.five);
    court.addAction({
      actionType: 'jumpball',
      subType: 'recovered',
      athlete,
      text: 'Jump Ball: Tip to',
    });
  }

  for (let offence = firstOffence; court.clock > 0; offence = court.getOpponent(offence)) {
    playPossession(court, offence);
  }
  court.wait(2);
  court.addAction({ actionType: 'period', subType: 'end', text: 'Period End' });
}

/** Plays a whole game, possession by possession. The same plan always gives the same game. */
export function simulateGame(plan: GamePlan): SimulatedGame {
  const court = new Court(plan);
  const drawJumpWinner = (): Squad => court.random.pick([court.away, court.home]);
  const tipWinner = drawJumpWinner();
  const tipLoser = court.getOpponent(tipWinner);
  const firstOffences = [tipWinner, tipLoser, tipLoser, tipWinner];

  playPeriod(court, tipWinner);
  while (court.period < REGULATION_PERIODS || court.getLead(tipWinner) === 0) {
    court.wait(court.period === 2 ? 15 * 60 : 130);
    playPeriod(court, firstOffences[court.period] ?? drawJumpWinner());
  }
  court.possession = undefined;
  court.addAction({ actionType: 'game', subType: 'end', text: 'Game End' });
  return {
    plan,
    box: buildBoxFromScorebook(court.book),
    actions: court.actions,
    scheduleDetails: inventScheduleDetails(plan),
  };
}

/** Simulates `plan` with `override` until a game satisfies `predicate`, up to `MAX_ATTEMPTS` times. */
export function simulateUntil(
  plan: GamePlan,
  override: Omit<SimulationOverride, 'attempt'>,
  predicate: (game: SimulatedGame) => boolean,
): SimulatedGame | undefined {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const overrides = [...(plan.overrides ?? []), { ...override, attempt }];
    const game = simulateGame({ ...plan, overrides });
    if (predicate(game)) return game;
  }
  return undefined;
}
