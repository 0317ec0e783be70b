import {
  allPhotoIds,
  defectSummary,
  fromKpa,
  lastApplied,
  referenceOf,
  t,
  timesSeen,
  utcOffsetMinutes,
  type Defect,
  type DefectFilter,
  type Organisation,
  type RepairOutcome,
} from '@fleet-tyres/shared';
import { stringify } from 'csv-stringify/sync';
import { memoize } from 'es-toolkit';
import { getOrganisation } from '../db/queries/organisations';
import { timeOf } from './backend';
import { readAs, type Caller } from './change';
import { searchDefects } from './defect-search';

const ROWS_AT_ONCE = 250;

/** A form that Excel reads as a date and time in every locale. */
function localTime(time: string | null, timeZone: string): string {
  if (!time) return '';
  const ms = Date.parse(time);
  return timeOf(ms + utcOffsetMinutes(timeZone, ms) * 60_000)
    .slice(0, 19)
    .replace('T', ' ');
}

// Each word is looked up once, and not for every row.
const categoryName = memoize((category: Defect['category']) => t(`category.${category}`));
const severityName = memoize((severity: Defect['severity']) => t(`severity.${severity}`));
const statusName = memoize((status: Defect['status']) => t(`defectStatus.${status}`));
const outcomeName = memoize((outcome: RepairOutcome) => t(`repairOutcome.${outcome}`));

/** New columns go at the end, since spreadsheets refer to these by their place. */
const COLUMNS = {
  reference: (defect) => defect.reference,
  registration: (defect) => defect.registration,
  position: (defect) => defect.positionCode,
  category: (defect) => categoryName(defect.category),
  severity: (defect) => severityName(defect.severity),
  status: (defect) => statusName(defect.status),
  description: (defect) =>
    defect.description || defect.fault || defect.causes.length > 0 ? defectSummary(defect) : '',
  timesSeen,
  photos: (defect) => allPhotoIds(defect).length,
  raisedBy: (defect) => defect.events[0]?.userName,
  raisedAt: (defect, { timeZone }) => localTime(defect.raisedAt, timeZone),
  resolvedBy: (defect) => defect.resolvedBy && lastApplied(defect, 'resolve')?.userName,
  resolvedAt: (defect, { timeZone }) => localTime(defect.resolvedAt, timeZone),
  repairNote: (defect) => defect.repairNote,
  fleetNumber: (defect) => defect.fleetNumber,
  depot: (defect) => defect.depotName,
  holder: (defect) => defect.assigneeName,
  waiting: ({ waitingFor }) => waitingFor && t(`waitingFor.${waitingFor}`),
  repair: ({ repair }) => repair && outcomeName(repair.outcome),
  removedTread: ({ repair }) => repair?.removedTreadMm,
  tread: ({ repair }) => repair?.treadMm,
  pressure: ({ repair }, { pressureUnit }) =>
    repair?.pressureKpa && fromKpa(repair.pressureKpa, pressureUnit),
  dateCode: ({ repair }) => repair?.dateCode,
  rejectionReason: (defect) => lastApplied(defect, 'reject')?.note,
  duplicateOf: ({ duplicateOf }) => duplicateOf && referenceOf(duplicateOf),
} satisfies Record<
  string,
  (defect: Defect, settings: Pick<Organisation, 'timeZone' | 'pressureUnit'>) => unknown
>;

// Without the byte order mark, Excel reads UTF-8 as its local code page.
const csvOf = (rows: unknown[][], bom = false): string =>
  stringify(rows, { bom, record_delimiter: 'windows', escape_formulas: true, quoted_match: /[\r\n;]/ });

/** The queue as CSV, a page at a time. A refusal is thrown here, before anything has been sent. */
export async function exportDefects(caller: Caller, filter: DefectFilter): Promise<AsyncIterable<string>> {
  const settings = await readAs(caller, ({ db, orgId }) => getOrganisation(db, orgId));
  const pageAfter = (after?: string) => searchDefects(caller, { ...filter, after, limit: ROWS_AT_ONCE });
  const cells = Object.values(COLUMNS);
  let page = await pageAfter();

  return (async function* () {
    const names = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
    yield csvOf([names.map((name) => t(`defectField.${name}`, { unit: settings.pressureUnit }))], true);
    for (;;) {
      yield csvOf(page.items.map((defect) => cells.map((cell) => cell(defect, settings))));
      if (!page.next) return;
      // SQLite answers without yielding, so other requests are given their turn here.
      await new Promise(setImmediate);
      page = await pageAfter(page.next);
    }
  })();
}
