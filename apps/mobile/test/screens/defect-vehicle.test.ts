import { positionsFor } from '@fleet-tyres/shared';
import {
  addDefect,
  addSchedule,
  addUser,
  addVehicle,
  alerts,
  asUser,
  card,
  controls,
  day,
  fill,
  fleet,
  goOffline,
  goOnline,
  launchAs,
  listed,
  nextPull,
  page,
  pause,
  restart,
  stored,
  summary,
  tap,
  words,
} from './support';

const SEARCH = 'Registration or fleet number';

it('offers all of a very small fleet, with fleet numbers', async () => {
  addVehicle('AB12CDE', { fleetNumber: 'T14' });
  addVehicle('NN11NNN');
  await launchAs(fleet.inspector);
  await tap('Report defect');

  expect(listed()).toEqual(['AB12CDE', 'NN11NNN']);
  expect(card('AB12CDE')).toEqual(['AB12CDE', 'T14']);
});

it('offers of a larger fleet only what is recent or due for this user', async () => {
  const vehicles = [1, 2, 3, 4, 5, 6, 7].map((number) => addVehicle(`AB1${number}CDE`));
  await addSchedule(vehicles[6], day());
  await addSchedule(vehicles[5], day(), fleet.manager);
  await addSchedule(vehicles[4], day(3));
  await launchAs(fleet.inspector);
  await tap('Report defect');
  expect(listed()).toEqual(['AB17CDE']);

  await fill(SEARCH, 'ab 12');
  await tap('AB12CDE', 'Cut', 'Send', 'Report defect');
  expect(listed()).toEqual(['AB12CDE', 'AB17CDE']);
});

it('never passes off a near miss as the vehicle', async () => {
  addVehicle('AB12CDE');
  await launchAs(fleet.inspector);
  await tap('Report defect');
  await fill('Registration or fleet number', 'AB12CDF');
  await pause();

  expect(page()).toContain('No vehicle matches | Similar | AB12CDE');
});

it('shows what is already open on it, that tyre first, and still takes the report', async () => {
  const vehicle = addVehicle();
  const by = addUser('inspector', 'Other Inspector');
  await addDefect(vehicle, { by, positionCode: 'A1-LO', severity: 'critical', description: 'Deep cut' });
  await addDefect(vehicle, { by, positionCode: 'A2-RO' });
  await launchAs(fleet.inspector);
  await tap('Report defect', 'AB12CDE');
  expect(words()).toContain('Do not drive');
  expect(page()).toContain('Already open on this vehicle | A1-LO · Critical · Deep cut | A2-RO · Medium');

  await tap('A2-RO', 'Leaking valve');
  expect(page()).toContain('Already open on this vehicle | A2-RO · Medium · Leaking valve | A1-LO');
  await tap('Send');
  expect(card('Leaking valve')).toContain('Possible duplicate');
  expect(stored().defects).toHaveLength(3);
});

describe('a vehicle that is not listed', () => {
  beforeEach(async () => {
    addVehicle();
    await launchAs(fleet.inspector);
    await goOffline();
    await tap('Report defect');
  });

  it('is reported by its registration with no signal, twice, as one vehicle', async () => {
    await fill(SEARCH, ' c123 456 ');
    await tap('Use C123 456 (not listed)', 'Flat');
    await restart();
    await tap('Send');
    expect(alerts()).toContain('Do not drive C123 456');

    await tap('Report defect', 'C123 456', 'Leaking valve', 'Send');
    await goOnline();
    const unlisted = stored().vehicles.filter((vehicle) => vehicle.unlisted);
    expect(unlisted).toMatchObject([{ registration: 'C123 456' }]);
    expect(stored().defects).toMatchObject(Array(2).fill({ vehicleId: unlisted[0].id }));
  });

  it('is not offered for a listed registration, or for text that cannot be one', async () => {
    for (const text of ['ab12 cde', 'X?']) {
      await fill(SEARCH, text);
      expect(controls().join()).not.toContain('not listed');
    }
    expect(page()).toContain('Registration may hold only letters');
  });
});

describe('under a draft', () => {
  let vehicle;
  beforeEach(async () => {
    vehicle = addVehicle();
    await launchAs(fleet.inspector);
    await tap('Report defect', 'AB12CDE', 'Cut', 'A2-LI');
  });

  it('says when the layout has lost the chosen tyre, and does not send that tyre', async () => {
    const layout = { layoutCode: '2-2', positions: positionsFor('2-2', () => 800) };
    await asUser(fleet.manager).updateVehicle({
      params: { id: vehicle.id },
      body: { ...vehicle, ...layout, baseUpdatedAt: vehicle.updatedAt, updatedAt: new Date().toISOString() },
    });
    await nextPull();
    expect(alerts()).toEqual([expect.stringContaining('it has no A2-LI now')]);
    expect(summary()).toContain('AB12CDE · No tyre chosen');

    await tap('Send');
    expect(stored().defects).toMatchObject([{ positionCode: null, severity: 'critical' }]);
  });

  it('names a vehicle that has been deleted, and still sends the report', async () => {
    await asUser(fleet.manager).removeVehicle({ params: { id: vehicle.id } });
    await nextPull();
    await restart();
    expect(alerts()).toEqual([expect.stringContaining('taken out of the fleet')]);
    expect(summary()).toContain('AB12CDE · Axle 2, left inner');

    await tap('Send');
    expect(stored().defects).toMatchObject([{ registration: 'AB12CDE', positionCode: 'A2-LI' }]);
  });
});
