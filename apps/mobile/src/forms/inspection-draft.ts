import {
  inWalkOrder,
  readOdometer,
  type Defect,
  type GradingSettings,
  type InspectionInput,
  type PressureUnit,
  type Vehicle,
} from '@fleet-tyres/shared';
import type { Draft, InspectionDraft, ReadingDraft } from '../sync/drafts';
import { checkReading } from './reading-draft';

interface Start {
  vehicle: Vehicle;
  scheduleId: string | null;
  unit: PressureUnit;
  now: number;
  newId: () => string;
}

export const newInspectionDraft = ({ vehicle, scheduleId, unit, now, newId }: Start): InspectionDraft => ({
  kind: 'inspection',
  id: newId(),
  isAwaitingPhoto: false,
  vehicleId: vehicle.id,
  registration: vehicle.registration,
  layoutCode: vehicle.layoutCode,
  scheduleId,
  startedAt: new Date(now).toISOString(),
  odometer: '',
  isOdometerConfirmed: false,
  fix: null,
  unit,
  isSameTread: false,
  step: 0,
  readings: inWalkOrder(vehicle.positions).map((position) => ({
    id: newId(),
    position,
    treads: ['', '', ''],
    pressure: '',
    pressureUnit: unit,
    isPressureConfirmed: false,
    tags: [],
    photoIds: [],
    removed: false,
    removedTread: '',
  })),
});

export const inspectionDraftFor = (
  drafts: readonly Draft[],
  vehicleId: string,
): InspectionDraft | undefined =>
  drafts.filter((draft) => draft.kind === 'inspection').find((draft) => draft.vehicleId === vehicleId);

export const withReading = (
  draft: InspectionDraft,
  id: string,
  change: Partial<ReadingDraft>,
): ReadingDraft[] =>
  draft.readings.map((reading) => (reading.id === id ? { ...reading, ...change } : reading));

export const hasEntries = ({ odometer, readings }: InspectionDraft): boolean =>
  odometer !== '' ||
  readings.some(({ treads, pressure, tags, photoIds, removed }) =>
    [...treads, pressure, removed, ...tags, ...photoIds].some(Boolean),
  );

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
  readings: draft.readings.map((reading) => checkReading(reading, settings).input),
});

export const defectRaisedIn = <Item extends Defect>(
  draft: InspectionDraft,
  positionCode: string,
  defects: readonly Item[],
): Item | undefined =>
  defects.find((defect) => defect.inspectionId === draft.id && defect.positionCode === positionCode);

/** Failed readings that the workshop will not hear of unless the draft is submitted. */
export const countUnreported = (
  draft: InspectionDraft,
  settings: GradingSettings,
  defects: readonly Defect[],
): number =>
  draft.readings.filter(
    (reading) =>
      checkReading(reading, settings).grade.status === 'fail' &&
      !defectRaisedIn(draft, reading.position.code, defects),
  ).length;

/** The odometer is below the previous reading, and the inspector has not said that it is right. */
export function isUnconfirmedDrop(
  { odometer, isOdometerConfirmed }: InspectionDraft,
  previousKm: number | null,
): boolean {
  const { value } = readOdometer(odometer);
  return value !== null && previousKm !== null && value < previousKm && !isOdometerConfirmed;
}
