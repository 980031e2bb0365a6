import {
  pino,
  stdTimeFunctions,
  type DestinationStream,
  type Logger,
} from 'pino';
import type { Settings } from './settings';

export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

// A query's wrapper and a database error's details quote values, such as coordinates.
function withoutValues(error: unknown): object {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  const { message, stack, code } = cause as NodeJS.ErrnoException;
  return { message, code, stack };
}

export function createLog(
  settings: Settings,
  destination: DestinationStream = process.stdout,
): Logger {
  return pino(
    {
      level: settings.LOG_LEVEL,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: withoutValues },
    },
    destination,
  );
}
