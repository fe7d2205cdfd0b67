import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;
/** Longer than a load balancer's usual 60 seconds, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 65_000;

interface Listening {
  port: number;
  /** Stops taking requests, and lets those under way finish. */
  close(): Promise<void>;
}

export async function listen(app: RequestListener, port: number, host?: string): Promise<Listening> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), "close");
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
