import {
  axlesOf,
  fromKpa,
  positionsFor,
  readPressure,
  t,
  targetPressureSchema,
  vehicleFieldsSchema,
  type Depot,
  type PressureUnit,
  type Typed,
  type User,
  type Vehicle,
  type VehicleInput,
} from '@fleet-tyres/shared';
import { z } from 'zod';

const USUAL_TARGET_KPA = 800;
const MOST_AXLES = 9;
/** No road tyre runs this low, so a smaller target was typed in bar or psi. */
const LEAST_LIKELY_TARGET_KPA = 175;

const valuesSchema = vehicleFieldsSchema.extend({ targets: z.array(z.string()) });
export type VehicleValues = z.input<typeof valuesSchema>;
export type CheckedVehicle = Omit<VehicleInput, 'id' | 'updatedAt'>;

const targetOn = (vehicle: Vehicle | undefined, axle: number): number | undefined =>
  vehicle?.positions.find((position) => position.axle === axle)?.targetKpa;

const targetsLike = (vehicle: Vehicle | undefined, unit: PressureUnit): string[] =>
  Array.from({ length: MOST_AXLES }, (_, index) => {
    const kpa = targetOn(vehicle, index + 1) ?? vehicle?.positions.at(-1)?.targetKpa ?? USUAL_TARGET_KPA;
    return String(fromKpa(kpa, unit));
  });

export const valuesOf = (vehicle: Vehicle, unit: PressureUnit): VehicleValues => ({
  registration: vehicle.registration,
  fleetNumber: vehicle.fleetNumber ?? '',
  depotId: vehicle.depotId,
  type: vehicle.type,
  layoutCode: vehicle.layoutCode,
  targets: targetsLike(vehicle, unit),
});

/** A new vehicle starts like the one saved last, since fleets are entered in runs. */
export function prefilledValues(
  fleet: readonly Vehicle[],
  depots: readonly Depot[],
  user: User,
  unit: PressureUnit,
): VehicleValues {
  const last = fleet.reduce<Vehicle | undefined>(
    (a, b) => (a && a.updatedAt > b.updatedAt ? a : b),
    undefined,
  );
  const activeIds = depots.filter(({ active }) => active).map(({ id }) => id);
  const depotId = [last?.depotId, ...user.depotIds, ...activeIds].find((id) => id && activeIds.includes(id));
  return {
    registration: '',
    fleetNumber: '',
    depotId: depotId ?? '',
    type: last?.type ?? 'rigid',
    layoutCode: last?.layoutCode ?? '2-4',
    targets: targetsLike(last, unit),
  };
}

/** Each axle's target in kPa. A stored one stays exact unless it was retyped, since showing it in psi rounds it. */
const readTargets = ({ layoutCode, targets }: VehicleValues, unit: PressureUnit, edited?: Vehicle): Typed[] =>
  axlesOf(layoutCode).map((_, index) => {
    const stored = targetOn(edited, index + 1);
    const text = targets[index] ?? '';
    if (stored !== undefined && text === String(fromKpa(stored, unit))) return { value: stored };
    const { value, error = t('invalid.targetPressure') } = readPressure(text, unit, targetPressureSchema);
    if (value === null) return { value, error };
    return value >= LEAST_LIKELY_TARGET_KPA
      ? { value }
      : { value: null, error: t('app.vehicles.form.tooLow', { unit }) };
  });

export const vehicleFormSchema = (
  unit: PressureUnit,
  edited?: Vehicle,
): z.ZodType<CheckedVehicle, VehicleValues> =>
  valuesSchema
    .superRefine(
      (values, context) =>
        readTargets(values, unit, edited).forEach(({ error }, index) => {
          if (error) context.addIssue({ code: 'custom', path: ['targets', index], message: error });
        }),
      // Even when another field is wrong, so that one Save shows every error.
      { when: () => true },
    )
    .transform(({ targets, ...fields }) => {
      const read = readTargets({ ...fields, targets }, unit, edited);
      return { ...fields, positions: positionsFor(fields.layoutCode, (axle) => read[axle - 1]?.value ?? 0) };
    });
