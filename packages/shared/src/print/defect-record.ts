import { t } from '../i18n';
import { formatCount, formatDate, formatPlace, formatTime } from '../i18n/format';
import { defectSummary } from '../rules/causes';
import { tyreCondition } from '../rules/condition';
import { eventFacts, eventTitle, notAppliedWords, repairFacts } from '../rules/event-words';
import { positionLabel } from '../rules/positions';
import { allPhotoIds, groundedVehicles } from '../rules/queue';
import type { Defect, DefectEvent } from '../types/defect';
import type { PressureUnit } from '../types/measures';
import type { Vehicle } from '../types/vehicle';
import { markup, type Markup } from './html';
import { CELL, PAPER, columnHead, heading, quiet, sheet, table } from './sheet';

export interface DefectRecord {
  defect: Defect;
  organisationName: string;
  pressureUnit?: PressureUnit;
  vehicle?: Vehicle;
  /** Other unresolved defects, since one of them may keep this vehicle off the road. */
  unresolved?: readonly Defect[];
  /** `blob:` or `data:` addresses by photo id, each with its ring drawn in. A photo that has none is left out. */
  photoUrls: ReadonlyMap<string, string>;
}

const fact = (label: string, value: string | null | false): Markup =>
  markup`${
    value &&
    markup`<tr><th scope="row" width="130" style="${CELL}">${label}</th>
<td style="${CELL};white-space:pre-wrap">${value}</td></tr>\n`
  }`;

function odometerWords(vehicle: Vehicle | undefined): string | null {
  if (vehicle?.odometerKm == null || !vehicle.odometerAt) return null;
  return t('defectField.odometerValue', {
    km: formatCount(vehicle.odometerKm),
    date: formatDate(vehicle.odometerAt),
  });
}

function facts({ defect, vehicle, unresolved = [], pressureUnit = 'kPa' }: DefectRecord): Markup {
  const { positionCode, waitingFor, repair, repairNote } = defect;
  const repairLines = new Set([...(repair ? repairFacts(repair, pressureUnit) : []), repairNote]);
  const raised = t('report.record.by', {
    time: formatTime(defect.raisedAt),
    name: defect.events[0]?.userName ?? '',
  });
  return table([
    fact(t('report.record.vehicle'), defect.registration),
    fact(t('defectField.fleetNumber'), defect.fleetNumber),
    fact(t('defectField.depot'), defect.depotName),
    fact(t('defectField.odometer'), odometerWords(vehicle)),
    fact(
      t('report.record.tyre'),
      positionCode ? positionLabel(positionCode, defect.layoutCode) : t('report.record.wholeVehicle'),
    ),
    fact(t('report.record.description'), defectSummary(defect)),
    fact(t('report.record.category'), t(`category.${defect.category}`)),
    fact(t('report.record.severity'), t(`severity.${defect.severity}`)),
    fact(t('report.record.status'), t(`defectStatus.${defect.status}`)),
    fact(t('defectField.holder'), defect.assigneeName),
    fact(t('defectField.waiting'), waitingFor && t(`waitingFor.${waitingFor}`)),
    fact(t('report.record.raised'), defect.automatic ? `${raised} (${t('automatic')})` : raised),
    fact(t('report.record.location'), formatPlace(defect)),
    fact(t('report.record.repairNote'), [...repairLines].join('\n')),
    fact(
      t('defectField.tyreNow'),
      vehicle && positionCode ? tyreCondition(vehicle, positionCode, [defect, ...unresolved]).label : null,
    ),
  ]);
}

/** The sheet numbers its photos, so that the history can say which belong to which event. */
export function defectRecordHtml(record: DefectRecord): string {
  const { defect, organisationName, photoUrls, unresolved = [], pressureUnit = 'kPa' } = record;
  const photoIds = allPhotoIds(defect).filter((id) => photoUrls.has(id));
  const photoName = (id: string): string => t('report.record.photo', { number: photoIds.indexOf(id) + 1 });

  const historyRow = (event: DefectEvent): Markup => {
    const whyNot = notAppliedWords(event);
    const photos = (event.action === 'raise' ? defect.photoIds : event.photoIds).filter((id) =>
      photoUrls.has(id),
    );
    return markup`<tr style="break-inside:avoid">
<td style="${CELL};white-space:nowrap">${formatTime(event.at)}</td>
<td style="${CELL}"><b>${eventTitle(event)}</b>${[
      whyNot && quiet(whyNot),
      eventFacts(event, pressureUnit).map((line) => markup`<div>${line}</div>`),
      event.note && markup`<div style="white-space:pre-wrap">${event.note}</div>`,
      photos.length > 0 && quiet(photos.map(photoName).join(', ')),
      event.originalAt && quiet(t('clockWasWrong', { original: formatTime(event.originalAt) })),
    ]}</td>
<td style="${CELL}">${event.userName}</td>
</tr>\n`;
  };

  const body = [
    groundedVehicles([defect, ...unresolved]).has(defect.vehicleId) &&
      markup`<p style="padding:8px 12px;font-weight:700;color:${PAPER.danger.ink};border:2px solid">${t('doNotDrive')}</p>`,
    facts(record),
    heading(t('report.record.history')),
    table([
      markup`<tr>${[
        columnHead(t('report.record.when'), 'width:130px'),
        columnHead(t('report.record.what')),
        columnHead(t('report.record.who'), 'width:24%'),
      ]}</tr>\n`,
      ...defect.events.map(historyRow),
    ]),
    (photoIds.length > 0 || defect.pendingPhotoIds.length > 0) && heading(t('report.record.photos')),
    photoIds.map(
      (id) => markup`<div style="display:inline-block;width:31%;margin:0 2% 8px 0;vertical-align:top">
<img src="${photoUrls.get(id)}" alt="${photoName(id)}" style="max-width:100%;max-height:220px">${quiet(photoName(id))}</div>`,
    ),
    defect.pendingPhotoIds.length > 0 && quiet(t('photosToArrive', { count: defect.pendingPhotoIds.length })),
  ];
  const { reference, registration } = defect;
  return sheet(t('report.record.title', { reference, registration }), organisationName, markup`${body}`);
}
