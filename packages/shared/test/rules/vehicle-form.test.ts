import { describe, expect, it } from 'vitest';
import {
  contestedFields,
  mergeVehicleEdit,
  newVehicleValues,
  positionsWith,
  targetsByAxle,
  usualValues,
  vehicleFormSchema,
  vehicleValuesOf,
  withSuggestion,
} from '../../src';
import { newId, vehicleInput } from '../support/samples';

const depot = { id: newId(), active: true };
const manager = { depotIds: [] };

const sampleVehicle = ({ layoutCode = '2-2', targets = [800], ...fields } = {}) =>
  vehicleInput(depot.id, {
    registration: 'AB12CDE',
    layoutCode,
    positions: positionsWith(layoutCode, targets),
    ...fields,
  });

const targetsOf = ({ positions }) => positions.map(({ targetKpa }) => targetKpa);

it('starts a new vehicle like the one saved last, but never in a closed depot', () => {
  const closed = { ...depot, id: 'closed', active: false };
  const older = { ...sampleVehicle({ type: 'van' }), updatedAt: '2027-01-01T00:00:00.000Z' };
  const last = {
    ...sampleVehicle({ type: 'trailer', layoutCode: '2-2-2', targets: [900] }),
    depotId: closed.id,
    updatedAt: '2027-02-01T00:00:00.000Z',
  };

  const values = newVehicleValues([last, older], [closed, depot], manager, 'psi');
  expect(values).toMatchObject({ registration: '', depotId: depot.id, type: 'trailer', layoutCode: '2-2-2' });
  expect(new Set(values.targets)).toEqual(new Set(['130.5']));
});

it('keeps the exact target of an axle that was shown in psi and not retyped', () => {
  const vehicle = sampleVehicle();
  const values = vehicleValuesOf(vehicle, 'psi');

  const saved = vehicleFormSchema('psi', vehicle).parse({ ...values, targets: [values.targets[0], '100'] });
  expect(targetsOf(saved)).toEqual([800, 800, 689.476, 689.476]);
});

it.each([
  ['', 'Enter a target pressure above 0'],
  ['0', 'Enter a target pressure above 0'],
  ['110', 'That is too low for a tyre. Enter it in kPa.'],
  ['1201', 'Pressure must be 0 to 1,200 kPa (174 psi)'],
])('refuses a target of "%s" on its own axle, and ignores axles that the layout lacks', (target, message) => {
  const values = { ...vehicleValuesOf(sampleVehicle(), 'kPa'), targets: ['800', target, 'unused'] };

  expect(vehicleFormSchema('kPa').safeParse(values).error.issues).toMatchObject([
    { path: ['targets', 1], message },
  ]);
});

it('suggests a type’s layout and pressures, but replaces none that was chosen', () => {
  const [rigid, van] = [usualValues('rigid', 'kPa'), usualValues('van', 'kPa')];
  expect(withSuggestion(rigid, rigid, van)).toEqual(van);
  const { layoutCode, targets } = withSuggestion({ layoutCode: '4-4', targets: ['500', '800'] }, rigid, van);
  expect([layoutCode, ...targets.slice(0, 2)]).toEqual(['4-4', '500', '450']);
});

describe('two edits of one copy', () => {
  const base = sampleVehicle();
  const theirs = sampleVehicle({ targets: [900, 800] });

  it.each([
    ['a fleet number', { fleetNumber: '7' }, [900, 800]],
    ['another axle', { targets: [800, 700] }, [900, 700]],
    ['the layout', { layoutCode: '4-4-4', targets: [800, 800, 600] }, [900, 800, 600]],
  ])('keep a colleague’s target when only %s is changed', (_, change, targets) => {
    const ours = sampleVehicle(change);
    const merged = mergeVehicleEdit(base, ours, theirs);
    expect(merged).toMatchObject({ fleetNumber: ours.fleetNumber ?? null, layoutCode: ours.layoutCode });
    expect(merged.positions).toEqual(positionsWith(ours.layoutCode, targets));
    expect(contestedFields(base, ours, theirs)).toEqual([]);
  });

  it('are contested only where both changed the same thing', () => {
    const ours = sampleVehicle({ type: 'bus', targets: [850, 800] });
    expect(contestedFields(base, ours, theirs)).toEqual(['positions']);
    expect(targetsByAxle(mergeVehicleEdit(base, ours, theirs))).toEqual([850, 800]);
  });
});
