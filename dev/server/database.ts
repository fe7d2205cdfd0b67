import { Client, DatabaseError, escapeIdentifier } from "pg";
import { connectionSettings } from "@/server/store/connection";

const NO_SUCH_DATABASE = "3D000";
/** What a process hears when another has just made the same database. */
const ALREADY_CREATED = ["42P04", "23505"];

const codeOf = (error: unknown) => (error instanceof DatabaseError ? (error.code ?? "") : "");

export async function runStatement(databaseUrl: string, statement: string, values?: unknown[]) {
  const client = new Client(connectionSettings(databaseUrl));
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** The address of another database on the same server. */
export function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function createDatabase(databaseUrl: string) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    const statement = `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`;
    await runStatement(withDatabaseName(databaseUrl, "postgres"), statement);
  } catch (error) {
    if (!ALREADY_CREATED.includes(codeOf(error))) throw error;
  }
}

function explain(error: unknown): string {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return [
    `Halfjug can't open its PostgreSQL database: ${cause instanceof Error ? cause.message : cause}`,
    "Start PostgreSQL, or set DATABASE_URL in the environment or in .env, such as:",
    "  DATABASE_URL=postgres://user:password@localhost:5432/halfjug",
    "Or run `npm run dev:memory`, which needs no database.",
  ].join("\n");
}

export async function createIfMissing(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, "SELECT 1")
    .catch((error: unknown) =>
      codeOf(error) === NO_SUCH_DATABASE ? createDatabase(databaseUrl) : Promise.reject(error),
    )
    .catch((cause: unknown) => Promise.reject(new Error(explain(cause), { cause })));
}
