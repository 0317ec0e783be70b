import { phone } from '../support/phone';
import {
  addDefect,
  addInspection,
  addSchedule,
  addVehicle,
  alerts,
  badge,
  card,
  control,
  controls,
  day,
  enterTreads,
  fact,
  fill,
  fleet,
  goOffline,
  goOnline,
  history,
  launch,
  launchAs,
  listed,
  openVehicle,
  page,
  passTyres,
  signIn,
  startInspection,
  stored,
  tap,
  words,
} from './support';

it('Acceptance check 1: a fresh organisation is asked to add its first vehicle', async () => {
  await launch();
  await signIn(fleet.manager);
  await tap('Vehicles');

  expect(words()).toContain('Add your first vehicle');
});

it('Acceptance check 2: "ab12cde" on 2 axles and 6 tyres is listed as AB12CDE with 6 positions', async () => {
  await launchAs(fleet.manager);
  await tap('Vehicles', 'Add vehicle');
  await fill('Registration', 'ab12cde');
  await tap('2-axle 6-tyre (2-4)', 'Save');

  expect(card('AB12CDE')).toContain('Rigid · 6 positions');
  expect(stored().vehicles).toMatchObject([{ registration: 'AB12CDE', positions: { length: 6 } }]);
});

it('Acceptance check 3: a registration cannot be used twice', async () => {
  addVehicle('AB12CDE');
  await launchAs(fleet.manager);
  await tap('Vehicles', 'Add vehicle');
  await fill('Registration', 'ab12 cde');
  await tap('Save');

  expect(alerts()).toContain('Registration already used');
  expect(stored().vehicles).toHaveLength(1);
});

it('Acceptance check 4: an inspection scheduled for today is on its inspector’s Today', async () => {
  addVehicle();
  await launchAs(fleet.manager);
  await openVehicle();
  await tap('Schedule', 'Today', 'Sample Inspector', 'Save');

  await launchAs(fleet.inspector);
  expect(card('AB12CDE')).toEqual(['AB12CDE', 'Due today']);
});

it('Acceptance check 5: tread 1.2/2.0/2.1 fails and raises a high tread defect', async () => {
  addVehicle();
  await launchAs(fleet.inspector);
  await startInspection();
  await enterTreads('1.2', '2.0', '2.1');
  expect(page()).toContain('A1-LO | Fail');

  await tap('Next');
  await passTyres(5);
  await tap('Submit inspection', 'Open defect');

  expect(words()).toEqual(expect.arrayContaining(['A1-LO · Axle 1, left', 'High', 'Automatic']));
  expect(fact('Category')).toBe('Tread');
  expect(stored().inspections).toMatchObject([{ worstStatus: 'fail' }]);
  expect(stored().defects).toMatchObject([{ positionCode: 'A1-LO', category: 'tread', severity: 'high' }]);
});

it('Acceptance check 6: 700 kPa against 800 with 5 mm of tread is advisory', async () => {
  addVehicle('AB12CDE', { targetKpa: 800 });
  await launchAs(fleet.inspector);
  await startInspection();
  await enterTreads('5');
  await fill('Pressure (kPa)', '700');

  expect(page()).toContain('A1-LO | Advisory');
  expect(words()).toContain('Pressure 700 kPa, 12.5% below the 800 kPa target');
});

it('Acceptance check 7: an inspection with a photo is kept offline and reaches the manager', async () => {
  addVehicle();
  await launchAs(fleet.inspector);
  await goOffline();
  await startInspection();
  await tap('Take photo');
  await passTyres(6);
  await tap('Submit inspection');
  expect(words()).toEqual(expect.arrayContaining(['Saved', 'Will send when online']));
  await tap('Done', 'Back', 'Today');
  expect(badge()).toBe(2);
  expect(stored().inspections).toEqual([]);

  await goOnline();
  expect(badge()).toBe(0);
  expect(stored().photoIds).toHaveLength(1);

  await launchAs(fleet.manager);
  await openVehicle();
  expect(fact('Last inspection')).toBe('17 Mar 2027, Sample Inspector');
  await tap('Sample Inspector · 6 of 6 measured');
  expect(controls()).toContain('Photo 1 of 1');
});

it('Acceptance check 8: with location denied, the inspection is saved with "no location"', async () => {
  phone.location.answer = 'denied';
  addVehicle();
  await launchAs(fleet.inspector);
  await startInspection();
  await passTyres(6);
  await tap('Submit inspection');

  expect(words()).toContain('Saved');
  expect(fact('Location')).toBe('no location');
  expect(stored().inspections).toMatchObject([{ lat: null, lng: null }]);
});

it('Acceptance check 9: resolving needs a note, and leaves a history of three events', async () => {
  await addDefect(addVehicle());
  await launchAs(fleet.fitter);
  await tap('AB12CDE', 'Acknowledge', 'Resolve', 'Mark as resolved');
  expect(alerts()).toEqual(['Describe the repair in at least 5 characters']);
  expect(stored().defects).toMatchObject([{ status: 'acknowledged' }]);

  await fill('Repair note', 'Tyre replaced');
  await tap('Mark as resolved');
  expect(words()).toContain('Resolved');
  expect(history().filter((line) => line.includes(' by '))).toEqual([
    'Raised by Sample Inspector',
    'Acknowledged by Sample Fitter',
    'Resolved by Sample Fitter',
  ]);
  expect(stored().defects).toMatchObject([
    { status: 'resolved', repairNote: 'Tyre replaced', events: { length: 3 } },
  ]);
});

describe('with 4 inspections due this month and 3 done', () => {
  beforeEach(async () => {
    const vehicles = ['AA11AAA', 'BB22BBB', 'CC33CCC', 'DD44DDD'].map((plate) => addVehicle(plate));
    for (const vehicle of vehicles) await addSchedule(vehicle, day(-1));
    for (const vehicle of vehicles.slice(0, 3)) await addInspection(vehicle);
    await launchAs(fleet.manager);
    await tap('Reports');
  });

  it('Acceptance check 10: compliance is 75.0%, and the fourth vehicle is overlooked', () => {
    expect(fact('Compliance')).toBe('75.0%');
    expect(listed()).toEqual(['DD44DDD']);
    expect(page()).toContain('Overlooked vehicles (1) | DD44DDD | No inspection in the month');
  });

  it('Acceptance check 11: Export PDF offers the share sheet a PDF of the month’s figures', async () => {
    await tap('Export PDF');

    expect(phone.shareSheet.shared).toMatchObject([{ name: 'tyre-report-2027-03.pdf' }]);
    const [{ html }] = phone.shareSheet.shared;
    for (const figure of ['March 2027', '75.0%', '3 of 4 scheduled inspections completed', 'DD44DDD'])
      expect(html).toContain(figure);
  });
});

it('Acceptance check 12: a confirmed deletion request is pending, and cannot be made again', async () => {
  await launchAs(fleet.inspector);
  await tap('Account', 'Request data deletion');
  expect(page()).toContain('Former user');
  await tap('Request deletion');

  expect(words()).toContain('Request pending');
  expect(control('Request data deletion')).toBeDisabled();
  expect(stored().deletionRequests).toMatchObject([{ userId: fleet.inspector.id, status: 'pending' }]);
});
