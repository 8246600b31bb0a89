import { aGame, aLiveGame, BOS, DEN, LAL } from '@test/fixtures/model';
import { buildInjury, buildMilestone } from './builders';
import { startScenario } from './scenario';
import { buildTipFields, parseTime } from './times';

const LATE_GAME = {
  id: 22600502,
  awayTeamId: LAL,
  homeTeamId: DEN,
  ...buildTipFields(parseTime('Tue 21:00')),
};
const NEXT_GAME = { id: 22600520, ...buildTipFields(parseTime('Wed 19:30')) };

/**
 * Plays the evening from which the ledger samples in `test/store/` were recorded, and quits at 23:30.
 * An alert of each type has arrived, three are held until 07:00, and two are for the next game.
 */
export async function playUpgradeEvening() {
  const scenario = await startScenario({
    favourites: [BOS, LAL],
    games: [aGame(), aGame(LATE_GAME), aGame(NEXT_GAME)],
  });
  const { app, advanceClockTo, publishGame, publishUpdates, endGameAt } = scenario;
  await app.savePrefs({ quietOn: true, closeMargin: 8 });
  await advanceClockTo(parseTime('Tue 18:30'));
  const firstInjury = buildInjury();
  await publishUpdates([firstInjury]);
  await advanceClockTo(parseTime('Tue 21:40'));
  await publishGame(aLiveGame({ period: 4 }), { badges: [buildMilestone()] });
  await endGameAt(parseTime('Tue 21:50'));
  await endGameAt(parseTime('Tue 23:30'), LATE_GAME);
  await publishUpdates([firstInjury, buildInjury({ id: 'second' }), buildInjury({ id: 'third' })]);
  await app.quit();
  return scenario;
}
