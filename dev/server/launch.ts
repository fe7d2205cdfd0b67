import type { Logger } from "pino";
import { createLogger } from "@/server/logger";
import { migrate } from "@/server/migrate";
import { createPostgresStore } from "@/server/store/postgresStore";
import { createIfMissing } from "./database";
import { startDevServer, type DevServer, type DevServerOptions } from "./devServer";
import { API_PORT, DATABASE_URL } from "./environment";
import type { CaughtMail } from "./mailCatcher";
import { createMemoryStore } from "./memoryStore";

const printMail = ({ to, link, code }: CaughtMail) => console.log(`Mail to ${to}\n  Link: ${link}\n  Code: ${code}`);

export async function openDatabase(databaseUrl: string, logger: Logger) {
  await createIfMissing(databaseUrl);
  await migrate(databaseUrl);
  return createPostgresStore(databaseUrl, logger);
}

/** Starts the dev server for a command line, or says why it can't and ends the process. */
export async function launchDevServer(options: DevServerOptions): Promise<DevServer> {
  const inMemory = process.argv.includes("--memory");
  const logger = createLogger("warn");
  try {
    const store = inMemory ? createMemoryStore() : await openDatabase(DATABASE_URL, logger);
    const server = await startDevServer({ store, logger }, { port: API_PORT, onMail: printMail, ...options });
    console.log(`Halfjug API: ${server.url}`);
    return server;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    console.error(code === "EADDRINUSE" ? `Port ${API_PORT} is in use. Set PORT to a free one.` : message);
    process.exit(1);
  }
}
