import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import { checked, idParamsSchema, refusal, t } from '@fleet-tyres/shared';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { withPartFile } from '../../photos/files';
import { addPhoto, getPhoto } from '../../services/photos';
import { invalidField } from '../../services/refusals';
import type { Handlers } from '../handler';

/** A phone's photo is held in memory while there is a place for it. Any other upload waits on disk. */
const SMALL_BYTES = 1024 * 1024;
const inMemory = pLimit(32);
const fromDisk = pLimit(2);

/** Hands the form's file to `take`, and returns the form's id. */
async function receiveUpload(
  request: FastifyRequest,
  take: (file: Readable) => Promise<void>,
): Promise<string> {
  if (!request.isMultipart()) throw refusal('unsupported_type', t('server.unsupportedType'));
  let id: unknown;
  let file: MultipartFile['file'] | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field' && part.fieldname === 'id') id = part.value;
      if (part.type !== 'file') continue;
      file = part.file;
      // The parser would otherwise read a file of any size to its end before saying so.
      file.once('limit', () => part.file.destroy());
      await take(file);
    }
  } catch (error) {
    // Only our own disk fails in a system call. The parser fails on a form that is cut off or is not ours.
    if (error instanceof Error && 'syscall' in error) throw error;
    if (!file?.truncated) throw refusal('malformed', t('server.photo.parts'));
  }
  if (!file) throw invalidField('file', t('server.photo.parts'));
  if (file.truncated) throw refusal('too_large', t('server.photo.tooLarge'));
  return checked(idParamsSchema, { id }).id;
}

const fitsInMemory = ({ headers }: FastifyRequest): boolean =>
  Number(headers['content-length']) <= SMALL_BYTES &&
  inMemory.activeCount + inMemory.pendingCount < inMemory.concurrency;

export const photoHandlers = {
  uploadPhoto: (caller, { request }) =>
    fitsInMemory(request)
      ? inMemory(async () => {
          const chunks: Buffer[] = [];
          const collect = (chunk: Buffer): number => chunks.push(chunk);
          const id = await receiveUpload(request, (file) => finished(file.on('data', collect)));
          return addPhoto(caller, id, Buffer.concat(chunks.splice(0)));
        })
      : withPartFile(caller.backend.paths.photos, async (path) => {
          const id = await receiveUpload(request, (file) =>
            pipeline(file, createWriteStream(path, { mode: 0o600 })),
          );
          return fromDisk(async () => addPhoto(caller, id, await readFile(path)));
        }),
  async downloadPhoto(caller, { params, query, reply }) {
    const photo = await getPhoto(caller, params.id, query.size);
    // A photo never changes, but a shared browser must not show it to the next person who signs in.
    reply.headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' });
    reply.type('image/jpeg');
    return photo;
  },
} satisfies Partial<Handlers>;
