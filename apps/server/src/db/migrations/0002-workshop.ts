import {
  faultsNamedBy,
  isUnresolved,
  joinCauses,
  referenceOf,
  searchKey,
  type Defect,
  type DefectCause,
} from '@fleet-tyres/shared';
import { groupBy } from 'es-toolkit';
import { sql, type Kysely } from 'kysely';

const STATEMENTS = `
  alter table defects add column "referenceKey" text not null default '';
  alter table defects add column fault text;
  alter table defects add column causes text not null default '[]';
  alter table defects add column rings text not null default '[]';
  alter table defects add column "assigneeId" text references users (id);
  alter table defects add column "waitingFor" text;
  alter table defects add column repair text;
  alter table defects add column "duplicateOf" text;
  alter table defects add column "chaseFrom" text;
  create index defects_to_chase on defects ("chaseFrom") where "chaseFrom" is not null;
  drop index defects_queue;
  create index defects_queue on defects ("orgId", status, priority, "raisedAt", id, "vehicleId", "referenceKey");

  alter table defect_events add column "assigneeId" text references users (id);
  alter table defect_events add column details text not null default '{}';

  alter table awaited_photos add column withdrawn integer not null default 0;

  update defects set "assigneeId" = (
    select "userId" from defect_events
    where "defectId" = defects.id and action = 'acknowledge' and applied = 1 order by ordinal desc limit 1
  ) where status = 'acknowledged';
  update defects set "assigneeId" = null
  where "assigneeId" in (select id from users where removed = 1 or role <> 'maintenance')
`;

/** The first release kept what a reading found only as sentences, each starting with one of these words. */
const CAUSE_OF_WORD: Record<string, Pick<DefectCause, 'fault' | 'severity'>> = {
  Cut: { fault: 'cut', severity: 'critical' },
  Bulge: { fault: 'bulge', severity: 'critical' },
  Tread: { fault: 'wornTread', severity: 'high' },
  Pressure: { fault: 'lowPressure', severity: 'high' },
};

type Stored = Pick<Defect, 'id' | 'category' | 'description' | 'raisedAt' | 'status'> & { automatic: number };

interface Finding {
  defectId: string;
  ordinal: number;
  revision: number;
  note: string;
  at: string;
}

const causesIn = (words: string, at: string): DefectCause[] =>
  words.split(/\.(?: |$)/).flatMap((text) => {
    const cause = CAUSE_OF_WORD[text.split(' ')[0] ?? ''];
    return cause ? [{ ...cause, text, at }] : [];
  });

/** A new cause started no revision then. Without one, a repair still queued on a phone would close it unseen. */
async function markAsNews(db: Kysely<unknown>, { defectId, ordinal, revision }: Finding): Promise<void> {
  await sql`
    update defect_events set details = '{"worsened":true}' where "defectId" = ${defectId} and ordinal = ${ordinal}
  `.execute(db);
  await sql`update defects set revision = revision + 1 where id = ${defectId} and revision = ${revision}`.execute(
    db,
  );
}

async function fillIn(db: Kysely<unknown>, defect: Stored, findings: readonly Finding[]): Promise<void> {
  const { id, automatic, category, description, raisedAt } = defect;
  let causes = automatic ? causesIn(description, raisedAt) : [];
  const faultCount = (): number => faultsNamedBy({ category, description, causes }).length;
  for (const finding of findings) {
    const known = faultCount();
    causes = joinCauses(causes, causesIn(finding.note, finding.at));
    if (isUnresolved(defect) && faultCount() > known) await markAsNews(db, finding);
  }
  await sql`
    update defects set "referenceKey" = ${searchKey(referenceOf(id))}, causes = ${JSON.stringify(causes)}
    where id = ${id}
  `.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);

  const findings = await sql<Finding>`
    select "defectId", ordinal, revision, note, at from defect_events where action = 'seen_again' order by ordinal
  `.execute(db);
  const findingsOf = groupBy(findings.rows, ({ defectId }) => defectId);
  const defects = await sql<Stored>`
    select id, category, description, "raisedAt", status, automatic from defects
  `.execute(db);
  for (const defect of defects.rows) await fillIn(db, defect, findingsOf[defect.id] ?? []);
}
