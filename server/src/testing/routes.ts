import { localDateOf, toIso } from '@shift-staff/core/shared/time';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import type { Client } from './client';

export interface Route {
  /** Such as "GET /tasks/{id}". */
  name: string;
  method: string;
  path: string;
  access?: string;
  parameters: {
    name: string;
    in: 'path' | 'query';
    required?: boolean;
    schema: any;
  }[];
  bodySchema?: any;
}

export interface SampleRequest {
  params: Record<string, any>;
  query: Record<string, any>;
  body?: any;
}

/** The location that sample requests are about, and ways to find its records. */
export interface SampleWorld {
  location: any;
  owner: Client;
  /** A member of staff there. */
  staffId: string;
  now: number;
  sql(text: string, values?: unknown[]): Promise<any[]>;
}

/**
 * For a route whose schema alone does not make a request that the owner may send. A file in
 * `route-samples/` exports a table of these, by route name, as its default.
 */
export type RouteSamples = Record<
  string,
  (
    world: SampleWorld,
  ) => Partial<SampleRequest> | Promise<Partial<SampleRequest>>
>;

export async function listRoutes(client: Client): Promise<Route[]> {
  const { paths } = await client.get('/openapi.json');
  return Object.entries<any>(paths).flatMap(([path, operations]) =>
    Object.entries<any>(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
      parameters: operation.parameters ?? [],
      bodySchema: operation.requestBody?.content['application/json']?.schema,
    })),
  );
}

/** "/task-templates/{id}" and "checklist_id" name the tables that their records are in. */
async function recordId(noun: string, { location, sql, staffId }: SampleWorld) {
  const name = noun.replaceAll('-', '_');
  if (/^locations?$/.test(name)) return location.id;
  if (/^business(es)?$/.test(name)) return location.business_id;
  if (/^(users?|members?|assignee)$/.test(name)) return staffId;
  const [{ relation }] = await sql(
    'select coalesce(to_regclass($1), to_regclass($2))::text as relation',
    [name, `${name}s`],
  );
  const [row] = relation
    ? await sql(`select id from ${relation} where location_id = $1 limit 1`, [
        location.id,
      ])
    : [];
  if (!row)
    throw new Error(
      `No sample record for "${noun}": add the route to route-samples/`,
    );
  return row.id;
}

async function sampleOf(
  schema: any,
  field: string,
  world: SampleWorld,
  given: any = {},
): Promise<any> {
  if (schema.examples) return schema.examples[0];
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.anyOf || schema.oneOf)
    return sampleOf((schema.anyOf ?? schema.oneOf)[0], field, world, given);
  if (schema.format === 'uuid')
    return /^ids?$/.test(field)
      ? randomUUID()
      : recordId(field.replace(/_ids?$/, ''), world);
  if (schema.format === 'date')
    return localDateOf(world.now, world.location.timezone);
  if (schema.format === 'date-time') return toIso(world.now);
  if (schema.type === 'array')
    return [await sampleOf(schema.items, field, world)];
  if (schema.type === 'boolean') return false;
  if (schema.type === 'string') return 'Sample';
  if (schema.type !== 'object') return Math.max(schema.minimum ?? 1, 1);

  const sample = { ...given };
  for (const name of schema.required ?? [])
    sample[name] ??= await sampleOf(schema.properties[name], name, world);
  return sample;
}

async function specialSamples(): Promise<RouteSamples> {
  const folder = new URL('route-samples/', import.meta.url);
  const tables = await Promise.all(
    fs
      .readdirSync(folder)
      .map((file) => import(/* @vite-ignore */ new URL(file, folder).href)),
  );
  return Object.assign({}, ...tables.map((table) => table.default));
}

/** A well-formed request to the route, about the world's location. */
export async function sampleRequest(
  route: Route,
  world: SampleWorld,
): Promise<SampleRequest> {
  const special = await (await specialSamples())[route.name]?.(world);
  const request = {
    body: special?.body,
    params: { ...special?.params },
    query: { ...special?.query },
  };
  for (const { name, schema, required, in: place } of route.parameters) {
    if (place === 'path')
      request.params[name] ??= await recordId(route.path.split('/')[1]!, world);
    else if (required)
      request.query[name] ??= await sampleOf(schema, name, world);
  }
  if (route.bodySchema)
    request.body = await sampleOf(
      route.bodySchema,
      'body',
      world,
      special?.body,
    );
  return request;
}

export function pathOf(route: Route, { params, query }: SampleRequest) {
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  return `${path}?${new URLSearchParams(query)}`;
}
