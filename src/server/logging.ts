import type { FastifyServerOptions } from 'fastify';
import pg from 'pg';
import type { LogStream } from './services';
import type { ServerSettings } from './settings';

const MAX_TEXT_LENGTH = 1000;
const MAX_CAUSE_DEPTH = 3;

/** The forms in which libraries copy their input into an error message. */
const SENSITIVE_PATTERNS = Object.values({
  // Up to the last quote, because the quoted value may hold quotes itself.
  quotedValue: /"(.*"|.*)|«.*»/gs,
  queryString: /\?\S+/g,
  email: /\S+@\S+/g,
  token: /[\w-]{20,}/g,
  coordinate: /(?<![\d.])\d+\.\d+(?!\.?\d)/g,
  code: /\d{6,}/g,
});

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text.slice(0, MAX_TEXT_LENGTH),
  );
}

type LoggedError = { type: string; message: string; stack: string; [property: string]: unknown };

/** Copies chosen properties only: pg's `detail` holds row values, and nodemailer's `rejected` holds emails. */
function serializeError(error: unknown, depth = 0): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: redactText(String(error)), stack: '' };
  const stackFrames = error.stack?.replace(error.message, '').match(/^ +at .*/gm) ?? [];
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    message: redactText(error.message),
    stack: stackFrames.join('\n'),
    ...(error instanceof pg.DatabaseError && { table: error.table, constraint: error.constraint }),
    ...(error.cause !== undefined && depth < MAX_CAUSE_DEPTH && { cause: serializeError(error.cause, depth + 1) }),
  };
}

export function buildLoggerOptions(
  level: ServerSettings['logLevel'],
  stream: LogStream | undefined,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      // The route's pattern replaces the URL, whose path and query may hold tokens and coordinates.
      req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
      err: (error) => serializeError(error),
      msg: (message: unknown) => redactText(String(message)),
    },
  };
}
