import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { it } from "node:test";
import sharp from "sharp";
import { createIfMissing } from "@/dev/server/database";
import { startDevServer } from "@/dev/server/devServer";
import { openDatabase } from "@/dev/server/launch";
import { createLogger } from "@/server/logger";
import released from "../fixtures/server-1.records.json";
import { apiClient } from "../support/apiClient";
import { throwawayDatabase } from "../support/postgres";
import { aTest } from "../support/wireRecords";

it("migrates the first release's database, reads it whole and carries on", async (t) => {
  const database = throwawayDatabase();
  await createIfMissing(database.url);
  await database.query(readFileSync(path.join(__dirname, "../fixtures/server-1.sql"), "utf8"));
  const logger = createLogger("error");
  const server = await startDevServer({ store: await openDatabase(database.url, logger), logger });
  t.after(() => server.close().then(database.drop));
  const phone = apiClient(server.url, "first-release");

  const { email, timeZone } = (await phone.get("/account")).body;
  assert.deepEqual([email, timeZone], ["apple-owner@example.com", "America/Phoenix"]);

  // A later release may add fields, but must keep these.
  const { records, cursor } = await phone.pull();
  for (const [kind, list] of Object.entries(released)) {
    assert.notEqual(list.length, 0, kind);
    assert.deepEqual(
      records[kind],
      list.map((record, index) => ({ ...records[kind][index], ...record })),
    );
  }
  const photo = await phone.get(`/photos/${released.photoChecks[0].id}`);
  assert.equal((await sharp(photo.bytes).metadata()).width, 8);

  await phone.push({ tests: [aTest(released.pools[0])] });
  assert.equal((await phone.pull(cursor)).records.tests.length, 1);
});
