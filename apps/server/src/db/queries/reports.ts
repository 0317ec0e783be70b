import {
  DEFECT_STATUSES,
  SEVERITIES,
  UNRESOLVED,
  type Defect,
  type EsgReading,
  type MonthFacts,
  type SeverityCounts,
} from '@fleet-tyres/shared';
import type { Queries } from '../database';
import type { Tables } from '../tables';
import { priorityOf, severityOf } from './defect-rows';

/** `from` is in the span, and `to` is the first value after it. */
interface Span {
  from: string;
  to: string;
}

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
    .execute();

/** Those due in the days, and earlier ones that were still open when the days began. */
export const schedulesDuring = (db: Queries, orgId: string, days: Span): Promise<MonthFacts['schedules']> =>
  db
    .selectFrom('schedules')
    .select(['vehicleId', 'dueDate', 'status', 'closedOn'])
    .where('orgId', '=', orgId)
    .where('dueDate', '<', days.to)
    .where((eb) =>
      eb.or([eb('dueDate', '>=', days.from), eb('closedOn', 'is', null), eb('closedOn', '>=', days.from)]),
    )
    .execute();

const inspectionsDuring = (db: Queries, orgId: string, { from, to }: Span) =>
  db
    .selectFrom('inspections')
    .where('inspections.orgId', '=', orgId)
    .where('finishedAt', '>=', from)
    .where('finishedAt', '<', to);

export async function inspectedDuring(db: Queries, orgId: string, span: Span): Promise<Set<string>> {
  const rows = await inspectionsDuring(db, orgId, span).select('vehicleId').execute();
  return new Set(rows.map(({ vehicleId }) => vehicleId));
}

export async function readingsDuring(db: Queries, orgId: string, span: Span): Promise<EsgReading[]> {
  const rows = await inspectionsDuring(db, orgId, span)
    .innerJoin('readings', 'readings.inspectionId', 'inspections.id')
    .select(['vehicleId', 'positionCode', 'pressureKpa', 'targetKpa', 'removedTreadMm', 'tags'])
    .execute();
  return rows.map((row) => Object.assign(row, { regrooved: row.tags.includes('"regrooved"') }));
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
    // Listing every status and priority lets the queue's index find the span.
    .where('status', 'in', DEFECT_STATUSES)
    .where('priority', 'in', SEVERITIES.map(priorityOf))
    .where('raisedAt', '>=', span.from)
    .where('raisedAt', '<', span.to)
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
    .$narrowType<{ resolvedAt: string }>()
    .execute();

export async function countUnresolved(db: Queries, orgId: string): Promise<SeverityCounts> {
  const rows = await db
    .selectFrom('defects')
    .select((eb) => ['priority', eb.fn.countAll<number>().as('count')])
    .where('orgId', '=', orgId)
    .where('status', 'in', UNRESOLVED)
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
