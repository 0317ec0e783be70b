import { prefilledValues, valuesOf, vehicleFormSchema } from '../../src/forms/vehicle-form';
import { depot, manager, sampleVehicle } from './samples';

const targetsOf = ({ positions }) => positions.map(({ targetKpa }) => targetKpa);

it('starts a new vehicle like the one saved last, but never in a closed depot', () => {
  const closed = { ...depot, id: 'closed', active: false };
  const older = { ...sampleVehicle({ type: 'van' }), updatedAt: '2027-01-01T00:00:00.000Z' };
  const last = {
    ...sampleVehicle({ type: 'trailer', layoutCode: '2-2-2', targetKpa: 900 }),
    depotId: closed.id,
    updatedAt: '2027-02-01T00:00:00.000Z',
  };

  const values = prefilledValues([last, older], [closed, depot], manager, 'psi');
  expect(values).toMatchObject({ registration: '', depotId: depot.id, type: 'trailer', layoutCode: '2-2-2' });
  expect(new Set(values.targets)).toEqual(new Set(['130.5']));
});

it('keeps the exact target of an axle that was shown in psi and not retyped', () => {
  const vehicle = sampleVehicle({ targetKpa: 800 });
  const values = valuesOf(vehicle, 'psi');

  const saved = vehicleFormSchema('psi', vehicle).parse({ ...values, targets: [values.targets[0], '100'] });
  expect(targetsOf(saved)).toEqual([800, 800, 689.476, 689.476]);
});

it.each([
  ['', 'Enter a target pressure above 0'],
  ['0', 'Enter a target pressure above 0'],
  ['110', 'That is too low for a tyre. Enter it in kPa.'],
  ['1201', 'Pressure must be 0 to 1,200 kPa (174 psi)'],
])('refuses a target of "%s" on its own axle, and ignores axles that the layout lacks', (target, message) => {
  const values = { ...valuesOf(sampleVehicle(), 'kPa'), targets: ['800', target, 'unused'] };

  expect(vehicleFormSchema('kPa').safeParse(values).error.issues).toMatchObject([
    { path: ['targets', 1], message },
  ]);
});
