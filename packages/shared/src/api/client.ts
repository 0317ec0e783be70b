import { mapValues } from 'es-toolkit';
import type { z } from 'zod';
import type { PhotoReceipt, defectFilterSchema } from '../types/defect';
import type { Page } from '../types/transport';
import type { VehicleImport } from '../types/vehicle-import';
import type { CallInput, CallName, CallReply, ChangedRecords } from './calls';

/** A JPEG to upload: bytes in a browser or on Node, a file on a phone. */
export type PhotoFile = Blob | { uri: string; name: string; type: 'image/jpeg' };

export type PhotoSize = 'full' | 'thumb';

/** A write made `withChanges` is answered with every record that it changed. */
export type JsonCalls = {
  [Name in CallName]: (
    ...input: keyof CallInput<Name> extends never ? [] : [CallInput<Name> & { withChanges?: boolean }]
  ) => Promise<CallReply<Name> & { changedRecords?: ChangedRecords }>;
};

/** The backend as every client sees it. Each call resolves with a checked reply or rejects with `ApiError`. */
export interface ApiClient extends JsonCalls {
  uploadPhoto(photo: {
    id: string;
    file: PhotoFile;
    onProgress?: (fraction: number) => void;
    withChanges?: boolean;
  }): Promise<PhotoReceipt & { changedRecords?: ChangedRecords }>;
  /** Bytes, because React Native cannot make a Blob from them. */
  downloadPhoto(photo: { id: string; size: PhotoSize }): Promise<Uint8Array<ArrayBuffer>>;
  importVehicles(form: {
    fields: Record<string, string>;
    file: Blob;
    name: string;
    onProgress?: (fraction: number) => void;
  }): Promise<VehicleImport>;
  downloadDefectsCsv(input: { query: z.input<typeof defectFilterSchema> }): Promise<Blob>;
}

/** Makes a client that signs each call with whatever token the function then returns. `signal` ends its requests. */
export type Connect = (accessToken: () => string | null, signal?: AbortSignal) => ApiClient;

type AnyCall = (input?: unknown) => Promise<unknown>;

/** The same client, with each of its calls made through `around`. */
export function aroundEachCall(
  api: ApiClient,
  around: (call: () => Promise<unknown>, name: keyof ApiClient) => Promise<unknown>,
): ApiClient {
  const calls = api as Record<keyof ApiClient, AnyCall>;
  return mapValues(calls, (call, name) => (input?: unknown) => around(() => call(input), name)) as ApiClient;
}

export const photoPath = (id: string, size: PhotoSize): string =>
  `/photos/${id}${size === 'thumb' ? '?size=thumb' : ''}`;

/** Follows a list to its end. */
export async function allPages<Item>(
  pageAfter: (after: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let after: string | undefined;
  do {
    const page = await pageAfter(after);
    items.push(...page.items);
    after = page.next ?? undefined;
  } while (after);
  return items;
}
