/** The vehicle form of the phone and the portal: from a vehicle to what is typed, and back. */
import { mapValues, maxBy, memoize, omit } from 'es-toolkit';
import { z } from 'zod';
import { t } from '../i18n';
import { targetPressureSchema, type PressureUnit } from '../types/measures';
import type { Depot, User } from '../types/people';
import { vehicleFieldsSchema, type Vehicle, type VehicleFields, type VehicleType } from '../types/vehicle';
import { axlesOf } from './positions';
import { readPressure, type Typed } from './typed-numbers';
import { fromKpa, type GaugeUnit } from './units';
import { USUAL_BUILDS, positionsWith } from './vehicle-defaults';
import { vehicleFieldsOf } from './vehicle-edit';

const MOST_AXLES = 9;
/** No road tyre runs this low, so a smaller target was typed in bar or psi. */
const LEAST_LIKELY_TARGET_KPA = 175;

const valuesSchema = vehicleFieldsSchema.extend({ targets: z.array(z.string()) });
export type VehicleValues = z.input<typeof valuesSchema>;

/** A form's control for each value, so that a form that lacks one does not compile. */
export type VehicleControls<Control> = Record<keyof VehicleValues, Control>;

const targetOn = (vehicle: VehicleFields | undefined, axle: number): number | undefined =>
  vehicle?.positions.find((position) => position.axle === axle)?.targetKpa;

/** One for every axle that a layout can have, so that choosing a longer one leaves none blank. */
const typedTargets = (targetsKpa: readonly number[], unit: PressureUnit): string[] =>
  Array.from({ length: MOST_AXLES }, (_, index) =>
    String(fromKpa(targetsKpa[index] ?? targetsKpa.at(-1) ?? 0, unit)),
  );

export const targetsByAxle = (vehicle: VehicleFields): number[] =>
  axlesOf(vehicle.layoutCode).flatMap((_, index) => targetOn(vehicle, index + 1) ?? []);

export function vehicleValuesOf(vehicle: VehicleFields, unit: PressureUnit): VehicleValues {
  const fields = mapValues(omit(vehicleFieldsOf(vehicle), ['positions']), (value) => value ?? '');
  return { ...fields, targets: typedTargets(targetsByAxle(vehicle), unit) } as VehicleValues;
}

export type SuggestedValues = Pick<VehicleValues, 'layoutCode' | 'targets'>;

/** The layout and pressures that choosing a type suggests. */
export function usualValues(type: VehicleType, unit: PressureUnit): SuggestedValues {
  const { layoutCode, targetsKpa } = USUAL_BUILDS[type];
  return { layoutCode, targets: typedTargets(targetsKpa, unit) };
}

/** A new suggestion takes the place of the last one, and of nothing that was chosen or typed. */
export const withSuggestion = (
  values: SuggestedValues,
  last: SuggestedValues,
  next: SuggestedValues,
): SuggestedValues => ({
  layoutCode: values.layoutCode === last.layoutCode ? next.layoutCode : values.layoutCode,
  targets: next.targets.map((target, index) => {
    const typed = values.targets[index];
    return !typed || typed === last.targets[index] ? target : typed;
  }),
});

export const vehicleFormTitle = (opened: Vehicle | undefined): string =>
  t(opened ? (opened.unlisted ? 'vehicleForm.complete' : 'vehicleForm.edit') : 'vehicleForm.add');

/** A new vehicle starts like the one saved last, since fleets are entered in runs. */
export function newVehicleValues(
  fleet: readonly Vehicle[],
  depots: readonly Depot[],
  user: Pick<User, 'depotIds'>,
  unit: PressureUnit,
): Required<VehicleValues> {
  const last = maxBy(
    fleet.filter(({ unlisted }) => !unlisted),
    ({ updatedAt }) => Date.parse(updatedAt),
  );
  const activeIds = depots.filter(({ active }) => active).map(({ id }) => id);
  const depotId = [last?.depotId, ...user.depotIds, ...activeIds].find((id) => id && activeIds.includes(id));
  const { layoutCode, targets } = last ? vehicleValuesOf(last, unit) : usualValues('rigid', unit);
  return {
    ...mapValues(vehicleFieldsSchema.shape, () => ''),
    depotId: depotId ?? '',
    type: last?.type ?? 'rigid',
    layoutCode,
    targets,
  };
}

export const likelyTargetSchema = memoize((unit: GaugeUnit) =>
  targetPressureSchema.min(LEAST_LIKELY_TARGET_KPA, t('vehicleForm.tooLow', { unit })),
);

export function readTarget(text: string, unit: GaugeUnit): Typed {
  const { value, error } = readPressure(text, unit, likelyTargetSchema(unit));
  return value === null ? { value, error: error ?? t('invalid.targetPressure') } : { value };
}

/** Each axle's target in kPa. A stored one stays exact unless it was retyped, since showing it in psi rounds it. */
const readTargets = (
  { layoutCode, targets }: VehicleValues,
  unit: PressureUnit,
  opened?: VehicleFields,
): Typed[] =>
  axlesOf(layoutCode).map((_, index) => {
    const stored = targetOn(opened, index + 1);
    const text = targets[index] ?? '';
    return stored !== undefined && text === String(fromKpa(stored, unit))
      ? { value: stored }
      : readTarget(text, unit);
  });

/** `opened` is the vehicle as it was when the form opened. */
export const vehicleFormSchema = (
  unit: PressureUnit,
  opened?: VehicleFields,
): z.ZodType<VehicleFields, VehicleValues> =>
  valuesSchema
    .superRefine(
      (values, context) =>
        readTargets(values, unit, opened).forEach(({ error }, index) => {
          if (error)
            context.addIssue({
              code: 'custom',
              path: ['targets', index],
              message: error,
              input: values.targets[index] || null,
            });
        }),
      // Even when another field is wrong, so that one Save shows every error.
      { when: () => true },
    )
    .transform(({ targets, ...fields }) => {
      const targetsKpa = readTargets({ ...fields, targets }, unit, opened).map(({ value }) => value ?? 0);
      // The API can give the tyres of one axle different targets. They keep them unless that axle is retyped.
      const positions = positionsWith(fields.layoutCode, targetsKpa).map((position) =>
        position.targetKpa === targetOn(opened, position.axle)
          ? (opened?.positions.find(({ code }) => code === position.code) ?? position)
          : position,
      );
      return { ...fields, positions };
    });
