import { positionsWith } from '@fleet-tyres/shared';
import {
  addDefect,
  addInspection,
  addSchedule,
  addVehicle,
  alerts,
  asUser,
  card,
  controls,
  day,
  fact,
  fill,
  fleet,
  headings,
  launchAs,
  listed,
  nextPull,
  openVehicle,
  page,
  pause,
  resolveDefect,
  stored,
  tap,
  words,
} from './support';

const SEARCH = 'Registration or fleet number';

describe('the list', () => {
  beforeEach(async () => {
    const north = fleet.backend.addDepot(fleet.organisation.id, 'North depot');
    addVehicle('AB12CDE', { fleetNumber: 'T-407' });
    addVehicle('AB12XYZ', { depotId: north.id });
    addVehicle('KL70MNP', { depotId: north.id });
    await launchAs(fleet.inspector);
    await tap('Vehicles');
  });

  it('searches by registration or fleet number, and filters by depot', async () => {
    await fill(SEARCH, 't407');
    expect(listed()).toEqual(['AB12CDE']);
    await fill(SEARCH, 'ab-12');
    expect(listed()).toEqual(['AB12CDE', 'AB12XYZ']);
    await tap('North depot');
    expect(listed()).toEqual(['AB12XYZ']);
  });

  it('offers near misses under "Similar", and only when nothing matches', async () => {
    await fill(SEARCH, 'KL70MNP');
    await pause();
    expect(words()).not.toContain('Similar');

    await fill(SEARCH, 'KL70MNB');
    await pause();
    expect(page()).toContain('Similar | KL70MNP');

    await fill(SEARCH, 'QQQQ');
    await pause();
    expect(words()).toContain('No vehicle matches');
  });
});

it('shows each tyre’s last reading, a repair since, and the last and next inspections', async () => {
  const vehicle = addVehicle('AB12CDE', { layoutCode: '2-2' });
  await addInspection(vehicle, {
    finishedAt: `${day(-1)}T10:00:00Z`,
    tyres: {
      'A1-LO': { treadMm: [1.2, 2, 2.1] },
      'A1-RO': { pressureKpa: 700 },
      'A2-LO': { treadMm: null, pressureKpa: null, tags: ['not accessible'] },
    },
  });
  await resolveDefect(stored().defects[0]);
  await addSchedule(vehicle, day(10));
  await launchAs(fleet.inspector);
  await openVehicle();

  expect(controls().filter((name) => /^A\d-/.test(name))).toEqual([
    'A1-LO, Axle 1, left, Fail, repaired since',
    'A1-RO, Axle 1, right, Advisory',
    'A2-LO, Axle 2, left, Not measured',
    'A2-RO, Axle 2, right, OK',
  ]);
  expect(fact('Last inspection')).toBe('16 Mar 2027, Sample Inspector');
  expect(fact('Next scheduled')).toBe('27 Mar 2027');

  await tap('A1-LO');
  expect(words()).toContain('Last read 16 Mar 2027: 1.2/2.0/2.1 mm, 800 kPa. Repaired since, on 17 Mar 2027');
});

it('says that a vehicle’s next date is overdue', async () => {
  await addSchedule(addVehicle(), day(-1));
  await launchAs(fleet.inspector);
  await openVehicle();
  expect(fact('Next scheduled')).toBe('16 Mar 2027, overdue');
});

it('flags a tyre that read well but has a defect open since', async () => {
  const vehicle = await addVehicle();
  await addInspection(vehicle);
  await addDefect(vehicle, { positionCode: 'A1-LO', severity: 'critical', description: 'Bulge' });
  await launchAs(fleet.inspector);
  await openVehicle();

  await tap('A1-LO, Axle 1, left, Critical defect, has an open defect');
  expect(page()).toContain('Critical defect open: Bulge | Last read 17 Mar 2027: 8.0/8.0/8.0 mm');
});

it('stays red when a failed tyre is skipped next time, until a refit', async () => {
  const vehicle = addVehicle();
  await addInspection(vehicle, {
    finishedAt: `${day(-2)}T10:00:00Z`,
    tyres: { 'A1-LO': { treadMm: [1.2, 2, 2] } },
  });
  await addInspection(vehicle, { tyres: { 'A1-LO': { treadMm: null, tags: ['not accessible'] } } });
  await launchAs(fleet.inspector);
  await tap('Vehicles');
  expect(card('AB12CDE')).toContain('Fail');

  await resolveDefect(stored().defects[0], { repair: { outcome: 'replaced', treadMm: 14 } });
  await nextPull();
  expect(card('AB12CDE')).toContain('OK');
  await tap('AB12CDE', 'A1-LO, Axle 1, left, OK');
  expect(words()).toContain('Replaced 17 Mar 2027: 14.0/14.0/14.0 mm');
});

it('reports from a tyre in three taps', async () => {
  addVehicle();
  await launchAs(fleet.inspector);
  await openVehicle();
  await tap('A2-LI', 'Bulge', 'Send');

  expect(stored().defects).toMatchObject([{ positionCode: 'A2-LI', fault: 'bulge', severity: 'critical' }]);
});

describe('a manager', () => {
  it('keeps the target that a colleague saved while the form was open', async () => {
    const vehicle = addVehicle();
    await launchAs(fleet.manager);
    await openVehicle();
    await tap('Edit');
    const positions = positionsWith('2-4', [900, 800]);
    const body = { positions, updatedAt: new Date().toISOString(), baseUpdatedAt: vehicle.updatedAt };
    await asUser(fleet.manager).updateVehicle({ params: { id: vehicle.id }, body });
    await nextPull();
    await fill(/^Fleet number/, '7');
    await tap('Save');

    expect(stored().vehicles).toMatchObject([{ fleetNumber: '7', positions }]);
  });

  it('completes a "Not listed" vehicle, from its type’s usual layout', async () => {
    await addDefect({}, { registration: 'HI12RED' });
    await launchAs(fleet.manager);
    await openVehicle('HI12RED');
    expect(controls()).not.toContain('Start inspection');
    await tap('Complete vehicle', 'Van', 'Save');

    expect(controls()).toContain('Start inspection');
    expect(stored().vehicles).toMatchObject([{ unlisted: false, type: 'van', layoutCode: '2-2' }]);
  });

  it('is offered the archived vehicle that has a registration', async () => {
    const vehicle = addVehicle();
    await addInspection(vehicle);
    await asUser(fleet.manager).removeVehicle({ params: { id: vehicle.id } });
    await launchAs(fleet.manager);
    await tap('Vehicles', 'Add vehicle');
    await fill('Registration', 'ab12 cde');
    await tap('Save', 'Restore it');

    expect(controls()).toContain('Start inspection');
    expect(stored().vehicles).toMatchObject([{ id: vehicle.id, archived: false }]);
  });

  it('is told what is wrong with a new vehicle, beside each field', async () => {
    await launchAs(fleet.manager);
    await tap('Vehicles', 'Add vehicle');
    await fill('Registration', 'A');
    await fill('Axle 2 target pressure (kPa)', '8.5');
    await tap('Save');

    expect(alerts()).toEqual([
      'Registration must have 2 to 10 letters or digits',
      'That is too low for a tyre. Enter it in kPa.',
      'Check the marked entries.',
    ]);
    expect(stored().vehicles).toEqual([]);
  });

  it('edits a vehicle, with a target for each axle', async () => {
    addVehicle();
    await launchAs(fleet.manager);
    await openVehicle();
    await tap('Edit', 'Tractor', '3-axle 10-tyre (2-4-4)');
    await fill(/^Fleet number/, 'T-9');
    await fill('Axle 3 target pressure (kPa)', '900');
    await tap('Save');

    expect(page()).toContain('Fleet no. T-9 · Tractor · 10 positions');
    const targets = stored().vehicles[0].positions.map(({ targetKpa }) => targetKpa);
    expect(targets).toEqual([...Array(6).fill(800), ...Array(4).fill(900)]);
  });

  it('is asked before changes are lost', async () => {
    addVehicle();
    await launchAs(fleet.manager);
    await openVehicle();
    await tap('Edit', 'Van', 'Back');
    expect(headings()).toEqual(['Discard your changes?']);

    await tap('Discard');
    expect(page()).toContain('Rigid · 6 positions');
  });

  it('deletes a vehicle, which is archived if it has history', async () => {
    addVehicle('NE11NEW');
    await addDefect(addVehicle('US22USD'));
    await launchAs(fleet.manager);
    await openVehicle('NE11NEW');
    await tap('Edit', 'Delete vehicle');
    expect(headings()).toEqual(['Delete NE11NEW?']);
    await tap('Delete');
    expect(listed()).toEqual(['US22USD']);

    await tap('US22USD', 'Edit', 'Delete vehicle', 'Delete');
    expect(listed()).toEqual([]);
    expect(stored().vehicles).toMatchObject([{ registration: 'US22USD', archived: true }]);
    await tap('Defects', 'US22USD', 'Open vehicle');
    expect(words()).toContain('Archived');
    expect(controls()).not.toContain('Start inspection');
  });
});
