import type { z } from 'zod';
import type { PhotoReceipt, defectFilterSchema } from '../types/defect';
import type { Page } from '../types/transport';
import type { CallInput, CallName, CallReply } from './calls';

/** A JPEG to upload: bytes in a browser or on Node, a file on a phone. */
export type PhotoFile = Blob | { uri: string; name: string; type: 'image/jpeg' };

export type PhotoSize = 'full' | 'thumb';

export type JsonCalls = {
  [Name in CallName]: (
    ...input: keyof CallInput<Name> extends never ? [] : [CallInput<Name>]
  ) => Promise<CallReply<Name>>;
};

/** The backend as every client sees it. Each call resolves with a checked reply or rejects with `ApiError`. */
export interface ApiClient extends JsonCalls {
  uploadPhoto(photo: {
    id: string;
    file: PhotoFile;
    onProgress?: (fraction: number) => void;
  }): Promise<PhotoReceipt>;
  downloadPhoto(photo: { id: string; size: PhotoSize }): Promise<Blob>;
  downloadDefectsCsv(input: { query: z.input<typeof defectFilterSchema> }): Promise<Blob>;
}

/** Makes a client that signs each call with whatever token the function then returns. */
export type Connect = (accessToken: () => string | null) => ApiClient;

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
