import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { logbookQueriesSettled, logbookQuery, refreshLogbookQueries } from "@/contexts/logbookQueries";

function app() {
  const client = new QueryClient();
  let stored = "first";
  const options = { ...logbookQuery("owner", ["dose"]), queryFn: () => setImmediate(stored) };
  return {
    settled: () => logbookQueriesSettled(client),
    write(value) {
      stored = value;
      refreshLogbookQueries(client);
    },
    openScreen() {
      const observer = new QueryObserver(client, options);
      return { close: observer.subscribe(() => {}), shows: () => observer.getCurrentResult().data };
    },
  };
}

test("a screen ends on the last write, though writes land in the middle of its reads", async () => {
  const { openScreen, write, settled } = app();
  const screen = openScreen();
  write("second");
  const waiting = settled();
  write("third");
  await waiting;
  assert.equal(screen.shows(), "third");
});

test("a screen that was closed during a write never reopens on what it showed before", async () => {
  const { openScreen, write, settled } = app();
  const screen = openScreen();
  await settled();
  screen.close();
  write("second");

  const reopened = openScreen();
  assert.equal(reopened.shows(), undefined);
  await settled();
  assert.equal(reopened.shows(), "second");
});
