import type { FastifyRequest } from 'fastify';
import type { Api } from './http/api';
import { toRefusal } from './http/errors';

const SLOW_MS = 1000;

/**
 * Refused and slow requests are logged at `info` and the rest at `debug`. A line names the route
 * and never the address, headers or body, so it holds no token, code or coordinates.
 */
export function logRequests(app: Api): void {
  const refusals = new WeakMap<FastifyRequest, string>();
  app.addHook('onError', (request, _reply, error, next) => {
    refusals.set(request, toRefusal(error).code);
    next();
  });
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, next) => {
    const isNotable = statusCode >= 400 || elapsedTime >= SLOW_MS;
    request.log[isNotable ? 'info' : 'debug'](
      {
        method: request.method,
        route: request.routeOptions.url,
        status: statusCode,
        refusal: refusals.get(request),
        ms: Math.round(elapsedTime),
        user_id: request.actor?.user.id,
      },
      'Request',
    );
    next();
  });
}
