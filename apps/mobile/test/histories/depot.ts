/** Five people whose phones have no signal until they are told to sync. It is set up once, and copied for each history. */
import { derivedId } from '@fleet-tyres/shared';
import { createStandIn } from '@fleet-tyres/server/stand-in';
import { createSessions } from '../../src/sync/sessions';
import { createManualClock, settle } from '../sync/support/manual-clock';
import { createMemoryPlatform } from '../sync/support/memory-platform';
import { createYard } from '../sync/support/yard';
import { createOracle } from './safety-oracle';
import { sceneOf, staffYard } from './work';

async function setUp() {
  const yard = createYard();
  const { backend, organisation } = yard;
  const users = staffYard(yard);
  const stores = [];
  for (const user of users) {
    const { platform, sessions } = await yard.phoneOf(user);
    sessions.stop();
    stores.push(platform);
  }
  return { orgId: organisation.id, inspectionOf: yard.inspectionOf, stores, from: backend.snapshot() };
}

/** Nothing that is checked depends on a fresh answer to these, and asking again would be most of a long run. */
const ASKED_ONCE = ['me', 'listDepots', 'listUsers', 'scheduleFeed', 'vehicleFeed'];
const firstReplies = new Map();

const askingOnce = (connect, phone: number, clock) => (token) => {
  const client = connect(token);
  const once = (name: string) => async (input) => {
    const key = `${phone} ${name}`;
    if (!firstReplies.has(key)) firstReplies.set(key, await client[name](input));
    return { ...firstReplies.get(key), serverTime: new Date(clock.now()).toISOString() };
  };
  return { ...client, ...Object.fromEntries(ASKED_ONCE.map((name) => [name, once(name)])) };
};

let template: ReturnType<typeof setUp>;

export async function createDepot() {
  const { orgId, inspectionOf, stores, from } = await (template ??= setUp());
  const clock = createManualClock();
  const backend = createStandIn({ clock, from });
  let ids = 0;
  const newId = () => derivedId('history', String((ids += 1)));
  const oracle = createOracle(clock.now);
  const world = {
    oracle,
    yard: { newId, inspectionOf: (...given) => ({ ...inspectionOf(...given), id: newId() }) },
    drafts: new Map(),
    photos: async () => [],
    claim: (_capture, save) => save(),
  };

  async function launch(index: number) {
    const { records, keychain } = stores[index];
    const link = backend.link();
    // With no timers, a phone sends and pulls only when it is told to.
    const platform = createMemoryPlatform({
      connect: askingOnce(link.connect, index, clock),
      clock: { ...clock, after: () => () => {} },
      newId,
    });
    for (const [key, value] of records) platform.records.set(key, value);
    for (const [key, value] of keychain) platform.keychain.set(key, value);
    link.inject({ kind: 'network' }, { calls: ['waitForChange'] });
    let reconnect = link.inject({ kind: 'network' });
    const sessions = createSessions(platform);
    await sessions.start();
    await settle();
    const app = sessions.state.get().workspace;
    async function sync() {
      reconnect();
      await app.syncNow();
      reconnect = link.inject({ kind: 'network' });
    }
    return { ...sceneOf(world, app), sync };
  }

  const phones = [];
  return {
    clock,
    oracle,
    phones,
    phone: async (index: number) => (phones[index] ??= await launch(index)),
    stored: () => backend.stored(orgId, ['defects', 'inspections']),
  };
}
