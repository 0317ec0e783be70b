/** How inspections and repairs become what a vehicle stores of its tyres. */
import { maxBy, minBy, pick } from 'es-toolkit';
import type { Defect } from '../types/defect';
import type { Inspection } from '../types/inspection';
import type { Treads } from '../types/measures';
import type { Repair } from '../types/repair';
import type { TyreFigures, TyreState } from '../types/tyre';
import type { Vehicle } from '../types/vehicle';
import { statusRank, type Grade, type GradingSettings } from './grading';
import { compareText } from './queue';
import { gradeAtPosition } from './repair';

/** In either order of arrival, a look with no tread measured can make a colour worse, never better. */
function supersedes(reading: TyreFigures, known: TyreFigures | null | undefined): boolean {
  if (!known) return true;
  const worseBy = statusRank(reading.status) - statusRank(known.status);
  if (reading.readAt < known.readAt) return known.treadMm === null && worseBy > 0;
  return reading.treadMm !== null || worseBy >= 0;
}

const figuresOf = (tyre: TyreState): TyreFigures =>
  pick(tyre, ['readAt', 'status', 'treadMm', 'pressureKpa', 'tags', 'removed']);

function withReading(known: TyreState | undefined, read: TyreState): TyreState {
  if (!known?.refit || read.readAt >= known.readAt) return known && !supersedes(read, known) ? known : read;
  if (!supersedes(read, known.refit.lastReading)) return known;
  return {
    ...known,
    inspectionId: read.inspectionId,
    refit: { ...known.refit, lastReading: figuresOf(read) },
  };
}

/** Folds an inspection in. "Latest" goes by when each tyre was read, so a late upload replaces nothing newer. */
export function withInspection<Item extends Vehicle>(vehicle: Item, inspection: Inspection): Item {
  const { id, finishedAt, inspectorId, inspectorName, worstStatus, odometerKm } = inspection;
  const tyres = new Map(vehicle.tyres.map((tyre) => [tyre.positionCode, tyre]));
  for (const { positionCode, status, treadMm, pressureKpa, tags, removed, readAt } of inspection.readings) {
    if (!status) continue;
    const figures = { readAt: readAt ?? finishedAt, status, treadMm, pressureKpa, tags, removed };
    tyres.set(
      positionCode,
      withReading(tyres.get(positionCode), { positionCode, inspectionId: id, ...figures, repairedAt: null }),
    );
  }
  const isLatest = finishedAt >= (vehicle.lastInspection?.finishedAt ?? '');
  const hasLatestOdometer = odometerKm !== null && finishedAt >= (vehicle.odometerAt ?? '');
  return {
    ...vehicle,
    tyres: [...tyres.values()],
    ...(isLatest && { lastInspection: { id, finishedAt, inspectorId, inspectorName, worstStatus } }),
    ...(hasLatestOdometer && { odometerKm, odometerAt: finishedAt }),
  };
}

export type RepairedDefect = Pick<
  Defect,
  'id' | 'positionCode' | 'category' | 'causes' | 'resolvedAt' | 'repair'
>;

type Measured = Omit<TyreFigures, 'readAt' | 'status'>;
type Grader = (figures: Measured) => Grade;

const NOTHING_MEASURED: Measured = { treadMm: null, pressureKpa: null, tags: [] };

/** A tyre that stays on keeps whatever the repair did not measure or mend: inflating it adds no tread. */
function figuresAfter(
  repair: Repair,
  defect: RepairedDefect,
  before: TyreState | undefined,
  grade: Grader,
): Omit<TyreFigures, 'readAt'> {
  const { status, pressureKpa } = repair;
  const treadMm =
    repair.treadMm === null ? null : ([repair.treadMm, repair.treadMm, repair.treadMm] satisfies Treads);
  if (!before || repair.outcome === 'replaced') return { status, treadMm, pressureKpa, tags: [] };

  const tags = before.tags.filter((tag) => {
    const [cause] = grade({ ...NOTHING_MEASURED, tags: [tag] }).causes;
    return cause?.status === 'fail'
      ? !defect.causes.some(({ fault }) => fault === tag)
      : cause?.category !== defect.category;
  });
  const kept = {
    treadMm: treadMm ? null : before.treadMm,
    pressureKpa: pressureKpa === null ? before.pressureKpa : null,
    tags,
  };
  // Today's limits never make an old reading worse than it was graded.
  const keptStatus = minBy([grade(kept).status, before.status], statusRank);
  return {
    status: maxBy([status, keptStatus], statusRank),
    treadMm: treadMm ?? kept.treadMm,
    pressureKpa: pressureKpa ?? kept.pressureKpa,
    tags,
  };
}

function withoutRepairs({ refit, ...tyre }: TyreState): TyreState | undefined {
  return refit?.lastReading === null ? undefined : { ...tyre, ...refit?.lastReading, repairedAt: null };
}

function repairedTyre(
  positionCode: string,
  read: TyreState | undefined,
  defects: readonly RepairedDefect[],
  grade: Grader,
): TyreState | undefined {
  const readAt = read?.readAt ?? '';
  let tyre = read;
  for (const defect of defects) {
    const { resolvedAt, repair, causes } = defect;
    // A repair follows the readings that it answered, even if the fitter's clock says otherwise.
    if (!resolvedAt || (resolvedAt <= readAt && !causes.some(({ at }) => at === readAt))) continue;
    if (
      !repair ||
      (repair.outcome !== 'replaced' && repair.treadMm === null && repair.pressureKpa === null)
    ) {
      tyre &&= { ...tyre, repairedAt: resolvedAt };
      continue;
    }
    const earlier = repair.outcome === 'replaced' ? undefined : tyre?.refit;
    tyre = {
      positionCode,
      inspectionId: read?.inspectionId ?? null,
      readAt: resolvedAt > readAt ? resolvedAt : readAt,
      ...figuresAfter(repair, defect, tyre, grade),
      repairedAt: resolvedAt,
      refit: {
        defectId: defect.id,
        outcome: earlier?.outcome === 'replaced' ? 'replaced' : repair.outcome,
        dateCode: repair.dateCode ?? earlier?.dateCode ?? null,
        lastReading: read ? figuresOf(read) : null,
      },
    };
  }
  return tyre;
}

/** Lays repairs over the readings. Give it all the vehicle's resolved defects: any other repair is undone. */
export function withRepairs<Item extends Vehicle>(
  vehicle: Item,
  defects: readonly RepairedDefect[],
  settings: GradingSettings,
): Item {
  const inOrder = [...defects].sort(
    (a, b) => compareText(a.resolvedAt ?? '', b.resolvedAt ?? '') || compareText(a.id, b.id),
  );
  const readings = new Map(vehicle.tyres.map((tyre) => [tyre.positionCode, withoutRepairs(tyre)]));
  const codes = new Set([...readings.keys(), ...inOrder.flatMap(({ positionCode }) => positionCode ?? [])]);
  const tyres = [...codes].flatMap((code) => {
    const onTyre = inOrder.filter(({ positionCode }) => positionCode === code);
    return (
      repairedTyre(code, readings.get(code), onTyre, (figures) =>
        gradeAtPosition(figures, code, vehicle, settings),
      ) ?? []
    );
  });
  return { ...vehicle, tyres };
}
