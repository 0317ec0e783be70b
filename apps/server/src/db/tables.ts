/**
 * The rows, in types that SQLite and PostgreSQL both hand back unchanged. Times are UTC text, flags are
 * 0 or 1, and lists are JSON text. `seq` is the organisation's change counter when the row last changed.
 */
import type {
  Defect,
  DefectEvent,
  DeletionRequest,
  Depot,
  EmailSchedule,
  Frequency,
  Inspection,
  Organisation,
  Reading,
  Role,
  Schedule,
  Treads,
  Vehicle,
} from '@fleet-tyres/shared';

export type Flag = 0 | 1;
/** JSON text, with the type of what it holds. */
type Json<Value> = string & { readonly holds?: Value };

type Ids = Json<string[]>;

interface Owned {
  id: string;
  orgId: string;
}

interface UserRow extends Owned {
  name: string;
  /** Null once the person is erased, or the address has gone to another organisation. */
  email: string | null;
  role: Role;
  depotIds: Ids;
  removed: Flag;
}

interface TokenRow {
  hash: string;
  kind: 'access' | 'refresh';
  userId: string;
  sessionId: string;
  /** How many refreshes lie between the sign-in and this token. */
  generation: number;
  expiresAt: string;
}

interface VehicleRow extends Omit<Vehicle, 'positions' | 'archived' | 'tyres' | 'lastInspection'> {
  /** Null while the vehicle does not hold its registration, because it was deleted. */
  registrationKey: string | null;
  positions: Json<Vehicle['positions']>;
  tyres: Json<Vehicle['tyres']>;
  lastInspectionId: string | null;
  /** The `updatedAt` that the phone sent, believable or not. */
  claimedAt: string;
  /** A digest of the edit that was applied last, to know its repeat. */
  lastEdit: string | null;
  addedOn: string;
  archivedOn: string | null;
  /** Earlier spells in the archive. */
  absences: Json<{ from: string; to: string }[]>;
  deleted: Flag;
  seq: number;
}

interface ScheduleRow extends Owned, Omit<Schedule, 'registration'> {
  closedAt: string | null;
  seq: number;
}

interface ReadingRow extends Owned, Omit<Reading, 'treadMm' | 'tags' | 'photoIds' | 'removed' | 'reasons'> {
  ordinal: number;
  treadMm: Json<Treads> | null;
  tags: Json<Reading['tags']>;
  photoIds: Ids;
  removed: Flag;
  reasons: Json<string[]>;
}

type DerivedForDefect = 'reference' | 'registration' | 'pendingPhotoIds' | 'events';

interface DefectRow extends Omit<Defect, DerivedForDefect | 'automatic' | 'photoIds' | 'severity'> {
  automatic: Flag;
  photoIds: Ids;
  /** The severity as a place in the queue: 0 is critical. */
  priority: number;
  /** When the server received the closing event. */
  closedAt: string | null;
  seq: number;
}

interface EventRow extends Owned, Omit<DefectEvent, 'userName' | 'photoIds' | 'applied'> {
  defectId: string;
  ordinal: number;
  photoIds: Ids;
  applied: Flag;
}

interface EmailScheduleRow extends Owned {
  name: string;
  frequency: Frequency;
  recipients: Json<string[]>;
  lastRunOn: string | null;
  lastResult: Json<EmailSchedule['lastResult']> | null;
}

/** What a mail is about. Its text is written when it is sent, so the queue holds no code and no name. */
export type Topic =
  | { kind: 'code'; userId: string }
  | { kind: 'alert'; defectId: string }
  | { kind: 'report'; emailScheduleId: string; ym: string };

interface MailRow {
  id: string;
  orgId: string;
  /** Sign-in codes are 0, and go first. */
  priority: number;
  topic: Json<Topic>;
  recipients: Json<string[]>;
  attempts: number;
  dueAt: string;
}

export interface Tables {
  installation: { epoch: string };
  organisations: Omit<Organisation, 'utcOffsetMinutes'> & { seq: number };
  users: UserRow;
  depots: Omit<Depot, 'active'> & { active: Flag };
  deletion_requests: Owned & Omit<DeletionRequest, 'userName'>;
  tokens: TokenRow;
  /** `hash` is null from the request until the mail is written. */
  sign_in_codes: { userId: string; hash: string | null; tries: number; expiresAt: string };
  sign_in_attempts: { counter: string; at: string };
  vehicles: VehicleRow;
  schedules: ScheduleRow;
  inspections: Owned & Omit<Inspection, 'registration' | 'inspectorName' | 'status' | 'readings'>;
  readings: ReadingRow;
  defects: DefectRow;
  defect_events: EventRow;
  photos: Owned & { remoteKey: string };
  awaited_photos: { defectId: string; photoId: string };
  email_schedules: EmailScheduleRow;
  mail: MailRow;
}

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export const fromJson = <Value>(text: Json<Value>): Value => JSON.parse(text) as Value;
