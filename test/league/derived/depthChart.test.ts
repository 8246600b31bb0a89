import range from 'lodash/range';
import { deriveDepthChart, selectRecentGameIds, type RecentLine } from '@league/derived/depthChart';
import { BOS } from '@test/fixtures/model';

function buildStart(playerId: number, position: string, day = 1, min = '30:00'): RecentLine {
  return { playerId, position, starter: true, min, date: `2027-01-0${day}` };
}

function buildBenchLine(playerId: number, min = '10:00'): RecentLine {
  return { playerId, position: '', starter: false, min, date: '2027-01-01' };
}

/** `positions` are the roster positions of players 1, 2 and so on. Returns ids by slot, as `{ PG1: 2 }`. */
function getSlots(positions: string[], lines: RecentLine[]) {
  const roster = positions.map((position, index) => ({ id: index + 1, teamId: BOS, position }));
  const chart = deriveDepthChart(roster, lines);
  return Object.fromEntries(chart.map((entry) => [entry.position + entry.order, entry.playerId]));
}

describe('deriveDepthChart', () => {
  it('chooses the starter by starts, not minutes', () => {
    const lines = [buildStart(1, 'C', 3, '48:00'), buildStart(2, 'C', 1), buildStart(2, 'C', 2)];
    expect(getSlots(['C', 'C'], lines)).toEqual({ C1: 2, C2: 1 });
  });

  it('breaks a tie in starts by the latest start', () => {
    const lines = [buildStart(1, 'C', 1, '48:00'), buildStart(2, 'C', 2)];
    expect(getSlots(['C', 'C'], lines)).toEqual({ C1: 2, C2: 1 });
  });

  it('lists a starter once, at his most frequent position', () => {
    const lines = [buildStart(1, 'SG', 1), buildStart(1, 'SG', 2), buildStart(1, 'PG', 3)];
    expect(getSlots(['G'], lines)).toEqual({ SG1: 1 });
  });

  it('lists the two backups with the most minutes', () => {
    const bench = [
      buildBenchLine(2, '2:00'),
      buildBenchLine(3, '9:00'),
      buildBenchLine(4, '18:00'),
    ];
    const slots = getSlots(['C', 'C', 'C', 'C'], [buildStart(1, 'C'), ...bench]);
    expect(slots).toEqual({ C1: 1, C2: 4, C3: 3 });
  });

  it('spreads backup guards over both guard positions', () => {
    const lines = [buildStart(1, 'PG'), buildStart(2, 'SG'), buildBenchLine(3), buildBenchLine(4)];
    expect(getSlots(['G', 'G', 'G', 'G'], lines)).toEqual({ PG1: 1, SG1: 2, PG2: 3, SG2: 4 });
  });

  it('keeps a backup at the position where he has started', () => {
    const lines = [buildStart(1, 'PG', 2), buildStart(2, 'SG', 2), buildStart(3, 'SG', 1)];
    expect(getSlots(['G', 'G', 'G'], lines)).toEqual({ PG1: 1, SG1: 2, SG2: 3 });
  });

  it.each([
    ['G-F', 'SG1'],
    ['F/C', 'PF1'],
    ['C-F', 'C1'],
    ['SF', 'SF1'],
  ])('lists a bench player with the roster position %s at %s', (position, slot) => {
    expect(getSlots([position], [buildBenchLine(1)])).toEqual({ [slot]: 1 });
  });

  it('promotes the backup of a starter who has left the roster', () => {
    expect(getSlots(['C'], [buildStart(9, 'C'), buildBenchLine(1)])).toEqual({ C1: 1 });
  });

  it('omits a bench player with no position', () => {
    expect(getSlots([''], [buildBenchLine(1)])).toEqual({});
  });

  it('omits a player with no recent line', () => {
    expect(getSlots(['C'], [])).toEqual({});
  });
});

describe('selectRecentGameIds', () => {
  it.each([
    ['the last five games', range(22600001, 22600008), range(22600003, 22600008)],
    ['no game of an earlier season', [22501230, 22600001], [22600001]],
    ['preseason games before opening night', [12600001, 12600002], [12600001, 12600002]],
    ['no preseason game after opening night', [12600001, 22600001], [22600001]],
  ])('returns %s', (_, gameIds, expected) => {
    expect(selectRecentGameIds(gameIds)).toEqual(expected);
  });
});
