/** The small records that each user has one of. */
import { meSchema, type Me } from '@fleet-tyres/shared';
import { z } from 'zod';
import type { KeyValueStore } from '../platform';
import { userKey } from './keys';
import { createStoredValue, readValue, type StoredValue, type UserStorage } from './stored-value';

const noticeFields = { id: z.string(), message: z.string() };
const noticeSchema = z.discriminatedUnion('kind', [
  z.object({ ...noticeFields, kind: z.literal('vehicleConflict'), vehicleId: z.string() }),
  z.object({ ...noticeFields, kind: z.literal('tooLate'), defectId: z.string() }),
  z.object({ ...noticeFields, kind: z.literal('unreadableRecord') }),
]);

export const USER_RECORD_SCHEMAS = {
  profile: z.object({
    me: meSchema,
    /** The server's time less the phone's, when they were last compared. */
    clockOffsetMs: z.number(),
    lastSyncAt: z.number().nullable(),
  }),
  preferences: z.object({ isLockOn: z.boolean(), seenDefects: z.record(z.string(), z.number()) }),
  recent: z.array(z.object({ id: z.string(), registration: z.string() })),
  notices: z.array(noticeSchema),
  /** Since when the phone has held each photo that the server has too. */
  'spare-photos': z.record(z.string(), z.number()),
};
type Values = { [Name in keyof typeof USER_RECORD_SCHEMAS]: z.infer<(typeof USER_RECORD_SCHEMAS)[Name]> };
export type Profile = Values['profile'];

export const clockOffset = (me: Me, phoneNow: number): number => Date.parse(me.serverTime) - phoneNow;

export function readUserRecord<Name extends keyof Values>(
  store: KeyValueStore,
  userId: string,
  name: Name,
): Promise<Values[Name] | undefined> {
  const schemas: { [Each in keyof Values]: z.ZodType<Values[Each]> } = USER_RECORD_SCHEMAS;
  return readValue(store, userKey(userId, name), { name, schema: schemas[name] });
}

const MAX_NOTICES = 500;

export interface UserRecords {
  profile: StoredValue<Profile>;
  preferences: StoredValue<Values['preferences']>;
  recent: StoredValue<Values['recent']>;
  notices: StoredValue<Values['notices']>;
  sparePhotos: StoredValue<Values['spare-photos']>;
  /** Adds a notice, or replaces the one with its id. */
  addNotice: (notice: Values['notices'][number]) => Promise<void>;
}

export async function openUserRecords(storage: UserStorage, profile: Profile): Promise<UserRecords> {
  const { store, userId } = storage;
  const open = async <Name extends keyof Values>(
    name: Name,
    initial: Values[Name],
  ): Promise<StoredValue<Values[Name]>> =>
    createStoredValue(storage, userKey(userId, name), (await readUserRecord(store, userId, name)) ?? initial);

  const [preferences, recent, notices, sparePhotos] = await Promise.all([
    open('preferences', { isLockOn: false, seenDefects: {} }),
    open('recent', []),
    open('notices', []),
    open('spare-photos', {}),
  ]);
  return {
    profile: createStoredValue(storage, userKey(userId, 'profile'), profile),
    preferences,
    recent,
    notices,
    sparePhotos,
    addNotice: (notice) =>
      notices.saveBestEffort((all) =>
        [...all.filter(({ id }) => id !== notice.id), notice].slice(-MAX_NOTICES),
      ),
  };
}
