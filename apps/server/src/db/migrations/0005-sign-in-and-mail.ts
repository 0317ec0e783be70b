import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

const STATEMENTS = `
  create table codes (
    id text not null primary key, "userId" text not null references users (id), hash text not null,
    granted integer not null, tries integer not null, device text, "deviceTries" integer not null,
    "expiresAt" text not null
  );
  create index codes_by_user on codes ("userId");
  insert into codes
    select hash, "userId", hash, 0, tries, null, 0, "expiresAt" from sign_in_codes where hash is not null;
  drop table sign_in_codes;

  create table known_devices (
    "userId" text not null references users (id), device text not null, primary key ("userId", device)
  );

  drop table mail;
  create table mail (
    id text not null primary key, "orgId" text not null references organisations (id),
    priority integer not null, topic text not null, recipient text not null, attempts integer not null,
    "queuedAt" text not null, "dueAt" text not null
  );
  create index mail_in_order on mail (priority, recipient, "dueAt")
`;

interface EarlierMail {
  orgId: string;
  priority: number;
  topic: string;
  recipients: string;
  attempts: number;
  dueAt: string;
}

/** A person can hold several codes, and a queued mail has one recipient. */
export async function up(db: Kysely<unknown>): Promise<void> {
  const { rows: waiting } = await sql<EarlierMail>`select * from mail`.execute(db);
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  for (const { orgId, priority, topic, recipients, attempts, dueAt } of waiting) {
    for (const recipient of JSON.parse(recipients) as string[]) {
      const row = [randomUUID(), orgId, priority, topic, recipient, attempts, dueAt, dueAt];
      await sql`insert into mail values (${sql.join(row)})`.execute(db);
    }
  }
}
