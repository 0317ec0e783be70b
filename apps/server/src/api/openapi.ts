import swagger from '@fastify/swagger';
import {
  errorBodySchema,
  idSchema,
  importOptionsSchema,
  okSchema,
  photoReceiptSchema,
  t,
  vehicleImportSchema,
  type Call,
} from '@fleet-tyres/shared';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ROUTES, type Route, type RouteName } from './routes';

declare module 'fastify' {
  interface FastifyContextConfig {
    name?: RouteName;
  }
}

const API_VERSION = '1.1.0';

const file = z.string().meta({ format: 'binary' });
const fileReply = (type: string) => ({ 200: { content: { [type]: { schema: file } } } });

const NOT_IN_TABLE: Partial<Record<RouteName, FastifySchema>> = {
  health: { response: { 200: okSchema } },
  uploadPhoto: {
    consumes: ['multipart/form-data'],
    body: z.object({ id: idSchema, file }),
    response: { 200: photoReceiptSchema, 201: photoReceiptSchema },
  },
  importVehicles: {
    consumes: ['multipart/form-data'],
    body: importOptionsSchema.extend({ file }),
    response: { 200: vehicleImportSchema },
  },
  downloadPhoto: { response: fileReply('image/jpeg') },
  downloadDefectsCsv: { response: fileReply('text/csv') },
};

const creates = (name: RouteName): boolean => name.startsWith('add') || name === 'requestDeletion';

function describe(name: RouteName): FastifySchema {
  const { roles, params, query, body, reply }: Route & Partial<Call> = ROUTES[name];
  const { response, ...extra } = NOT_IN_TABLE[name] ?? {};
  const replies = response ?? { 200: reply ?? z.looseObject({}), ...(creates(name) && { 201: reply }) };
  return {
    operationId: name,
    ...(roles && { security: [{ bearer: [] }], description: `Roles: ${roles.join(', ')}.` }),
    params,
    querystring: query,
    body,
    response: { ...replies, '4xx': errorBodySchema },
    ...extra,
  };
}

/** The document is made from the schemas that check the calls, when it is first asked for. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: t('product'), version: API_VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const name = document.route.config?.name;
      return jsonSchemaTransform({ ...document, schema: name ? describe(name) : { hide: true } });
    },
  });
}
