/** Runs `stop` at the first signal to end, and then ends the process. */
export function onShutdown(stop: () => Promise<unknown>): void {
  let stopping: Promise<unknown> | undefined;
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
  }
}
