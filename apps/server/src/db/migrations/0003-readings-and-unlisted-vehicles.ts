import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table readings add column "readAt" text`.execute(db);
  await sql`alter table readings add column rings text not null default '[]'`.execute(db);
  await sql`alter table vehicles add column unlisted integer not null default 0`.execute(db);
}
