import { derivedId, type Vehicle } from '@fleet-tyres/shared';
import { draftSchema } from '../../../src/sync/drafts';
import { settle } from './manual-clock';

export const defectOn = (vehicle: { id: string }, fields) => ({
  vehicleId: vehicle.id,
  category: 'valve',
  severity: 'medium',
  description: 'Leaking valve',
  photoIds: [],
  ...fields,
});

export const defectDraft = (id: string, fields = {}) =>
  draftSchema.parse({
    kind: 'defect',
    id,
    isAwaitingPhoto: false,
    vehicleId: null,
    inspectionId: null,
    positionCode: null,
    category: null,
    severity: null,
    description: '',
    photoIds: [],
    fix: null,
    ...fields,
  });

export const inspectionDraft = (id: string, vehicle: Vehicle, fields = {}, photoIds: string[] = []) =>
  draftSchema.parse({
    kind: 'inspection',
    id,
    isAwaitingPhoto: false,
    vehicleId: vehicle.id,
    registration: vehicle.registration,
    layoutCode: vehicle.layoutCode,
    scheduleId: null,
    startedAt: '2027-03-10T09:00:00.000Z',
    odometer: '120000',
    isOdometerConfirmed: false,
    fix: null,
    unit: 'kPa' as const,
    isSameTread: true,
    step: 0,
    readings: vehicle.positions.map((position, index) => ({
      id: derivedId(id, position.code, 'reading'),
      position,
      treads: ['1,2', '', ''] as [string, string, string],
      pressure: '',
      pressureUnit: 'kPa' as const,
      isPressureConfirmed: false,
      tags: [],
      photoIds: index === 0 ? photoIds : [],
      removed: false,
      removedTread: '',
    })),
    ...fields,
  });

export const WORN = { treadMm: [1.2, 2, 2.1] };

export const answer = (status: number, code: string, more = {}) =>
  ({
    kind: 'problem',
    problem: { kind: 'refused', status, code, ...more },
    message: `Sample ${code}`,
  }) as const;

export const foreign = (status: number) =>
  ({ kind: 'problem', problem: { kind: 'foreign', status } }) as const;

/** A promise and the function that settles it. */
export function gate(): { until: Promise<void>; open: () => Promise<void> } {
  let resolve = () => {};
  const until = new Promise<void>((settled) => (resolve = settled));
  return { until, open: () => (resolve(), settle()) };
}
