import {
  DEFECT_STATUSES,
  SEVERITIES,
  type Defect,
  type EsgReading,
  type MonthFacts,
  type SeverityCounts,
} from '@fleet-tyres/shared';
import { sql, type SqlBool } from 'kysely';
import type { Queries } from '../database';
import type { Tables } from '../tables';
import { priorityOf, severityOf } from './defect-rows';

/** `from` is in the span, and `to` is the first value after it. */
export interface Span {
  from: string;
  to: string;
}

/** Leaves out the records of a vehicle that a reporter typed in and no manager has completed. */
const isListed = (orgId: string) =>
  sql<SqlBool>`"vehicleId" not in (select id from vehicles where "orgId" = ${orgId} and unlisted = 1)`;

export type ServiceRecord = Pick<
  Tables['vehicles'],
  'id' | 'registration' | 'addedOn' | 'archivedOn' | 'absences'
>;

export const serviceRecords = (db: Queries, orgId: string): Promise<ServiceRecord[]> =>
  db
    .selectFrom('vehicles')
    .select(['id', 'registration', 'addedOn', 'archivedOn', 'absences'])
    .where('orgId', '=', orgId)
    .where('deleted', '=', 0)
    .where('unlisted', '=', 0)
    .execute();

/** Those due in the days, and earlier ones that were still open when the days began. */
export function schedulesDuring(
  db: Queries,
  orgId: string,
  { from, to }: Span,
): Promise<MonthFacts['schedules']> {
  const schedules = db
    .selectFrom('schedules')
    .select([
      'vehicleId',
      'dueDate',
      'repeatDays',
      'status',
      'cancelReason',
      'closedOn',
      'missedUntil',
      'madeOn',
    ])
    .where('orgId', '=', orgId)
    .where(isListed(orgId));
  const earlier = schedules.where('dueDate', '<', from);
  return schedules
    .where('dueDate', '>=', from)
    .where('dueDate', '<', to)
    .unionAll(earlier.where('status', '=', 'open'))
    .unionAll(earlier.where('closedOn', '>=', from))
    .execute();
}

const inspectionsDuring = (db: Queries, orgId: string, { from, to }: Span) =>
  db
    .selectFrom('inspections')
    .where('inspections.orgId', '=', orgId)
    .where(isListed(orgId))
    .where('finishedAt', '>=', from)
    .where('finishedAt', '<', to);

export async function inspectedDuring(db: Queries, orgId: string, span: Span): Promise<Set<string>> {
  const rows = await inspectionsDuring(db, orgId, span)
    .where('worstStatus', 'is not', null)
    .select('vehicleId')
    .execute();
  return new Set(rows.map(({ vehicleId }) => vehicleId));
}

const MEASURES = ['pressureKpa', 'targetKpa'] as const;

/**
 * The database counts readings that the figures cannot tell apart, so a month of them is never in memory.
 * Only a regrooved tyre needs to say which one it is.
 */
export async function readingsDuring(db: Queries, orgId: string, span: Span): Promise<Iterable<EsgReading>> {
  const readings = inspectionsDuring(db, orgId, span).innerJoin(
    'readings',
    'readings.inspectionId',
    'inspections.id',
  );
  const ifRegrooved = (column: string) =>
    sql<string>`case when tags like '%"regrooved"%' then ${sql.ref(column)} else '' end`;
  const kinds = await db
    .selectFrom(
      readings
        .select([
          ...MEASURES,
          ifRegrooved('vehicleId').as('vehicleId'),
          ifRegrooved('positionCode').as('positionCode'),
        ])
        .as('kinds'),
    )
    .select((eb) => [...MEASURES, 'vehicleId', 'positionCode', eb.fn.countAll<number>().as('count')])
    .groupBy([...MEASURES, 'vehicleId', 'positionCode'])
    .execute();
  return (function* () {
    for (const { count, ...kind } of kinds) {
      const reading = { ...kind, regrooved: kind.vehicleId !== '' };
      for (let given = 0; given < count; given += 1) yield reading;
    }
  })();
}

export async function raisedDuring(
  db: Queries,
  orgId: string,
  span: Span,
): Promise<Pick<Defect, 'severity'>[]> {
  const rows = await db
    .selectFrom('defects')
    .select('priority')
    .where('orgId', '=', orgId)
    // Listing the statuses and priorities lets the queue's index find the span.
    .where(
      'status',
      'in',
      DEFECT_STATUSES.filter((status) => status !== 'rejected'),
    )
    .where('priority', 'in', SEVERITIES.map(priorityOf))
    .where('raisedAt', '>=', span.from)
    .where('raisedAt', '<', span.to)
    .where(isListed(orgId))
    .execute();
  return rows.map(({ priority }) => ({ severity: severityOf(priority) }));
}

export const resolvedDuring = (db: Queries, orgId: string, span: Span): Promise<MonthFacts['resolved']> =>
  db
    .selectFrom('defects')
    .select(['raisedAt', 'resolvedAt'])
    .where('orgId', '=', orgId)
    .where('resolvedAt', '>=', span.from)
    .where('resolvedAt', '<', span.to)
    .where(isListed(orgId))
    .$narrowType<{ resolvedAt: string }>()
    .execute();

export async function countDefects(
  db: Queries,
  orgId: string,
  statuses: readonly Defect['status'][],
): Promise<SeverityCounts> {
  const rows = await db
    .selectFrom('defects')
    .select((eb) => ['priority', eb.fn.countAll<number>().as('count')])
    .where('orgId', '=', orgId)
    .where('status', 'in', statuses)
    .groupBy('priority')
    .execute();
  const counts = { low: 0, medium: 0, high: 0, critical: 0 };
  for (const { priority, count } of rows) counts[severityOf(priority)] = count;
  return counts;
}

export const countOpenByDueDate = (
  db: Queries,
  orgId: string,
): Promise<{ dueDate: string; count: number }[]> =>
  db
    .selectFrom('schedules')
    .select((eb) => ['dueDate', eb.fn.countAll<number>().as('count')])
    .where('orgId', '=', orgId)
    .where('status', '=', 'open')
    .groupBy('dueDate')
    .execute();
