import axios, { type AxiosRequestConfig, type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import type { z } from 'zod';
import { LIMITS } from '../limits';
import { photoReceiptSchema } from '../types/defect';
import { errorBodySchema } from '../types/transport';
import { vehicleSchema } from '../types/vehicle';
import { CALLS, type Call } from './calls';
import { photoPath, type ApiClient, type JsonCalls } from './client';
import { ApiError, ERROR_STATUS } from './errors';

export interface HttpOptions {
  baseUrl: string;
  accessToken: () => string | null;
  /** For the platform's transport. A phone passes `{ adapter: 'xhr' }`. */
  transport?: CreateAxiosDefaults;
}

const refusalSchema = errorBodySchema.extend({ current: vehicleSchema.optional() });

function retryAfterMs({ headers }: AxiosResponse): number | undefined {
  const header = String(headers['retry-after'] ?? '');
  const ms = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.parse(String(headers.date));
  return ms >= 0 ? ms : undefined;
}

function errorOf(response: AxiosResponse, body: unknown): ApiError {
  const shared = { status: response.status, retryAfterMs: retryAfterMs(response) };
  const ours = refusalSchema.safeParse(body);
  // Gateways answer in the same shape, with codes of their own.
  if (response.status < 400 || !ours.success || !(ours.data.error.code in ERROR_STATUS))
    return new ApiError({ kind: 'foreign', ...shared });
  const { error, current } = ours.data;
  return new ApiError(
    { kind: 'refused', ...shared, code: error.code, fields: error.fields, current },
    error.message,
  );
}

const isSuccess = ({ status }: AxiosResponse): boolean => status >= 200 && status < 300;

export function createHttpClient({ baseUrl, accessToken, transport }: HttpOptions): ApiClient {
  const http = axios.create({ ...transport, baseURL: baseUrl, validateStatus: null });

  // On iOS `timeout` only measures silence, so a deadline for the whole call is kept here.
  async function send(request: AxiosRequestConfig, deadlineMs: number): Promise<AxiosResponse> {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), deadlineMs);
    const token = accessToken();
    const headers = { 'Cache-Control': 'no-store', ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      return await http.request({ ...request, headers, timeout: deadlineMs, signal: deadline.signal });
    } catch {
      throw new ApiError({ kind: deadline.signal.aborted ? 'timeout' : 'network' });
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendForJson<Reply>(
    request: AxiosRequestConfig,
    reply: z.ZodType<Reply>,
    deadlineMs: number,
  ): Promise<Reply> {
    const response = await send(request, deadlineMs);
    const checked = isSuccess(response) ? reply.safeParse(response.data) : null;
    if (checked?.success) return checked.data;
    throw errorOf(response, response.data);
  }

  async function download(request: AxiosRequestConfig, type: string): Promise<Blob> {
    const response = await send({ ...request, responseType: 'arraybuffer' }, LIMITS.photoDeadlineMs);
    const blob = new Blob([response.data as ArrayBuffer], { type });
    if (isSuccess(response) && String(response.headers['content-type']).startsWith(type)) return blob;
    throw errorOf(response, await new Response(blob).json().catch(() => null));
  }

  const callOf = ({ route, reply }: Call) => {
    const [method, path = ''] = route.split(' ');
    return (input: { params?: { id: string }; query?: object; body?: object } = {}): Promise<unknown> => {
      const url = path.replace(':id', encodeURIComponent(input.params?.id ?? ''));
      const data = input.body ?? (method === 'POST' ? {} : undefined);
      return sendForJson({ method, url, params: input.query, data }, reply, LIMITS.textDeadlineMs);
    };
  };
  const calls = Object.fromEntries(Object.entries(CALLS).map(([name, call]) => [name, callOf(call)]));

  return {
    ...(calls as JsonCalls),
    uploadPhoto({ id, file, onProgress }) {
      const data = new FormData();
      data.append('id', id);
      // React Native's FormData takes a `{uri, name, type}` part where the DOM's takes a Blob.
      data.append('file', file as Blob);
      const onUploadProgress: AxiosRequestConfig['onUploadProgress'] =
        onProgress && (({ progress }) => onProgress(progress ?? 0));
      return sendForJson(
        { method: 'POST', url: '/photos', data, onUploadProgress },
        photoReceiptSchema,
        LIMITS.photoDeadlineMs,
      );
    },
    downloadPhoto: ({ id, size }) => download({ url: photoPath(id, size) }, 'image/jpeg'),
    downloadDefectsCsv: ({ query }) => download({ url: '/defects/export.csv', params: query }, 'text/csv'),
  };
}
