import { makeFetchTransport } from "@sentry/react";
import * as Sentry from "@sentry/react-native";

const BUNDLE = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

/**
 * An error's message is never sent: the database's errors quote the values that were being saved.
 * A line of a message can pass for a stack frame, so a frame keeps only its place, which the source map names.
 */
const scrubException = ({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: {
    frames: stacktrace?.frames
      ?.filter(({ filename = "", colno }) => BUNDLE.test(filename) && colno !== undefined)
      .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app })),
  },
});

/** Names what may leave the phone, so that whatever else the SDK gathers stays behind. */
function scrub(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, contexts } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

/** Starts capturing unhandled errors, and returns the way to report a handled one. With no DSN, nothing is sent. */
export function startCrashReports(dsn: string | undefined): (error: unknown) => void {
  Sentry.init({
    dsn,
    // The default transport stores a report until it can be sent. This one tries once.
    transport: makeFetchTransport,
    // Native crashes do not pass through `beforeSend`, but this option reaches them.
    maxBreadcrumbs: 0,
    // A native crash can only be sent at the next launch. Each drops the one before it.
    maxCacheItems: 1,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrub,
  });
  return (error) => void Sentry.captureException(error);
}
