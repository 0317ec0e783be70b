import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import { checked, idParamsSchema, refusal, t } from '@fleet-tyres/shared';
import type { FastifyRequest } from 'fastify';
import { withPartFile } from '../../photos/files';
import { addPhoto, locatePhoto } from '../../services/photos';
import { invalidField } from '../../services/refusals';
import type { Handlers } from '../handler';

/** Writes the form's file to the path, and returns the form's id. */
async function receiveUpload(request: FastifyRequest, path: string): Promise<string> {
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
      await pipeline(file, createWriteStream(path, { mode: 0o600 }));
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

export const photoHandlers = {
  uploadPhoto: (caller, { request }) =>
    withPartFile(caller.backend.paths.photos, async (path) =>
      addPhoto(caller, await receiveUpload(request, path), path),
    ),
  async downloadPhoto(caller, { params, query, reply }) {
    const photo = await readFile(await locatePhoto(caller, params.id, query.size));
    // A photo never changes, but a shared browser must not show it to the next person who signs in.
    reply.headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' });
    reply.type('image/jpeg');
    return photo;
  },
} satisfies Partial<Handlers>;
