/** Valid, healthy inputs. A test overrides only what it is about. */
import { randomUUID } from 'node:crypto';
import { ApiError, positionsFor } from '../../src';

export const newId = (): string => randomUUID();

export const hoursAgo = (hours: number): string => new Date(Date.now() - hours * 3_600_000).toISOString();

export const tread = (mm: number) => ({ treadMm: [mm, mm, mm] });

export const SKIPPED = { treadMm: null, pressureKpa: null, tags: ['not accessible'] };

export const reading = (fields = {}) => ({
  id: newId(),
  positionCode: 'A1-LO',
  ...tread(8),
  pressureKpa: 800,
  targetKpa: 800,
  tags: [],
  photoIds: [],
  removed: false,
  ...fields,
});

const WALK = ['A1-LO', 'A2-LO', 'A2-LI', 'A2-RO', 'A2-RI', 'A1-RO'];

/** The readings take the positions of a 2-4 layout in turn, from A1-LO. */
export const inspectionInput = (
  vehicleId: string,
  readings = [{}],
  { finishedAt = hoursAgo(0), ...fields } = {},
) => ({
  id: newId(),
  vehicleId,
  startedAt: finishedAt,
  finishedAt,
  readings: readings.map((each, index) => reading({ positionCode: WALK[index], ...each })),
  ...fields,
});

export const defectInput = (vehicleId: string, fields = {}) => ({
  id: newId(),
  vehicleId,
  positionCode: 'A1-LO',
  category: 'tread',
  severity: 'medium',
  description: 'Worn tread',
  photoIds: [],
  raisedAt: hoursAgo(0),
  ...fields,
});

const NOTES = {
  resolve: 'Tyre replaced',
  reject: 'Reported already',
  amend: 'Looked at it again',
  note: 'Parked in bay 4',
};

export const eventInput = (action: string, fields = {}) => ({
  id: newId(),
  action,
  at: hoursAgo(0),
  revision: 0,
  note: NOTES[action],
  photoIds: [],
  ...fields,
});

export const vehicleInput = (depotId: string, { layoutCode = '2-4', ...fields } = {}) => ({
  id: newId(),
  depotId,
  registration: `T${newId().slice(0, 8)}`,
  type: 'rigid',
  layoutCode,
  positions: positionsFor(layoutCode, () => 800),
  updatedAt: hoursAgo(1),
  ...fields,
});

const GREY_SQUARE =
  '/9j/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AJoAP//Z';

export const jpeg = (): Blob => new Blob([Buffer.from(GREY_SQUARE, 'base64')], { type: 'image/jpeg' });

/** The status, code, message and details of the refusal that a call must end in. */
export async function refusalOf(call: Promise<unknown>) {
  const outcome = await call.catch((error) => error);
  if (!(outcome instanceof ApiError)) throw new Error(`Expected a refusal, got ${JSON.stringify(outcome)}`);
  return { ...outcome.problem, message: outcome.message };
}
