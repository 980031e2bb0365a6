import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { rootCause } from '../log';
import { malformed, Refusal } from '../refusal';

// PostgreSQL: connection, rollback, resources, shutdown, I/O. Then the system's own codes.
const STORAGE_TROUBLE =
  /^(08|40|53|57|58)...$|^E(CONN|PIPE|TIMEDOUT|NOSPC|DQUOT|IO|ROFS|HOST|NOTFOUND)/;
const LOST_CONNECTION =
  /connection (terminated|error)|timeout exceeded when trying to connect/i;

export function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return malformed(
      field || (error.validationContext ?? 'body'),
      issue.message ?? 'Invalid',
    );
  }

  const { statusCode = 500 } = error;
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 415) return new Refusal('unsupported_type');
  if (statusCode < 500)
    return new Refusal('malformed', { message: error.message });

  const { code = '', message } = rootCause(error) as NodeJS.ErrnoException;
  const isStorage = STORAGE_TROUBLE.test(code) || LOST_CONNECTION.test(message);
  return new Refusal(isStorage ? 'unavailable' : 'internal');
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = toRefusal(error);
  if (status >= 500)
    request.log.error(
      { err: error, route: request.routeOptions.url },
      'Request failed',
    );
  if (details.retry_after_s)
    void reply.header('retry-after', details.retry_after_s);
  void reply
    .status(status)
    .type('application/json')
    .send({ ...details, code, message });
}
