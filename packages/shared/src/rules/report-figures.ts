import { sumBy } from 'es-toolkit';
import type { Defect } from '../types/defect';
import type { Reading } from '../types/inspection';
import type { Esg, MonthReport } from '../types/report';
import type { Schedule } from '../types/schedule';
import { addDays, lastDayOf, monthOf } from './days';
import { isUnderInflated } from './grading';
import { compareText, countBySeverity } from './queue';
import { SCHEDULE_WINDOW_DAYS, datesBetween } from './series';
import { roundTo } from './units';

const EARLY_REMOVAL_MM = 3;
const HOUR_MS = 3_600_000;

export type EsgReading = Pick<Reading, 'positionCode' | 'pressureKpa' | 'targetKpa'> & {
  vehicleId: string;
  regrooved: boolean;
};

type ScheduleFacts = Pick<
  Schedule,
  'vehicleId' | 'dueDate' | 'repeatDays' | 'status' | 'cancelReason' | 'closedOn' | 'missedUntil'
> & { madeOn: string | null };

/** What a month's report is worked out from. Days and "the month" are those of the organisation's zone. */
export interface MonthFacts {
  ym: string;
  today: string;
  organisationName: string;
  vehicles: readonly { id: string; registration: string; addedOn: string; archivedOn: string | null }[];
  /** At least those due in the month, and earlier ones that were still open during it. */
  schedules: readonly ScheduleFacts[];
  /** Vehicles with an inspection in the month that measured something. */
  inspectedVehicleIds: ReadonlySet<string>;
  /** Defects raised in the month, and not rejected. */
  raised: readonly Pick<Defect, 'severity'>[];
  /** Defects whose `resolvedAt` is in the month. */
  resolved: readonly { raisedAt: string; resolvedAt: string }[];
  esg: Esg;
  previousEsg: Esg;
}

const ratio = (part: number, whole: number): number | null => (whole === 0 ? null : roundTo(part / whole, 1));

/** The ESG figures of one month's readings, and of the tread left on each tyre taken off. */
export function esgOf(readings: Iterable<EsgReading>, removedTreadsMm: readonly number[]): Esg {
  const regrooved = new Set<string>();
  let pressureReadings = 0;
  let underInflatedReadings = 0;
  let fuelWaste = 0;
  for (const reading of readings) {
    const { pressureKpa, targetKpa } = reading;
    if (reading.regrooved) regrooved.add(`${reading.vehicleId}/${reading.positionCode}`);
    if (pressureKpa === null) continue;
    pressureReadings += 1;
    if (!isUnderInflated(pressureKpa, targetKpa)) continue;
    underInflatedReadings += 1;
    // 1% more fuel for each 10% below target.
    fuelWaste += ((targetKpa - pressureKpa) / targetKpa) * 10;
  }
  return {
    earlyRemovals: removedTreadsMm.filter((treadMm) => treadMm >= EARLY_REMOVAL_MM).length,
    regrooved: regrooved.size,
    pressureReadings,
    underInflatedReadings,
    underInflatedPct: ratio(underInflatedReadings * 100, pressureReadings),
    fuelWastePct: pressureReadings === 0 ? null : roundTo(fuelWaste, 1),
    fuelWastePerTyrePct: ratio(fuelWaste, pressureReadings),
  };
}

/** Cancelled on the day it was made, as a slip is. */
const wasWithdrawn = ({ status, cancelReason, closedOn, madeOn }: ScheduleFacts): boolean =>
  status === 'cancelled' && cancelReason !== 'missed' && closedOn === madeOn;

/** The last day of the dates that a record stands for. A series goes on falling due while its record is open. */
function countsUntil(schedule: ScheduleFacts, today: string): string {
  const { dueDate, status, cancelReason, closedOn, missedUntil } = schedule;
  if (closedOn === null) return dueDate > today ? dueDate : today;
  return status === 'done' || cancelReason === 'missed' ? (missedUntil ?? dueDate) : addDays(closedOn, -1);
}

/** Compliance over the month's dates, up to a day. */
function complianceUntil(
  day: string,
  { ym, today, schedules }: MonthFacts,
): NonNullable<MonthReport['dueSoFar']> {
  const countDates = (schedule: ScheduleFacts): number => {
    const until = countsUntil(schedule, today);
    return wasWithdrawn(schedule) ? 0 : datesBetween(schedule, `${ym}-01`, until < day ? until : day).length;
  };
  const scheduled = sumBy(schedules, countDates);
  const completed = sumBy(
    schedules.filter(({ status }) => status === 'done'),
    countDates,
  );
  return { scheduled, completed, compliancePct: ratio(completed * 100, scheduled) };
}

function overlookedVehicles(facts: MonthFacts, asOf: string): MonthReport['overlooked'] {
  if (monthOf(asOf) !== facts.ym) return [];
  const dueBefore = addDays(asOf, -SCHEDULE_WINDOW_DAYS);
  const overdue = new Set(
    facts.schedules
      .filter(({ dueDate, closedOn }) => dueDate < dueBefore && (closedOn === null || closedOn > asOf))
      .filter((schedule) => !wasWithdrawn(schedule))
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
  const hours = resolved.reduce(
    (sum, { raisedAt, resolvedAt }) =>
      sum + Math.max(0, Date.parse(resolvedAt) - Date.parse(raisedAt)) / HOUR_MS,
    0,
  );
  return {
    ym,
    organisationName,
    asOf,
    ...complianceUntil(lastDayOf(ym), facts),
    dueSoFar: monthOf(today) === ym ? complianceUntil(today, facts) : null,
    overlooked: overlookedVehicles(facts, asOf),
    defectsRaised: raised.length,
    raisedBySeverity: countBySeverity(raised),
    defectsResolved: resolved.length,
    meanHoursToResolve: ratio(hours, resolved.length),
    esg,
    previousEsg,
  };
}
