import {
  faultOf,
  inWalkOrder,
  isUnresolved,
  odometerSlip,
  readOdometer,
  unreportedCauses,
  type Defect,
  type DefectInput,
  type GradingSettings,
  type InspectionInput,
  type Position,
  type PressureUnit,
  type ReadingInput,
  type Vehicle,
} from '@fleet-tyres/shared';
import type { Draft, InspectionDraft, ReadingDraft } from '../sync/drafts';
import { checkReading, type CheckedReading } from './reading-draft';

interface Start {
  vehicle: Vehicle;
  scheduleId: string | null;
  unit: PressureUnit;
  now: number;
  newId: () => string;
}

export const blankReading = (id: string, position: Position, unit: PressureUnit): ReadingDraft => ({
  id,
  position,
  treads: ['', '', ''],
  ownTreads: null,
  isTreadConfirmed: false,
  pressure: '',
  pressureUnit: unit,
  isPressureConfirmed: false,
  tags: [],
  photoIds: [],
  rings: [],
  removed: false,
  removedTread: '',
  readAt: null,
  failedAt: null,
});

export const newInspectionDraft = ({ vehicle, scheduleId, unit, now, newId }: Start): InspectionDraft => ({
  kind: 'inspection',
  id: newId(),
  isAwaitingPhoto: false,
  vehicleId: vehicle.id,
  registration: vehicle.registration,
  layoutCode: vehicle.layoutCode,
  vehicleChange: null,
  scheduleId,
  startedAt: new Date(now).toISOString(),
  odometer: '',
  isOdometerConfirmed: false,
  fix: null,
  unit,
  isSameTread: false,
  step: 0,
  readings: inWalkOrder(vehicle.positions).map((position) => blankReading(newId(), position, unit)),
});

export const inspectionDraftFor = (
  drafts: readonly Draft[],
  vehicleId: string,
): InspectionDraft | undefined =>
  drafts.filter((draft) => draft.kind === 'inspection').find((draft) => draft.vehicleId === vehicleId);

const isStarted = ({ treads, pressure, tags, photoIds, removed }: ReadingDraft): boolean =>
  [...treads, pressure, removed, ...tags, ...photoIds].some(Boolean);

export const hasEntries = ({ odometer, readings }: InspectionDraft): boolean =>
  odometer !== '' || readings.some(isStarted);

export const inspectionInputOf = (
  draft: InspectionDraft,
  settings: GradingSettings,
): Omit<InspectionInput, 'finishedAt'> => ({
  id: draft.id,
  vehicleId: draft.vehicleId,
  scheduleId: draft.scheduleId,
  startedAt: draft.startedAt,
  odometerKm: readOdometer(draft.odometer).value,
  ...draft.fix,
  readings: draft.readings
    .map((reading) => checkReading(reading, settings).input)
    .map((input) => ({ ...input, readAt: input.readAt ?? draft.startedAt })),
});

/** The reports that were sent from a tyre's step. One that is closed says nothing of a later reading. */
export const reportsFrom = <Item extends Defect>(
  inspectionId: string,
  { positionCode, readAt }: ReadingInput,
  defects: readonly Item[],
): Item[] =>
  defects
    .filter((defect) => defect.inspectionId === inspectionId && defect.positionCode === positionCode)
    .filter((defect) => isUnresolved(defect) || defect.raisedAt >= (readAt ?? ''));

/** Failed readings that the workshop will not hear of unless the draft is submitted, with only those causes. */
export const unreportedReadings = (
  draft: InspectionDraft,
  settings: GradingSettings,
  defects: readonly Defect[],
): CheckedReading[] =>
  draft.readings.flatMap((reading) => {
    const checked = checkReading(reading, settings);
    if (checked.grade.status !== 'fail') return [];
    const causes = unreportedCauses(checked.grade, reportsFrom(draft.id, checked.input, defects));
    return causes.length > 0 ? { ...checked, grade: { ...checked.grade, causes } } : [];
  });

export const countUnreported = (...lookup: Parameters<typeof unreportedReadings>): number =>
  unreportedReadings(...lookup).length;

/** The reports that tell the workshop of these readings without waiting for their inspection. */
export const reportsOf = (
  { id: inspectionId, vehicleId, fix }: InspectionDraft,
  readings: readonly CheckedReading[],
): Omit<DefectInput, 'id' | 'raisedAt'>[] =>
  readings.flatMap(({ grade, input: { positionCode, photoIds, rings } }) => {
    const fault = faultOf(grade);
    return fault
      ? { ...fault, vehicleId, inspectionId, positionCode, photoIds, rings, lat: fix?.lat, lng: fix?.lng }
      : [];
  });

/** The odometer is below the previous reading or far above it, and the inspector has not said that it is right. */
export function doubtedOdometer(
  { odometer, isOdometerConfirmed, startedAt }: InspectionDraft,
  vehicle: Vehicle | undefined,
): ReturnType<typeof odometerSlip> {
  const { value } = readOdometer(odometer);
  return value === null || !vehicle || isOdometerConfirmed ? null : odometerSlip(value, vehicle, startedAt);
}
