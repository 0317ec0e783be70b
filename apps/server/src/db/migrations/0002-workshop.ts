import { joinCauses, referenceOf, searchKey, type DefectCause } from '@fleet-tyres/shared';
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
  ) where status = 'acknowledged'
`;

/** The first release kept what a reading found only as sentences, each starting with one of these words. */
const CAUSE_OF_WORD: Record<string, Pick<DefectCause, 'fault' | 'severity'>> = {
  Cut: { fault: 'cut', severity: 'critical' },
  Bulge: { fault: 'bulge', severity: 'critical' },
  Tread: { fault: 'wornTread', severity: 'high' },
  Pressure: { fault: 'lowPressure', severity: 'high' },
};

interface Finding {
  id: string;
  words: string;
  at: string;
}

const causesIn = ({ words, at }: Finding): DefectCause[] =>
  words.split(/\.(?: |$)/).flatMap((text) => {
    const cause = CAUSE_OF_WORD[text.split(' ')[0] ?? ''];
    return cause ? [{ ...cause, text, at }] : [];
  });

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);

  const findings = await sql<Finding>`
    select id, description as words, "raisedAt" as at from defects where automatic = 1
    union all select "defectId", note, at from defect_events where action = 'seen_again'
  `.execute(db);
  const findingsOf = groupBy(findings.rows, ({ id }) => id);
  const defects = await sql<{ id: string }>`select id from defects`.execute(db);
  for (const { id } of defects.rows) {
    const causes = JSON.stringify(joinCauses([], (findingsOf[id] ?? []).flatMap(causesIn)));
    const key = searchKey(referenceOf(id));
    await sql`update defects set "referenceKey" = ${key}, causes = ${causes} where id = ${id}`.execute(db);
  }
}
