import { randomUUID } from 'node:crypto';
import { createStandIn } from '@fleet-tyres/server/stand-in';
import { newInspectionDraft } from '../../src/forms/inspection-draft';

const backend = createStandIn();
export const { organisation, depot, manager } = backend.addOrganisation();

let made = 0;
export const sampleVehicle = (fields = {}) =>
  backend.addVehicle(organisation.id, { registration: `SAMPLE${(made += 1)}`, layoutCode: '2-2', ...fields });

/** An inspection of four tyres, with these entries from the first on. */
export function inspectionWith(entries = [], fields = {}) {
  const start = { vehicle: sampleVehicle(), scheduleId: null, unit: 'kPa', now: 0, newId: randomUUID };
  const draft = newInspectionDraft(start);
  const readings = draft.readings.map((reading, index) => ({ ...reading, ...entries[index] }));
  return { ...draft, readings, ...fields };
}

export const readingWith = (entry) => inspectionWith([entry]).readings[0];

export const GOOD = { treads: ['8', '8', '8'] };
export const WORN = { treads: ['1.2', '2', '2'] };
