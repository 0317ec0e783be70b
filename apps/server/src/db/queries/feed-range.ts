import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { PageRange } from './keyset';

/** A page of a feed whose first pull leaves out old records. */
export interface FeedRange extends PageRange {
  /** Changes after this counter are always given. Up to it, the client has never held the record. */
  baseline: number;
  /** Up to the baseline, records closed before this time are left out. */
  closedSince: string;
  /** Only this vehicle's records. */
  vehicleId?: string;
}

export const ofVehicle = (
  column: string,
  { vehicleId }: Pick<FeedRange, 'vehicleId'>,
): RawBuilder<SqlBool> => (vehicleId ? sql`${sql.ref(column)} = ${vehicleId}` : sql`true`);
