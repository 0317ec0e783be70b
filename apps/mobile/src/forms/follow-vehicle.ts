import { inWalkOrder, type GradingSettings, type Vehicle } from '@fleet-tyres/shared';
import type { InspectionDraft, ReadingDraft } from '../sync/drafts';
import { blankReading } from './inspection-draft';
import { checkReading } from './reading-draft';

const readingAt = ({ readings }: InspectionDraft, code: string): ReadingDraft | undefined =>
  readings.find(({ position }) => position.code === code);

function vehicleChangeOf(draft: InspectionDraft, vehicle: Vehicle): InspectionDraft['vehicleChange'] {
  if (vehicle.layoutCode !== draft.layoutCode) return 'layout';
  const isSame = vehicle.positions.every(
    ({ code, targetKpa }) => readingAt(draft, code)?.position.targetKpa === targetKpa,
  );
  return isSame ? null : 'targets';
}

export const isBehindVehicle = (draft: InspectionDraft, vehicle: Vehicle): boolean =>
  vehicle.registration !== draft.registration || vehicleChangeOf(draft, vehicle) !== null;

/** The draft on the vehicle as it now is. A tyre that the layout has lost stays if something was found on it. */
export function followVehicle(
  draft: InspectionDraft,
  vehicle: Vehicle,
  { settings, newId }: { settings: GradingSettings; newId: () => string },
): InspectionDraft {
  const { registration, layoutCode, positions } = vehicle;
  const lost = draft.readings
    .filter(({ position }) => !positions.some(({ code }) => code === position.code))
    .filter((reading) => reading.photoIds.length > 0 || checkReading(reading, settings).grade.status)
    .map(({ position }) => ({
      ...position,
      ...positions.find(({ axle }) => axle === position.axle),
      code: position.code,
    }));
  const readings = inWalkOrder([...positions, ...lost]).map((position) => ({
    ...(readingAt(draft, position.code) ?? blankReading(newId(), position, draft.unit)),
    position,
  }));

  const shown = draft.readings[draft.step - 1];
  const stepOfShown = readings.findIndex(({ id }) => id === shown?.id) + 1;
  // From a tyre that has gone, the summary lists what is left to do.
  const step = draft.step === 0 ? 0 : stepOfShown || readings.length + 1;
  const vehicleChange = vehicleChangeOf(draft, vehicle) ?? draft.vehicleChange;
  return { ...draft, registration, layoutCode, readings, step, vehicleChange };
}
