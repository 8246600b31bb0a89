import { gameTypeOf } from './gameId';

/** A playoff id ends in round, series and game: 42300163 is round 1, series 6, game 3. */
const PLAYOFF_ID = /00([1-4])([0-7])[1-7]$/;

/** In each round, the East's series are numbered before the West's. */
const CONFERENCE_ROUNDS = [
  { name: 'First Round', seriesPerConference: 4 },
  { name: 'Semifinals', seriesPerConference: 2 },
  { name: 'Finals', seriesPerConference: 1 },
];

function formatPlayoffRound(gameId: number): string {
  const [, roundNumber, seriesIndex] = PLAYOFF_ID.exec(String(gameId)) ?? [];
  if (!roundNumber) return 'Playoffs';
  const round = CONFERENCE_ROUNDS[Number(roundNumber) - 1];
  if (!round) return 'Finals';
  return `${Number(seriesIndex) < round.seriesPerConference ? 'East' : 'West'} ${round.name}`;
}

function formatCupStage(cupStage: string): string {
  return cupStage.includes('Group') ? `Cup · ${cupStage}` : `Cup ${cupStage}`;
}

/** Cup games before the final have regular-season ids, so only `cupStage` identifies them. */
export function getGameLabel(gameId: number, cupStage?: string): string | undefined {
  switch (gameTypeOf(gameId)) {
    case 'Preseason':
      return 'Preseason';
    case 'AllStar':
      return 'All-Star';
    case 'PlayIn':
      return 'Play-In';
    case 'Playoffs':
      return formatPlayoffRound(gameId);
    case 'CupFinal':
      return 'Cup Final';
    default:
      return cupStage && formatCupStage(cupStage);
  }
}
