import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

const id = 'id text not null primary key';
const orgId = '"orgId" text not null references organisations (id)';
const vehicleId = '"vehicleId" text not null references vehicles (id)';
const seq = 'seq bigint not null';
const coordinates = 'lat double precision, lng double precision';

// SQL that both databases read alike. A column that may name a record yet to arrive has no foreign key.
const STATEMENTS = `
  create table installation (epoch text not null);

  create table organisations (
    ${id}, name text not null, "timeZone" text not null, "pressureUnit" text not null,
    "minTreadMm" double precision not null, "advisoryTreadMm" double precision not null, ${seq}
  );

  create table users (
    ${id}, ${orgId}, name text not null, email text unique, role text not null, "depotIds" text not null,
    removed integer not null
  );
  create index users_by_organisation on users ("orgId", role);

  create table depots (${id}, ${orgId}, name text not null, active integer not null);
  create index depots_by_organisation on depots ("orgId");

  create table deletion_requests (
    ${id}, ${orgId}, "userId" text not null unique references users (id),
    "requestedAt" text not null, status text not null
  );

  create table tokens (
    hash text not null primary key, kind text not null, "userId" text not null references users (id),
    "sessionId" text not null, generation integer not null, "expiresAt" text not null
  );
  create index tokens_by_session on tokens ("sessionId");

  create table sign_in_codes (
    "userId" text not null primary key references users (id), hash text, tries integer not null,
    "expiresAt" text not null
  );

  create table sign_in_attempts (counter text not null, at text not null);
  create index sign_in_attempts_by_counter on sign_in_attempts (counter, at);

  create table vehicles (
    ${id}, ${orgId}, "depotId" text not null references depots (id),
    registration text not null, "registrationKey" text, "fleetNumber" text, type text not null,
    "layoutCode" text not null, positions text not null, tyres text not null,
    "lastInspectionId" text, "odometerKm" integer, "odometerAt" text,
    "updatedAt" text not null, "claimedAt" text not null, "lastEdit" text,
    "addedOn" text not null, "archivedOn" text, absences text not null, deleted integer not null, ${seq},
    unique ("orgId", "registrationKey")
  );
  create index vehicles_feed on vehicles ("orgId", seq, id);

  create table schedules (
    ${id}, ${orgId}, ${vehicleId}, "dueDate" text not null, "assigneeId" text not null references users (id),
    "repeatDays" integer, status text not null, "inspectionId" text, "cancelReason" text,
    "closedOn" text, "closedAt" text, ${seq}
  );
  create index schedules_feed on schedules ("orgId", seq, id);
  create index schedules_by_date on schedules ("orgId", "dueDate", id);
  create index schedules_by_status on schedules ("orgId", status, "dueDate", id);
  create index schedules_by_closing on schedules ("orgId", "closedOn", "dueDate");
  create index schedules_by_vehicle on schedules ("vehicleId");

  create table inspections (
    ${id}, ${orgId}, ${vehicleId}, "scheduleId" text, "inspectorId" text not null references users (id),
    "startedAt" text not null, "finishedAt" text not null, "originalStartedAt" text, "originalFinishedAt" text,
    "odometerKm" integer, ${coordinates}, "accuracyM" double precision, "worstStatus" text
  );
  create index inspections_by_time on inspections ("orgId", "finishedAt", id);
  create index inspections_by_vehicle on inspections ("vehicleId", "finishedAt", id);

  create table readings (
    "inspectionId" text not null references inspections (id), ordinal integer not null,
    id text not null, ${orgId}, "positionCode" text not null, "treadMm" text,
    "pressureKpa" double precision, "targetKpa" double precision not null, tags text not null,
    "photoIds" text not null, removed integer not null, "removedTreadMm" double precision,
    status text, reasons text not null, "defectId" text,
    primary key ("inspectionId", ordinal)
  );
  create index readings_by_id on readings (id);

  create table defects (
    ${id}, ${orgId}, ${vehicleId}, "inspectionId" text, automatic integer not null, "positionCode" text,
    category text not null, priority integer not null, description text not null, "photoIds" text not null,
    status text not null, revision integer not null,
    "raisedBy" text not null references users (id), "raisedAt" text not null, ${coordinates},
    "resolvedBy" text references users (id), "resolvedAt" text, "repairNote" text, "closedAt" text, ${seq}
  );
  create index defects_feed on defects ("orgId", seq, id);
  create index defects_queue on defects ("orgId", status, priority, "raisedAt", id);
  create index defects_by_vehicle on defects ("vehicleId", status);
  create index defects_by_repair on defects ("orgId", "resolvedAt") where "resolvedAt" is not null;

  create table defect_events (
    "defectId" text not null references defects (id), ordinal integer not null,
    id text not null, ${orgId}, at text not null, "originalAt" text,
    "userId" text not null references users (id), action text not null, note text, "photoIds" text not null,
    revision integer not null, applied integer not null, "inspectionId" text,
    primary key ("defectId", ordinal)
  );
  create index defect_events_by_id on defect_events (id);

  create table photos (${id}, ${orgId}, "remoteKey" text not null);

  create table awaited_photos (
    "defectId" text not null references defects (id), "photoId" text not null,
    primary key ("defectId", "photoId")
  );
  create index awaited_photos_by_photo on awaited_photos ("photoId");

  create table email_schedules (
    ${id}, ${orgId}, name text not null, frequency text not null, recipients text not null,
    "lastRunOn" text, "lastResult" text
  );

  create table mail (
    ${id}, ${orgId}, priority integer not null, topic text not null, recipients text not null,
    attempts integer not null, "dueAt" text not null
  );
  create index mail_in_order on mail (priority, "dueAt")
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  await sql`insert into installation (epoch) values (${randomUUID()})`.execute(db);
}
