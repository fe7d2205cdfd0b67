import { after, before, describe } from "node:test";
import { startDevServer } from "@/dev/server/devServer";
import { openDatabase } from "@/dev/server/launch";
import { createMemoryStore } from "@/dev/server/memoryStore";
import type { DevDependencies } from "@/dev/server/routes";
import { createLogger } from "@/server/logger";
import { apiClient, signIn } from "./apiClient";
import { throwawayDatabase } from "./postgres";

const STORES = ["memory", "postgres"] as const;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The dev server in this process, on a free port. On PostgreSQL it has a database of its own, which `close` drops. */
export async function startTestServer(storeName: (typeof STORES)[number], given: Partial<DevDependencies> = {}) {
  const logger = given.logger ?? createLogger("error");
  const database = storeName === "postgres" ? throwawayDatabase() : undefined;
  const store = database ? await openDatabase(database.url, logger) : createMemoryStore();
  const server = await startDevServer({ store, logger, ...given });
  return {
    ...server,
    ...apiClient(server.url),
    database,
    signIn: (login?: Parameters<typeof signIn>[1]) => signIn(server.url, login),
    async close() {
      await server.close();
      await database?.drop();
    },
  };
}

/** Runs a suite once on each store. Its server is ready by the time that the tests run. */
export function describeOnBothStores(
  title: string,
  suite: (server: TestServer) => void,
  given?: Partial<DevDependencies>,
) {
  for (const storeName of STORES) {
    describe(`${title} (${storeName})`, () => {
      const server = {} as TestServer;
      before(async () => Object.assign(server, await startTestServer(storeName, given)));
      after(() => server.close());
      suite(server);
    });
  }
}
