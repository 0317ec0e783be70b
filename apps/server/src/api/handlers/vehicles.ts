import { LIMITS, checked, importOptionsSchema, refusal, t, type ImportOptions } from '@fleet-tyres/shared';
import type { FastifyRequest } from 'fastify';
import { fileRefusal } from '../../fleet-list/sheets';
import { removeVehicle, restoreVehicle } from '../../services/vehicle-archive';
import { importVehicles } from '../../services/vehicle-import';
import { searchVehicles } from '../../services/vehicle-search';
import { addVehicle, getVehicle, updateVehicle } from '../../services/vehicles';
import type { Handlers } from '../handler';

/** A blank field counts as left out, since that is how a form sends one. */
async function receiveFleetList(request: FastifyRequest): Promise<[Buffer, ImportOptions]> {
  if (!request.isMultipart()) throw refusal('unsupported_type', t('vehicleImport.file.missing'));
  const fields: Record<string, unknown> = {};
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: LIMITS.importBytes } })) {
      if (part.type === 'file') file = await part.toBuffer();
      else if (part.value !== '') fields[part.fieldname] = part.value;
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw fileRefusal(isTooLarge ? 'tooLarge' : 'missing');
  }
  if (!file) throw fileRefusal('missing');
  return [file, checked(importOptionsSchema, fields)];
}

export const vehicleHandlers = {
  searchVehicles: (caller, { query }) => searchVehicles(caller, query),
  importVehicles: async (caller, { request }) => importVehicles(caller, ...(await receiveFleetList(request))),
  getVehicle: (caller, { params }) => getVehicle(caller, params.id),
  addVehicle: (caller, { body }) => addVehicle(caller, body),
  updateVehicle: (caller, { params, body }) => updateVehicle(caller, params.id, body),
  removeVehicle: (caller, { params }) => removeVehicle(caller, params.id),
  restoreVehicle: (caller, { params }) => restoreVehicle(caller, params.id),
} satisfies Partial<Handlers>;
