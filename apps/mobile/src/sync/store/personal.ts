/** The small records that each user has one of. */
import { meSchema, type Me } from '@fleet-tyres/shared';
import { z } from 'zod';
import type { Preferences } from '../contract';
import { userKey } from './keys';
import { createSlot, readSlot, type Disk, type Slot } from './slot';

export const profileSchema = z.object({
  me: meSchema,
  /** The server's time less the phone's, when they were last compared. */
  clockOffsetMs: z.number(),
  lastSyncAt: z.number().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const clockOffset = (me: Me, phoneNow: number): number => Date.parse(me.serverTime) - phoneNow;

const preferencesSchema = z.object({ isLockOn: z.boolean(), seenDefects: z.record(z.string(), z.number()) });

const recentSchema = z.array(z.object({ id: z.string(), registration: z.string() }));

const noticeFields = { id: z.string(), message: z.string() };
const noticeSchema = z.discriminatedUnion('kind', [
  z.object({ ...noticeFields, kind: z.literal('vehicleConflict'), vehicleId: z.string() }),
  z.object({ ...noticeFields, kind: z.literal('tooLate'), defectId: z.string() }),
  z.object({ ...noticeFields, kind: z.literal('unreadableRecord') }),
]);
type StoredNotice = z.infer<typeof noticeSchema>;

const MAX_NOTICES = 500;

export interface Personal {
  profile: Slot<Profile>;
  preferences: Slot<Preferences>;
  recent: Slot<z.infer<typeof recentSchema>>;
  notices: Slot<StoredNotice[]>;
  /** Adds a notice, or replaces the one with its id. */
  tell: (notice: StoredNotice) => Promise<void>;
}

export async function openPersonal(disk: Disk, profile: Profile): Promise<Personal> {
  async function open<Value>(
    area: 'preferences' | 'recent' | 'notices',
    schema: z.ZodType<Value>,
    initial: Value,
  ): Promise<Slot<Value>> {
    const key = userKey(disk.userId, area);
    return createSlot(disk, key, (await readSlot(disk.store, key, schema)) ?? initial);
  }
  const [preferences, recent, notices] = await Promise.all([
    open('preferences', preferencesSchema, { isLockOn: false, seenDefects: {} }),
    open('recent', recentSchema, []),
    open('notices', z.array(noticeSchema), []),
  ]);
  return {
    profile: createSlot(disk, userKey(disk.userId, 'profile'), profile),
    preferences,
    recent,
    notices,
    tell: (notice) =>
      notices.note((all) => [...all.filter(({ id }) => id !== notice.id), notice].slice(-MAX_NOTICES)),
  };
}
