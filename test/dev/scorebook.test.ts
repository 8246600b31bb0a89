import { gameTimeOf } from '@dev/league/feed';
import { readRecordedGames } from '@dev/league/recordings';
import { boxAfter } from '@dev/league/scorebook';
import { simulateSeason } from '@dev/league/simulator/season';
import { clockSeconds } from '@league/clock';
import { TIP } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';

describe('the box score so far', () => {
  const [{ box }] = simulateSeason(1, Date.parse(TIP));
  const [shooter] = box.awayTeam.players;
  const [starter, , , , , substitute] = box.homeTeam.players;
  const by = ({ personId }, actionType, more) => ({
    period: 1,
    clock: 'PT10M30.00S',
    personId,
    actionType,
    ...more,
  });

  it('shows nothing of the final one before the tip', () => {
    const pregame = boxAfter(box, []);
    expect(pregame).toMatchObject({ gameStatus: 1, period: 0, homeTeam: { score: 0 } });
    expect(pregame.homeTeam.players[0]).toMatchObject({
      played: '0',
      statistics: { points: 0, minutes: 'PT00M00.00S' },
    });
  });

  it('charges a free throw to the player who was on at the foul, not to his substitute', () => {
    const { players } = boxAfter(box, [
      by(starter, 'foul', { subType: 'personal' }),
      by(starter, 'substitution', { subType: 'out' }),
      by(substitute, 'substitution', { subType: 'in' }),
      by(shooter, 'freethrow', { shotResult: 'Made' }),
    ]).homeTeam;
    expect(players[0].statistics).toMatchObject({ plusMinusPoints: -1, minutes: 'PT01M30.00S' });
    expect(players[5]).toMatchObject({ played: '1', statistics: { plusMinusPoints: 0 } });
  });
});

describeRecorded('a box score rebuilt from recorded actions', () => {
  const seconds = (clock) => clockSeconds(gameTimeOf({ clock }).clock);

  it('equals the recorded one in all 44 games, with minutes as near as the play clocks allow', async () => {
    const games = await readRecordedGames(recordedPath('games'));
    expect(games).toHaveLength(44);

    for (const { box, actions } of games) {
      const { awayTeam, homeTeam, gameStatus, period } = boxAfter(box, actions);
      expect(box).toMatchObject({ gameStatus, period });
      for (const [side, { players, ...team }] of Object.entries({ awayTeam, homeTeam })) {
        expect(box[side]).toMatchObject(team);
        players.forEach(({ played, statistics: { minutes, ...statistics } }, index) => {
          const recorded = box[side].players[index];
          expect(recorded).toMatchObject({ played, statistics });
          expect(Math.abs(seconds(minutes) - seconds(recorded.statistics.minutes))).toBeLessThan(3);
        });
      }
    }
  });
});
