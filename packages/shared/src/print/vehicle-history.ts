/** What an auditor asks for: a vehicle's readings, defects, repairs and names between two dates. */
import { compact, sortBy, uniq } from 'es-toolkit';
import { t } from '../i18n';
import { formatCount, formatDate, formatTime } from '../i18n/format';
import { TONE_OF } from '../palette';
import { defectSummary } from '../rules/causes';
import { vehicleCondition } from '../rules/condition';
import { eventFacts, eventTitle } from '../rules/event-words';
import { measuredSummary } from '../rules/grading';
import { referenceOf } from '../rules/ids';
import { positionLabel } from '../rules/positions';
import { isUnresolved } from '../rules/queue';
import { formatPressure, formatTreads } from '../rules/units';
import { describeBuild } from '../rules/vehicle-defaults';
import { dayInZone } from '../rules/zones';
import type { Defect, DefectEvent } from '../types/defect';
import type { Inspection, Reading } from '../types/inspection';
import type { Organisation } from '../types/people';
import type { Vehicle } from '../types/vehicle';
import { markup, type Markup } from './html';
import { CELL, PAPER, columnHead, heading, quiet, sheet, table } from './sheet';

type Settings = Pick<Organisation, 'name' | 'timeZone' | 'pressureUnit'>;

interface VehicleHistory {
  vehicle: Vehicle;
  depotName: string | undefined;
  organisation: Settings;
  /** The first and last day, in the organisation's time zone. */
  from: string;
  to: string;
  /** The vehicle's own. Those outside the dates are left out. */
  inspections: readonly Inspection[];
  defects: readonly Defect[];
}

/** Tighter than other sheets: fifteen months can be several hundred readings. */
const cell = (content: Markup | string, style = ''): Markup =>
  markup`<td style="${CELL};padding-block:2px;font-size:12px;${style}">${content}</td>`;

const section = (title: string, details: (string | null | false)[], body: Markup): Markup =>
  markup`<section style="break-inside:avoid;margin-top:12px">
<h3 style="margin:0;font-size:14px">${title}</h3>${quiet(compact(details).join(' · '))}${body}</section>\n`;

function readingRow(reading: Reading, finishedAt: string, { pressureUnit, timeZone }: Settings): Markup {
  const { treadMm, pressureKpa, status, removedTreadMm, readAt, defectId } = reading;
  const remarks = uniq(
    compact([
      ...reading.reasons,
      ...reading.tags.map((tag) => t(`tag.${tag}`)),
      reading.removed &&
        (removedTreadMm === null
          ? t('vehicleHistory.removed')
          : t('vehicleHistory.removedAt', { tread: formatTreads([removedTreadMm]) })),
      readAt &&
        formatDate(readAt, timeZone) !== formatDate(finishedAt, timeZone) &&
        t('vehicleHistory.readAt', { time: formatTime(readAt, timeZone) }),
      defectId && t('vehicleHistory.defect', { reference: referenceOf(defectId) }),
    ]),
  );
  const result = markup`<b style="color:${PAPER[status ? TONE_OF[status] : 'neutral'].ink}">${t(status ? `readingStatus.${status}` : 'notMeasured')}</b>`;
  return markup`<tr>${[
    cell(reading.positionCode),
    cell(treadMm ? formatTreads(treadMm) : '—'),
    cell(pressureKpa === null ? '—' : formatPressure(pressureKpa, pressureUnit)),
    cell(formatPressure(reading.targetKpa, pressureUnit)),
    cell(markup`${result} ${remarks.join('. ')}`),
  ]}</tr>\n`;
}

function inspectionSection(
  { finishedAt, inspectorName, odometerKm, originalFinishedAt, readings }: Inspection,
  settings: Settings,
): Markup {
  return section(
    t('report.record.by', { time: formatTime(finishedAt, settings.timeZone), name: inspectorName }),
    [
      measuredSummary(readings),
      odometerKm !== null && t('vehicleHistory.km', { km: formatCount(odometerKm) }),
      originalFinishedAt &&
        t('clockWasWrong', { original: formatTime(originalFinishedAt, settings.timeZone) }),
    ],
    table([
      markup`<tr>${[
        columnHead(t('report.record.tyre'), 'width:46px'),
        columnHead(t('vehicleHistory.tread'), 'width:124px'),
        columnHead(t('vehicleHistory.pressure'), 'width:66px'),
        columnHead(t('vehicleHistory.target'), 'width:66px'),
        columnHead(t('vehicleHistory.result')),
      ]}</tr>\n`,
      ...sortBy(readings, ['positionCode']).map((reading) => readingRow(reading, finishedAt, settings)),
    ]),
  );
}

const eventRow = (event: DefectEvent, { pressureUnit, timeZone }: Settings): Markup =>
  markup`<tr>${[
    cell(formatTime(event.at, timeZone), 'width:124px'),
    cell(
      markup`<b>${eventTitle(event)}</b> ${compact([!event.applied && t('notApplied'), ...eventFacts(event, pressureUnit), event.note]).join('. ')}`,
      'white-space:pre-wrap',
    ),
    cell(event.userName, 'width:24%'),
  ]}</tr>\n`;

const defectSection = (defect: Defect, settings: Settings): Markup =>
  section(
    `${t('vehicleHistory.defect', { reference: defect.reference })}: ${defectSummary(defect)}`,
    [
      defect.positionCode && positionLabel(defect.positionCode, defect.layoutCode),
      t(`category.${defect.category}`),
      t(`severity.${defect.severity}`),
      t(`defectStatus.${defect.status}`),
    ],
    table(defect.events.map((event) => eventRow(event, settings))),
  );

export function vehicleHistoryHtml(history: VehicleHistory): string {
  const { vehicle, depotName, organisation, from, to } = history;
  const dayOf = (time: string): string => dayInZone(Date.parse(time), organisation.timeZone);
  const inspections = sortBy(history.inspections, ['finishedAt']).filter(
    ({ finishedAt }) => dayOf(finishedAt) >= from && dayOf(finishedAt) <= to,
  );
  const defects = sortBy(history.defects, ['raisedAt']).filter(
    (defect) =>
      dayOf(defect.raisedAt) <= to &&
      (isUnresolved(defect) || defect.events.some(({ at }) => dayOf(at) >= from)),
  );
  const { label, isGrounded } = vehicleCondition(vehicle, history.defects);
  const facts = [
    [t('defectField.fleetNumber'), vehicle.fleetNumber],
    [t('vehicleHistory.vehicle'), describeBuild(vehicle)],
    [t('defectField.depot'), depotName],
    [t('vehicleHistory.stateNow'), isGrounded ? t('doNotDrive') : label],
  ].map(([name, value]) => value && markup`<div><b>${name}:</b> ${value}</div>\n`);

  return sheet(
    t('vehicleHistory.title', { registration: vehicle.registration }),
    t('vehicleHistory.byline', {
      organisation: organisation.name,
      from: formatDate(from),
      to: formatDate(to),
    }),
    markup`${[
      facts,
      heading(t('vehicleHistory.defects', { number: defects.length })),
      quiet(t(defects.length === 0 ? 'vehicleHistory.noDefects' : 'vehicleHistory.wholeHistory')),
      defects.map((defect) => defectSection(defect, organisation)),
      heading(t('vehicleHistory.inspections', { number: inspections.length })),
      inspections.length === 0 && quiet(t('vehicleHistory.noInspections')),
      inspections.map((inspection) => inspectionSection(inspection, organisation)),
    ]}`,
  );
}
