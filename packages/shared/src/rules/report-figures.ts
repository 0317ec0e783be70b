import type { Defect } from '../types/defect';
import type { Reading } from '../types/inspection';
import type { Esg, MonthReport } from '../types/report';
import type { Schedule } from '../types/schedule';
import { addDays, lastDayOf, monthOf } from './days';
import { isUnderInflated } from './grading';
import { compareText, countBySeverity } from './queue';
import { SCHEDULE_WINDOW_DAYS } from './schedules';
import { roundTo } from './units';

const EARLY_REMOVAL_MM = 3;
const HOUR_MS = 3_600_000;

export type EsgReading = Pick<Reading, 'positionCode' | 'pressureKpa' | 'targetKpa' | 'removedTreadMm'> & {
  vehicleId: string;
  regrooved: boolean;
};

/** What a month's report is worked out from. Days and "the month" are those of the organisation's zone. */
export interface MonthFacts {
  ym: string;
  today: string;
  organisationName: string;
  vehicles: readonly { id: string; registration: string; addedOn: string; archivedOn: string | null }[];
  /** At least those due in the month, and earlier ones that were still open during it. */
  schedules: readonly Pick<Schedule, 'vehicleId' | 'dueDate' | 'status' | 'closedOn'>[];
  /** Vehicles with an inspection finished in the month. */
  inspectedVehicleIds: ReadonlySet<string>;
  /** Defects raised in the month. */
  raised: readonly Pick<Defect, 'severity'>[];
  /** Defects whose `resolvedAt` is in the month. */
  resolved: readonly { raisedAt: string; resolvedAt: string }[];
  esg: Esg;
  previousEsg: Esg;
}

const ratio = (part: number, whole: number): number | null => (whole === 0 ? null : roundTo(part / whole, 1));

/** The ESG figures of one month's readings. */
export function esgOf(readings: Iterable<EsgReading>): Esg {
  const regrooved = new Set<string>();
  let earlyRemovals = 0;
  let pressureReadings = 0;
  let underInflatedReadings = 0;
  let fuelWaste = 0;
  for (const reading of readings) {
    const { pressureKpa, targetKpa, removedTreadMm } = reading;
    if (reading.regrooved) regrooved.add(`${reading.vehicleId}/${reading.positionCode}`);
    if (removedTreadMm !== null && removedTreadMm >= EARLY_REMOVAL_MM) earlyRemovals += 1;
    if (pressureKpa === null) continue;
    pressureReadings += 1;
    if (!isUnderInflated(pressureKpa, targetKpa)) continue;
    underInflatedReadings += 1;
    // 1% more fuel for each 10% below target.
    fuelWaste += ((targetKpa - pressureKpa) / targetKpa) * 10;
  }
  return {
    earlyRemovals,
    regrooved: regrooved.size,
    pressureReadings,
    underInflatedReadings,
    underInflatedPct: ratio(underInflatedReadings * 100, pressureReadings),
    fuelWastePct: pressureReadings === 0 ? null : roundTo(fuelWaste, 1),
    fuelWastePerTyrePct: ratio(fuelWaste, pressureReadings),
  };
}

function overlookedVehicles(facts: MonthFacts, asOf: string): MonthReport['overlooked'] {
  if (monthOf(asOf) !== facts.ym) return [];
  const dueBefore = addDays(asOf, -SCHEDULE_WINDOW_DAYS);
  const overdue = new Set(
    facts.schedules
      .filter(({ dueDate, closedOn }) => dueDate < dueBefore && (closedOn === null || closedOn > asOf))
      .map(({ vehicleId }) => vehicleId),
  );
  return facts.vehicles
    .filter(({ addedOn, archivedOn }) => addedOn <= asOf && (archivedOn === null || archivedOn > asOf))
    .map(({ id, registration }) => ({
      vehicleId: id,
      registration,
      reasons: [
        ...(facts.inspectedVehicleIds.has(id) ? [] : ['not_inspected' as const]),
        ...(overdue.has(id) ? ['overdue' as const] : []),
      ],
    }))
    .filter(({ reasons }) => reasons.length > 0)
    .sort((a, b) => compareText(a.registration, b.registration));
}

export function monthReportOf(facts: MonthFacts): MonthReport {
  const { ym, today, organisationName, raised, resolved, esg, previousEsg } = facts;
  const asOf = today < lastDayOf(ym) ? today : lastDayOf(ym);
  const due = facts.schedules.filter(({ dueDate, status, closedOn }) => {
    const wasCalledOffInTime = status === 'cancelled' && closedOn !== null && closedOn <= dueDate;
    return monthOf(dueDate) === ym && !wasCalledOffInTime;
  });
  const completed = due.filter(({ status }) => status === 'done').length;
  const hours = resolved.reduce(
    (sum, { raisedAt, resolvedAt }) =>
      sum + Math.max(0, Date.parse(resolvedAt) - Date.parse(raisedAt)) / HOUR_MS,
    0,
  );
  return {
    ym,
    organisationName,
    asOf,
    scheduled: due.length,
    completed,
    compliancePct: ratio(completed * 100, due.length),
    overlooked: overlookedVehicles(facts, asOf),
    defectsRaised: raised.length,
    raisedBySeverity: countBySeverity(raised),
    defectsResolved: resolved.length,
    meanHoursToResolve: ratio(hours, resolved.length),
    esg,
    previousEsg,
  };
}
