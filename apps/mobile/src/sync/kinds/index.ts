import type { VehicleRef } from '@fleet-tyres/shared';
import { z } from 'zod';
import { defect } from './defect';
import { deletion } from './deletion';
import { event } from './event';
import { inspection } from './inspection';
import type { Kind } from './kind';
import { photo, photoWithdrawal } from './photo';
import { schedules } from './schedules';
import { addVehicle, editVehicle, removeVehicle } from './vehicles';

/** Everything that the outbox can send. The names are stored, so they never change. */
const KINDS = {
  defect,
  event,
  photo,
  photoWithdrawal,
  inspection,
  addVehicle,
  editVehicle,
  removeVehicle,
  schedules,
  deletion,
};
type KindName = keyof typeof KINDS;

/** What is to be sent. */
export type NewOutboxItem = {
  [Name in KindName]: { id: string; kind: Name; payload: z.infer<(typeof KINDS)[Name]['payload']> };
}[KindName];

const progressSchema = z.object({
  /** A counter, never a clock, says which came first. */
  order: z.number(),
  savedAt: z.number(),
  /** Both "retrying" and "refused" are shown as failed. Only "refused" waits for the user. */
  state: z.enum(['waiting', 'retrying', 'refused']),
  attempts: z.number(),
  lastError: z.string().nullable(),
  /** Our API's `error.code`, if the last error was a refusal. */
  errorCode: z.string().nullable(),
  nextTryAt: z.number().nullable(),
});
export type SendProgress = z.infer<typeof progressSchema>;

export type OutboxItem = NewOutboxItem & SendProgress;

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

// `Object.entries` forgets which payload goes with which name, and `NewOutboxItem` says it again.
export const outboxItemSchema = z.discriminatedUnion(
  'kind',
  itemSchemas as [ItemSchema, ...ItemSchema[]],
) as z.ZodType<OutboxItem>;

export const kindOf = (item: NewOutboxItem): Kind<NewOutboxItem['payload']> => KINDS[item.kind];

export const movedToVehicle = (item: OutboxItem, fromId: string, to: VehicleRef): OutboxItem =>
  ({
    ...item,
    payload: kindOf(item).replaceVehicle?.(item.payload, fromId, to) ?? item.payload,
  }) as OutboxItem;
