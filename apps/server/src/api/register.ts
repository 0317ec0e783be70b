import { checked, writeQuerySchema, type ChangedRecords } from '@fleet-tyres/shared';
import type { FastifyInstance } from 'fastify';
import type { Backend } from '../services/backend';
import { Created, recordOf, type Caller } from '../services/change';
import type { Admit } from './access';
import { checkedPath } from './checks';
import { HANDLERS } from './handlers';
import { ROUTES, type Route, type RouteName } from './routes';

type AnyHandler = (context: unknown, exchange: unknown) => Promise<unknown>;

/** Replies are typed by their schemas and sent as they are. Parsing each again would cost more than making it. */
export function registerRoutes(app: FastifyInstance, backend: Backend, admit: Admit): void {
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const { route, roles, params, query, body }: Route = ROUTES[name];
    const [method = '', url = ''] = route.split(' ');
    const handle = HANDLERS[name] as AnyHandler;
    app.route({
      method,
      url,
      config: { name },
      onRequest: roles ? admit(roles) : [],
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        let changedRecords: ChangedRecords | undefined;
        const wantsChanges = method !== 'GET' && checked(writeQuerySchema, request.query).withChanges;
        const onChanged: Caller['onChanged'] = wantsChanges
          ? (records) => (changedRecords = records)
          : undefined;
        const result = await handle(roles ? { backend, user: request.user, onChanged } : backend, {
          params: params && checkedPath(params, request.params),
          query: query && checked(query, request.query),
          body: body && checked(body, request.body),
          request,
          reply,
        });
        if (result instanceof Created) reply.code(201);
        const answer = recordOf(result);
        return changedRecords ? { ...(answer as object), changedRecords } : answer;
      },
    });
  }
}
