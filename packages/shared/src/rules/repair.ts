/** The figures that come with a resolve. */
import type { Defect } from '../types/defect';
import type { Repair, RepairInput } from '../types/repair';
import type { Vehicle } from '../types/vehicle';
import { DAY_MS } from './days';
import { gradeReading, type Grade, type GradingSettings, type Measurement } from './grading';

type Tyres = Pick<Vehicle, 'positions' | 'tyres' | 'unlisted'>;

/**
 * Grades figures like a reading of that position. With no position, the vehicle's lowest target stands in. A
 * vehicle that is not listed has no true target, so its pressure is not judged.
 */
export function gradeAtPosition(
  figures: Omit<Measurement, 'targetKpa'>,
  positionCode: string | null,
  vehicle: Tyres | undefined,
  settings: GradingSettings,
): Grade {
  if (!vehicle || vehicle.unlisted)
    return gradeReading({ ...figures, pressureKpa: null, targetKpa: 0 }, settings);
  const { positions } = vehicle;
  const targetKpa =
    positions.find(({ code }) => code === positionCode)?.targetKpa ??
    Math.min(...positions.map((each) => each.targetKpa));
  return gradeReading({ ...figures, targetKpa }, settings);
}

/** A repair whose grade is "fail" cannot resolve a defect. The grade's causes say why. */
export const gradeRepair = (
  { treadMm, pressureKpa }: Pick<RepairInput, 'treadMm' | 'pressureKpa'>,
  { positionCode }: Pick<Defect, 'positionCode'>,
  vehicle: Tyres | undefined,
  settings: GradingSettings,
): Grade =>
  gradeAtPosition(
    { treadMm: treadMm == null ? null : [treadMm], pressureKpa, tags: [] },
    positionCode,
    vehicle,
    settings,
  );

/** The default for the tread taken off: the last that was measured on the tyre that has the defect. */
export function lastTreadMm(
  { positionCode, raisedAt }: Pick<Defect, 'positionCode' | 'raisedAt'>,
  vehicle: Tyres | undefined,
): number | null {
  const tyre = vehicle?.tyres.find((each) => each.positionCode === positionCode);
  const isNewerTyre = tyre?.refit?.outcome === 'replaced' && tyre.readAt > raisedAt;
  const last = isNewerTyre ? tyre.refit?.lastReading : tyre;
  // The inspection that raised the defect may have marked this very removal. An earlier one read another tyre.
  const isOlderTyre = last?.removed && Date.parse(raisedAt) - Date.parse(last.readAt) > DAY_MS;
  return last?.treadMm && !isOlderTyre ? Math.min(...last.treadMm) : null;
}

/** The repair as it is stored. */
export function repairOf(
  input: RepairInput,
  defect: Defect,
  { at, vehicle, settings }: { at: string; vehicle: Tyres | undefined; settings: GradingSettings },
): Repair {
  // A healthy reading from after the repair is of the new tyre, and says nothing of the one taken off.
  const isReadSince = vehicle?.tyres.some(
    (tyre) =>
      tyre.positionCode === defect.positionCode && !tyre.refit && tyre.readAt > at && tyre.status !== 'fail',
  );
  const removedTreadMm = input.removedTreadMm ?? (isReadSince ? null : lastTreadMm(defect, vehicle));
  return {
    outcome: input.outcome,
    removedTreadMm: input.outcome === 'replaced' ? removedTreadMm : null,
    treadMm: input.treadMm ?? null,
    pressureKpa: input.pressureKpa ?? null,
    dateCode: input.dateCode ?? null,
    status: gradeRepair(input, defect, vehicle, settings).status,
  };
}
