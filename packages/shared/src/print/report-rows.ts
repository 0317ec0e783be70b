/** The month report's figures in words, for every place that shows them. */
import { t } from '../i18n';
import { formatDate, formatFigure } from '../i18n/format';
import { lastDayOf } from '../rules/days';
import type { Esg, MonthReport } from '../types/report';

export interface EsgRow {
  label: string;
  value: string;
  /** The month before. */
  previous: string;
  note?: string;
}

export function esgRows({ esg, previousEsg }: MonthReport): EsgRow[] {
  const row = (label: string, show: (figures: Esg) => string, note?: string): EsgRow => ({
    label,
    value: show(esg),
    previous: show(previousEsg),
    note,
  });
  return [
    row(
      t('report.esg.earlyRemovals'),
      (figures) => String(figures.earlyRemovals),
      t('report.esg.earlyRemovalsNote'),
    ),
    row(t('report.esg.regrooved'), (figures) => String(figures.regrooved)),
    row(
      t('report.esg.underInflated'),
      (figures) => formatFigure(figures.underInflatedPct, '%'),
      t('report.esg.underInflatedNote', { low: esg.underInflatedReadings, total: esg.pressureReadings }),
    ),
    row(
      t('report.esg.fuelWastePerTyre'),
      (figures) => formatFigure(figures.fuelWastePerTyrePct, '%'),
      t('report.esg.fuelWastePerTyreNote'),
    ),
    row(
      t('report.esg.fuelWaste'),
      (figures) => formatFigure(figures.fuelWastePct, '%'),
      t('report.esg.fuelWasteNote', { count: esg.underInflatedReadings }),
    ),
  ];
}

/** "3 of 4 scheduled inspections completed". */
export const completionSummary = ({ completed, scheduled }: MonthReport): string =>
  scheduled === 0 ? t('report.nothingDue') : t('report.completedOfScheduled', { completed, scheduled });

/** "2 of 2 due by 7 Jan 2027". Null once the month is over. */
export const dueSoFarFigure = ({
  dueSoFar,
  asOf,
}: MonthReport): { label: string; value: string; note: string } | null =>
  dueSoFar && {
    label: t('report.dueSoFar'),
    value: formatFigure(dueSoFar.compliancePct, '%'),
    note: t('report.dueSoFarNote', { ...dueSoFar, date: formatDate(asOf) }),
  };

/** Says up to which day the figures run, and whether the month is over. */
export const reportPeriod = ({ ym, asOf }: MonthReport): string =>
  t(asOf < lastDayOf(ym) ? 'report.soFar' : 'report.asOf', { date: formatDate(asOf) });

export const overlookedReasons = ({ reasons }: MonthReport['overlooked'][number]): string =>
  reasons.map((reason) => t(`overlookedReason.${reason}`)).join('; ');
