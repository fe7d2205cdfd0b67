import assert from "node:assert/strict";
import { test } from "node:test";
import { liveRecords } from "@/database/records";
import { addEntry, addPool } from "../support/logbook";
import { simulate } from "../support/simulation";

const labelOf = (record) => record.name ?? record.text;

/** Gives each version a label of its own, in its name or text, so that the one that survives can be traced. */
function createOwner() {
  let versions = 0;
  const [created, deleted, replacedLabels] = [new Set(), new Set(), new Set()];

  async function act(tx, what, choose) {
    const label = `version ${++versions}`;
    const pool = choose(await liveRecords(tx.db, "pools"));
    if (!pool || what === "addPool") return created.add((await addPool(tx, { name: label }, [])).id);

    const kind = what.endsWith("Pool") ? "pools" : "logEntries";
    const target = choose(await liveRecords(tx.db, kind));
    if (!target || what === "addNote") return created.add((await addEntry(tx, pool, { text: label })).id);

    replacedLabels.add(labelOf(target));
    if (what.startsWith("edit")) return tx.update(kind, target.id, { name: label, text: label });
    deleted.add(target.id);
    return tx.remove(kind, target.id);
  }

  function check(records) {
    const all = Object.values(records).flat();
    assert.deepEqual(all.map(({ id }) => id).sort(), [...created].sort());
    for (const record of all) {
      const label = labelOf(record);
      if (record.deleted) {
        assert.ok(deleted.has(record.id) || deleted.has(record.poolId), `nobody deleted ${label}`);
      } else {
        assert.ok(!replacedLabels.has(label), `${label} outlived a change that was made to it`);
        assert.ok(!all.find(({ id }) => id === record.poolId)?.deleted, `${label} outlived its pool`);
      }
    }
  }
  return { act, check };
}

test("three phones that add, edit and delete end the same, with nothing lost or doubled", () =>
  simulate({ addNote: 8, editNote: 16, deleteNote: 3, addPool: 1, editPool: 4, deletePool: 1 }, createOwner));
