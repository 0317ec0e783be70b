/** The one state of a tyre and of a vehicle, for every list, diagram and printout. */
import { maxBy } from 'es-toolkit';
import { t } from '../i18n';
import type { Defect, Severity } from '../types/defect';
import type { ReadingStatus } from '../types/measures';
import type { TyreState } from '../types/tyre';
import type { Vehicle } from '../types/vehicle';
import { statusRank } from './grading';
import { isUnresolved, isUrgent, severityRank } from './queue';

type Shown = Pick<Vehicle, 'id' | 'positions' | 'tyres'>;
type Reported = Pick<Defect, 'vehicleId' | 'positionCode' | 'status' | 'severity'>;

export interface Condition {
  /** The colour. Null is grey. An unresolved high or critical defect makes it "fail", whatever was measured. */
  status: ReadingStatus | null;
  /** The colour in words, such as "OK", "Critical defect" or "Replaced, not measured". */
  label: string;
  /** That of its worst unresolved defect. */
  severity: Severity | null;
}

export interface TyreCondition extends Condition {
  positionCode: string;
  /** The figures of its last reading or later refit. */
  tyre: TyreState | null;
}

export interface VehicleCondition extends Condition {
  /** "Do not drive". */
  isGrounded: boolean;
  /** One for each position of the present layout. */
  tyres: TyreCondition[];
}

/** Of one tyre or a whole vehicle, from its colour as measured and the unresolved defects on it. */
export function conditionOf(
  measured: ReadingStatus | null,
  defects: readonly Reported[],
  isReplaced = false,
): Condition {
  const severity = maxBy(defects, (defect) => severityRank(defect.severity))?.severity ?? null;
  if (severity && isUrgent({ severity }) && measured !== 'fail')
    return { status: 'fail', label: t('hasDefect', { severity: t(`severity.${severity}`) }), severity };
  const label = measured
    ? t(`readingStatus.${measured}`)
    : t(isReplaced ? 'replacedNotMeasured' : 'notMeasured');
  return { status: measured, label, severity };
}

const unresolvedOn = ({ id }: Shown, defects: readonly Reported[]): Reported[] =>
  defects.filter((defect) => defect.vehicleId === id && isUnresolved(defect));

export function tyreCondition(
  vehicle: Shown,
  positionCode: string,
  defects: readonly Reported[],
): TyreCondition {
  const tyre = vehicle.tyres.find((each) => each.positionCode === positionCode) ?? null;
  const onTyre = unresolvedOn(vehicle, defects).filter((defect) => defect.positionCode === positionCode);
  return {
    positionCode,
    tyre,
    ...conditionOf(tyre?.status ?? null, onTyre, tyre?.refit?.outcome === 'replaced'),
  };
}

/** The worst of its tyres, whichever inspection read each, and of its defects. Others' defects are ignored. */
export function vehicleCondition(vehicle: Shown, defects: readonly Reported[]): VehicleCondition {
  const unresolved = unresolvedOn(vehicle, defects);
  const tyres = vehicle.positions.map(({ code }) => tyreCondition(vehicle, code, unresolved));
  const measured = maxBy(
    tyres.map(({ tyre }) => tyre?.status ?? null),
    statusRank,
  );
  const condition = conditionOf(measured ?? null, unresolved);
  return { ...condition, isGrounded: condition.severity === 'critical', tyres };
}
