import { convertAction, convertActions, leagueAction } from '@server/feed/actions';
import { BOS, GAME_ID, NYK } from '@test/fixtures/model';

const parseAction = (fields: object) =>
  leagueAction.parse({
    orderNumber: 40000,
    period: 1,
    clock: 'PT11M40.00S',
    actionType: '2pt',
    teamId: BOS,
    possession: BOS,
    scoreAway: '2',
    scoreHome: '0',
    ...fields,
  });

const convertFields = (fields: object) => convertAction(parseAction(fields), [BOS, NYK]);

it('converts an assisted three', () => {
  const play = convertFields({
    actionType: '3pt',
    subType: 'Jump Shot',
    shotResult: 'Made',
    personId: 101,
    assistPersonId: 102,
    timeActual: '2027-01-13T00:41:07.3Z',
    xLegacy: -228,
    yLegacy: 0,
    qualifiers: ['fromturnover', 'fastbreak'],
    description: 'M. Quill 3PT',
  });
  expect(play).toStrictEqual({
    seq: 40000,
    period: 1,
    clock: '11:40',
    text: 'M. Quill 3PT',
    teamId: BOS,
    type: '3pt',
    playerId: 101,
    assistPlayerId: 102,
    occurredAt: '2027-01-13T00:41:07.300Z',
    possessionTeamId: NYK,
    shot: { made: true, points: 3, x: -228, y: 0 },
    categories: ['fastBreak'],
  });
});

it('gives a missed shot no categories', () => {
  const play = convertFields({ shotResult: 'Missed', qualifiers: ['pointsinthepaint'] });
  expect(play).not.toHaveProperty('categories');
});

it('gives a team rebound no player', () => {
  expect(convertFields({ actionType: 'rebound', personId: 0 })).not.toHaveProperty('playerId');
});

it('does not count a heave as a shot', () => {
  expect(convertFields({ actionType: 'heave', xLegacy: 3, yLegacy: 600 }).shot).toBeUndefined();
});

it('rejects a shot result in another spelling', () => {
  expect(() => parseAction({ shotResult: 'MADE' })).toThrow('is neither Made nor Missed');
});

it('keeps a shot whose location is invalid', () => {
  const { shot } = convertFields({ shotResult: 'Missed', xLegacy: 'left', yLegacy: null });
  expect(shot).toStrictEqual({ made: false, points: 2 });
});

it.each([
  ['Made', true],
  ['Missed', false],
])('reads a free throw that is %s', (shotResult, expected) => {
  expect(convertFields({ actionType: 'freethrow', shotResult }).freeThrowMade).toBe(expected);
});

it.each([
  [{ actionType: 'rebound', subType: 'offensive' }, 'offensive'],
  [{ actionType: 'rebound', subType: 'defensive' }, undefined],
  [{ actionType: 'substitution', subType: 'out' }, 'out'],
  [{ actionType: 'freethrow', subType: '1 of 1', descriptor: 'technical' }, 'technical'],
])('gives %j the subType %s', (fields, expected) => {
  expect(convertFields(fields).subType).toBe(expected);
});

const MADE_FREE_THROW = { actionType: 'freethrow', shotResult: 'Made' };

it.each([
  ['a made shot', { shotResult: 'Made' }, NYK],
  ['a missed shot', { shotResult: 'Missed' }, BOS],
  ['a turnover', { actionType: 'turnover' }, NYK],
  ['a first free throw', { ...MADE_FREE_THROW, subType: '1 of 2' }, BOS],
  ['a last free throw', { ...MADE_FREE_THROW, subType: '2 of 2' }, NYK],
  ['a flagrant free throw', { ...MADE_FREE_THROW, subType: '2 of 2', descriptor: 'flagrant' }, BOS],
  ['the end of a period', { actionType: 'period', subType: 'end' }, undefined],
  ['the start of the game', { actionType: 'period', subType: 'start', possession: 0 }, undefined],
])('gives possession after %s', (_, fields, expected) => {
  expect(convertFields(fields).possessionTeamId).toBe(expected);
});

it('takes the score only from made shots', () => {
  const actions = [{ shotResult: 'Made' }, { actionType: 'rebound', scoreAway: '0' }];
  const plays = convertActions(GAME_ID, actions.map(parseAction));
  expect(plays.map(({ awayScore }) => awayScore)).toEqual([2, 2]);
});
