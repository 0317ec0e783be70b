import { expect, it } from 'vitest';
import { withRenewal } from '@fleet-tyres/shared';
import { createStandIn } from './stand-in';
import { refusalOf } from './contract/fleet';

function signedIn() {
  const backend = createStandIn();
  const { manager } = backend.addOrganisation();
  let session = backend.sessionFor(manager);
  const plain = backend.connect(() => session.accessToken);
  const api = withRenewal(plain, async () => void (session = await plain.refresh({ body: session })));
  return { backend, manager, api, calls: () => backend.calls.map(({ name }) => name).join(' ') };
}

it('renews an expired token and tries again, each time it expires', async () => {
  const { backend, manager, api, calls } = signedIn();
  for (let time = 0; time < 2; time += 1) {
    backend.expireAccessTokens();
    expect((await api.me()).user).toEqual(manager);
  }
  expect(calls()).toBe('me refresh me me refresh me');
});

it('shares one renewal among calls refused together, and with one refused afterwards', async () => {
  const { backend, api, calls } = signedIn();
  backend.expireAccessTokens();
  const together = Promise.all([api.me(), api.me()]);
  backend.inject({ kind: 'hold', until: together }, { calls: ['overview'], times: 1 });
  await api.overview();
  expect(calls()).toBe('me me overview refresh me me overview');
});

it('tries only once more', async () => {
  const { backend, api, calls } = signedIn();
  backend.inject({ kind: 'unauthorised' }, { calls: ['me'] });
  expect([(await refusalOf(api.me())).status, calls()]).toEqual([401, 'me refresh me']);
});

it('passes on the 401 of a revoked session', async () => {
  const { backend, api, calls } = signedIn();
  backend.revokeSessions();
  expect([(await refusalOf(api.me())).code, calls()]).toEqual(['unauthorised', 'me refresh']);
});

it('reports a lost renewal as a network error, and renews at the next call', async () => {
  const { backend, manager, api } = signedIn();
  backend.expireAccessTokens();
  backend.inject({ kind: 'lostReply' }, { calls: ['refresh'], times: 1 });
  expect((await refusalOf(api.me())).kind).toBe('network');
  expect((await api.me()).user).toEqual(manager);
});

it('does not renew for a 401 that is not ours', async () => {
  const { backend, api, calls } = signedIn();
  backend.inject({ kind: 'problem', problem: { kind: 'foreign', status: 401 } });
  expect([(await refusalOf(api.me())).kind, calls()]).toEqual(['foreign', 'me']);
});
