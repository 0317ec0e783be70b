import { randomUUID } from 'node:crypto';
import { readFile, readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { deliverNext, findDueQueues } from '../src/mail/delivery';
import { eraseSavedMail, removeOldMail } from '../src/mail/saved';
import { startMailWorker } from '../src/mail/worker';
import { openBackend } from '../src/services/backend';
import { DAY, MINUTE, dumpTables, addFleet, startFleet } from './support/fleet';
import { sendDueMail, sendDueMailAfresh, startMailServer } from './support/mail';
import { readMail } from './support/smtp';

async function setUp(options = {}) {
  const mail = await startMailServer();
  const fleet = await startFleet({ ...mail.settings, publicUrl: 'https://tyres.example.com', ...options });
  return { ...fleet, mail, send: () => sendDueMail(fleet.server.backend) };
}

describe('the queue', () => {
  it('loses nothing and repeats nothing over an outage and a restart', async () => {
    const { server, raise, clock, mail, send } = await setUp();
    await mail.stop();
    const defects = [await raise({ severity: 'high' }), await raise({ severity: 'high' })];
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
    const [queue] = await findDueQueues(server.backend);
    await new Promise((claimed) => void deliverNext(server.backend, () => new Promise(claimed), queue));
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
});

describe('one recipient’s trouble', () => {
  async function working() {
    const fleet = await setUp({ now: Date.now });
    const worker = startMailWorker(fleet.server.backend, fleet.server.app.log);
    onTestFinished(() => fleet.mail.stop().then(worker.stop));
    const arrivesFor = ({ email }) =>
      vi.waitFor(() => expect(fleet.mail.inbox.flatMap(({ to }) => to)).toContain(email), 15_000);
    return { ...fleet, arrivesFor };
  }

  it('holds up no other organisation, though 150 alerts wait for a full mailbox', async () => {
    const { server, fitter, raise, mail, arrivesFor } = await working();
    const other = await addFleet(server);
    mail.refusals.set(fitter.email, 452);
    await Promise.all(Array.from({ length: 150 }, () => raise({ severity: 'high' })));
    const body = { id: randomUUID(), name: 'Daily', frequency: 'daily', recipients: ['board@example.com'] };
    await other.manager.api.addEmailSchedule({ body });
    await other.raise({ severity: 'critical' });

    await arrivesFor(other.manager);
    await arrivesFor({ email: 'board@example.com' });
    expect(mail.tried.filter((address) => address === fitter.email).length).toBeLessThan(20);
    expect((await dumpTables(server)).mail.split(fitter.email)).toHaveLength(151);
  });

  it('delays no code and no other alert when the mail server hangs', async () => {
    const { manager, inspector, fitter, addPerson, raise, mail, arrivesFor } = await working();
    const stuck = [fitter, await addPerson('maintenance', 'Second'), await addPerson('maintenance', 'Third')];
    for (const { email } of stuck) mail.mishaps.set(email, 'hang');
    mail.tried.length = 0;
    await raise({ severity: 'high' });
    await vi.waitFor(() => expect(mail.tried.length).toBeGreaterThanOrEqual(3), 15_000);

    await inspector.api.requestCode({ body: { email: inspector.email } });
    await arrivesFor(inspector);
    await raise({ severity: 'critical' });
    await arrivesFor(manager);
  });
});

describe('with no mail server', () => {
  it('a message is kept for seven days', async () => {
    const { server, raise } = await startFleet();
    await Promise.all([raise({ severity: 'high' }), raise({ severity: 'high' })]);
    await sendDueMail(server.backend);
    const folder = server.backend.paths.mail;
    const [older, newer] = await readdir(folder);
    const age = (name, ms) => utimes(join(folder, name), new Date(), new Date(Date.now() - ms));
    await Promise.all([age(older, 7 * DAY + MINUTE), age(newer, 7 * DAY - MINUTE)]);
    await removeOldMail(server.backend);
    expect(await readdir(folder)).toEqual([newer]);
  });

  it('a person’s messages can be erased, and those that name them', async () => {
    const { server, inspector, raise } = await startFleet();
    await inspector.api.requestCode({ body: { email: inspector.email } });
    await raise({ severity: 'high', description: 'Found by Łukasz Nowak' });
    const { reference } = await raise({ severity: 'high' });
    await sendDueMail(server.backend);
    await eraseSavedMail(server.backend, [inspector.email], (text) => text.includes('Łukasz Nowak'));
    const folder = server.backend.paths.mail;
    const left = await Promise.all(
      (await readdir(folder)).map((name) => readFile(join(folder, name), 'utf8')),
    );
    expect(left).toEqual([expect.stringContaining(reference)]);
  });

  it('a message is written to the data folder', async () => {
    const { server, fitter, raise } = await startFleet();
    await raise({ severity: 'high' });
    await sendDueMail(server.backend);
    const folder = join(server.dataDir, 'mail');
    const names = await readdir(folder);
    expect(names).toEqual([expect.stringMatching(/\.eml$/)]);
    const { headers, subject } = await readMail(await readFile(join(folder, names[0]), 'utf8'));
    expect(headers).toContain(fitter.email);
    expect(subject).toMatch(/^High defect on AB12CDE/);
  });
});
