import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { VERSION } from '../version';

const FILE = { type: 'string', format: 'binary' };
const FILE_FORM = {
  type: 'object',
  required: ['file'],
  properties: { file: FILE },
};

/** Describes every route from its schemas. Files pass no schema, so they are added here. */
export const OPENAPI: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Shift Staff Task', version: VERSION },
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  },
  transform(route) {
    const { schema, url } = jsonSchemaTransform(route);
    const { consumes, produces } = route.schema;
    if (consumes) schema.body = FILE_FORM;
    if (produces) {
      const content = Object.fromEntries(
        produces.map((type) => [type, { schema: FILE }]),
      );
      schema.response = {
        ...(schema.response as object),
        200: { description: 'The file', content },
      };
      // It would also apply to the refusals, which are JSON.
      delete schema.produces;
    }
    return { schema, url };
  },
};
