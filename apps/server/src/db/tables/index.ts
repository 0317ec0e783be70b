/**
 * The rows, in types that SQLite and PostgreSQL both hand back unchanged. Times are UTC text, flags are
 * 0 or 1, and lists are JSON text. `seq` is the organisation's change counter when the row last changed.
 */
import type { DefectTables } from './defects';
import type { InspectionTables } from './inspections';
import type { MailTables } from './mail';
import type { PeopleTables } from './people';
import type { PhotoTables } from './photos';
import type { ScheduleTables } from './schedules';
import type { SignInTables } from './sign-in';
import type { VehicleTables } from './vehicles';

export { flag, fromJson } from './columns';
export type { Topic } from './mail';

export interface Tables
  extends
    DefectTables,
    InspectionTables,
    MailTables,
    PeopleTables,
    PhotoTables,
    ScheduleTables,
    SignInTables,
    VehicleTables {
  installation: { epoch: string };
}
