/** The server's lists that a phone holds. Their caches, pulls, pruning and views are all made from this table. */
import {
  FEEDS,
  closedAt,
  depotSchema,
  inspectionSchema,
  userSchema,
  type Depot,
  type FeedName,
  type FeedRecord,
  type Inspection,
  type ListChanges,
  type User,
} from '@fleet-tyres/shared';
import type { z } from 'zod';
import { localDefectOf, type LocalDefect } from './local-defect';

export type ListRecords = { [Name in FeedName]: FeedRecord<Name> } & {
  inspections: Inspection;
  depots: Depot;
  users: User;
};
export type ListName = keyof ListRecords;

/** Each list's records as the screens see them. */
export type ShownRecords = Omit<ListRecords, 'defects'> & { defects: LocalDefect };

export interface ListOptions<Item, Shown = Item> {
  schema: z.ZodType<Item>;
  /** How many records share a key. Long lists share, so that launch lists and reads few keys. */
  perKey: number;
  /** For a list that unsent work can change: the vehicle whose unsent work that is. */
  vehicleOf?: (item: Item) => string;
  /** For a list whose old records are dropped: the time or day from which a record ages. */
  closedAt?: (item: Item) => string | null;
  compare?: (a: Shown, b: Shown) => number;
  show: (item: Item) => Shown;
}

const show = <Item>(item: Item): Item => item;
const vehicleOf = ({ vehicleId }: { vehicleId: string }): string => vehicleId;
const compare = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name);

/**
 * In the order that they are read at launch. Defects and inspections have a key each, so that damage loses
 * only one: after a restore, the phone's copy may be the only one.
 */
// prettier-ignore
export const LISTS: { [Name in ListName]: ListOptions<ListRecords[Name], ShownRecords[Name]> } = {
  depots: { schema: depotSchema, perKey: 200, compare, show },
  users: { schema: userSchema, perKey: 50, compare, show },
  defects: { schema: FEEDS.defects.record, perKey: 1, vehicleOf, closedAt, show: localDefectOf },
  inspections: { schema: inspectionSchema, perKey: 1, vehicleOf, closedAt: ({ finishedAt }) => finishedAt, show },
  schedules: { schema: FEEDS.schedules.record, perKey: 250, vehicleOf, closedAt: ({ closedOn }) => closedOn, show },
  vehicles: { schema: FEEDS.vehicles.record, perKey: 50, vehicleOf: ({ id }) => id, show },
};

export const LIST_NAMES = Object.keys(LISTS) as ListName[];

/** One thing for each list. The caller asserts the result's type, which TypeScript cannot infer by key. */
export const mapLists = (make: (name: ListName) => unknown): Record<ListName, unknown> =>
  Object.fromEntries(LIST_NAMES.map((name) => [name, make(name)])) as Record<ListName, unknown>;

/** What one reply says of the lists. `asOf` is the server's change counter, where the reply gives it. */
export type ServerChanges = { asOf?: number } & ListsChanges;
export type ListsChanges = { [Name in ListName]?: ListChanges<ListRecords[Name]> };
