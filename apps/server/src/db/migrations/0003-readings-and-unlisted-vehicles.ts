import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table readings add column "readAt" text`.execute(db);
  await sql`alter table readings add column rings text not null default '[]'`.execute(db);
  await sql`alter table vehicles add column unlisted integer not null default 0`.execute(db);
  await sql`alter table vehicles drop column "lastEdit"`.execute(db);
  // It has all that the list is counted and paged by, so that neither reads the vehicles' long rows.
  await sql`create index vehicles_listed on vehicles
    ("orgId", deleted, "archivedOn", "registrationKey", id, "depotId", registration, "fleetNumber")`.execute(
    db,
  );
}
