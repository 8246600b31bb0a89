import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import { clockSeconds, isOvertime, REGULATION_PERIODS } from '@league/clock';
import { formatList } from '@league/formatList';
import { getOtherSide, getTeamSide } from '@league/game';
import type { Game, Play, Player, PlayerGameLine, Side } from '@league/model';
import { fullName } from '@league/names';
import { isGameWinner, type Recap } from '@league/recap';
import { clubOf, teamById } from '@league/teams';
import { formatCount } from './stats';

/** Two teams play there, so the city does not say which. */
const AMBIGUOUS_CITIES = ['LA', 'Los Angeles'];

const OVERTIME_NAMES = ['overtime', 'double overtime', 'triple overtime'];

/** A stat is mentioned from `minValue` up. */
const MENTIONED_STATS = [
  { stat: 'reb', noun: 'rebounds', minValue: 7 },
  { stat: 'ast', noun: 'assists', minValue: 6 },
  { stat: 'stl', noun: 'steals', minValue: 4 },
  { stat: 'blk', noun: 'blocks', minValue: 4 },
] as const;

function formatTeam(game: Game, side: Side): string {
  const team = teamById(game[`${side}TeamId`]);
  if (!team) return clubOf(game, side).name;
  return AMBIGUOUS_CITIES.includes(team.city) ? `the ${team.name}` : team.city;
}

function formatOvertime(period: number): string {
  if (!isOvertime(period)) return '';
  const overtimeCount = period - REGULATION_PERIODS;
  return ` in ${OVERTIME_NAMES[overtimeCount - 1] ?? `overtime ${overtimeCount}`}`;
}

function formatWinVerb({ comebackPoints, neverTrailed }: Recap): string {
  if (comebackPoints) return `came from ${comebackPoints} down to beat`;
  return neverTrailed ? 'never trailed and beat' : 'beat';
}

function formatResult(game: Game, recap: Recap): string {
  const loser = getOtherSide(recap.winner);
  const subject = upperFirst(formatTeam(game, recap.winner));
  const score = `${game[`${recap.winner}Score`]}–${game[`${loser}Score`]}`;
  const object = `${formatTeam(game, loser)} ${score}${formatOvertime(game.period)}`;
  return `${subject} ${formatWinVerb(recap)} ${object}.`;
}

function formatTimeLeft(clock: string): string {
  const seconds = clockSeconds(clock);
  if (seconds === 0) return 'at the buzzer';
  if (seconds >= 60) return `with ${clock} left`;
  return `with ${formatCount(seconds, 'second')} left`;
}

function formatShotKind({ shot, freeThrowMade }: Play): string {
  if (freeThrowMade) return ' on a free throw';
  return shot?.points === 3 ? ' on a three' : '';
}

function formatGoAhead(play: Play, team: string, scorer: Player | undefined): string {
  const how = `${formatShotKind(play)} ${formatTimeLeft(play.clock)}${formatOvertime(play.period)}`;
  if (!scorer) return `${upperFirst(team)} went ahead for good${how}.`;
  return `${fullName(scorer)} ${isGameWinner(play) ? 'won it' : `put ${team} ahead for good`}${how}.`;
}

function formatLineStats(line: PlayerGameLine): string {
  const mentioned = MENTIONED_STATS.filter(({ stat, minValue }) => line[stat] >= minValue);
  const phrases = [
    formatCount(line.pts, 'point'),
    ...mentioned.map(({ stat, noun }) => `${line[stat]} ${noun}`),
  ];
  return formatList(phrases);
}

/** The result, a late go-ahead score, the best line and, if there is room, the winner's best. */
export function formatRecap(game: Game, recap: Recap, players: readonly Player[]): string {
  const { winner, goAheadPlay, bestLine, bestWinningLine } = recap;
  const scorer = players.find(({ id }) => id === goAheadPlay?.playerId);

  function formatLine(line: PlayerGameLine): string | undefined {
    const player = players.find(({ id }) => id === line.playerId);
    const side = getTeamSide(game, line.teamId);
    if (!player || !side) return undefined;
    if (player === scorer) return `He finished with ${formatLineStats(line)}.`;
    return `${fullName(player)} had ${formatLineStats(line)} for ${formatTeam(game, side)}.`;
  }

  const lines = uniq(compact(goAheadPlay ? [bestLine] : [bestWinningLine, bestLine]));
  return compact([
    formatResult(game, recap),
    goAheadPlay && formatGoAhead(goAheadPlay, formatTeam(game, winner), scorer),
    ...lines.map(formatLine),
  ]).join(' ');
}
