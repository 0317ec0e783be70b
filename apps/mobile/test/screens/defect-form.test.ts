import { Linking } from 'react-native';
import { phone } from '../support/phone';
import {
  addVehicle,
  alerts,
  asUser,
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
  page,
  report,
  restart,
  stored,
  summary,
  tap,
  wait,
  words,
} from './support';

describe('the form', () => {
  beforeEach(async () => {
    addVehicle();
    await launchAs(fleet.inspector);
  });

  it('fills in a common fault, and leaves all of it editable', async () => {
    await tap('Report defect', 'AB12CDE', 'Object in tyre');
    expect(controls('radio', { checked: true })).toEqual(['Object in tyre', 'High', 'Damage']);
    expect(field(/^Description/)).toHaveDisplayValue('');

    await choose('Severity', 'Low');
    await choose('Category', 'Tread');
    await fill(/^Description/, 'A small stone');
    await tap('Send');
    expect(stored().defects).toMatchObject([
      { fault: 'objectInTyre', severity: 'low', category: 'tread', description: 'A small stone' },
    ]);
  });

  it('never replaces a severity that was chosen by hand', async () => {
    await tap('Report defect', 'AB12CDE', 'Critical', 'Worn tread');
    expect(words()).toContain('Usual for this fault: Medium');
    await tap('Send');

    expect(stored().defects).toMatchObject([{ fault: 'wornTread', severity: 'critical' }]);
    expect(stored().alerts).not.toEqual([]);
  });

  it('keeps what was typed, and none of the old fault, when the fault is changed', async () => {
    await tap('Report defect', 'AB12CDE', 'Bulge');
    await fill(/^Description/, ' near the valve');
    await tap('Low pressure', 'Send');

    expect(stored().defects).toMatchObject([
      { fault: 'lowPressure', category: 'pressure', severity: 'medium', description: 'near the valve' },
    ]);
    expect(page()).not.toContain('Bulge');
  });

  it('shows the vehicle, tyre and severity by Send, and when that will ground the vehicle', async () => {
    await tap('Report defect', 'AB12CDE', 'Leaking valve');
    expect(summary()).toEqual(['AB12CDE · No tyre chosen', 'Medium']);

    await tap('A1-LO', 'Cord showing');
    expect(summary()).toEqual(['AB12CDE · Axle 1, left', 'Critical', 'Sending marks it “Do not drive”']);
    await tap('A2-LO', 'High');
    expect(summary()).toEqual(['AB12CDE · Axle 2, left outer', 'High']);
  });

  it('says "Do not drive" first after a critical report, until that is dismissed', async () => {
    await report('Flat');
    await wait(60_000);
    expect(page()).toContain('Do not drive AB12CDE | Saved | Sent');

    await tap('Dismiss');
    expect(alerts()).toEqual([]);
  });

  it('names what is missing, and sends nothing', async () => {
    await tap('Report defect', 'Send');
    expect(alerts()).toEqual(['Choose a vehicle', 'Not sent: Choose a vehicle']);

    await tap('AB12CDE');
    expect(alerts()).toEqual(['Choose what is wrong', 'Not sent: Choose what is wrong']);

    await tap('Cut');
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

  it.each([
    ['granted', 52.4862],
    ['denied', null],
  ])('keeps the place where a draft was started, with location %s there', async (permission, lat) => {
    phone.location.permission = permission;
    await tap('Report defect', 'AB12CDE', 'Cut', 'Back', 'Keep as draft');
    Object.assign(phone.location, {
      permission: 'granted',
      coords: { ...phone.location.coords, latitude: 51 },
    });
    await tap('Defect report · AB12CDE', 'Send');

    expect(stored().defects).toMatchObject([{ lat }]);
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
    expect(card(/^Flat$/)).toEqual(
      expect.arrayContaining(['Will send when online', 'Not sent yet. Tell the workshop.']),
    );
    await tap(/^Flat$/);
    expect(alerts()).toEqual(['Not sent yet. Tell the workshop.']);

    await goOnline();
    expect(alerts()).toEqual([]);
  });

  it('says so once on a defect that is opened straight after it was saved', async () => {
    await goOffline();
    await report('Flat');
    await tap(/^Flat$/);
    expect(words().filter((text) => text.includes('Tell the workshop'))).toHaveLength(1);
    expect(words()).toContain('Do not drive');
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

it('offers the workshop’s number for a serious report that has no signal', async () => {
  addVehicle();
  const { id, ...fitter } = fleet.fitter;
  await asUser(fleet.manager).updateUser({ params: { id }, body: { ...fitter, phone: '07700 900123' } });
  await launchAs(fleet.inspector);
  await goOffline();
  await report('Bulge');
  Linking.openURL.mockResolvedValueOnce(true);
  await tap(/^Call .*07700 900123/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:07700900123');
});
