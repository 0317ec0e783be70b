import { randomUUID } from 'node:crypto';
import { followVehicle, isBehindVehicle } from '../../src/forms/follow-vehicle';
import { countUnreported } from '../../src/forms/inspection-draft';
import { GOOD, inspectionWith, organisation, sampleVehicle } from './samples';

const follow = (draft, vehicle) =>
  followVehicle(draft, vehicle, { settings: organisation, newId: randomUUID });
const codesOf = ({ readings }) => readings.map(({ position }) => position.code);

it('takes a corrected layout and targets, and stays on the same tyre', () => {
  const draft = inspectionWith(Array(4).fill({ ...GOOD, pressure: '450' }), { step: 4 });
  const vehicle = sampleVehicle({ layoutCode: '2-4', targetKpa: 450 });
  expect(countUnreported(draft, organisation, [])).toBe(4);

  const followed = follow(draft, vehicle);
  expect(codesOf(followed)).toEqual(['A1-LO', 'A2-LO', 'A2-LI', 'A2-RO', 'A2-RI', 'A1-RO']);
  expect(followed).toMatchObject({ step: 6, vehicleChange: 'layout' });
  expect(countUnreported(followed, organisation, [])).toBe(0);
  expect(isBehindVehicle(followed, vehicle)).toBe(false);
});

it('keeps a tyre that the layout has lost only if something was found on it', () => {
  const draft = follow(inspectionWith(), sampleVehicle({ layoutCode: '2-4' }));
  draft.readings[2].tags = ['bulge'];
  draft.readings[4].tags = ['not accessible'];
  const vehicle = sampleVehicle();

  expect(codesOf(follow(draft, vehicle))).toEqual(['A1-LO', 'A2-LO', 'A2-LI', 'A2-RO', 'A1-RO']);
  expect(isBehindVehicle(follow(draft, vehicle), vehicle)).toBe(false);
});
