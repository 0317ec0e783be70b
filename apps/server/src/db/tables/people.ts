import type { DeletionRequest, Depot, Organisation, Role } from '@fleet-tyres/shared';
import type { Flag, Ids, Owned } from './columns';

interface UserRow extends Owned {
  name: string;
  /** Null once the person is erased, or the address has gone to another organisation. */
  email: string | null;
  phone: string | null;
  role: Role;
  depotIds: Ids;
  removed: Flag;
  erased: Flag;
  /** The id in the request that last brought them back, to know its repeat. */
  returnedAs: string | null;
}

export interface PeopleTables {
  organisations: Omit<Organisation, 'utcOffsetMinutes'> & { seq: number };
  users: UserRow;
  depots: Omit<Depot, 'active'> & { active: Flag };
  deletion_requests: Owned & Omit<DeletionRequest, 'userName'>;
}
