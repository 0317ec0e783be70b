import { describe, expect, it } from 'vitest';
import { compose } from '../src/mail/compose';
import { chaseOpenDefects } from '../src/services/alerts';
import { DAY, MINUTE, readingInput, startFleet, vehicleInput } from './support/fleet';
import { sendDueMail, startMailServer } from './support/mail';

const CRITICAL = { severity: 'critical', fault: 'bulge', positionCode: 'A1-LO' };
const REASON = { note: 'Looked again' };

async function setUp() {
  const fleet = await startFleet();
  const { backend } = fleet.server;
  /** Empties the mail queue, and gives "name: subject" for each mail, up to the vehicle. */
  async function mailed() {
    await Promise.all([chaseOpenDefects(backend), chaseOpenDefects(backend)]);
    const users = await backend.db.read((db) => db.selectFrom('users').selectAll().execute());
    const queued = await backend.db.write((db) => db.deleteFrom('mail').returningAll().execute());
    const lines = [];
    for (const mail of queued) {
      const content = await compose(backend, { ...mail, topic: JSON.parse(mail.topic) });
      const { name } = users.find(({ email }) => email === mail.recipient);
      if (content) lines.push(`${name}: ${/^.*?[A-Z]{2}\d\d[A-Z]{3}/.exec(content.subject)}`);
    }
    return lines.sort();
  }
  return { ...fleet, mailed };
}

const to = (subject: string, ...names: string[]): string[] =>
  names.map((name) => `${name}: ${subject}`).sort();
const ALERT = to('Critical defect on AB12CDE', 'Sample Fitter', 'Sample Manager');
const CHASE = to('Still open: Critical defect on AB12CDE', 'Sample Fitter', 'Sample Manager');
const LIFTED = '“Do not drive” lifted from AB12CDE';

describe('an alert', () => {
  it('goes once, leads with the worst cause, and gives the fleet number, depot, location and link', async () => {
    const mail = await startMailServer();
    const fleet = await startFleet({ ...mail.settings, publicUrl: 'https://tyres.example.com' });
    const { server, manager, inspector, fitter, depotId, clock } = fleet;
    const vehicle = await manager.api.addVehicle({
      body: { ...vehicleInput(depotId, 'XY70ZZZ', clock.time()), fleetNumber: 'T7' },
    });
    const description = 'Scuff <b>this</b> big – {{url}} $t(product)\r\nBcc: other@example.com';
    const { id, reference } = await fleet.raise({
      vehicleId: vehicle.id,
      positionCode: 'A1-LO',
      description,
      lat: 51.5,
      lng: -0.1,
    });
    const body = fleet.inspectionInput({
      vehicleId: vehicle.id,
      readings: [readingInput('A1-LO', { tags: ['bulge'] })],
    });
    await inspector.api.addInspection({ body });
    await inspector.api.addInspection({ body });
    await sendDueMail(server.backend);

    expect(mail.inbox.flatMap((each) => each.to).sort()).toEqual([fitter.email, manager.email].sort());
    const [{ subject, headers, body: text }] = mail.inbox;
    expect(subject).toBe(`Critical defect on XY70ZZZ, fleet no. T7: Bulge (${reference})`);
    expect(headers).toContain('Content-Type: text/plain');
    for (const fact of [
      'Do not drive',
      `Bulge. ${description.replace('\r', '')}`,
      'Axle 1, left\n',
      'Depot: Main depot',
      'Location: 51.50000, -0.10000',
      'Sample Inspector',
    ])
      expect(text).toContain(fact);
    expect(text).toContain(`https://tyres.example.com/portal/defects/${id}`);
  });

  it('goes to those of the depot and those with no depot, or to all if that is nobody', async () => {
    const { manager, addPerson, addVehicle, raise, mailed } = await setUp();
    const north = await manager.api.addDepot({ body: { name: 'North' } });
    const vehicleId = (await addVehicle('NO70RTH', north.id)).id;
    await manager.api.removeUser({
      params: await addPerson('maintenance', 'Sample Leaver', [north.id]),
      query: {},
    });
    await raise({ ...CRITICAL, vehicleId });
    expect(await mailed()).toEqual(to('Critical defect on NO70RTH', 'Sample Fitter', 'Sample Manager'));

    await addPerson('maintenance', 'North Fitter', [north.id]);
    await addPerson('maintenance', 'Roving Fitter', []);
    await addPerson('manager', 'North Manager', [north.id]);
    await raise({ ...CRITICAL, vehicleId });
    expect(await mailed()).toEqual(
      to('Critical defect on NO70RTH', 'North Fitter', 'Roving Fitter', 'North Manager'),
    );
    await raise({ severity: 'high', vehicleId });
    await raise({ severity: 'medium', vehicleId });
    expect(await mailed()).toEqual(to('High defect on NO70RTH', 'North Fitter', 'Roving Fitter'));
  });

  it('goes on each rise, but not on a second finding, and never to whoever caused it', async () => {
    const { fitter, raise, inspect, act, mailed } = await setUp();
    const { id } = await raise({ category: 'tread', severity: 'medium', positionCode: 'A1-LO' });
    for (const mm of [1.2, 1.1])
      await inspect({ readings: [readingInput('A1-LO', { treadMm: [mm, 2, 2] })] });
    expect(await mailed()).toEqual(to('High defect on AB12CDE', 'Sample Fitter'));
    await act(fitter, id, 'amend', { ...REASON, changes: { severity: 'critical' } });
    expect(await mailed()).toEqual(to('Critical defect on AB12CDE', 'Sample Manager'));
  });
});

describe('the chase', () => {
  it('goes once, 30 minutes after a critical defect arrived, even if it was only assigned', async () => {
    const { manager, fitter, raise, act, clock, mailed } = await setUp();
    const { id } = await raise({ ...CRITICAL, raisedAt: new Date(clock.now() - DAY).toISOString() });
    await act(manager, id, 'assign', { assigneeId: fitter.id });
    clock.advance(30 * MINUTE - 1);
    expect(await mailed()).toEqual(ALERT);
    clock.advance(1);
    expect(await mailed()).toEqual(CHASE);
    await act(manager, id, 'note', REASON);
    clock.advance(DAY);
    expect(await mailed()).toEqual([]);
  });

  it('does not go for one that is acknowledged or only high', async () => {
    const { fitter, raise, act, clock, mailed } = await setUp();
    await act(fitter, (await raise(CRITICAL)).id, 'acknowledge');
    await raise({ severity: 'high' });
    await mailed();
    clock.advance(DAY);
    expect(await mailed()).toEqual([]);
  });

  it('is not put off by a clock that was a year ahead', async () => {
    const { raise, clock, mailed } = await setUp();
    await raise(CRITICAL);
    await mailed();
    clock.advance(-365 * DAY);
    expect(await mailed()).toEqual(CHASE);
  });
});

describe('the lifting of "Do not drive"', () => {
  it('is told to managers and reporters when the last critical defect closes, and a reopen alerts again', async () => {
    const { fitter, addPerson, raise, resolve, act, mailed } = await setUp();
    const [first, second] = [
      await raise(CRITICAL, await addPerson('inspector', 'Sample Driver')),
      await raise(CRITICAL),
    ];
    await mailed();
    await resolve(first.id);
    expect(await mailed()).toEqual([]);
    await resolve(second.id);
    expect(await mailed()).toEqual(to(LIFTED, 'Sample Driver', 'Sample Inspector', 'Sample Manager'));
    await act(fitter, second.id, 'reopen');
    expect(await mailed()).toEqual(to('Critical defect on AB12CDE', 'Sample Manager'));
  });

  it('is told to whoever found it or said that it was worse, with no more than each may see', async () => {
    const mail = await startMailServer();
    const { server, manager, inspector, addPerson, raise, inspect, act, resolve } = await startFleet(
      mail.settings,
    );
    const driver = await addPerson('inspector', 'Sample Driver');
    const { id } = await raise({ positionCode: 'A1-LO', description: 'Behind the depot' }, manager);
    await act(driver, id, 'amend', { ...REASON, changes: { severity: 'critical' } });
    await inspect({ readings: [readingInput('A1-LO', { tags: ['bulge'] })] });
    await resolve(id);
    await sendDueMail(server.backend);

    const liftingsTo = ({ email }) =>
      mail.inbox
        .filter(({ to, body }) => to[0] === email && body.includes('no longer'))
        .map(({ body }) => body.trim());
    expect(liftingsTo(inspector)).toEqual([expect.stringContaining('Behind the depot')]);
    expect(liftingsTo(driver)).toEqual(['AB12CDE no longer has an unresolved critical defect.']);
  });

  it('is not told when a duplicate hands the mark on, or when it is back before the mail goes', async () => {
    const { manager, raise, resolve, act, mailed } = await setUp();
    const earlier = await raise(CRITICAL);
    await mailed();
    await resolve(earlier.id);
    const [valve, bulge] = [await raise({ category: 'valve' }), await raise(CRITICAL)];
    expect(await mailed()).toEqual(ALERT);
    await act(manager, bulge.id, 'reject', { ...REASON, duplicateOf: valve.id });
    expect(await mailed()).toEqual(to('Critical defect on AB12CDE', 'Sample Fitter'));
  });

  it('is told of the vehicle that a defect was moved from, with an alert for the other', async () => {
    const { manager, addVehicle, raise, act, mailed } = await setUp();
    const { id } = await raise(CRITICAL);
    await mailed();
    await act(manager, id, 'amend', { ...REASON, changes: { vehicleId: (await addVehicle('XY70ZZZ')).id } });
    expect(await mailed()).toEqual([
      ...to('Critical defect on XY70ZZZ', 'Sample Fitter'),
      ...to(LIFTED, 'Sample Inspector'),
    ]);
  });
});
