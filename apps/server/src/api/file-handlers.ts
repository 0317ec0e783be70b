import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { idParamsSchema, refusal, t } from '@fleet-tyres/shared';
import type { FastifyRequest } from 'fastify';
import { exportDefects } from '../services/defect-export';
import { addPhoto, locatePhoto } from '../services/photos';
import { invalidField } from '../services/refusals';
import { checked } from './checks';
import type { Handlers } from './handler';

async function readUpload(request: FastifyRequest): Promise<{ id: unknown; file: Buffer }> {
  if (!request.isMultipart()) throw refusal('unsupported_type', t('server.unsupportedType'));
  let id: unknown;
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') file = await part.toBuffer();
      else if (part.fieldname === 'id') id = part.value;
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw refusal('too_large', t('server.photo.tooLarge'));
    // An upload that was cut off, or has other parts than ours, fails in the parser.
    throw refusal('malformed', t('server.photo.parts'));
  }
  if (!file) throw invalidField('file', t('server.photo.parts'));
  return { id, file };
}

export const fileHandlers = {
  async uploadPhoto(caller, { request }) {
    const { id, file } = await readUpload(request);
    return addPhoto(caller, checked(idParamsSchema, { id }).id, file);
  },
  async downloadPhoto(caller, { params, query, reply }) {
    const photo = await readFile(await locatePhoto(caller, params.id, query.size));
    // A photo never changes, but a shared browser must not show it to the next person who signs in.
    reply.headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' });
    reply.type('image/jpeg');
    return photo;
  },
  async downloadDefectsCsv(caller, { query, reply }) {
    const chunks = await exportDefects(caller, query);
    reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="defects.csv"');
    return Readable.from(chunks, { objectMode: false });
  },
} satisfies Partial<Handlers>;
