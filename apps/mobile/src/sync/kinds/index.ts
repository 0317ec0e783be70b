import { z } from 'zod';
import { defect, event } from './defects';
import { deletion } from './deletion';
import { inspection } from './inspection';
import type { Kind } from './kind';
import { photo } from './photo';
import { schedules } from './schedules';
import { addVehicle, editVehicle, removeVehicle } from './vehicles';

/** Everything that the outbox can send. The names are stored, so they never change. */
const KINDS = {
  defect,
  event,
  photo,
  inspection,
  addVehicle,
  editVehicle,
  removeVehicle,
  schedules,
  deletion,
};
type KindName = keyof typeof KINDS;

/** What is to be sent. */
export type Parcel = {
  [Name in KindName]: { id: string; kind: Name; payload: z.infer<(typeof KINDS)[Name]['payload']> };
}[KindName];

const progressSchema = z.object({
  /** A counter, never a clock, says which came first. */
  order: z.number(),
  savedAt: z.number(),
  /** "failed" is shown and retried, "refused" waits for the user, and "sent" waits for a pull. */
  state: z.enum(['waiting', 'failed', 'refused', 'sent']),
  attempts: z.number(),
  lastError: z.string().nullable(),
  /** Our API's `error.code`, if the last error was a refusal. */
  errorCode: z.string().nullable(),
  nextTryAt: z.number().nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export type OutboxItem = Parcel & Progress;

export const UNTRIED = {
  state: 'waiting',
  attempts: 0,
  lastError: null,
  errorCode: null,
  nextTryAt: null,
} as const;

const itemSchemas = Object.entries(KINDS).map(([name, { payload }]) =>
  z.object({ id: z.string(), kind: z.literal(name), payload, ...progressSchema.shape }),
);
type ItemSchema = (typeof itemSchemas)[number];

// `Object.entries` forgets which payload goes with which name, and `Parcel` says it again.
export const outboxItemSchema = z.discriminatedUnion(
  'kind',
  itemSchemas as [ItemSchema, ...ItemSchema[]],
) as z.ZodType<OutboxItem>;

export const kindOf = (item: Parcel): Kind<Parcel['payload']> => KINDS[item.kind];
