import { pino, type DestinationStream, type Logger } from "pino";

/** An error's message can quote a reading, a question or a token, so a log gets only its kind and its place. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).*/gm),
  };
}

/** Log an error as `logger.error({ err }, "What failed")`. */
export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
