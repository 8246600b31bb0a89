import { MINUTE } from '@league/calendar';
import { findProblems, type Problem } from '@server/status/findProblems';
import { NOW } from '@test/fixtures/model';
import { setNow, setUpLeague } from '@test/importer/harness';

export const addMinutes = (instant: string, minutes: number) =>
  new Date(Date.parse(instant) + minutes * MINUTE).toISOString();

/** An empty database for each test, with the importer's clock at `NOW`. */
export function setUpStatus() {
  const league = setUpLeague();
  beforeEach(() => {
    setNow(NOW);
  });

  const getProblems = (now = NOW) =>
    league
      .db()
      .transaction()
      .setAccessMode('read only')
      .execute((snapshot) => findProblems(snapshot, Date.parse(now)));

  async function getMessages(code: Problem['code'], now = NOW) {
    const problems = await getProblems(now);
    return problems.filter((problem) => problem.code === code).map(({ message }) => message);
  }

  return { league, getProblems, getMessages };
}
