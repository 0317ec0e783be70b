/** The sync engine as the screens see it. Reads are from memory, and no write waits for the network. */
import type {
  ApiClient,
  DefectInput,
  EventInput,
  InspectionInput,
  Me,
  ScheduleInput,
  Vehicle,
  VehicleInput,
} from '@fleet-tyres/shared';
import type { Draft } from './drafts';
import type { ListName, ShownRecords } from './lists';
import type { OutboxState } from './local-defect';

export type { LocalDefect, OutboxState } from './local-defect';

/** A value for `useSyncExternalStore`. `get` gives the same object until it changes. Neither uses `this`. */
export interface Live<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
}

/** The server's records with this phone's unsent work laid over them. Unchanged records keep their identity. */
export interface Records<Item> extends Live<readonly Item[]> {
  find: (id: string) => Item | undefined;
  /** False until they have been read from storage. Listeners hear when that changes. */
  isLoaded: () => boolean;
}

/** `inspections` are this user's own recent and unsent ones. `depots` and `users` are in order of name. */
export type RecordLists = { [Name in ListName]: Records<ShownRecords[Name]> };

export interface OutboxEntry {
  id: string;
  /** What it is, in plain words: "Defect on AB12CDE", and under it "Bulge · Critical · A1-LO · 7K3-M9Q". */
  title: string;
  detail: string;
  state: OutboxState;
  /** Times here are on the scale of `Workspace.now`. */
  savedAt: number;
  attempts: number;
  nextTryAt: number | null;
  /** The last error, or what it is held behind, in plain words. */
  reason: string | null;
  /** From 0 to 1 while a photo is being sent. */
  progress: number | null;
  /** The defect to open from this entry. */
  defectId: string | null;
  /** Set for a photo's upload. */
  photoId: string | null;
  /** The server refused it for good, or its photo is gone, so the user may discard it. */
  canDiscard: boolean;
  /** How many notes, actions and photos would be discarded with it. */
  alsoDiscards: number;
}

export type Notice = { id: string; message: string } & (
  | { kind: 'vehicleConflict'; vehicleId: string }
  /** Stays until `saveVehicle` changes the registration, or `switchToExistingVehicle` is called. */
  | { kind: 'registrationClash'; vehicleId: string; existingVehicleId: string | null }
  | { kind: 'tooLate'; defectId: string }
  | { kind: 'unreadableRecord' }
);

interface SendingStatus {
  /** This user's unconfirmed items: the badge. */
  unsent: number;
  failed: number;
  /** The last request got no answer from our server, or the phone has since lost its connection. */
  isOffline: boolean;
  /** The session has ended. Capture goes on, and sending waits for sign-in. */
  isPaused: boolean;
  /** Null until the first pull has finished. */
  lastSyncAt: number | null;
  /** How many records the first pull has brought so far. Null once it has finished. */
  firstPull: { loaded: number } | null;
}

/** Unsent work that another user left on this phone. */
export interface StrandedWork {
  userId: string;
  unsent: number;
  /** Defects that the signed-in user may send as their own: 0 unless they manage the same organisation. */
  adoptableDefects: number;
  /** Notes, rises in severity and photos that `adoptDefects` sends too. */
  adoptableExtras: number;
  /** Notes, actions and photos that `clearStranded` deletes. Never a report, an inspection or a rise in severity. */
  clearable: number;
}

/** With no `revision`, the user is taken to have seen the server's copy as the phone now has it. */
interface ActionRequest extends Partial<Omit<EventInput, 'at'>> {
  /** The draft's id, or a new one. A repeat of an id does nothing. */
  id: string;
  defectId: string;
  /** Resolving an open defect queues an acknowledge first, in the same write. */
  action: EventInput['action'];
}

/**
 * One signed-in user's data. Each write resolves once it is stored, and rejects if it is not. A capture
 * takes the place of the draft with its id, and repeating a capture's id does nothing.
 */
export interface Workspace extends RecordLists {
  me: Live<Me>;
  /** The ids of the vehicles marked "Do not drive". Unsent work can add one, and only the server lifts one. */
  groundedVehicles: Live<ReadonlySet<string>>;
  drafts: Records<Draft>;
  /** Vehicles that this user last reported on or inspected, latest first. */
  recentVehicles: Live<readonly Pick<Vehicle, 'id' | 'registration'>[]>;
  outbox: Live<readonly OutboxEntry[]>;
  notices: Live<readonly Notice[]>;
  status: Live<SendingStatus>;
  stranded: Live<readonly StrandedWork[]>;
  /** Small per-user settings. */
  preferences: Live<Preferences>;

  /** For reads that need the server: reports, older history. It renews its own token. */
  api: ApiClient;
  /** For images, which bypass `api`. */
  accessToken: () => string | null;
  /** Brings a defect that no pull carries into `defects`, until the next launch. Rejects with `ApiError`. */
  fetchDefect: (id: string) => Promise<void>;

  /** The phone's time, corrected by the offset last seen from the server. */
  now: () => number;
  newId: () => string;

  /** Shows in `drafts` at once. Saves that come faster than storage are merged. Ignored once sent or discarded. */
  saveDraft: (draft: Draft) => Promise<void>;
  discardDraft: (id: string) => Promise<void>;
  /** Moves a prepared JPEG to safe storage. It is sent once a capture names the id that this returns. */
  keepPhoto: (temporaryUri: string) => Promise<string>;
  /** Null when the phone does not hold the photo, so that it must come from the server. */
  localPhotoUri: (photoId: string) => Promise<string | null>;

  reportDefect: (input: Omit<DefectInput, 'raisedAt'>) => Promise<void>;
  actOnDefect: (request: ActionRequest) => Promise<void>;
  finishInspection: (input: Omit<InspectionInput, 'finishedAt'>) => Promise<void>;
  /** Adds or edits. Rejects with the `registration_used` refusal if a vehicle on this phone has it. */
  saveVehicle: (input: Omit<VehicleInput, 'updatedAt'>) => Promise<void>;
  removeVehicle: (id: string) => Promise<void>;
  addSchedules: (items: ScheduleInput[]) => Promise<void>;
  requestDeletion: () => Promise<void>;
  setPreferences: (changes: Partial<Preferences>) => Promise<void>;

  /** Sends what is waiting and pulls. For launch, foreground, a network change and "Send now". Never rejects. */
  syncNow: () => Promise<void>;
  /** Pulls without waiting for uploads. For pull-to-refresh. Never rejects. */
  refresh: () => Promise<void>;
  /** A hint from the phone. It never stops a try. */
  setConnected: (isConnected: boolean) => void;
  retry: (outboxId: string) => Promise<void>;
  discard: (outboxId: string) => Promise<void>;
  dismissNotice: (id: string) => Promise<void>;
  /** Moves the records held behind a refused new vehicle to the one that has its registration. */
  switchToExistingVehicle: (refusedVehicleId: string, existingVehicleId: string) => Promise<void>;
  adoptDefects: (fromUserId: string) => Promise<void>;
  clearStranded: (fromUserId: string) => Promise<void>;
}

export interface Preferences {
  isLockOn: boolean;
  /** For each unresolved defect that this user has opened, the revision that they saw. */
  seenDefects: Record<string, number>;
}

export type SessionState =
  | { kind: 'starting' }
  /** Storage could not be read. `start` tries again. */
  | { kind: 'unreadable' }
  | { kind: 'signedOut'; lastEmail: string; isAwaitingCode: boolean; unsentOnPhone: number }
  | { kind: 'signedIn'; workspace: Workspace };

export interface Sessions {
  state: Live<SessionState>;
  /** Opens the last user's workspace from storage, with no network. Never rejects. */
  start: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  /** Rejects with `ApiError`. While signed in, the same user resumes and another takes over the phone. */
  signIn: (email: string, code: string) => Promise<'signedIn' | 'noAccess'>;
  /** Keeps unsent work, and needs no network. */
  signOut: () => Promise<void>;
  /**
   * Tries each unsent item once, through the open workspace, or else with no screen as the signed-in user.
   * `start` and `stop` end such a run. Resolves after its last write, with how many items a later run could
   * send. Never rejects.
   */
  sendOutboxOnce: () => Promise<{ waiting: number }>;
  /** Ends timers and requests, and leaves the user signed in. */
  stop: () => void;
}
