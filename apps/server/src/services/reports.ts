import {
  UNRESOLVED,
  addMonths,
  dayInZone,
  esgOf,
  isDueThisWeek,
  isOverdue,
  lastDayOf,
  monthReportOf,
  monthSpan,
  type Esg,
  type MonthFacts,
  type MonthReport,
  type Overview,
} from '@fleet-tyres/shared';
import { removalsBetween } from '../db/queries/defect-removals';
import { getOrganisation } from '../db/queries/organisations';
import {
  countDefects,
  countOpenByDueDate,
  inspectedDuring,
  raisedDuring,
  readingsDuring,
  resolvedDuring,
  schedulesDuring,
  serviceRecords,
  type ServiceRecord,
  type Span,
} from '../db/queries/reports';
import { fromJson } from '../db/tables';
import type { Backend } from './backend';
import { readAs, type Caller, type Scope } from './change';

/** A vehicle as it stood on a day. One that has since been restored was still archived then. */
function asOn(day: string, { absences, ...vehicle }: ServiceRecord): MonthFacts['vehicles'][number] {
  const spells = fromJson(absences);
  const spell = spells.find(({ from, to }) => from <= day && day < to);
  return spell ? { ...vehicle, archivedOn: spell.from } : vehicle;
}

async function esgDuring({ db, orgId }: Scope, span: Span, vehicles: ServiceRecord[]): Promise<Esg> {
  const listed = new Set(vehicles.map(({ id }) => id));
  const removals = await removalsBetween(db, orgId, span.from, span.to);
  const treads = removals.flatMap(({ vehicleId, treadMm }) => (listed.has(vehicleId) ? treadMm : []));
  return esgOf(await readingsDuring(db, orgId, span), treads);
}

/** The one report that the app, the portal and the e-mail all show. */
export const monthReport = (backend: Backend, orgId: string, ym: string): Promise<MonthReport> =>
  backend.db.read(async (db) => {
    const { name, timeZone } = await getOrganisation(db, orgId);
    const span = monthSpan(ym, timeZone);
    const lastDay = lastDayOf(ym);
    const vehicles = await serviceRecords(db, orgId);
    return monthReportOf({
      ym,
      today: dayInZone(backend.now(), timeZone),
      organisationName: name,
      vehicles: vehicles.map((vehicle) => asOn(lastDay, vehicle)),
      schedules: await schedulesDuring(db, orgId, { from: `${ym}-01`, to: `${addMonths(ym, 1)}-01` }),
      inspectedVehicleIds: await inspectedDuring(db, orgId, span),
      raised: await raisedDuring(db, orgId, span),
      resolved: await resolvedDuring(db, orgId, span),
      esg: await esgDuring({ db, orgId }, span, vehicles),
      previousEsg: await esgDuring({ db, orgId }, monthSpan(addMonths(ym, -1), timeZone), vehicles),
    });
  });

export const overview = (caller: Caller): Promise<Overview> =>
  readAs(caller, async ({ db, orgId }) => {
    const today = dayInZone(caller.backend.now(), (await getOrganisation(db, orgId)).timeZone);
    const open = await countOpenByDueDate(db, orgId);
    const { high, critical } = await countDefects(db, orgId, ['open']);
    const countWhere = (test: typeof isOverdue): number =>
      open.reduce(
        (sum, { dueDate, count }) => sum + (test({ status: 'open', dueDate }, today) ? count : 0),
        0,
      );
    return {
      today,
      overdue: countWhere(isOverdue),
      dueThisWeek: countWhere(isDueThisWeek),
      unresolvedBySeverity: await countDefects(db, orgId, UNRESOLVED),
      urgentOpen: high + critical,
    };
  });
