import type {
  ApiClient,
  Connect,
  Defect,
  DeletionRequest,
  Depot,
  Inspection,
  Organisation,
  Role,
  Schedule,
  Session,
  Severity,
  User,
  Vehicle,
  VehicleInput,
} from '@fleet-tyres/shared';
import type { Attempt, Fault, FaultFilter } from './faults';

type Member = User & { email: string };

/** One phone's connection, with faults of its own. */
export interface Link {
  connect: Connect;
  /** Returns a function that ends the fault. */
  inject(fault: Fault, filter?: FaultFilter): () => void;
  clearFaults(): void;
  /** Every attempt but the held request, in order, whether or not it arrived. */
  calls: readonly Attempt[];
}

interface Stored {
  vehicles: Vehicle[];
  defects: Defect[];
  inspections: Inspection[];
  schedules: Schedule[];
  users: User[];
  deletionRequests: DeletionRequest[];
  photoIds: string[];
  /** One for each alert e-mail that fell due. */
  alerts: {
    defectId: string;
    severity: Severity;
    recipients: string[];
    isChase?: true;
    liftedFrom?: string;
  }[];
}

/** Names a copy of every table, which the thread keeps. */
export type Snapshot = number;

type SampleVehicle = Pick<VehicleInput, 'registration'> &
  Partial<Omit<VehicleInput, 'positions'>> & { targetKpa?: number };

/** The real server, in memory. Its own faults and `calls` cover every link. */
export interface StandIn extends Link {
  link(): Link;

  addOrganisation(options?: {
    name?: string;
    timeZone?: string;
    managerEmail?: string;
    managerName?: string;
  }): { organisation: Organisation; depot: Depot; manager: Member };
  addUser(orgId: string, user: { role: Role; name?: string; email?: string; depotIds?: string[] }): Member;
  addDepot(orgId: string, name: string): Depot;
  addVehicle(orgId: string, vehicle: SampleVehicle): Vehicle;
  /** Every list, or only those named. */
  stored(orgId: string, lists?: (keyof Stored)[]): Stored;
  /** Of every defect, event, inspection, schedule and photo. */
  storedIds(orgId: string): Set<string>;

  codeFor(email: string): string;
  sessionFor(user: Pick<User, 'id'>): Session;
  /** A client that never needs to sign in, and that no fault touches. */
  clientFor(user: Pick<User, 'id'>): ApiClient;
  /** With no `userId`, these two act on everyone. */
  expireAccessTokens(userId?: string): void;
  revokeSessions(userId?: string): void;

  snapshot(): Snapshot;
  /** Starts a new epoch, as restoring a backup does. Sessions are left as they are. */
  restore(snapshot: Snapshot): void;
}
