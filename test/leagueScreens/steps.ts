import { screen } from 'expo-router/testing-library';
import { SECOND } from '@league/calendar';
import type { FixedLeague } from '@test/standIns/FixedLeague';

export const labelsOf = (testId: string): string[] =>
  screen.queryAllByTestId(testId).map(({ props }) => props.accessibilityLabel);

/** Makes one route take a second to answer. */
export function slowDown(league: FixedLeague, route: 'getTeam' | 'getStandings' | 'getUpdates') {
  const answer = league[route].bind(league);
  jest.spyOn(league, route).mockImplementation(async (id) => {
    await new Promise((resolve) => setTimeout(resolve, SECOND));
    return answer(id);
  });
}
