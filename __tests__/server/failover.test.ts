import assert from "node:assert/strict";
import { it } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { apiClient, signIn } from "../support/apiClient";
import { throwawayDatabase } from "../support/postgres";
import { spawnServer } from "../support/serverProcess";
import { aPool, aTest } from "../support/wireRecords";

const PUSHES_BETWEEN_FAULTS = 60;

const DROP_CONNECTIONS = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;

it("loses no record when one of two servers is killed and every connection drops", { timeout: 120_000 }, async (t) => {
  const database = throwawayDatabase();
  const servers = await Promise.all([1, 2].map(() => spawnServer({ DATABASE_URL: database.url })));
  let running = true;
  t.after(async () => {
    running = false;
    await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    await database.drop();
  });

  const { sessionToken } = await signIn(servers[0].url);
  const phones = servers.map(({ url }) => apiClient(url, sessionToken));
  const pool = aPool();
  await phones[1].push({ pools: [pool] });

  const acknowledged = [];
  async function pushTest(phone) {
    const test = aTest(pool);
    if ((await phone.push({ tests: [test] })).rejected.length === 0) acknowledged.push(test.id);
  }

  const pulled = [];
  let since = "";
  async function pullPage(phone) {
    const { records, cursor, more } = await phone.pull(since);
    pulled.push(...records.tests.map(({ id }) => id));
    since = cursor;
    return more;
  }

  async function keepTrying(call) {
    for (let turn = 0; running; turn++) await call(phones[turn % 2]).catch(() => sleep(5));
  }
  async function morePushes() {
    const goal = acknowledged.length + PUSHES_BETWEEN_FAULTS;
    while (running && acknowledged.length < goal) await sleep(5);
  }

  const traffic = [pullPage, ...Array(8).fill(pushTest)].map(keepTrying);
  await morePushes();
  await servers[0].stop("SIGKILL");
  for (let round = 0; round < 3; round++) {
    await morePushes();
    assert.ok((await database.query(DROP_CONNECTIONS)).length > 0);
  }
  await morePushes();
  running = false;
  await Promise.all(traffic);
  while (await pullPage(phones[1]));

  const stored = (await database.query("SELECT id FROM tests ORDER BY revision")).map(({ id }) => id);
  assert.deepEqual(
    acknowledged.filter((id) => !stored.includes(id)),
    [],
  );
  assert.deepEqual(pulled, stored);
  assert.equal((await phones[1].get("/health")).status, 200);
  assert.equal(await servers[1].stop(), 0);
});
