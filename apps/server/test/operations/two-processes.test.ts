/** Two servers on one database and one photo folder, with requests taking turns between them. */
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { describeContract } from '../contract/index';
import { ids, newFleet, statusOf } from '../contract/fleet';
import { openMailServer } from '../support/smtp';
import { PATIENTLY, SLOW, atEnd, startProcess } from './support/command';
import { newSettings, targetOf } from './support/installation';

let target;
let mail;

beforeAll(async () => {
  mail = await openMailServer();
  atEnd(mail.stop);
  const settings = { ...(await newSettings()), ...mail.environment };
  // Started together on an empty database, so that both try to migrate it.
  const servers = await Promise.all([startProcess('serve', settings), startProcess('serve', settings)]);
  let turn = 0;
  target = await targetOf(settings, (accessToken) => {
    const clients = servers.map(({ connect }) => connect(accessToken));
    const inTurn = (name) => (input) => clients[turn++ % 2][name](input);
    return Object.fromEntries(Object.keys(clients[0]).map((name) => [name, inTurn(name)]));
  });
}, SLOW.timeout);

const times = (count: number, task) => Promise.all(Array.from({ length: count }, (_, index) => task(index)));
const mailTo = ({ user }) =>
  mail.inbox.filter(({ to, subject }) => to.includes(user.email) && !subject.startsWith('Join'));

describe('across processes', SLOW, () => {
  it('sends each mail once', async () => {
    const { fitter, inspector, raise } = await newFleet(target);
    const defects = await times(30, () => raise({ severity: 'critical' }));
    await vi.waitFor(() => expect(mailTo(fitter).length).toBeGreaterThanOrEqual(30), PATIENTLY);
    // A later message from each process shows that both have been through the queue since.
    await times(2, () => inspector.requestCode({ body: inspector.user }));
    await vi.waitFor(() => expect(mailTo(inspector)).not.toEqual([]), PATIENTLY);

    const copies = defects.map(({ reference }) =>
      mailTo(fitter).filter(({ body }) => body.includes(reference)),
    );
    expect(copies.map(({ length }) => length)).toEqual(defects.map(() => 1));
  });

  it('answers a request held by one when the other makes a change', async () => {
    const { fitter, raise } = await newFleet(target);
    const { marker: since } = await fitter.waitForChange({ query: {} });
    const held = times(2, () => fitter.waitForChange({ query: { since } }));
    expect((await fitter.waitForChange({ query: { since, wait: 0.2 } })).changed).toBe(false);
    await raise();
    expect(await held).toMatchObject([{ changed: true }, { changed: true }]);
  });

  it('gives an address five codes in all', async () => {
    const { inspector } = await newFleet(target);
    const outcomes = await times(12, () =>
      inspector.requestCode({ body: inspector.user }).then(
        () => 200,
        ({ problem }) => problem.status,
      ),
    );
    expect(outcomes.sort()).toEqual([...Array(5).fill(200), ...Array(7).fill(429)]);
  });

  it('allows five tries at a code in all, and one use', async () => {
    const { inspector } = await newFleet(target);
    const { email } = inspector.user;
    const verify = (code) => inspector.verifyCode({ body: { email, code } });

    const guessed = await target.codeFor(email);
    await times(5, () => statusOf(verify(guessed === '000000' ? '000001' : '000000')));
    expect(await statusOf(verify(guessed))).toBe(400);

    const code = await target.codeFor(email);
    const uses = await Promise.allSettled([verify(code), verify(code), verify(code), verify(code)]);
    expect(uses.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('misses nothing in a feed that is read while both are writing', async () => {
    const { fitter, raise } = await newFleet(target);
    let isWriting = true;
    const written = times(8, async () => {
      const defects = [];
      while (defects.length < 20) defects.push(await raise());
      return defects;
    }).finally(() => (isWriting = false));

    const seen = [];
    let since;
    for (let isLast = false; !isLast;) {
      const wasWriting = isWriting;
      const page = await fitter.defectFeed({ query: { since, limit: 7 } });
      seen.push(...ids(page.items));
      since = page.cursor;
      isLast = !wasWriting && !page.hasMore;
    }
    expect(seen.sort()).toEqual(ids((await written).flat()).sort());
  });
});

// The topics in which a request depends on what the other process has just done.
describeContract(() => target, ['signing in', 'repeats', 'feeds', 'lifecycle', 'photos']);
