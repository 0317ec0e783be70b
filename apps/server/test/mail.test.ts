import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { deliverNext } from '../src/mail/delivery';
import { protectionFor } from '../src/mail/transport';
import { startMailWorker } from '../src/mail/worker';
import { openBackend } from '../src/services/backend';
import { MINUTE, dumpTables, readingInput, startFleet } from './support/fleet';
import { readMail, sendDueMail, sendDueMailAfresh, startMailServer } from './support/mail';

async function setUp(options = {}) {
  const mail = await startMailServer();
  const fleet = await startFleet({ ...mail.settings, publicUrl: 'https://tyres.example.com', ...options });
  return { ...fleet, mail, send: () => sendDueMail(fleet.server.backend) };
}

describe('an alert', () => {
  it('goes once for a high or critical defect, with its facts and its link', async () => {
    const { inspector, fitter, defectInput, raise, mail, send } = await setUp();
    await raise({ severity: 'medium' });
    const description = 'Bulge <b>this</b> big – {{url}} $t(product)\r\nBcc: other@example.com';
    const body = defectInput({ severity: 'critical', positionCode: 'A2-LI', description });
    const { id, reference } = await inspector.api.addDefect({ body });
    await inspector.api.addDefect({ body });
    await send();

    expect(mail.inbox).toMatchObject([
      { to: [fitter.email], subject: `Critical defect on AB12CDE: Damage (${reference})` },
    ]);
    const [{ headers, body: text }] = mail.inbox;
    expect(headers).toContain('Content-Type: text/plain');
    for (const fact of ['Do not drive', 'A2-LI (Axle 2, left inner)', 'Sample Inspector', description])
      expect(text).toContain(fact);
    expect(text).toContain(`https://tyres.example.com/portal/defects/${id}`);
  });

  it('goes to the depot’s own maintenance users, or to all of them if it has none', async () => {
    const { manager, fitter, addPerson, addVehicle, raise, mail, send } = await setUp();
    const north = await manager.api.addDepot({ body: { name: 'North' } });
    const unstaffed = await manager.api.addDepot({ body: { name: 'South' } });
    const northFitter = await addPerson('maintenance', 'North Fitter', [north.id]);
    await manager.api.removeUser({ params: await addPerson('maintenance', 'Sample Leaver', [north.id]) });
    for (const [index, depot] of [north, unstaffed].entries()) {
      await raise({ severity: 'high', vehicleId: (await addVehicle(`NEW${index}`, depot.id)).id });
      await send();
    }
    expect(mail.inbox.map(({ to }) => to.sort())).toEqual([
      [northFitter.email],
      [fitter.email, northFitter.email].sort(),
    ]);
  });

  it('goes when a reading raises the severity, and not when it only finds the defect again', async () => {
    const { raise, inspect, mail, send } = await setUp();
    await raise({ category: 'tread', severity: 'medium', positionCode: 'A1-LO' });
    for (const mm of [1.2, 1.1]) {
      await inspect({ readings: [readingInput('A1-LO', { treadMm: [mm, 2, 2] })] });
      await send();
    }
    expect(mail.inbox).toMatchObject([{ body: expect.stringContaining('Tread 1.2/2.0/2.0 mm') }]);
  });
});

describe('the queue', () => {
  it('loses nothing and repeats nothing over an outage and a restart', async () => {
    const { server, raise, clock, mail, send } = await setUp();
    await mail.stop();
    const defects = [await raise({ severity: 'high' }), await raise({ severity: 'critical' })];
    for (let hour = 0; hour < 12; hour += 1) {
      await send();
      clock.advance(60 * MINUTE);
    }
    await mail.start();
    for (let round = 0; round < 3; round += 1) {
      await sendDueMailAfresh(server.backend);
      clock.advance(10 * MINUTE);
    }
    const references = mail.inbox.map(({ subject }) => subject.slice(-8, -1));
    expect(references.sort()).toEqual(defects.map(({ reference }) => reference).sort());
    expect((await dumpTables(server)).mail).toBe('[]');
  });

  it('tries again only for a recipient who was refused for the time being', async () => {
    const { fitter, addPerson, raise, clock, mail, send } = await setUp();
    const [busy, gone] = [await addPerson('maintenance', 'Busy'), await addPerson('maintenance', 'Gone')];
    mail.refusals.set(busy.email, 451).set(gone.email, 550);
    await raise({ severity: 'high' });
    await send();
    mail.refusals.clear();
    clock.advance(MINUTE);
    await send();
    expect(mail.inbox.map(({ to }) => to)).toEqual([[fitter.email], [busy.email]]);
  });

  it('takes up a mail whose sender died, once its claim has run out', async () => {
    const { server, raise, clock, mail, send } = await setUp();
    await raise({ severity: 'high' });
    await new Promise((claimed) => void deliverNext(server.backend, () => new Promise(claimed)));
    await send();
    expect(mail.inbox).toHaveLength(0);
    clock.advance(5 * MINUTE);
    await send();
    expect(mail.inbox).toHaveLength(1);
  });

  it('is shared by two running workers, and each mail goes once', async () => {
    const { server, raise, mail } = await setUp({ now: Date.now });
    await Promise.all(Array.from({ length: 12 }, () => raise({ severity: 'high' })));
    const second = await openBackend(server.backend.options);
    onTestFinished(() => second.close());
    const workers = [server.backend, second].map((backend) => startMailWorker(backend, server.app.log));
    await vi.waitFor(async () => expect((await dumpTables(server)).mail).toBe('[]'), 30_000);
    await Promise.all(workers.map((worker) => worker.stop()));
    expect(mail.inbox).toHaveLength(12);
    expect(new Set(mail.inbox.map(({ subject }) => subject)).size).toBe(12);
  });

  it('is written to the data folder when no mail server is set', async () => {
    const { server, fitter, raise } = await startFleet();
    await raise({ severity: 'high' });
    await sendDueMail(server.backend);
    const folder = join(server.dataDir, 'mail');
    const names = await readdir(folder);
    expect(names).toEqual([expect.stringMatching(/\.eml$/)]);
    const { headers, subject } = readMail(await readFile(join(folder, names[0]), 'utf8'));
    expect(headers).toContain(fitter.email);
    expect(subject).toMatch(/^High defect on AB12CDE/);
  });
});

it('asks for TLS and a trusted certificate from any mail server on another host', () => {
  const strict = { requireTLS: true, tls: { rejectUnauthorized: true } };
  for (const host of [
    'mail.example.com',
    '127.0.0.1.example.com',
    '192.0.2.7',
    'localhost:x@mail.example.com',
  ])
    expect(protectionFor(`smtp://${host}`)).toEqual(strict);
  for (const host of ['LOCALHOST', '127.0.0.1:2525', '[::1]:25'])
    expect(protectionFor(`smtp://${host}`).requireTLS).toBe(false);
});
