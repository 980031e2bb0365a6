import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Checks a reply against its schema, which also drops unknown fields. Zod's compiled parser is
 * several times faster on a list. It is made at the route's first reply, to keep the start short.
 */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  let compiled: z.ZodType | undefined;
  return (reply) =>
    JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
};
