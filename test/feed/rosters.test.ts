import { aRosterFile } from '@test/fixtures/leagueFiles';
import { BOS } from '@test/fixtures/model';
import { buildPlayerIndex } from './frames';
import { readCsvRows, readText } from './readText';

describe('a player index', () => {
  const CURRENT_ROW = [101, 'Quill', 'Marlon', BOS, '00', 'G-F', '1.0'];

  it('is read as rosters', () => {
    expect(readText(buildPlayerIndex(CURRENT_ROW))).toEqual({
      kind: 'rosters',
      rows: [
        {
          row: 2,
          team: BOS,
          player_id: 101,
          first_name: 'Marlon',
          last_name: 'Quill',
          jersey: '00',
          position: 'G-F',
        },
      ],
      skippedRowCounts: {},
    });
  });

  it.each([
    [0, '', 'free agent'],
    ['NA', 'NA', 'free agent'],
    [BOS, '', 'former player'],
    [BOS, '0.0', 'former player'],
    [1610610024, '', 'former player'],
    [1611661313, '1', 'other league'],
    [1612709901, '1', 'other league'],
  ])('skips TEAM_ID %s with ROSTER_STATUS "%s": %s', (team, status, reason) => {
    const index = buildPlayerIndex(CURRENT_ROW, [102, 'Marsh', 'Eli', team, '', '', status]);
    const { rows, skippedRowCounts } = readText(index);
    expect(rows).toMatchObject([{ player_id: 101 }]);
    expect(skippedRowCounts).toEqual({ [reason]: 1 });
  });

  it('keeps every player with a team when it has no ROSTER_STATUS', () => {
    const index = buildPlayerIndex(CURRENT_ROW.slice(0, -1)).replace(',ROSTER_STATUS', '');
    expect(readCsvRows(index)).toHaveLength(1);
  });

  it('is refused for a current player’s mistyped team', () => {
    expect(() => readText(buildPlayerIndex([102, 'Marsh', 'Eli', 1610612378, '', '', 1]))).toThrow(
      'row 2: TEAM_ID "1610612378" is not the code or name',
    );
  });

  it('is refused for a totals row', () => {
    expect(() => readText(buildPlayerIndex(CURRENT_ROW, ['', 'Total', '', '', '', '', 1]))).toThrow(
      'row 3: TEAM_ID is empty',
    );
  });

  it('names a missing column as the frame does', () => {
    expect(() => readText(buildPlayerIndex().replace('JERSEY_NUMBER,', ''))).toThrow(
      'the header of this player index lacks JERSEY_NUMBER',
    );
  });
});

describe('a roster file', () => {
  it.each(['FA', 'Free Agent', '0'])('skips a player whose team is %s', (team) => {
    const { skippedRowCounts } = readText(aRosterFile([team, 102, 'Eli', 'Marsh', '', '']));
    expect(skippedRowCounts).toEqual({ 'free agent': 1 });
  });

  it('is refused for a blank team', () => {
    expect(() => readText(aRosterFile(['', 102, 'Eli', 'Marsh', '', '']))).toThrow(
      'row 2: team is empty',
    );
  });

  it('ignores a roster_status column of its own', () => {
    const roster =
      'team,player_id,first_name,last_name,jersey,position,roster_status\nBOS,102,Eli,Marsh,0,F,';
    expect(readCsvRows(roster)).toHaveLength(1);
  });
});
