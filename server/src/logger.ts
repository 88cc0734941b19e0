import { pino, type DestinationStream, type Logger } from 'pino';

/** An allowlist: other properties of pg and SMTP errors can hold row values and mail content. */
export function serializeError(error: NodeJS.ErrnoException) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
