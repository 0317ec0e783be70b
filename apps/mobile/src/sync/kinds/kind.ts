import {
  ApiError,
  type ApiClient,
  type Inspection,
  type Me,
  type PhotoFile,
  type Receipt,
  type Schedule,
  type Vehicle,
  type VehicleRef,
} from '@fleet-tyres/shared';
import type { z } from 'zod';
import type { LocalDefect } from '../contract';
import type { Caches } from '../store/caches';
import type { Personal } from '../store/personal';

/** Where an item stands in the queue. */
export interface Plan {
  /** Higher goes first. A severity's rank is the scale. */
  rank: number;
  /** It waits for every earlier item that provides one of these names. */
  needs: string[];
  provides: string[];
  /** The vehicles whose records it changes. */
  vehicleIds: string[];
  /** The photos that it names. */
  photoIds?: string[];
}

/** Above every severity, since reports wait for these. */
export const RANK_FIRST = 4;
export const RANK_LAST = -1;

export interface Sending {
  /** The item's own id. */
  id: string;
  api: ApiClient;
  caches: Caches;
  personal: Personal;
  readPhoto: (photoId: string) => Promise<PhotoFile | null>;
  onProgress: (fraction: number) => void;
}

/** One vehicle's records of one sort, with the earlier unsent items already laid over them. */
export interface Layer<Item> {
  find(id: string): Item | undefined;
  all(): Item[];
  put(item: Item): void;
}

export interface Scene {
  vehicleId: string;
  me: Me;
  savedAt: number;
  delivery: LocalDefect['delivery'];
  vehicles: Layer<Vehicle>;
  schedules: Layer<Schedule>;
  defects: Layer<LocalDefect>;
  inspections: Layer<Inspection>;
}

/** A preview takes the item to have arrived as it was saved. */
export const receiptOf = ({ me, savedAt }: Scene): Receipt => ({
  author: me.user,
  receivedAt: new Date(savedAt).toISOString(),
});

/** All that the outbox knows about one kind of item. */
export interface Kind<Payload> {
  payload: z.ZodType<Payload>;
  /** Its reply lacks some of its effects, so its preview stays until a pull has brought them. */
  awaitsPull?: true;
  plan(payload: Payload, me: Me): Plan;
  describe(payload: Payload): { title: string; detail: string; defectId: string | null };
  /** Resolves only once our server has confirmed this item. It must be safe to repeat. */
  send(payload: Payload, sending: Sending): Promise<void>;
  /** Shows its effect on one vehicle. The server's records may have that effect already. */
  preview?(payload: Payload, scene: Scene): void;
  /** The same item for another vehicle. */
  move?(payload: Payload, to: VehicleRef): Payload;
}

export const defineKind = <Payload>(kind: Kind<Payload>): Kind<Payload> => kind;

/** A well-formed reply about some other record confirms nothing. */
export function confirm(namesOurId: boolean): asserts namesOurId {
  if (!namesOurId) throw new ApiError({ kind: 'foreign', status: 200 });
}
