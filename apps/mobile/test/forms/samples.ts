import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS, positionsFor, vehicleFrom } from '@fleet-tyres/shared';
import { newInspectionDraft } from '../../src/forms/inspection-draft';

export const organisation = { ...DEFAULT_SETTINGS, id: randomUUID() };
export const manager = { id: randomUUID(), orgId: organisation.id, name: 'Sample Manager', role: 'manager' };

let made = 0;
export const sampleVehicle = ({ layoutCode = '2-2', targetKpa = 800, ...fields } = {}) =>
  vehicleFrom(
    {
      id: randomUUID(),
      depotId: randomUUID(),
      registration: `SAMPLE${(made += 1)}`,
      type: 'rigid',
      layoutCode,
      positions: positionsFor(layoutCode, () => targetKpa),
      updatedAt: new Date(0).toISOString(),
      ...fields,
    },
    organisation.id,
  );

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
