import { NativeModules } from "react-native";
import { openLogbook } from "@/__tests__/support/logbook";
import { TABLES } from "@/database/schema";

const POOL_NAME = "Maple Street pool";
const PLACE = "SW1A 1AA";
const READING = 7.3456;
const EMAIL = "owner@example.com";
// Its second line looks like a stack frame.
const QUESTION = "Why is there a rash?\n    at grandmother (cottage.js:10:30)";
const PRIVATE = new RegExp([POOL_NAME, PLACE, READING, EMAIL, "rash\\?", "grandmother", "cottage"].join("|"));

// The real SDK runs, down to its native half and the request that would send each envelope.
let onEnvelope;
const sentry = jest.fn(async () => ({ status: 200, headers: new Map() }));
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(),
  fetchNativeRelease: async () => ({ id: "com.halfjug.app", version: "1.0.0", build: "1" }),
  fetchNativeDeviceContexts: async () => ({
    user: { email: EMAIL },
    contexts: { device: { model: "iPhone17,1", name: POOL_NAME }, os: { name: "iOS", version: "26.0" } },
    breadcrumbs: [{ category: "touch", message: `pH ${READING}` }],
  }),
};
NativeModules.RNSentry = new Proxy(native, { get: (_, member) => native[member] ?? (() => null) });

let reportError;

beforeAll(() => {
  jest.useFakeTimers({ advanceTimers: true });
  jest.replaceProperty(globalThis, "__DEV__", false);
  globalThis.fetch = (_url, { body }) => {
    onEnvelope(body);
    return sentry(body);
  };
  ErrorUtils.setGlobalHandler(() => {});
  const { startCrashReports } = jest.requireActual("@/services/device/crashReports");
  reportError = startCrashReports("https://key@sentry.test/1");
});

afterAll(() => jest.useRealTimers());

async function sentFor(report) {
  const envelope = await new Promise((resolve) => {
    onEnvelope = resolve;
    report();
  });
  return { envelope, event: JSON.parse(envelope.split("\n")[2]) };
}

test.each([
  ["tests", { ph: READING }],
  ["pools", { name: POOL_NAME, postcode: PLACE }],
  ["coachMessages", { text: QUESTION }],
])("a failed save into %s is reported without what was being saved", async (kind, incompleteRow) => {
  const { db } = (await openLogbook()).logbook;
  const saving = db.insert(TABLES[kind]).values(incompleteRow);
  const error = await saving.catch((refusal) => refusal);
  expect(error.message).toMatch(PRIVATE);

  const { envelope, event } = await sentFor(() => reportError(error));
  expect(envelope).not.toMatch(PRIVATE);
  expect(event.exception.values.some(({ stacktrace }) => stacktrace.frames?.length > 0)).toBe(true);
  expect(event).toMatchObject({ release: "com.halfjug.app@1.0.0+1", contexts: { device: { model: "iPhone17,1" } } });
});

test.each([[QUESTION], [{ name: POOL_NAME, ph: READING }]])("a thrown %j is not sent either", async (thrown) => {
  const { envelope } = await sentFor(() => reportError(thrown));
  expect(envelope).not.toMatch(PRIVATE);
});

test("an unhandled error is reported by its type, without its message or its cause's", async () => {
  const error = new TypeError(QUESTION, { cause: new Error(PLACE) });
  const { envelope, event } = await sentFor(() => ErrorUtils.getGlobalHandler()(error, true));
  expect(envelope).not.toMatch(PRIVATE);
  expect(event.exception.values.map(({ type }) => type)).toContain("TypeError");
});

test("a report that cannot reach Sentry is dropped", async () => {
  sentry.mockRejectedValueOnce(new TypeError("Network request failed"));
  await sentFor(() => reportError(new RangeError()));
  sentry.mockClear();

  const { envelope } = await sentFor(() => reportError(new SyntaxError()));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sentry.mock.calls).toEqual([[envelope]]);
  expect(envelope).toContain("SyntaxError");
  expect(native.captureEnvelope).not.toHaveBeenCalled();
});

test("the native SDK, whose reports we cannot edit, keeps no breadcrumbs, screenshots or addresses", () => {
  const [options] = native.initNativeSdk.mock.lastCall;
  expect(options.maxBreadcrumbs).toBe(0);
  expect([options.attachScreenshot, options.attachViewHierarchy, options.sendDefaultPii]).not.toContain(true);
});
