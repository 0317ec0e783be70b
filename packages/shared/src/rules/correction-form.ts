/** The form that puts a wrong report right. */
import { pickBy } from 'es-toolkit';
import type { ActionEntry } from '../types/action-entry';
import { SEVERITIES, type Defect, type Severity } from '../types/defect';
import type { ActionContext } from './action-offers';
import { mayCorrect, staysOnVehicle } from './amendment';
import { isWorse } from './queue';

type Changes = ActionEntry['changes'];

export const severitiesOffered = (user: ActionContext['user'], defect: Defect): Severity[] =>
  SEVERITIES.filter((severity) => mayCorrect(user, defect) || !isWorse(defect.severity, severity));

/** The changes that differ from the defect as it is now, and that the form still offers. */
export function wantedChanges(changes: Changes, { user, defect }: ActionContext): Changes {
  const { severity } = changes;
  if (!mayCorrect(user, defect)) return severity && isWorse(severity, defect.severity) ? { severity } : {};
  return pickBy(
    changes,
    (value, field) =>
      value !== undefined && value !== defect[field] && !(field === 'vehicleId' && staysOnVehicle(defect)),
  );
}

/** The report as the form shows it. `layoutCode` is null where the vehicle's tyres are not known. */
export function correctedReport(changes: Changes, context: ActionContext): Defect {
  const report = { ...context.defect, ...wantedChanges(changes, context) };
  const vehicle = context.findVehicle(report.vehicleId);
  if (!vehicle) return report;
  const { registration, unlisted, layoutCode } = vehicle;
  return { ...report, registration, layoutCode: unlisted ? null : layoutCode };
}

/** Adds one change. A move to a vehicle that has no such tyre takes the defect off its tyre. */
export function withCorrection(changes: Changes, change: Changes, context: ActionContext): Changes {
  const { positionCode } = correctedReport(changes, context);
  const destination = change.vehicleId ? context.findVehicle(change.vehicleId) : undefined;
  const lacksTyre = destination?.positions.every(({ code }) => code !== positionCode);
  return wantedChanges({ ...changes, ...(lacksTyre && { positionCode: null }), ...change }, context);
}
