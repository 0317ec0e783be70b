import {
  ApiError,
  type ApiClient,
  type ChangedRecords,
  type Me,
  type PhotoFile,
  type Receipt,
  type VehicleRef,
} from '@fleet-tyres/shared';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { ListName, ListRecords, ListsChanges, ServerChanges, ShownRecords } from '../lists';
import type { OutboxState } from '../local-defect';
import type { Caches } from '../state';
import type { UserRecords } from '../store/user-records';

/** When an item may be sent, and what it touches. */
export interface SendPlan {
  /** Higher goes first. A severity's rank is the scale. */
  rank: number;
  /** It waits for every earlier item that provides one of these names. */
  needs: string[];
  provides: string[];
  /** The vehicles whose records it changes. */
  vehicleIds: string[];
  /** It moves a record between its vehicles, so their unsent work must be previewed together. */
  linksVehicles?: boolean;
  /** The photos that it names, with what their own items in the outbox say of them. */
  photos?: { ids: string[]; registration: string; defectId: string | null };
}

/** Above every severity, since reports wait for these. */
export const RANK_FIRST = 4;
export const RANK_LAST = -1;

export interface SendContext {
  itemId: string;
  api: ApiClient;
  caches: Caches;
  userRecords: UserRecords;
  readPhoto: (photoId: string) => Promise<PhotoFile | null>;
  onProgress: (fraction: number) => void;
}

/** One list, with the earlier unsent items already laid over it. */
export interface PreviewList<Item> {
  find(id: string): Item | undefined;
  ofVehicle(vehicleId: string): Item[];
  put(item: Item): void;
}
export type PreviewLists = { [Name in ListName]: PreviewList<ShownRecords[Name]> };

export interface PreviewContext extends PreviewLists {
  /** The vehicles being previewed. An item may name others too. */
  vehicleIds: ReadonlySet<string>;
  me: Me;
  savedAt: number;
  delivery: OutboxState;
  /** The server has refused this item, or one that it waits for. */
  refusal: { itemId: string; reason: string } | null;
}

/** A preview takes the item to have arrived as it was saved. */
export const receiptOf = ({ me, savedAt }: PreviewContext): Receipt & { author: Me['user'] } => ({
  author: me.user,
  receivedAt: new Date(savedAt).toISOString(),
});

/** All that the outbox knows about one kind of item. */
export interface Kind<Payload> {
  payload: z.ZodType<Payload>;
  plan(payload: Payload, me: Me): SendPlan;
  describe(payload: Payload): { title: string; detail: string; defectId: string | null };
  /** Resolves, with what it changed, only once our server has confirmed this item. It must be safe to repeat. */
  send(payload: Payload, context: SendContext): Promise<ServerChanges>;
  /** Shows its effect. The server's records may have that effect already. */
  preview?(payload: Payload, context: PreviewContext): void;
  /** The same item, naming another vehicle wherever it named `fromId`. */
  replaceVehicle?(payload: Payload, fromId: string, to: VehicleRef): Payload;
}

export const defineKind = <Payload>(kind: Kind<Payload>): Kind<Payload> => kind;

/**
 * A request as it is stored. It was checked in full when it was queued, so reading it back checks only its
 * outline: a rule that a later release tightens must not make unsent work look damaged.
 */
export const storedRequest = <Input>(outline: Partial<Record<keyof Input, z.ZodType>>): z.ZodType<Input> =>
  z.looseObject({ id: z.string(), ...outline }) as z.ZodType as z.ZodType<Input>;

/** A well-formed reply about some other record confirms nothing. */
export function assertConfirmed(namesOurId: boolean): asserts namesOurId {
  if (!namesOurId) throw new ApiError({ kind: 'foreign', status: 200 });
}

/** A reply's own record, with the others that the write changed. */
export function changesInReply<Name extends ListName>(
  name: Name,
  { changedRecords, ...record }: ListRecords[Name] & { id: string; changedRecords?: ChangedRecords },
): ServerChanges {
  const others: ListsChanges = changedRecords ?? {};
  const { items = [], removed = [] } = others[name] ?? {};
  const all = [...items, record] as { id: string }[];
  return { ...changedRecords, [name]: { items: uniqBy(all, ({ id }) => id), removed } };
}
