import {
  applyFilter,
  chooseType,
  isFiltering,
  NO_FILTER,
  toggleSeverity,
  toggleTeam,
  type UpdateFilter,
} from '@league/updateFilter';
import { anUpdate, BOS, DEN, NYK } from '@test/fixtures/model';
import { DERIVED_MOVE, UPDATES } from '@test/fixtures/updates';

const getFilteredIds = (filter: UpdateFilter, favouriteIds: number[] = []) =>
  applyFilter(UPDATES, filter, favouriteIds).map(({ id }) => id);
const out = toggleSeverity(NO_FILTER, 'Out');

test('no filter leaves every update', () => {
  expect(applyFilter(UPDATES, NO_FILTER, [])).toEqual(UPDATES);
});

test('type, severity and team combine with AND', () => {
  expect(getFilteredIds(toggleTeam(out, BOS))).toEqual(['quill', 'durovic']);
  expect(getFilteredIds(toggleTeam(out, DEN))).toEqual([]);
  expect(getFilteredIds(toggleTeam(chooseType(NO_FILTER, 'Trade'), BOS))).toEqual(['trade']);
});

test('several teams or severities each add their own', () => {
  expect(getFilteredIds(toggleTeam(toggleTeam(NO_FILTER, DEN), NYK))).toEqual(['quell', 'vale']);
  expect(getFilteredIds(toggleSeverity(out, 'Day-to-day'))).toEqual([
    'quill',
    'durovic',
    'quell',
    'vale',
  ]);
});

test('a severity implies Injury, whatever type was chosen', () => {
  expect(out.type).toBe('Injury');
  expect(getFilteredIds(toggleSeverity(chooseType(NO_FILTER, 'Trade'), 'Questionable'))).toEqual([
    'oharrow',
  ]);
});

test('choosing Injury keeps the severities, and any other type drops them', () => {
  expect(chooseType(out, 'Injury')).toEqual(out);
  expect(getFilteredIds(chooseType(out, 'Lineup'))).toEqual(['lineup']);
  expect(chooseType(out, undefined)).toEqual(NO_FILTER);
});

test('choosing a team again takes it out of the filter', () => {
  const boston = toggleTeam(NO_FILTER, BOS);
  expect([boston, toggleTeam(boston, BOS)].map(isFiltering)).toEqual([true, false]);
});

test.each([
  [BOS, 1],
  [DEN, 1],
  [NYK, 0],
])('team %i has a trade between Boston and Denver %i times', (teamId, expectedCount) => {
  const trade = anUpdate({ type: 'Trade', teamId: BOS, otherTeamIds: [DEN] });
  expect(applyFilter([trade], toggleTeam(NO_FILTER, teamId), [])).toHaveLength(expectedCount);
});

describe('onlyMyTeams', () => {
  const MY_TEAMS = { ...NO_FILTER, onlyMyTeams: true };

  test('keeps the updates of favourite teams', () => {
    expect(getFilteredIds(MY_TEAMS, [NYK, DEN])).toEqual(['quell', 'vale']);
  });

  test('keeps a move away from a favourite team', () => {
    expect(applyFilter([DERIVED_MOVE], MY_TEAMS, [DEN])).toEqual([DERIVED_MOVE]);
  });

  test('combines with the other filters', () => {
    expect(getFilteredIds(toggleSeverity(MY_TEAMS, 'Out'), [NYK, DEN])).toEqual(['quell']);
  });

  test('keeps nothing if there are no favourites', () => {
    expect(getFilteredIds(MY_TEAMS, [])).toEqual([]);
  });
});
