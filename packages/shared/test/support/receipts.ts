/** Runs the pure rules as the server would, on one vehicle and at one moment. */
import {
  DEFAULT_SETTINGS,
  assessInspection,
  defectInputSchema,
  inspectionInputSchema,
  eventInputSchema,
  positionsFor,
  raiseDefect,
  recordEvent,
  seenOf,
} from '../../src';
import { defectInput, eventInput, inspectionInput, newId } from './samples';

export const NOW = '2027-03-12T12:00:00.000Z';
export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = ['08', '09', '10', '11'].map(
  (day) => `2027-03-${day}T09:00:00.000Z`,
);

const vehicle = (registration: string, layoutCode: string) => ({
  ...{ id: newId(), orgId: newId(), registration, layoutCode },
  ...{ positions: positionsFor(layoutCode, () => 800), tyres: [] },
  ...{ depotId: newId(), fleetNumber: null, type: 'rigid', archived: false, unlisted: false },
  ...{ updatedAt: MONDAY, lastInspection: null, odometerKm: null, odometerAt: null },
});
export const VEHICLE = vehicle('AB12CDE', '2-4');
export const VAN = vehicle('VN70XYZ', '2-2');

const person = (role: string, name: string) => ({ id: newId(), role, name });
export const INSPECTOR = person('inspector', 'Sample Inspector');
export const DRIVER = person('inspector', 'Sample Driver');
export const FITTER = person('maintenance', 'Sample Fitter');
export const NIGHT_FITTER = person('maintenance', 'Night Fitter');
export const MANAGER = person('manager', 'Sample Manager');
export const DEPUTY = person('manager', 'Sample Deputy');

export const RECEIPT = { author: INSPECTOR, receivedAt: NOW };

export const raise = (fields = {}) =>
  raiseDefect(
    defectInputSchema.parse(defectInput(VEHICLE.id, { raisedAt: MONDAY, ...fields })),
    VEHICLE,
    RECEIPT,
  );

/** The arguments of `recordEvent`. `seen` is the copy that the author last had from the server. */
export const eventOn = (defect, action: string, options = {}) => {
  const {
    by = action === 'reject' ? MANAGER : FITTER,
    seen = defect,
    defects = [],
    on = VEHICLE,
    ...fields
  } = options;
  return [
    defect,
    eventInputSchema.parse(eventInput(action, { at: WEDNESDAY, ...seenOf(seen), ...fields })),
    {
      ...{ author: by, receivedAt: NOW, settings: DEFAULT_SETTINGS, defects },
      findVehicle: (id) => [on, VAN].find((each) => each.id === id),
      findUser: (id) => [FITTER, NIGHT_FITTER].find((each) => each.id === id),
    },
  ];
};

/** Every defect that the event changed. */
export const record = (defect, action: string, options = {}) =>
  recordEvent(...eventOn(defect, action, options));

export const act = (defect, action: string, options = {}) => record(defect, action, options)[0];

export const repair = (defect, fields = {}) => act(act(defect, 'acknowledge'), 'resolve', fields);

export const assess = (
  readings,
  { defects = [], settings = DEFAULT_SETTINGS, author = RECEIPT.author, ...fields } = {},
) =>
  assessInspection(
    inspectionInputSchema.parse(inspectionInput(VEHICLE.id, readings, { finishedAt: TUESDAY, ...fields })),
    {
      ...RECEIPT,
      author,
      vehicle: VEHICLE,
      settings,
      defects,
    },
  );

/** The defect that a failed reading of A1-LO raises or joins. */
export const found = (reading, finishedAt: string, ...defects) =>
  assess([reading], { finishedAt, defects }).findings[0].defect;
