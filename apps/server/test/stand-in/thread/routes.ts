/** The server's own routes, called with no HTTP around them, which would take most of a long run's time. */
import { ApiError, CALLS, checked, idParamsSchema, parseReply } from '@fleet-tyres/shared';
import { jpeg } from '@fleet-tyres/shared/test-samples';
import { mapValues, omitBy } from 'es-toolkit';
import Fastify from 'fastify';
import { setUpAccess } from '../../../src/api/access';
import { registerRoutes } from '../../../src/api/register';
import type { Backend } from '../../../src/services/backend';
import { recordOf } from '../../../src/services/change';
import { watchChanges } from '../../../src/services/change-watch';
import { addPhoto } from '../../../src/services/photos';

const reply = new Proxy({}, { get: () => () => reply });

export async function openRoutes(backend: Backend) {
  const server = Fastify().decorate('changes', watchChanges(backend));
  const routes = {};
  server.addHook('onRoute', (route) => void (routes[route.config.name] ??= route));
  registerRoutes(server, backend, await setUpAccess(server, backend, Number.MAX_SAFE_INTEGER));

  // A phone's photos are fakes, so one real JPEG goes in place of each.
  const photo = new Uint8Array(await jpeg().arrayBuffer());
  async function upload(user, input) {
    let changedRecords;
    const onChanged = input.withChanges ? (records) => (changedRecords = records) : undefined;
    const { id } = checked(idParamsSchema, input);
    const receipt = recordOf(await addPhoto({ backend, user, onChanged }, id, Buffer.from(photo)));
    return { ...receipt, changedRecords };
  }

  return async function callWith(token: string | null, name: string, input?) {
    const { body, withChanges, id, size, params = { id } } = input ?? {};
    const given = omitBy({ ...input?.query, withChanges, size }, (value) => value == null);
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const request = {
      ...{ server, routeOptions: routes[name], ip: '127.0.0.1', headers },
      ...{ params, query: mapValues(given, String), body },
    };

    for (const admit of [routes[name].onRequest].flat()) await admit(request);
    if (name === 'uploadPhoto') return upload(request.user, input);
    const answer = await routes[name].handler(request, reply);
    if (!CALLS[name]) return answer;

    const { changedRecords, ...sent } = JSON.parse(JSON.stringify(answer));
    const read = parseReply(CALLS[name].reply, sent);
    if (!read) throw new ApiError({ kind: 'foreign', status: 200 });
    return { ...read, changedRecords };
  };
}
