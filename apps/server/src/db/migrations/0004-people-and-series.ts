import { sql, type Kysely } from 'kysely';
import { resettleSchedules } from '../resettle-schedules';

const STATEMENTS = `
  alter table users add column phone text;
  alter table users add column "returnedAs" text;
  alter table users add column erased integer not null default 0;
  update users set erased = 1 where id in (select "userId" from deletion_requests where status = 'done');

  alter table schedules add column "seriesStart" text;
  alter table schedules add column "missedUntil" text;
  alter table schedules add column "madeOn" text;
  drop index schedules_by_vehicle;
  create index schedules_by_vehicle on schedules ("vehicleId", "closedOn");

  alter table email_schedules add column results text not null default '[]'
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  await resettleSchedules(db);
}
