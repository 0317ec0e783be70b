import { describe, expect, it, vi } from 'vitest';
import { changeEpoch } from '../src/services/epoch';
import { addFleet, refusedWith, startFleet } from './support/fleet';
import { sendDueMail } from './support/mail';

async function setUp() {
  const fleet = await startFleet();
  const { marker } = await fleet.fitter.api.waitForChange({ query: {} });
  const ask = (wait?: number, since = marker) => fleet.fitter.api.waitForChange({ query: { since, wait } });
  return { ...fleet, marker, ask };
}

describe('a request for the next change', () => {
  it('is held until its own organisation changes', async () => {
    const { server, raise, marker, ask } = await setUp();
    const held = ask();
    await (await addFleet(server)).raise();
    expect(await Promise.race([held, ask(0.3).then(() => 'still held')])).toBe('still held');

    await raise({ severity: 'critical' });
    const answer = await held;
    expect(answer).toEqual({ changed: true, marker: expect.not.stringMatching(`^${marker}$`) });
    await sendDueMail(server.backend);
    expect(await ask(0, answer.marker)).toEqual({ changed: false, marker: answer.marker });
  });

  it('is answered at once for a marker that is old, from before a restore, or not ours', async () => {
    const { server, raise, ask } = await setUp();
    expect((await ask(15, 'not a marker')).changed).toBe(true);
    await raise();
    const { changed, marker } = await ask();
    await changeEpoch(server.backend);
    expect([changed, (await ask(15, marker)).changed]).toEqual([true, true]);
  });

  it('ends when the server stops', async () => {
    const { server, fitter, marker, ask } = await setUp();
    const held = server.app.changes.waitForChange(fitter.session.user, { since: marker, wait: 3600 });
    await ask(0);
    await server.app.close();
    expect(await held).toEqual({ changed: false, marker });
  });

  it('is answered when the database fails, and the next one meets the failure', async () => {
    const { server, fitter, marker, ask } = await setUp();
    const held = server.app.changes.waitForChange(fitter.session.user, { since: marker, wait: 3600 });
    vi.spyOn(server.backend.db, 'lookUp').mockRejectedValue(new Error('The connection was lost'));
    expect(await held).toEqual({ changed: false, marker });
    await expect(ask()).rejects.toMatchObject(refusedWith(500));
  });

  it('costs one query for all who wait, and reaches the workshop before a thousand inspectors', async () => {
    const { server, inspector, fitter, raise, marker: since, ask } = await setUp();
    const answered = [];
    const held = [...Array(1000).fill(inspector), fitter].map(async ({ session: { user } }) => {
      const { changed } = await server.app.changes.waitForChange(user, { since, wait: 15 });
      answered.push(`${user.role} ${changed}`);
    });
    await ask(0.2);
    const lookUp = vi.spyOn(server.backend.db, 'lookUp');
    await raise();
    await Promise.all(held);
    expect(answered).toEqual(['maintenance true', ...Array(1000).fill('inspector true')]);
    expect(lookUp.mock.calls.length).toBeLessThan(50);
  });
});

it('compresses a long reply for a client that asks, and no short one', async () => {
  const { manager, addVehicle } = await startFleet();
  await Promise.all(Array.from({ length: 20 }, (_, index) => addVehicle(`NEW${index}`)));
  const get = (path: string, accepted: string) =>
    manager.send(path, { headers: { 'accept-encoding': accepted } });
  const replies = [
    await get('/vehicles', 'gzip, br'),
    await get('/vehicles', 'identity'),
    await get('/me', 'gzip'),
  ];
  expect(replies.map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null, null]);
  expect(await replies[0].json()).toEqual(await replies[1].json());
});
