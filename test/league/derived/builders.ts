import { addDays, DAY, HOUR } from '@league/calendar';
import type { NamedPlayer, SourceGame } from '@league/derived/model';
import { GAME_ID, TIP } from '@test/fixtures/model';

/** A game `dayOffset` days after the default one, with a box score written three hours after its tip. */
export function buildSourceGame(dayOffset: number, fields: Partial<SourceGame> = {}): SourceGame {
  const tipTime = Date.parse(TIP) + dayOffset * DAY;
  const date = addDays('2027-01-12', dayOffset);
  return { id: GAME_ID + dayOffset, date, tipTime, fileTime: tipTime + 3 * HOUR, ...fields };
}

/** A player whose name is the single letter `lastName`. */
export function buildNamedPlayer(lastName: string): NamedPlayer {
  return { id: lastName.charCodeAt(0), firstName: '', lastName };
}
