import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { freeAddress } from '../src/services/users';
import { MINUTE, dumpTables, readingInput, refusedWith, startFleet } from './support/fleet';
import { sendDueMail, startMailServer } from './support/mail';

const NAME = 'Erasable (Sample) Person';
const PLACE = { lat: 51.98765, lng: -1.23456 };

async function erase({ manager }, person) {
  const request = await person.api.requestDeletion({ body: { id: randomUUID() } });
  return manager.api.completeDeletion({ params: request });
}

describe('a completed deletion', () => {
  it('leaves the name, address and coordinates in no table, and the month’s figures as they were', async () => {
    const mail = await startMailServer();
    const fleet = await startFleet(mail.settings);
    const { server, manager, fitter, clock } = fleet;
    const person = await fleet.addPerson('inspector', NAME);
    await fleet.schedule('2027-03-10', { assigneeId: person.id });
    const readings = [readingInput('A1-LO', { pressureKpa: 500 })];
    const inspection = await fleet.inspect({ ...PLACE, accuracyM: 7.25, readings }, person);
    const defect = await fleet.raise({ ...PLACE, severity: 'critical' }, person);
    await fleet.raise({ description: `First reported by ${NAME}.` }, manager);

    // As a fitter, the person is also among the recipients of an alert that is still waiting.
    await manager.api.updateUser({
      params: person,
      body: { name: NAME, role: 'maintenance', depotIds: [fleet.depotId] },
    });
    await fleet.raise({ severity: 'high' });
    await fleet.resolve(defect.id, `Replaced, and told ${person.email}`);
    const recipients = [person.email, 'board@example.com'];
    await manager.api.addEmailSchedule({
      body: { id: randomUUID(), name: 'Board', frequency: 'daily', recipients },
    });
    await person.api.requestCode({ body: { email: person.email } });
    await mail.stop();
    await sendDueMail(server.backend);

    const report = () => manager.api.monthReport({ query: { ym: '2027-03' } });
    const before = await report();
    const { cursor: since } = await fitter.api.defectFeed({ query: {} });
    expect((await dumpTables(server)).mail).toContain(person.email);
    expect(await erase(fleet, person)).toMatchObject({ status: 'done', userName: 'Former user' });

    const tables = await dumpTables(server);
    for (const trace of ['Erasable', person.email, String(PLACE.lat), String(PLACE.lng), '"accuracyM":7'])
      expect(Object.keys(tables).filter((name) => tables[name].includes(trace))).toEqual([]);
    expect(tables.codes + tables.known_devices).not.toContain(person.id);
    // A dead token's hash stays until it expires, so that the phone can be told to drop its records.
    const tokens = JSON.parse(tables.tokens).filter(({ userId }) => userId === person.id);
    expect(new Set(tokens.map(({ kind }) => kind))).toEqual(new Set(['ended']));
    await expect(person.api.me()).rejects.toMatchObject(refusedWith(401));
    await expect(person.api.refresh({ body: person.session })).rejects.toMatchObject(refusedWith(401));
    expect(await report()).toEqual(before);
    expect(before).toMatchObject({ compliancePct: 100, defectsRaised: 4, defectsResolved: 1 });

    expect(await manager.api.getInspection({ params: inspection })).toMatchObject({
      inspectorName: 'Former user',
    });
    const { items: pulled } = await fitter.api.defectFeed({ query: { since } });
    expect(pulled).toHaveLength(3);
    expect(pulled.map(({ description }) => description)).toContain('First reported by Former user.');

    await mail.start();
    clock.advance(MINUTE);
    await sendDueMail(server.backend);
    expect(mail.inbox.flatMap(({ to }) => to)).toEqual(
      expect.arrayContaining([fitter.email, manager.email, 'board@example.com']),
    );
    expect(JSON.stringify(mail.inbox)).not.toMatch(new RegExp(`Erasable|${person.email}`));
  });

  it.each([
    ['Łukasz Nowak', ['łukasz nowak', 'ŁUKASZ  NOWAK', 'Lukasz\nNowak']],
    ['İpek Işık', ['ipek ışık', 'İPEK IŞIK', 'Ipek Isik']],
    ["Zoë O'Groß", ['ZOË O’GROSS', "zoe\u0308 o'groß"]],
  ])(
    'replaces the sample name %s however it was typed, and leaves it in no file',
    async (name, spellings) => {
      const fleet = await startFleet();
      const { server, manager, raise, act } = fleet;
      const person = await fleet.addPerson('maintenance', name);
      const original = await raise({ severity: 'critical' }, person);
      for (const typed of spellings) {
        const duplicate = await raise({ description: `Seen by ${typed}` });
        await act(manager, duplicate.id, 'reject', { note: `Ask ${typed}.`, duplicateOf: original.id });
      }
      await sendDueMail(server.backend);
      expect(await readdir(server.backend.paths.mail)).not.toEqual([]);

      await manager.api.eraseUser({ params: person });

      const tables = await dumpTables(server);
      expect(tables.defect_events.split('Ask Former user.')).toHaveLength(spellings.length + 1);
      const files = (await readdir(server.dataDir, { recursive: true, withFileTypes: true })).filter(
        (entry) => entry.isFile(),
      );
      const contents = await Promise.all(
        files.map((file) => readFile(join(file.parentPath, file.name), 'utf8')),
      );
      const everything = [...Object.values(tables), ...contents].join();
      expect([name, person.email, ...spellings].filter((trace) => everything.includes(trace))).toEqual([]);
      expect(await readdir(server.backend.paths.mail)).toEqual([]);
    },
  );

  it('replaces the phone number in a note, and the name in an e-mail schedule’s', async () => {
    const { manager, fitter, raise } = await startFleet();
    await manager.api.updateUser({ params: fitter, body: { phone: '07700 900123' } });
    const defect = await raise({ description: 'Ring 07700-900 123, not 077009001234' });
    const recipients = ['board@example.com'];
    await manager.api.addEmailSchedule({
      body: { id: randomUUID(), name: 'For sample fitter', frequency: 'daily', recipients },
    });
    await manager.api.eraseUser({ params: fitter });
    expect(await manager.api.getDefect({ params: defect })).toMatchObject({
      description: 'Ring Former user, not 077009001234',
    });
    expect((await manager.api.listEmailSchedules({ query: {} })).items[0].name).toBe('For Former user');
  });

  it('reaches the old records of someone who was added again under release 1.0.0', async () => {
    const { server, manager, inspector, addPerson, raise } = await startFleet();
    const defect = await raise(PLACE);
    await manager.api.removeUser({ params: inspector });
    // That release took the address off the first entry, and gave it to a second.
    await server.backend.db.write((db) => freeAddress(db, inspector.email));
    const namesake = await addPerson('inspector', 'Sample Inspector');
    await manager.api.removeUser({ params: namesake });

    await erase({ manager }, await addPerson('inspector', 'Sample Inspector'));

    expect(await manager.api.getDefect({ params: defect })).toMatchObject({
      lat: null,
      events: [{ userName: 'Former user' }],
    });
    expect((await manager.api.listUsers({ query: { view: 'removed' } })).items).toMatchObject([
      { id: namesake.id },
    ]);
  });

  it('leaves alone the words of a record that only look like the name', async () => {
    const fleet = await startFleet();
    const description = 'Mark on the sidewall, seen by Sample Fitters Ltd';
    const defect = await fleet.raise({ description });
    await erase(fleet, await fleet.addPerson('inspector', 'Mark'));
    await erase(fleet, fleet.fitter);
    expect(await fleet.manager.api.getDefect({ params: defect })).toMatchObject({ description });
  });

  it('frees the address, and is refused for the last manager', async () => {
    const fleet = await startFleet();
    await erase(fleet, fleet.inspector);
    const body = { name: 'Sample Starter', email: fleet.inspector.email, role: 'inspector' as const };
    expect((await fleet.manager.api.addUser({ body })).id).not.toBe(fleet.inspector.id);
    await expect(erase(fleet, fleet.manager)).rejects.toMatchObject(refusedWith(422));
    expect((await fleet.manager.api.me()).user.name).toBe('Sample Manager');
  });
});
