import { gameTypeOf, parsePlayoffId } from './gameId';

/** In each round, the East's series are numbered before the West's. */
const CONFERENCE_ROUNDS = [
  { name: 'First Round', seriesPerConference: 4 },
  { name: 'Semifinals', seriesPerConference: 2 },
  { name: 'Finals', seriesPerConference: 1 },
];

function formatPlayoffRound(gameId: number): string {
  const playoffId = parsePlayoffId(gameId);
  if (!playoffId) return 'Playoffs';
  const round = CONFERENCE_ROUNDS[playoffId.roundNumber - 1];
  if (!round) return 'Finals';
  return `${playoffId.seriesIndex < round.seriesPerConference ? 'East' : 'West'} ${round.name}`;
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
