import { isEqual, pick, pickBy, sortBy } from 'es-toolkit';
import {
  VEHICLE_FIELDS,
  vehicleFieldsSchema,
  type Position,
  type Vehicle,
  type VehicleField,
  type VehicleFields,
  type VehicleInput,
} from '../types/vehicle';

const OPTIONAL_FIELDS = pickBy(vehicleFieldsSchema.shape, (schema) => schema.safeParse(null).success);

/** What a manager enters, in a form that compares: an optional field that is blank is null. */
export const vehicleFieldsOf = (vehicle: VehicleFields): Pick<Vehicle, VehicleField> =>
  Object.fromEntries(
    VEHICLE_FIELDS.map((field) => {
      const isBlank = field in OPTIONAL_FIELDS && (vehicle[field] ?? '') === '';
      return [field, isBlank ? null : vehicle[field]];
    }),
  ) as Pick<Vehicle, VehicleField>;

const NO_HISTORY = { archived: false, tyres: [], lastInspection: null, odometerKm: null, odometerAt: null };

/** The vehicle after a manager's entry, which also lists it. `current` is absent for a new one. */
export const vehicleFrom = (input: VehicleInput, orgId: string, current?: Vehicle): Vehicle => ({
  ...(current ?? NO_HISTORY),
  ...vehicleFieldsOf(input),
  id: input.id,
  orgId,
  updatedAt: input.updatedAt,
  unlisted: false,
});

export function differingFields(a: VehicleFields, b: VehicleFields): VehicleField[] {
  const comparable = (vehicle: VehicleFields): VehicleFields => ({
    ...vehicleFieldsOf(vehicle),
    positions: sortBy(vehicle.positions, ['code']),
  });
  const [first, second] = [comparable(a), comparable(b)];
  return VEHICLE_FIELDS.filter((field) => !isEqual(first[field], second[field]));
}

/** A tyre that the layout lacks goes by its axle. */
const targetAt = ({ positions }: VehicleFields, { code, axle }: Position): number | undefined =>
  (positions.find((other) => other.code === code) ?? positions.find((other) => other.axle === axle))
    ?.targetKpa;

/**
 * Lays what an author changed, from `base` to `edited`, over `current`. Every other field, and the
 * target of every other axle, stays as `current` has it.
 */
export function mergeVehicleEdit(
  base: VehicleFields,
  edited: VehicleFields,
  current: VehicleFields,
): VehicleFields {
  const changed = differingFields(base, edited);
  const positions = (changed.includes('layoutCode') ? edited : current).positions.map((position) => {
    const target = targetAt(edited, position);
    const isRetyped = target !== undefined && target !== targetAt(base, position);
    return {
      ...position,
      targetKpa: isRetyped ? target : (targetAt(current, position) ?? position.targetKpa),
    };
  });
  return vehicleFieldsOf({ ...current, ...pick(vehicleFieldsOf(edited), changed), positions });
}

/** The fields that two edits of one copy changed in different ways, so that one of them must lose. */
export const contestedFields = (base: VehicleFields, a: VehicleFields, b: VehicleFields): VehicleField[] =>
  differingFields(mergeVehicleEdit(base, a, b), mergeVehicleEdit(base, b, a));
