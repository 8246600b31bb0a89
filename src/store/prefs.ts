import { z } from 'zod';
import { TEAM_ALERT_TYPES } from '@/services/PushGateway';
import { CLUTCH_LIMITS } from '@league/clutch';
import { savedStore } from './savedStore';

export const START_LEADS = [0, 5, 15, 30] as const;

/** The premium options, as they act for a fan without premium. */
export const PREMIUM_DEFAULTS = {
  closeMargin: CLUTCH_LIMITS.margin,
  closeMinutes: CLUTCH_LIMITS.minutes,
  startLeadMinutes: 0,
} as const;

const on = z.boolean().default(true);
const timeOfDay = z.iso.time({ precision: -1 });

const teamAlertsSchema = z.object({
  isMuted: z.boolean(),
  /** A type that is absent follows `Prefs.alerts`. */
  overrides: z.partialRecord(z.enum(TEAM_ALERT_TYPES), z.boolean()),
});

const prefsSchema = z.object({
  alerts: z
    .object({ start: on, end: on, close: on, injury: on, milestone: on, target: on })
    .prefault({}),
  /** By team id. */
  teamAlerts: z.record(z.string(), teamAlertsSchema).default({}),
  mutedGameIds: z.array(z.int()).default([]),
  showScores: on,
  /** The two times are kept while quiet hours are off. */
  quietOn: z.boolean().default(false),
  quietStart: timeOfDay.default('22:00'),
  quietEnd: timeOfDay.default('07:00'),
  closeMargin: z.int().nonnegative().default(PREMIUM_DEFAULTS.closeMargin),
  closeMinutes: z.int().positive().default(PREMIUM_DEFAULTS.closeMinutes),
  startLeadMinutes: z.literal(START_LEADS).default(PREMIUM_DEFAULTS.startLeadMinutes),
  /** The app cannot read Android's exact-alarm permission, so it records the visit instead. */
  hasOpenedExactAlarmSettings: z.boolean().default(false),
  pushToken: z.string().optional(),
});

export type TeamAlerts = z.infer<typeof teamAlertsSchema>;
export type Prefs = z.infer<typeof prefsSchema>;

export const DEFAULT_PREFS: Prefs = prefsSchema.parse({});

export const usePrefs = savedStore<Prefs>({
  name: 'prefs',
  version: 1,
  schema: prefsSchema,
  initial: DEFAULT_PREFS,
});

export function savePrefs(change: Partial<Prefs>): void {
  void usePrefs.save(change);
}
