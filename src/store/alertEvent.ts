import { z } from 'zod';

const gameFields = {
  gameId: z.int(),
  awayName: z.string(),
  homeName: z.string(),
};

const scoreFields = {
  ...gameFields,
  awayScore: z.int(),
  homeScore: z.int(),
  period: z.int(),
};

/** A playoff series' score as of the event. It counts every earlier game of the series. */
const seriesTeams = z.array(z.object({ name: z.string(), wins: z.int() })).optional();

/** The states in which a game is not over. */
const unfinishedStatusSchema = z.enum([
  'Scheduled',
  'Live',
  'Postponed',
  'Cancelled',
  'Suspended',
  'Removed',
]);

/** What an alert reports. `formatAlert` words it with the prefs that apply when it is shown. */
export const alertEventSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('start'),
    ...gameFields,
    tipAt: z.number(),
    state: z.enum(['scheduled', 'presumedLive', 'live']),
    seriesTeams,
  }),
  z.object({ kind: z.literal('tipMoved'), ...gameFields, tipAt: z.number() }),
  z.object({
    kind: z.literal('reminder'),
    ...gameFields,
    /** The league date on which the game was to be played. */
    date: z.iso.date(),
    expectedEndAt: z.number(),
    /** Set after delivery, if the game turned out not to be over. */
    actualStatus: unfinishedStatusSchema.optional(),
  }),
  z.object({ kind: z.literal('result'), ...scoreFields, isCorrection: z.boolean(), seriesTeams }),
  z.object({ kind: z.literal('resultWithdrawn'), ...gameFields, status: unfinishedStatusSchema }),
  z.object({ kind: z.literal('close'), ...scoreFields, clock: z.string() }),
  z.object({
    kind: z.literal('injury'),
    headline: z.string(),
    ailment: z.string(),
    link: z.templateLiteral(['/update/', z.string()]),
  }),
  z.object({
    kind: z.literal('milestone'),
    ...gameFields,
    playerName: z.string(),
    label: z.string(),
  }),
  z.object({
    kind: z.literal('target'),
    ...gameFields,
    playerName: z.string(),
    stat: z.string(),
    target: z.number(),
    value: z.int(),
  }),
  // The test alert, and the alerts of ledger version 1, which stored only their text.
  z.object({
    kind: z.literal('text'),
    title: z.string(),
    body: z.string(),
    link: z.union([
      z.templateLiteral(['/game/', z.int()]),
      z.templateLiteral(['/update/', z.string()]),
      z.literal('/alerts'),
    ]),
    bodyWithoutScore: z.string().optional(),
  }),
]);

export type UnfinishedStatus = z.infer<typeof unfinishedStatusSchema>;
export type AlertEvent = z.infer<typeof alertEventSchema>;
export type EventOfKind<Kind extends AlertEvent['kind']> = Extract<AlertEvent, { kind: Kind }>;
export type GameFields = z.infer<z.ZodObject<typeof gameFields>>;
export type ScoreFields = z.infer<z.ZodObject<typeof scoreFields>>;
