import swagger from '@fastify/swagger';
import type { FastifySchema } from 'fastify';
import Joi from 'joi';
import { listFields, TABLE_NAMES, type TableName } from '../../domain/records/registry';
import { isJsonField } from '../../domain/records/row';
import { getRecordSchema } from '../../domain/records/validation';
import type { Router } from './router';

const SECURITY_SCHEMES = { accessToken: { type: 'http', scheme: 'bearer' } } as const;

const RESPONSES = {
  '2xx': { description: 'Success.' },
  '4xx': {
    description: 'The request was refused.',
    type: 'object',
    required: ['code', 'message'],
    properties: { code: { type: 'string' }, message: { type: 'string' } },
  },
};

function convertToJsonSchema(schema: Joi.Schema): Record<string, unknown> {
  return schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

function describeRoute(schema: FastifySchema = {}): FastifySchema {
  const parts = Object.entries(schema).map(([name, part]) => [
    name,
    Joi.isSchema(part) ? convertToJsonSchema(part) : part,
  ]);
  return { response: RESPONSES, ...Object.fromEntries(parts) };
}

/** Describes a record's fields as sync carries them, with lists and objects as JSON text. */
function describeRecord(table: TableName): object {
  const properties = listFields(table).map(([name, field]) => {
    const decodedSchema = convertToJsonSchema(getRecordSchema(table).extract(name));
    const schema = isJsonField(field)
      ? { type: 'string', contentMediaType: 'application/json', contentSchema: decodedSchema }
      : decodedSchema;
    return [
      name,
      { ...(field.required ? schema : { anyOf: [schema, { type: 'null' }] }), readOnly: field.serverOwned },
    ];
  });
  const required = listFields(table).flatMap(([name, field]) => (field.required ? name : []));
  return { type: 'object', required, properties: Object.fromEntries(properties) };
}

/** Serves `GET /openapi.json`, which describes every route that is registered after this call. */
export async function registerOpenApi(router: Router): Promise<void> {
  await router.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hivelog', version: '1' },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: ({ schema, url }) => ({ schema: describeRoute(schema), url }),
  });
  let components: object | undefined;
  router.get('/openapi.json', async () => {
    components ??= {
      securitySchemes: SECURITY_SCHEMES,
      schemas: Object.fromEntries(TABLE_NAMES.map((table) => [table, describeRecord(table)])),
    };
    return { ...router.swagger(), components };
  });
}

export function documentAccessToken(userRouter: Router): void {
  userRouter.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
}
