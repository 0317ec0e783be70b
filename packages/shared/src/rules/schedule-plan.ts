/** Keeps a vehicle from being scheduled twice over. */
import { groupBy } from 'es-toolkit';
import { t } from '../i18n';
import type { Schedule, ScheduleInput } from '../types/schedule';
import { daysBetween } from './days';

type Terms = Pick<ScheduleInput, 'dueDate' | 'repeatDays'>;

/** Whether scheduling the same vehicle on these terms would double this schedule. */
export function alreadyCovers({ status, dueDate, repeatDays }: Schedule, terms: Terms): boolean {
  const daysAfter = daysBetween(dueDate, terms.dueDate);
  if (status !== 'open') return false;
  if (!repeatDays) return daysAfter === 0;
  // A single check on a date that the series has passed is a new one, but a series from there runs into it.
  return daysAfter % repeatDays === 0 && (daysAfter >= 0 || Boolean(terms.repeatDays));
}

/** Vehicle ids, by what scheduling each on the same terms would do. */
export interface SchedulePlan {
  fresh: string[];
  /** They have that date already, so the server would add nothing. */
  covered: string[];
  /** They repeat at that interval already, on other days. */
  repeating: string[];
}

export function planSchedules(
  vehicleIds: readonly string[],
  terms: Terms,
  schedules: readonly Schedule[],
): SchedulePlan {
  const open = groupBy(
    schedules.filter(({ status }) => status === 'open'),
    ({ vehicleId }) => vehicleId,
  );
  const plan: SchedulePlan = { fresh: [], covered: [], repeating: [] };
  for (const id of vehicleIds) {
    const held = open[id] ?? [];
    if (held.some((schedule) => alreadyCovers(schedule, terms))) plan.covered.push(id);
    else if (held.some(({ repeatDays }) => repeatDays && repeatDays === terms.repeatDays))
      plan.repeating.push(id);
    else plan.fresh.push(id);
  }
  return plan;
}

/** The vehicles to schedule, and the form's words for those left out. A second series has to be asked for. */
export function plannedVehicles(
  { fresh, covered, repeating }: SchedulePlan,
  addsSecondSeries: boolean,
): { vehicleIds: string[]; leftOut: string | null } {
  const vehicleIds = addsSecondSeries ? [...fresh, ...repeating] : fresh;
  const count = fresh.length + covered.length + repeating.length - vehicleIds.length;
  if (count === 0) return { vehicleIds, leftOut: null };
  const rest =
    vehicleIds.length > 0
      ? t('scheduling.onlyAdds', { count: vehicleIds.length })
      : t('scheduling.addsNothing');
  return { vehicleIds, leftOut: `${t('scheduling.alreadyScheduled', { count })} ${rest}` };
}
