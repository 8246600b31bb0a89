import {
  aBoxScore,
  aDepthChartFile,
  aNewsFile,
  anInjuryReport,
  aPlayByPlay,
  aResultsFile,
  aRosterFile,
  aSchedule,
  aScoreboard,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, aPlay, NYK } from '@test/fixtures/model';

export const POSTPONED = aGame({ status: 'Postponed' });
export const REPLAYED = { date: '2027-02-02', tipTime: '2027-02-03T01:00:00.000Z' };
export const BUZZER = '2027-01-13T02:47:10.000Z';

/** They end on the score of `aFinalGame`, by the same quarters. */
export const PLAYS = [
  aPlay({ seq: 10, period: 1, clock: '0:03', awayScore: 28, homeScore: 25 }),
  aPlay({ seq: 20, period: 2, clock: '0:05.2', awayScore: 55, homeScore: 55, teamId: NYK }),
  aPlay({ seq: 30, period: 3, clock: '0:17', awayScore: 77, homeScore: 75 }),
  aPlay({ seq: 40, period: 4, clock: '4:12', awayScore: 102, homeScore: 99 }),
];

export const JSON_SAMPLES = {
  schedule: aSchedule(aGame(), aGame({ id: 22600502, date: '2027-01-14', tipTime: null })),
  scoreboard: aScoreboard(aLiveGame(), aGame({ id: 22600503, status: 'Postponed' })),
  boxScore: aBoxScore(aFinalGame()),
  playByPlay: aPlayByPlay(PLAYS, { endedAt: BUZZER }),
};

export const CSV_SAMPLES = {
  results: aResultsFile(
    ['0022500061', '2025-10-22', 'NYK', 'BOS', 109, 132],
    ['0022500062', '2025-11-04', 'DEN', 'LAL', 103, 98],
  ),
  rosters: aRosterFile(
    ['BOS', 101, 'Marlon', 'Quill', '7', 'G', 11, 14, 9],
    ['BOS', 102, 'Eli', 'Marsh Jr.', '0', 'F-C'],
    ['NYK', 201, 'Teo', 'Đurković', '00', 'C'],
  ),
  depthCharts: aDepthChartFile(
    ['BOS', 'PG', 1, 'Marlon Quill'],
    ['BOS', 'PG', 2, 'Marsh Jr., Eli'],
    ['NYK', 'C', 1, 201],
  ),
  injuryReport: anInjuryReport(
    ['02/08/2026', 'Boston Celtics', 'Marsh Jr., Eli', 'Out', 'Left Ankle; Sprain'],
    ['02/08/2026', 'New York Knicks', 'Durkovic, Teo', 'Probable', 'Illness'],
    ['02/08/2026', 'Denver Nuggets', '', '', 'NOT YET SUBMITTED'],
  ),
  news: aNewsFile(
    [
      'Trade',
      'BOS',
      'Marlon Quill',
      'Quill arrives',
      'He is "ready", he says.',
      '2026-02-05T19:30Z',
    ],
    ['Lineup', 'NYK', '', 'Knicks go small', 'Two lines\nof text.', '2026-02-16T01:00:00Z'],
  ),
};

/** One small file of every kind, in an order in which they all import. */
export const SAMPLES = { ...JSON_SAMPLES, ...CSV_SAMPLES };
