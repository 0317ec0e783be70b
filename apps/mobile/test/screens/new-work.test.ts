import { Linking, Platform } from 'react-native';
import { phone } from '../support/phone';
import {
  addDefect,
  addVehicle,
  alerts,
  asUser,
  card,
  choose,
  fact,
  fleet,
  goOffline,
  goOnline,
  launchAs,
  listed,
  page,
  report,
  tap,
  wait,
  words,
} from './support';
import { actNow, onServer, openAs } from './workshop-support';

const warnings = () => phone.haptics.felt.filter((kind) => kind === 'warning').length;
const tabBadge = () => card('Today').find((text) => /^\d+$/.test(text));
const editUser = ({ id, name, role }, changes) =>
  asUser(fleet.manager).updateUser({ params: { id }, body: { name, role, ...changes } });

it('tells a fitter of new and risen urgent work within 2 seconds, on any screen', async () => {
  const vehicle = addVehicle('AB12CDE', { fleetNumber: 'T-407' });
  await addDefect(addVehicle('OL11OLD'), { severity: 'high' });
  await launchAs(fleet.fitter);
  await tap('Account');
  const leak = await addDefect(vehicle);
  await wait(2000);
  expect([alerts(), warnings(), tabBadge()]).toEqual([[], 0, '1']);

  await addDefect(vehicle, { severity: 'high', description: 'Nail' });
  await wait(2000);
  expect([alerts(), warnings(), tabBadge()]).toEqual([['High defect on AB12CDE'], 1, '2']);
  expect(words()).toContain('Nail · T-407 · Main depot');
  await tap('Dismiss');

  await actNow(leak, 'amend', { by: fleet.inspector, note: 'Now flat', changes: { severity: 'critical' } });
  await wait(2000);
  expect([alerts(), warnings(), tabBadge()]).toEqual([['Critical defect on AB12CDE'], 2, '3']);
  await tap('Critical defect on AB12CDE');
  expect(words()).toContain(`Defect ${leak.reference}`);
  await tap('Back');
  expect([alerts(), tabBadge()]).toEqual([[], '2']);
});

it('raises no banner for a fitter’s own report or rise, or for a depot that has its own fitter', async () => {
  const north = await asUser(fleet.manager).addDepot({ body: { name: 'North' } });
  fleet.backend.addUser(fleet.organisation.id, { role: 'maintenance', depotIds: [north.id] });
  await editUser(fleet.fitter, { depotIds: [fleet.depot.id] });
  await launchAs(fleet.fitter);
  await addDefect(addVehicle('OW11OWN'), { severity: 'critical', by: fleet.fitter });
  await addDefect(addVehicle('NO22RTH', { depotId: north.id }), { severity: 'high' });
  const leak = await addDefect(addVehicle('RI33RIS'));
  await actNow(leak, 'amend', { note: 'Worse than it looked', changes: { severity: 'high' } });
  await wait(2000);

  expect([listed().length, alerts(), warnings()]).toEqual([3, [], 0]);
});

it('shows who has what and since when, and filters by Mine, Unassigned and depot', async () => {
  const north = await asUser(fleet.manager).addDepot({ body: { name: 'North' } });
  const defect = await addDefect(addVehicle('AB12CDE', { fleetNumber: 'T-407' }));
  await addDefect(addVehicle('NO22RTH', { depotId: north.id }), { severity: 'low' });
  await openAs(fleet.fitter, defect);
  await goOffline();
  await tap('Assign', 'Sample Fitter', 'Save', 'Mark as waiting', 'Waiting for parts', 'Save');
  await tap('Add note', 'Parts ordered', 'Save note', 'Back', 'Today');
  expect(page()).toMatch(/Waiting for parts .* Pending .* With Sample Fitter/);
  await goOnline();

  expect(onServer(defect)).toMatchObject({ assigneeId: fleet.fitter.id, waitingFor: 'parts' });
  expect(card('AB12CDE')).toEqual([
    'AB12CDE',
    'T-407',
    'Leaking valve',
    'Medium',
    'Open',
    'Waiting for parts · just now',
    'Sample Fitter: Parts ordered',
    defect.reference,
    'With Sample Fitter',
    'just now · Raised by Sample Inspector',
  ]);
  await tap('Mine');
  expect(listed()).toEqual(['AB12CDE']);
  await tap('North');
  expect(page()).toMatch(/Workshop queue \(0 of 2\).*No defects match/);
  await tap('Mine', 'North');
  await choose('Holder and depot', 'Unassigned');
  expect(listed()).toEqual(['NO22RTH']);
});

it('hands the place to the phone’s maps app and the reporter’s number to its dialler, with no signal', async () => {
  await editUser(fleet.inspector, { phone: '+44 (0)7700 900123' });
  await openAs(fleet.fitter, await addDefect(addVehicle(), { lat: 51.5, lng: -0.12 }));
  await goOffline();
  Linking.openURL.mockResolvedValue(true);
  await tap('Open in maps app', /^Call Sample Inspector/);

  expect([fact('Depot'), fact('Location')]).toEqual(['Main depot', '51.50000, -0.12000']);
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    Platform.select({
      ios: 'maps://?ll=51.500000,-0.120000&q=AB12CDE',
      android: 'geo:51.500000,-0.120000?q=51.500000,-0.120000(AB12CDE)',
    }),
    'tel:+447700900123',
  ]);
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await tap('Open in maps app');
  expect(alerts()).toEqual(['This device has no maps app.']);
});

it('offers the number of the depot’s fitter for an urgent report that cannot be sent', async () => {
  await editUser(fleet.manager, { phone: '01632 960001' });
  await editUser(fleet.fitter, { phone: '01632 960002' });
  addVehicle();
  await launchAs(fleet.inspector);
  await goOffline();
  await report('Bulge');
  Linking.openURL.mockResolvedValue(true);
  await tap('Call Sample Fitter on 01632 960002');

  expect(Linking.openURL.mock.calls).toEqual([['tel:01632960002']]);
});
