import { t } from '../i18n';
import { formatPlace, formatTime } from '../i18n/format';
import { positionName } from '../rules/positions';
import { allPhotoIds, groundsVehicle } from '../rules/queue';
import type { Defect, DefectEvent } from '../types/defect';
import { markup, type Markup } from './html';
import { CELL, PAPER, columnHead, heading, quiet, sheet, table } from './sheet';

export interface DefectRecord {
  defect: Defect;
  organisationName: string;
  /** `blob:` or `data:` addresses by photo id. A photo that has none is left out. */
  photoUrls: ReadonlyMap<string, string>;
}

const fact = (label: string, value: string | null | false): Markup =>
  markup`${
    value &&
    markup`<tr><th scope="row" width="110" style="${CELL}">${label}</th>
<td style="${CELL};white-space:pre-wrap">${value}</td></tr>\n`
  }`;

function facts(defect: Defect): Markup {
  const { positionCode } = defect;
  const raised = t('report.record.by', {
    time: formatTime(defect.raisedAt),
    name: defect.events[0]?.userName ?? '',
  });
  return table([
    fact(t('report.record.vehicle'), defect.registration),
    fact(
      t('report.record.tyre'),
      positionCode ? `${positionCode} · ${positionName(positionCode)}` : t('report.record.wholeVehicle'),
    ),
    fact(t('report.record.category'), t(`category.${defect.category}`)),
    fact(t('report.record.severity'), t(`severity.${defect.severity}`)),
    fact(t('report.record.status'), t(`defectStatus.${defect.status}`)),
    fact(t('report.record.raised'), defect.automatic ? `${raised} (${t('automatic')})` : raised),
    fact(t('report.record.location'), formatPlace(defect)),
    fact(t('report.record.description'), defect.description),
    fact(t('report.record.repairNote'), defect.repairNote),
  ]);
}

/** The sheet numbers its photos, so that the history can say which belong to which event. */
export function defectRecordHtml({ defect, organisationName, photoUrls }: DefectRecord): string {
  const photoIds = allPhotoIds(defect).filter((id) => photoUrls.has(id));
  const photoName = (id: string): string => t('report.record.photo', { number: photoIds.indexOf(id) + 1 });

  const historyRow = (event: DefectEvent): Markup => {
    const photos = (event.action === 'raise' ? defect.photoIds : event.photoIds).filter((id) =>
      photoUrls.has(id),
    );
    return markup`<tr style="break-inside:avoid">
<td style="${CELL};white-space:nowrap">${formatTime(event.at)}</td>
<td style="${CELL}"><b>${t(`event.${event.action}`)}</b>${[
      !event.applied && quiet(t('notApplied')),
      event.note && markup`<div style="white-space:pre-wrap">${event.note}</div>`,
      photos.length > 0 && quiet(photos.map(photoName).join(', ')),
      event.originalAt && quiet(t('clockWasWrong', { original: formatTime(event.originalAt) })),
    ]}</td>
<td style="${CELL}">${event.userName}</td>
</tr>\n`;
  };

  const body = [
    groundsVehicle(defect) &&
      markup`<p style="padding:8px 12px;font-weight:700;color:${PAPER.danger.ink};border:2px solid">${t('doNotDrive')}</p>`,
    facts(defect),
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
