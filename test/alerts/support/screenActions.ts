import { fireEvent, screen } from 'expo-router/testing-library';
import { MINUTE } from '@league/calendar';
import { aFinalGame } from '@test/fixtures/model';
import type { FixedLeague } from '@test/standIns/FixedLeague';
import { pass } from '@test/support/renderApp';
import { buildInjury } from './builders';
import { formatIso } from './times';

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

/** Advances both clocks by a minute, then ends the Celtics' game and reports a Celtics injury. */
export async function publishFinalAndInjury(league: FixedLeague) {
  await pass(MINUTE);
  league.now = Date.now();
  league.putGame(aFinalGame({ endedAt: formatIso() })).putUpdates([buildInjury()]);
  await pass();
}
