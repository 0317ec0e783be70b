import { t } from '../i18n';
import { formatFigure, formatMonth } from '../i18n/format';
import { TONE_OF, type Tone } from '../palette';
import { addMonths } from '../rules/days';
import { SEVERITIES } from '../types/defect';
import type { MonthReport } from '../types/report';
import { markup, type Markup } from './html';
import { completionSummary, dueSoFarFigure, esgRows, overlookedReasons, reportPeriod } from './report-rows';
import { CELL, PAPER, columnHead, heading, quiet, sheet, table } from './sheet';

const FIGURE = 'text-align:right;white-space:nowrap';

/** Four to a row on paper, and two on a phone. */
const headline = (label: string, value: string | number, note = ''): Markup =>
  markup`<div style="display:inline-block;width:25%;min-width:145px;vertical-align:top">
<div style="margin:0 4px 4px 0;padding:10px;min-height:66px;background:${PAPER.page}">
<div style="font-size:12px;font-weight:700">${label}</div>
<div style="font-size:22px;font-weight:700">${value}</div>${quiet(note)}</div></div>`;

function bars(rows: { label: string; count: number; tone: Tone }[]): Markup {
  const most = Math.max(1, ...rows.map(({ count }) => count));
  return table(
    rows.map(
      ({ label, count, tone }) => markup`<tr>
<th scope="row" width="90" style="padding:2px 0;text-align:left;font-weight:400">${label}</th>
<td width="44" style="padding-right:12px;font-weight:700;${FIGURE}">${count}</td>
<td><div style="width:${Math.round((count / most) * 100)}%;border-top:12px solid ${PAPER[tone].shape}"></div></td>
</tr>\n`,
    ),
  );
}

function esgTable(report: MonthReport): Markup {
  const months = [report.ym, addMonths(report.ym, -1)].map((ym) => columnHead(formatMonth(ym), FIGURE));
  return table([
    markup`<tr>${columnHead(t('report.esg.figure'))}${months}</tr>\n`,
    ...esgRows(report).map(
      ({ label, note, value, previous }) => markup`<tr>
<th scope="row" style="${CELL};font-weight:400">${label}${note && quiet(note)}</th>
<td style="${CELL};${FIGURE};font-weight:700">${value}</td>
<td style="${CELL};${FIGURE}">${previous}</td>
</tr>\n`,
    ),
  ]);
}

/** Vehicles with the same reasons share a row, so that thousands fit a few pages and one e-mail. */
function overlookedTable({ overlooked }: MonthReport): Markup {
  if (overlooked.length === 0) return markup`<div>${t('report.noneOverlooked')}</div>`;
  const groups = new Map<string, Markup[]>();
  for (const vehicle of overlooked) {
    const reasons = overlookedReasons(vehicle);
    const group = groups.get(reasons) ?? [];
    const unbroken = vehicle.registration.replaceAll(' ', '\u00a0');
    group.push(markup`${group.length > 0 && ','}\n${unbroken}`);
    groups.set(reasons, group);
  }
  return table([
    markup`<tr>${columnHead(t('report.reasons'), 'width:32%')}${columnHead(t('report.vehicles'))}</tr>\n`,
    ...[...groups].map(
      ([reasons, registrations]) => markup`<tr>
<th scope="row" style="${CELL};font-weight:400">${reasons}</th>
<td style="${CELL};font-weight:700">${registrations}</td>
</tr>\n`,
    ),
  ]);
}

/** The app's PDF, the portal's printout and the e-mail's body. It loads nothing. */
export function monthReportHtml(report: MonthReport): string {
  const soFar = dueSoFarFigure(report);
  const body = [
    headline(t('report.compliance'), formatFigure(report.compliancePct, '%'), t('report.contractAdherence')),
    soFar && headline(soFar.label, soFar.value, soFar.note),
    headline(t('report.defectsRaised'), report.defectsRaised),
    headline(t('report.defectsResolved'), report.defectsResolved),
    headline(
      t('report.meanTimeToResolve'),
      formatFigure(report.meanHoursToResolve, ' h'),
      t('report.serviceEfficiency'),
    ),
    heading(t('report.inspections')),
    markup`<div style="margin-bottom:4px">${completionSummary(report)}</div>`,
    bars([
      { label: t('report.scheduled'), count: report.scheduled, tone: 'brand' },
      { label: t('report.completed'), count: report.completed, tone: 'good' },
    ]),
    heading(t('report.raisedBySeverity')),
    bars(
      [...SEVERITIES].reverse().map((severity) => ({
        label: t(`severity.${severity}`),
        count: report.raisedBySeverity[severity],
        tone: TONE_OF[severity],
      })),
    ),
    heading(t('report.esg.title')),
    esgTable(report),
    // Last, because it is the one part that grows with the fleet.
    heading(`${t('report.overlooked')} (${report.overlooked.length})`),
    overlookedTable(report),
  ];
  return sheet(
    t('report.title', { month: formatMonth(report.ym) }),
    `${report.organisationName} · ${reportPeriod(report)}`,
    markup`${body}`,
  );
}
