import compact from 'lodash/compact';
import { getNecessity, getSeriesGameIds, getSeriesWins, type Necessity } from '@league/series';
import type { GamesTable, ScheduleSpansTable } from '@server/db/schema';
import { getLatestFileTime } from './evidence';
import type { GameDraft } from './gameDrafts';
import { deriveGameInfo, type GameInfoColumns } from './gameInfo';
import { deriveGameState, selectListingReport, type GameState } from './gameState';

export type ListedGame = GameState &
  GameInfoColumns &
  Pick<GamesTable, 'ifNecessary' | 'seriesWins'>;

type GameStates = Map<number, GameState | undefined>;

/** A schedule that listed the game would be part of its evidence, so a newer one has omitted it. */
function isOmittedBy(span: ScheduleSpansTable, { id, evidence }: GameDraft, date: string): boolean {
  const coversGame =
    span.firstDate <= date && date <= span.lastDate && !span.exemptGameIds.includes(id);
  return coversGame && Date.parse(span.fileTime) > getLatestFileTime(evidence);
}

function deriveNecessity({ id, evidence }: GameDraft, states: GameStates): Necessity {
  const report = selectListingReport(evidence.reports);
  if (report?.withdrawal === 'Unnecessary') return 'unnecessary';
  const seriesIds = getSeriesGameIds(id);
  if (seriesIds.length === 0) return 'certain';

  const necessity = getNecessity(id, compact(seriesIds.map((seriesId) => states.get(seriesId))));
  // If earlier games were never imported, the series score is incomplete and the file's flag counts.
  const lacksEarlierGame = seriesIds.some((seriesId) => seriesId < id && !states.get(seriesId));
  const isConfirmedByFile = lacksEarlierGame && report?.ifNecessary === false;
  return necessity === 'ifNecessary' && isConfirmedByFile ? 'certain' : necessity;
}

/** Returns the state of each game that fans should see, by id. A started game is always listed. */
export function deriveListedGames(
  drafts: GameDraft[],
  spans: ScheduleSpansTable[],
): Map<number, ListedGame> {
  const states: GameStates = new Map(
    drafts.map(({ id, evidence }) => [id, deriveGameState(evidence)]),
  );
  const listedGames = new Map<number, Omit<ListedGame, 'seriesWins'>>();
  for (const draft of drafts) {
    const state = states.get(draft.id);
    if (!state) continue;
    const hasStarted = state.period > 0 || state.boxScoreAt !== null;
    if (!hasStarted && spans.some((span) => isOmittedBy(span, draft, state.date))) continue;

    const necessity = hasStarted ? 'certain' : deriveNecessity(draft, states);
    if (necessity === 'unnecessary') continue;
    const ifNecessary = necessity === 'ifNecessary';
    listedGames.set(draft.id, { ...state, ...deriveGameInfo(draft, state), ifNecessary });
  }
  return new Map(
    [...listedGames].map(([id, game]) => [
      id,
      { ...game, seriesWins: getSeriesWins(id, listedGames) ?? null },
    ]),
  );
}
