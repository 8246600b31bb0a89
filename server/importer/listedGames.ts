import compact from 'lodash/compact';
import { getNecessity, getSeriesGameIds, type Necessity } from '@league/series';
import type { Tables } from '@server/db/schema';
import { getLatestFileTime, type Evidence } from './evidence';
import type { GameDraft } from './gameDrafts';
import { deriveGameState, selectListingReport, type GameState } from './gameState';

export interface ListedGame extends GameState {
  ifNecessary: boolean;
}

type ScheduleSpan = Tables['scheduleSpans'];
type GameStates = Map<number, GameState | undefined>;

/** A schedule that listed the game would be part of its evidence, so a newer one has omitted it. */
function isOmittedBySchedule(date: string, evidence: Evidence, spans: ScheduleSpan[]): boolean {
  const lastListedAt = getLatestFileTime(evidence);
  return spans.some(
    ({ firstDate, lastDate, fileTime }) =>
      firstDate <= date && date <= lastDate && Date.parse(fileTime) > lastListedAt,
  );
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
  spans: ScheduleSpan[],
): Map<number, ListedGame> {
  const states: GameStates = new Map(
    drafts.map(({ id, evidence }) => [id, deriveGameState(evidence)]),
  );
  const listedGames = new Map<number, ListedGame>();
  for (const draft of drafts) {
    const state = states.get(draft.id);
    if (!state) continue;
    const hasStarted = state.period > 0 || state.boxScoreAt !== null;
    if (!hasStarted && isOmittedBySchedule(state.date, draft.evidence, spans)) continue;

    const necessity = hasStarted ? 'certain' : deriveNecessity(draft, states);
    if (necessity === 'unnecessary') continue;
    listedGames.set(draft.id, { ...state, ifNecessary: necessity === 'ifNecessary' });
  }
  return listedGames;
}
