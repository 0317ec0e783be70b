import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStandIn } from './stand-in';
import { editOf, ids, refusalOf } from './contract/fleet';
import { defectInput, inspectionInput, jpeg, newId, tread } from '@fleet-tyres/shared/test-samples';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function yard() {
  const backend = createStandIn();
  const { organisation, depot, manager } = backend.addOrganisation();
  const vehicle = backend.addVehicle(organisation.id, { registration: 'ab12cde' });
  const { accessToken } = backend.sessionFor(manager);
  const link = backend.link();
  const api = link.connect(() => accessToken);
  return {
    backend,
    link,
    api,
    manager,
    depot,
    vehicle,
    otherPhone: backend.link().connect(() => accessToken),
    raise: (fields = {}) => api.addDefect({ body: defectInput(vehicle.id, fields) }),
    stored: () => backend.stored(organisation.id),
  };
}

describe('faults', () => {
  const busy = { kind: 'refused', status: 429, code: 'rate_limited', retryAfterMs: 5000 };

  it.each([
    [{ kind: 'network' }, { kind: 'network' }, 0],
    [{ kind: 'lostReply' }, { kind: 'network' }, 1],
    [{ kind: 'unauthorised' }, { status: 401, code: 'unauthorised' }, 0],
    [{ kind: 'conflict' }, { status: 409, code: 'conflict' }, 0],
    [{ kind: 'problem', problem: busy }, busy, 0],
  ])('%j fails as %j and stores %s', async (fault, problem, count) => {
    const { link, raise, stored } = yard();
    link.inject(fault);
    expect(await refusalOf(raise())).toMatchObject(problem);
    expect(stored().defects).toHaveLength(count);
  });

  it('gives the stored vehicle with a 409', async () => {
    const { link, api, vehicle } = yard();
    link.inject({ kind: 'conflict' });
    expect((await refusalOf(api.updateVehicle(editOf(vehicle)))).current).toEqual(vehicle);
  });

  it('delays a call on the clock', async () => {
    const { link, raise, stored } = yard();
    link.inject({ kind: 'delay', ms: 3000 });
    const sending = raise();
    await vi.advanceTimersByTimeAsync(2999);
    expect(stored().defects).toEqual([]);
    await vi.advanceTimersByTimeAsync(1);
    expect(stored().defects).toEqual([await sending]);
  });

  it('hangs for as long as the HTTP client would', async () => {
    const { link, api, raise, stored } = yard();
    link.inject({ kind: 'hang' });
    const start = Date.now();
    const endings = [raise(), api.uploadPhoto({ id: newId(), file: jpeg() })].map(async (call) => [
      (await refusalOf(call)).kind,
      Date.now() - start,
    ]);
    await vi.runAllTimersAsync();
    expect(await Promise.all(endings)).toEqual([
      ['timeout', 20_000],
      ['timeout', 20_000],
    ]);
    expect(stored()).toMatchObject({ defects: [], photoIds: [] });
  });

  it('strikes only the chosen link, calls and number of times', async () => {
    const { backend, link, api, otherPhone, manager } = yard();
    const fails = (call) =>
      call.then(
        () => false,
        () => true,
      );
    link.inject({ kind: 'network' }, { calls: ['me'], times: 2 });
    const calls = [otherPhone.me(), api.overview(), api.me(), api.me(), api.me()];
    expect(await Promise.all(calls.map(fails))).toEqual([false, false, true, true, false]);
    expect(link.calls).toMatchObject(
      ['overview', 'me', 'me', 'me'].map((name) => ({ name, userId: manager.id })),
    );

    const end = backend.inject({ kind: 'network' }, { when: ({ name }) => name === 'me' });
    link.clearFaults();
    const during = [api.me(), otherPhone.me(), api.overview(), backend.clientFor(manager).me()];
    expect(await Promise.all(during.map(fails))).toEqual([true, true, false, false]);
    end();
    expect(await fails(api.me())).toBe(false);
  });
});

it('shares no object with its callers', async () => {
  const { api, vehicle, stored } = yard();
  const body = defectInput(vehicle.id);
  const reply = await api.addDefect({ body });
  const expected = structuredClone(reply);
  for (const list of [body.photoIds, reply.events[0].photoIds, stored().defects[0].photoIds])
    list.push(newId());
  expect(stored().defects).toEqual([expected]);
});

it('starts a feed again after each restore, without what came after the snapshot', async () => {
  const { backend, api, raise } = yard();
  const kept = await raise();
  const snapshot = backend.snapshot();
  for (let time = 0; time < 2; time += 1) {
    await raise();
    const { cursor } = await api.defectFeed({ query: {} });
    backend.restore(snapshot);
    const feed = await api.defectFeed({ query: { since: cursor } });
    expect([feed.reset, ids(feed.items)]).toEqual([true, [kept.id]]);
    expect((await api.defectFeed({ query: { since: feed.cursor } })).reset).toBeUndefined();
  }
});

it('records each alert, with how severe its defect then was', async () => {
  const { backend, api, depot, vehicle, raise, stored } = yard();
  const { email } = backend.addUser(depot.orgId, { role: 'maintenance' });
  const { id } = await raise({ severity: 'medium' });
  for (const mm of [1.2, 1.1]) await api.addInspection({ body: inspectionInput(vehicle.id, [tread(mm)]) });
  expect(stored().alerts).toMatchObject([{ defectId: id, severity: 'high', recipients: [email] }]);
});

it('refuses the ids and cursors that the server refuses', async () => {
  const { api, raise } = yard();
  expect(await refusalOf(raise({ id: 'defect-1' }))).toMatchObject({ status: 422 });
  expect(await refusalOf(api.defectFeed({ query: { since: '1:7' } }))).toMatchObject({ status: 422 });
});
