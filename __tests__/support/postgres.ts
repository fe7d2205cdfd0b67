import { randomBytes } from "node:crypto";
import { runStatement, withDatabaseName } from "@/dev/server/database";
import { DATABASE_URL } from "@/dev/server/environment";

/** A name for a database on the server at DATABASE_URL. The dev server, or `createIfMissing`, makes it. */
export function throwawayDatabase() {
  const name = `halfjug_test_${randomBytes(6).toString("hex")}`;
  const url = withDatabaseName(DATABASE_URL, name);
  return {
    url,
    query: (statement: string, values?: unknown[]) => runStatement(url, statement, values),
    drop: () => runStatement(withDatabaseName(url, "postgres"), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
