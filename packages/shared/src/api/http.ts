import axios, { type AxiosRequestConfig, type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import { attempt, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { photoReceiptSchema } from '../types/defect';
import { errorBodySchema } from '../types/transport';
import { vehicleSchema } from '../types/vehicle';
import { vehicleImportSchema } from '../types/vehicle-import';
import { CALLS, type Call } from './calls';
import { changedRecordsSchema } from './calls/feeds';
import { photoPath, type ApiClient, type JsonCalls } from './client';
import { ApiError, ERROR_STATUS } from './errors';
import { parseReply } from './parse-reply';
import { startStallTimer } from './stall-timer';

export interface HttpOptions {
  baseUrl: string;
  accessToken: () => string | null;
  /** For the platform's transport. A phone passes `{ adapter: 'xhr' }`, and a service worker `'fetch'`. */
  transport?: CreateAxiosDefaults;
  /** Ends every request of this client. */
  signal?: AbortSignal;
}

interface HttpRequest extends AxiosRequestConfig {
  params?: object;
  onProgress?: (fraction: number) => void;
  /** The size of the file that it carries, where that is known. */
  fileBytes?: number;
}

interface CallParts {
  params?: { id: string };
  query?: object;
  body?: object;
  withChanges?: boolean;
}

const refusalSchema = errorBodySchema.extend({ current: vehicleSchema.optional() });
const withChangesSchema = z.object({ changedRecords: changedRecordsSchema.optional() });

function retryAfterMs({ headers }: AxiosResponse): number | undefined {
  const header = String(headers['retry-after'] ?? '');
  const ms = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.parse(String(headers.date));
  return ms >= 0 ? ms : undefined;
}

/** Gateways answer in our shape too. A newer server's codes are spelt as ours are, and 401 has only one. */
const isOurCode = (code: string, status: number): boolean =>
  code in ERROR_STATUS || (status !== 401 && /^[a-z_]+$/.test(code));

function errorOf(response: AxiosResponse, body: unknown): ApiError {
  const { status } = response;
  const shared = { status, retryAfterMs: retryAfterMs(response) };
  const ours = status >= 400 ? parseReply(refusalSchema, body) : undefined;
  if (!ours || !isOurCode(ours.error.code, status)) return new ApiError({ kind: 'foreign', ...shared });
  const { code, message, fields } = ours.error;
  return new ApiError({ kind: 'refused', ...shared, code, fields, current: ours.current }, message);
}

const isSuccess = ({ status }: AxiosResponse): boolean => status >= 200 && status < 300;

export function createHttpClient({ baseUrl, accessToken, transport, signal }: HttpOptions): ApiClient {
  const http = axios.create({ ...transport, baseURL: baseUrl, validateStatus: null });
  // `fetch` can report an upload's progress only over HTTP/2.
  const hasUploadProgress = transport?.adapter !== 'fetch';
  const inFlight = new Set<AbortController>();
  signal?.addEventListener('abort', () => inFlight.forEach((request) => request.abort()));

  // axios's own `timeout` limits the whole call on Android and in browsers, which would cut off a slow photo.
  async function send({ onProgress, fileBytes = 0, ...request }: HttpRequest): Promise<AxiosResponse> {
    const controller = new AbortController();
    const stall = startStallTimer(() => controller.abort());
    const token = accessToken();
    if (!hasUploadProgress) stall.onSent(fileBytes);
    else if (request.data) {
      request.onUploadProgress = ({ loaded, progress = 0 }) => {
        stall.onSent(loaded);
        onProgress?.(progress);
      };
    }
    if (signal?.aborted) controller.abort();
    inFlight.add(controller);
    try {
      return await http.request({
        ...request,
        headers: { 'Cache-Control': 'no-store', ...(token && { Authorization: `Bearer ${token}` }) },
        signal: controller.signal,
        onDownloadProgress: stall.onReceived,
      });
    } catch {
      throw new ApiError({ kind: controller.signal.aborted && !signal?.aborted ? 'timeout' : 'network' });
    } finally {
      stall.stop();
      inFlight.delete(controller);
    }
  }

  function replyOf<Reply>(response: AxiosResponse, schema: z.ZodType<Reply>): Reply {
    const reply = isSuccess(response) ? parseReply(schema, response.data) : undefined;
    if (reply === undefined) throw errorOf(response, response.data);
    return reply;
  }

  async function ask<Reply>(
    request: HttpRequest,
    schema: z.ZodType<Reply>,
    withChanges = false,
  ): Promise<Reply> {
    if (!withChanges) return replyOf(await send(request), schema);
    const response = await send({ ...request, params: { ...request.params, withChanges } });
    return { ...replyOf(response, schema), ...replyOf(response, withChangesSchema) };
  }

  async function download(request: HttpRequest, type: string): Promise<Uint8Array<ArrayBuffer>> {
    const response = await send({ ...request, responseType: 'arraybuffer' });
    const bytes = new Uint8Array(response.data as ArrayBuffer);
    if (isSuccess(response) && String(response.headers['content-type']).startsWith(type)) return bytes;
    const [, body] = attempt((): unknown => JSON.parse(new TextDecoder().decode(bytes)));
    throw errorOf(response, body);
  }

  const callOf = ({ route, reply }: Call) => {
    const [method, path = ''] = route.split(' ');
    return async ({ params, query, body, withChanges }: CallParts = {}): Promise<unknown> => {
      const url = path.replace(':id', encodeURIComponent(params?.id ?? ''));
      const data = body ?? (method === 'POST' ? {} : undefined);
      return ask({ method, url, params: query, data }, reply, withChanges);
    };
  };

  return {
    ...(mapValues(CALLS, callOf) as JsonCalls),
    async uploadPhoto({ id, file, onProgress, withChanges }) {
      const data = new FormData();
      data.append('id', id);
      // React Native's FormData takes a `{uri, name, type}` part where the DOM's takes a Blob.
      data.append('file', file as Blob);
      const fileBytes = 'size' in file ? file.size : undefined;
      const request = { method: 'POST', url: '/photos', data, onProgress, fileBytes };
      return ask(request, photoReceiptSchema, withChanges);
    },
    async importVehicles({ fields, file, name, onProgress }) {
      const data = new FormData();
      for (const [field, value] of Object.entries(fields)) data.append(field, value);
      data.append('file', file, name);
      const request = { method: 'POST', url: '/vehicles/import', data, onProgress, fileBytes: file.size };
      return ask(request, vehicleImportSchema);
    },
    downloadPhoto: ({ id, size }) => download({ url: photoPath(id, size) }, 'image/jpeg'),
    async downloadDefectsCsv({ query }) {
      const type = 'text/csv';
      return new Blob([await download({ url: '/defects/export.csv', params: query }, type)], { type });
    },
  };
}
