import { type DestinationStream, type Logger, pino } from 'pino';

import { HttpError } from '@/http/errors';

export type { Logger };

/** Error properties of Node, pg and nodemailer that identify a failure and hold no request data. */
const LOGGED_ERROR_PROPERTIES = ['code', 'syscall', 'address', 'port', 'constraint', 'command', 'responseCode'];

const REDACTED_KEYS = ['pnr', 'text', 'replyEmail', 'apiKey', 'authorization', 'url'];

function getStackFrames({ stack = '', message }: Error): string[] {
  return stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? [];
}

/** Omits every message but an HttpError's: libraries quote query parameters, URLs and addresses in theirs. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: error instanceof HttpError ? error.message : undefined,
    ...Object.fromEntries(Object.entries(error).filter(([key]) => LOGGED_ERROR_PROPERTIES.includes(key))),
    frames: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines to `destination`, by default stdout. Log an error as `logger.error({ error }, 'message')`. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    {
      errorKey: 'error',
      serializers: { error: serializeError },
      redact: REDACTED_KEYS.flatMap((key) => [key, `*.${key}`]),
    },
    destination,
  );
}
