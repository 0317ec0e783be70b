/** Runs the pure rules as the server would, on one vehicle and at one moment. */
import {
  DEFAULT_SETTINGS,
  applyEvent,
  assessInspection,
  defectInputSchema,
  inspectionInputSchema,
  raiseDefect,
} from '../../src';
import { defectInput, eventInput, inspectionInput, newId } from './samples';

export const NOW = '2027-03-12T12:00:00.000Z';
export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = ['08', '09', '10', '11'].map(
  (day) => `2027-03-${day}T09:00:00.000Z`,
);

export const VEHICLE = { id: newId(), orgId: newId(), registration: 'AB12CDE' };
export const RECEIPT = { author: { id: newId(), name: 'Sample Inspector' }, receivedAt: NOW };

export const raise = (fields = {}) =>
  raiseDefect(
    defectInputSchema.parse(defectInput(VEHICLE.id, { raisedAt: MONDAY, ...fields })),
    VEHICLE,
    RECEIPT,
  );

export const act = (defect, action: string, fields = {}) =>
  applyEvent(defect, eventInput(action, { at: WEDNESDAY, revision: defect.revision, ...fields }), RECEIPT);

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
