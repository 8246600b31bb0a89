import times from 'lodash/times';
import { aNewsFile, anInjuryReport, aRosterFile } from '@test/fixtures/leagueFiles';
import { RESAVES } from '@test/importer/resave';
import { CSV_SAMPLES } from '@test/importer/samples';
import { FRAME_SAMPLES } from './frames';
import { readCsvRows, readText } from './readText';

const PUBLISHED_AT = '2026-02-05T19:30:00Z';

describe.each(Object.entries({ ...CSV_SAMPLES, ...FRAME_SAMPLES }))('%s', (_, text) => {
  it.each(Object.entries(RESAVES))('reads the same when saved %s', (_, resave) => {
    expect(readCsvRows(resave(text))).toEqual(readCsvRows(text));
  });
});

describe('a missing value', () => {
  it.each(['NA', 'N/A', '#N/A', '<NA>', 'NaN', 'nan', 'None', 'NULL', 'null', '\\N', '-'])(
    'is blank when written %s',
    (marker) => {
      const roster = aRosterFile(['BOS', 102, 'Eli', 'Marsh', marker, marker, marker]);
      expect(readCsvRows(roster)).toMatchObject([{ jersey: '', position: '', high_pts: null }]);
    },
  );

  it('is blank in an injury report', () => {
    const report = anInjuryReport(['02/18/2026', 'BOS', 'NA', 'NA', 'NOT YET SUBMITTED']);
    expect(readCsvRows(report)).toMatchObject([{ player: '', status: null }]);
  });

  it('is blank only as a whole cell', () => {
    const news = aNewsFile(['Trade', 'BOS', 'NA', 'None of the picks move', 'NA', PUBLISHED_AT]);
    expect(readCsvRows(news)).toMatchObject([
      { player: '', headline: 'None of the picks move', body: '' },
    ]);
  });

  it('makes an empty row when it is in every cell', () => {
    expect(readCsvRows(`${CSV_SAMPLES.results}NA,NA,NA,NA,NA,NA`)).toHaveLength(2);
  });

  it.each(['Na', 'Nan', 'Null'])('is not the name %s', (name) => {
    expect(readCsvRows(aRosterFile(['BOS', 102, name, name, '', '']))).toMatchObject([
      { first_name: name, last_name: name },
    ]);
  });
});

describe('a file of many parser chunks', () => {
  const bodies = times(3000, (index) => `He said, "no",\n${'a, "b" '.repeat(index % 90)}again.`);
  const news = aNewsFile(
    ...bodies.map((body, index) => ['Trade', 'BOS', '', `Item ${index}`, body, PUBLISHED_AT]),
  );

  it('keeps quoted cells whole across chunk boundaries', () => {
    expect(readCsvRows(news).map(({ body }) => body)).toEqual(bodies);
  });

  it('names the row of a quotation error in its last chunk', () => {
    expect(() => readText(`${news}Trade,BOS,,"Open`)).toThrow(
      'row 3002: a quotation mark is not closed',
    );
  });
});
