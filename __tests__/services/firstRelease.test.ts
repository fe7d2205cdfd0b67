import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { prepareDatabase } from "@/database/database";
import { findVersion } from "@/database/records";
import { RECORD_KINDS } from "@/records/kinds";
import { loadProfile } from "@/services/account/profile";
import { replan } from "@/services/plan/replan";
import { loadPools } from "@/services/pools/currentPool";
import { unsentChanges } from "@/services/sync/unsent";
import { openLogbook } from "../support/logbook";
import { openSqlite } from "../support/sqlite";

const fixture = (name) => readFileSync(path.join(__dirname, "../fixtures", name), "utf8");
const openVersion1 = () => openLogbook({ dump: fixture("phone-1.sql"), now: "2027-06-01T16:10:00Z" });

test("a phone database of version 1 opens with every field of every record", async () => {
  const { logbook } = await openVersion1();
  const expected = fixture("phone-1.records.jsonl")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  assert.deepEqual(new Set(expected.map(({ kind }) => kind)), new Set(RECORD_KINDS));
  for (const { kind, record } of expected) {
    const found = await findVersion(logbook.db, kind, record.id);
    // A later version may add fields.
    assert.deepEqual(found, { ...found, ...record });
  }
});

test("its owner carries on: signed in, in the middle of a plan, with a note and a photo to send", async () => {
  const { logbook, database } = await openVersion1();
  assert.equal((await loadProfile(database)).user.get().email, "owner@example.com");
  assert.equal(await unsentChanges(logbook), 3);

  const { steps } = await replan(logbook, (await loadPools(logbook)).current.id);
  const progress = steps.slice(0, 2).map(({ detail, doneAt }) => `${detail.title}: ${doneAt ? "done" : "to do"}`);
  assert.deepEqual(progress, ["Muriatic acid: done", "Liquid chlorine: to do"]);
});

test("once migrated, it has the same tables and indexes as a new one", async () => {
  async function schemaOf({ connection }) {
    const rows = await connection.query("SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name", []);
    return rows.map(([sql]) => sql.replace(/\s+/g, " "));
  }
  assert.deepEqual(await schemaOf(await openVersion1()), await schemaOf(await openLogbook()));
});

test("a database from a newer version is left untouched", async () => {
  const connection = await openSqlite();
  await connection.exec("PRAGMA user_version = 999");
  await assert.rejects(prepareDatabase(connection), /newer version/);
  assert.deepEqual(await connection.query("SELECT name FROM sqlite_master", []), []);
});
