/** Raw requests, for what the typed client would not send. */
import { createHttpClient } from '@fleet-tyres/shared';
import { everyCall, recordsOf } from '../../contract/every-call';
import { newFleet } from '../../contract/fleet';
import { ROUTES } from '../../../src/api/routes';
import { startServer } from '../../support/server';
import { atEnd } from './command';

export async function startApi(options = {}) {
  const server = await startServer(options);
  atEnd(() => server.stop());
  const connect = (accessToken) => createHttpClient({ baseUrl: server.url, accessToken });

  /** `input` is as the client takes it, and `raw` replaces parts of the request that it makes. */
  async function send(name: string, token: string | null, input = {}, raw = {}) {
    const [method, path] = ROUTES[name].route.split(' ');
    const id = encodeURIComponent(input.params?.id ?? input.id ?? '');
    const url = `${server.url}${path.replace(':id', id)}?${new URLSearchParams(input.query)}`;
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    let body;
    if (input.file) {
      body = new FormData();
      for (const field of Object.entries(input.fields ?? { id: input.id })) body.append(...field);
      body.append('file', input.file, input.name);
    } else if ('body' in input || 'body' in raw) {
      headers.set('content-type', raw.type ?? 'application/json');
      body = raw.body ?? JSON.stringify(input.body);
    }
    const response = await fetch(url, { method, headers, body });
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, error: reply.error };
  }

  /** A new organisation, with a record of each kind and valid input for each call. */
  async function furnishedFleet() {
    const fleet = await newFleet({ ...server, connect });
    const records = await recordsOf(fleet);
    return { ...fleet, records, inputs: everyCall(records) };
  }

  return { ...server, send, furnishedFleet };
}

/** The path to the value and to everything inside it. */
export const pathsIn = (value, path = []) => [
  path,
  ...(value && typeof value === 'object' && !(value instanceof Blob)
    ? Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))
    : []),
];

export const valueAt = (value, path) => path.reduce((outer, key) => outer?.[key], value);

export function withValueAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const inner = withValueAt(value[key], rest, replacement);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: inner });
}
