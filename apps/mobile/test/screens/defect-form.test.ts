import { phone } from '../support/phone';
import {
  addDefect,
  addUser,
  addVehicle,
  alerts,
  card,
  choose,
  control,
  controls,
  field,
  fill,
  fleet,
  goOffline,
  goOnline,
  headings,
  holdCalls,
  launchAs,
  listed,
  page,
  pause,
  report,
  restart,
  stored,
  tap,
  wait,
  words,
} from './support';

describe('choosing the vehicle', () => {
  it('offers the user’s own depot at first, and afterwards their latest vehicle first', async () => {
    const north = fleet.backend.addDepot(fleet.organisation.id, 'North depot');
    addVehicle('AB12CDE');
    addVehicle('NN11NNN', { depotId: north.id });
    await launchAs(fleet.backend.addUser(fleet.organisation.id, { role: 'inspector', depotIds: [north.id] }));
    await tap('Report defect');
    expect(listed()).toEqual(['NN11NNN']);

    await fill('Registration or fleet number', 'ab 12');
    await tap('AB12CDE', 'Cut', 'Send', 'Report defect');
    expect(listed()).toEqual(['AB12CDE', 'NN11NNN']);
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
});

describe('the form', () => {
  beforeEach(async () => {
    addVehicle();
    await launchAs(fleet.inspector);
  });

  it('fills in a common fault, and leaves all of it editable', async () => {
    await tap('Report defect', 'AB12CDE', 'Object in tyre');
    expect(controls('radio', { checked: true })).toEqual(['Object in tyre', 'High', 'Damage']);
    expect(field(/^Description/)).toHaveDisplayValue('Object in the tyre');

    await choose('Severity', 'Low');
    await choose('Category', 'Tread');
    await fill(/^Description/, 'A small stone');
    await tap('Send');
    expect(stored().defects).toMatchObject([
      { severity: 'low', category: 'tread', description: 'A small stone' },
    ]);
  });

  it('names what is missing, and sends nothing', async () => {
    await tap('Report defect', 'Send');
    expect(alerts()).toEqual(
      expect.arrayContaining(['Choose a vehicle', 'Choose a severity', 'Choose a category']),
    );

    await tap('AB12CDE', 'Cut');
    expect(alerts()).toEqual([]);
    expect(stored().defects).toEqual([]);
  });

  it('takes 500 characters of description and no more', async () => {
    await tap('Report defect', 'AB12CDE', 'Cut');
    await fill(/^Description/, '🛞'.repeat(501));
    await tap('Send');
    expect(alerts()).toContain('Use at most 500 characters');

    await fill(/^Description/, '🛞'.repeat(500));
    await tap('Send');
    expect(stored().defects).toMatchObject([{ description: '🛞'.repeat(500) }]);
  });

  it('adds the location only if that is already allowed', async () => {
    await report('Cut');
    expect(phone.location.prompts).toBe(0);
    phone.location.permission = 'granted';
    await report('Flat');

    const latOf = (category) => stored().defects.find((defect) => defect.category === category).lat;
    expect([latOf('damage'), latOf('pressure')]).toEqual([null, 52.4862]);
  });

  it('says "Saved" at once, and then where the report really is', async () => {
    await goOffline();
    await report('Leaking valve');
    expect(page()).toContain('Saved | Will send when online');
    expect(words()).not.toContain('Not sent yet. Tell the workshop.');

    await goOnline();
    expect(page()).toContain('Saved | Sent');
    await wait(10_000);
    expect(words()).not.toContain('Saved');

    const answer = holdCalls('addDefect');
    await report('Worn tread');
    expect(page()).toContain('Saved | Sending');
    await answer();
    expect(page()).toContain('Saved | Sent');
  });

  it('says to tell the workshop of a serious defect until it is sent', async () => {
    await goOffline();
    await report('Flat');
    await restart();
    expect(card('Flat tyre')).toEqual(
      expect.arrayContaining(['Will send when online', 'Not sent yet. Tell the workshop.']),
    );
    await tap('Flat tyre');
    expect(alerts()).toEqual(['Not sent yet. Tell the workshop.']);

    await goOnline();
    expect(alerts()).toEqual([]);
  });

  it('is left with no question and no draft when only a vehicle was picked', async () => {
    await tap('Report defect', 'AB12CDE', 'Back');
    await restart();

    expect(headings()).toContain('Sample Inspector');
    expect(words()).not.toContain('Draft');
  });

  it('asks before a report is left, and keeps it on Today or discards it with its photo', async () => {
    await tap('Report defect', 'AB12CDE', 'Cut', 'Take photo', 'Back', 'Keep editing');
    expect(control('Cut')).toBeChecked();

    await tap('Back', 'Keep as draft', 'Defect report · AB12CDE');
    expect(control('Cut')).toBeChecked();
    expect(phone.files.kept()).toHaveLength(1);

    await tap('Back', 'Discard');
    expect(headings()).toContain('Sample Inspector');
    expect(words()).not.toContain('Draft');
    expect(phone.files.kept()).toEqual([]);
    expect(stored().defects).toEqual([]);
  });
});
