import { randomUUID } from 'node:crypto';
import {
  START,
  addDefect,
  addEvent,
  addInspection,
  addPhoto,
  addUser,
  addVehicle,
  alerts,
  callsTo,
  card,
  choose,
  controls,
  day,
  fill,
  fleet,
  goOffline,
  goOnline,
  images,
  launchAs,
  listed,
  nextPull,
  resolveDefect,
  stored,
  tap,
  words,
} from './support';

describe('with defects of every kind', () => {
  beforeEach(async () => {
    await addDefect(addVehicle('LO11LOW', { fleetNumber: 'T-407' }), { severity: 'low' });
    await resolveDefect(await addDefect(addVehicle('RE22RES'), { severity: 'critical' }));
    await addEvent(await addDefect(addVehicle('HI33NEW'), { severity: 'high' }), 'acknowledge');
    await addDefect(addVehicle('HI44OLD'), { severity: 'high', raisedAt: `${day(-3)}T08:00:00Z` });
    await addDefect(addVehicle('CR55CRT'), {
      severity: 'critical',
      by: addUser('inspector', 'Other Inspector'),
    });
  });

  it('queues the unresolved ones for the workshop by severity, then by age', async () => {
    await launchAs(fleet.fitter);

    expect(listed()).toEqual(['CR55CRT', 'HI44OLD', 'HI33NEW', 'LO11LOW']);
    expect(card('HI44OLD')).toContain('3 d ago · Raised by Sample Inspector');
    expect(card('HI33NEW')).toContain('just now · Acknowledged by Sample Fitter');
  });

  it('filters by status and severity, and searches by registration or fleet number', async () => {
    await launchAs(fleet.fitter);
    await tap('Defects');
    expect(listed()).toEqual(['CR55CRT', 'HI44OLD', 'HI33NEW', 'LO11LOW', 'RE22RES']);

    await choose('Status', 'Open');
    expect(listed()).toEqual(['CR55CRT', 'HI44OLD', 'LO11LOW']);
    await choose('Severity', 'High');
    await choose('Severity', 'Low');
    expect(listed()).toEqual(['HI44OLD', 'LO11LOW']);

    await fill(/^Search/, 'hi 44');
    expect(listed()).toEqual(['HI44OLD']);
    await fill(/^Search/, 't407');
    expect(listed()).toEqual(['LO11LOW']);
    await fill(/^Search/, 'CR55');
    expect(words()).toContain('No defects match');
  });

  it('lists only an inspector’s own, though a vehicle shows everyone’s', async () => {
    await launchAs(fleet.inspector);
    await tap('Defects');
    expect(listed()).toEqual(['HI44OLD', 'HI33NEW', 'LO11LOW', 'RE22RES']);

    await tap('Vehicles', 'CR55CRT');
    expect(card('Leaking valve')).toContain('just now · Raised by Other Inspector');
  });

  it('says "Do not drive" only of a vehicle with an unresolved critical defect', async () => {
    await launchAs(fleet.fitter);
    for (const tab of ['Defects', 'Vehicles']) {
      await tap(tab);
      expect(listed().filter((plate) => card(plate).includes('Do not drive'))).toEqual(['CR55CRT']);
    }
  });

  it('opens the list behind each of a manager’s counts', async () => {
    await launchAs(fleet.manager);
    expect(controls()).toEqual(expect.arrayContaining(['Critical: 1', 'High: 2', 'Medium: 0', 'Low: 1']));

    await tap('High: 2');
    expect(listed()).toEqual(['HI44OLD', 'HI33NEW']);
    await tap('Today', 'Critical: 1');
    expect(listed()).toEqual(['CR55CRT']);
  });

  it('shows all that a count counted, whatever was searched for before', async () => {
    await launchAs(fleet.manager);
    await tap('Defects');
    await fill(/^Search/, 'LO11');
    await tap('Today', 'High: 2');

    expect(listed()).toEqual(['HI44OLD', 'HI33NEW']);
  });
});

it('marks an arrival as new until it is opened, and again when it gets worse', async () => {
  const vehicle = addVehicle();
  await launchAs(fleet.fitter);
  await addDefect(vehicle, { positionCode: 'A1-LO', category: 'tread' });
  await nextPull();
  expect(card('AB12CDE')).toEqual(expect.arrayContaining(['New', 'A1-LO', 'Medium']));

  await tap('AB12CDE', 'Back');
  expect(card('AB12CDE')).not.toContain('New');

  await addInspection(vehicle, { tyres: { 'A1-LO': { treadMm: [1.1, 2, 2] } } });
  await nextPull();
  expect(card('AB12CDE')).toEqual(expect.arrayContaining(['New', 'High', '×2']));
});

it('shows a defect while its photos are still to arrive', async () => {
  await addDefect(addVehicle(), { photoIds: [await addPhoto(), randomUUID(), randomUUID()] });
  await launchAs(fleet.fitter);
  await tap('AB12CDE');

  expect(words()).toContain('2 photos still to arrive');
  expect(images()).toHaveLength(1);
});

it('gives each status the age of its own event', async () => {
  const defect = await addDefect(addVehicle(), { raisedAt: `${day(-1)}T04:00:00Z` });
  await addEvent(defect, 'reject', { by: fleet.manager, note: 'Raised in error', at: `${day()}T09:50:00Z` });
  await launchAs(fleet.manager);
  await tap('Defects');

  expect(card('AB12CDE')).toContain('10 min ago · Rejected by Sample Manager');
});

it('finds a reference however it was heard, with exact matches first', async () => {
  const { reference } = await addDefect(addVehicle('RE11REF'), { id: `029b6624${randomUUID().slice(8)}` });
  await addDefect(addVehicle('PA22PAR', { fleetNumber: `${reference}0` }), { severity: 'critical' });
  await addDefect(addVehicle('NO33NOT'));
  await launchAs(fleet.manager);
  await tap('Defects');
  await fill(/^Search/, reference.replace(/^0/, 'o').toLowerCase());

  expect(reference).toMatch(/^0AD-/);
  expect(listed()).toEqual(['RE11REF', 'PA22PAR']);
});

it('asks the server for a defect that was closed long ago, and can reopen it', async () => {
  jest.setSystemTime(new Date(day(-60)));
  await resolveDefect(await addDefect(addVehicle('AB12CDE', { fleetNumber: 'T-407' })));
  jest.setSystemTime(new Date(START));
  await launchAs(fleet.fitter);
  await goOffline();
  await tap('Defects', 'Look up older defects');
  expect(listed()).toEqual([]);
  expect(alerts()).toEqual(['This needs a connection.']);

  await goOnline();
  await fill(/^Search/, 't4o7 ');
  await tap('Look up older defects', 'AB12CDE', 'Reopen', 'Reopen defect');
  expect(callsTo('searchDefects').at(-1).input.query.q).toBe('t4o7');
  expect(stored().defects).toMatchObject([{ status: 'open' }]);
});
