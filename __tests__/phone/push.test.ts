import { GRANTED, REFUSED, answering, fakeScheduler, nativeModule } from "@/__tests__/support/nativeModules";
import { Platform } from "react-native";
import { createPush } from "@/services/device/push";

// Channels exist in the library's Android build alone, and these tests load the one for iOS.
const mockSetChannel = jest.fn();
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  setNotificationChannelAsync: (...channel) => mockSetChannel(...channel),
}));

const push = createPush();
const retestIn = (ms) => ({
  id: "retest",
  poolId: "backyard",
  title: "Test again",
  body: "Backyard",
  at: new Date(Date.now() + ms).toISOString(),
});

const pending = fakeScheduler();

afterEach(() => {
  pending.clear();
  jest.restoreAllMocks();
});

test("a reminder is scheduled for its time, reads back whole, and can be canceled", async () => {
  const retest = retestIn(3_600_000);
  await push.schedule(retest);
  expect(pending.get("retest").trigger).toMatchObject({ type: "date", timestamp: Date.parse(retest.at) });
  expect(await push.scheduled()).toEqual([retest]);

  await push.cancel("retest");
  expect(await push.scheduled()).toEqual([]);
});

test.each([-60_000, 0, 900])("a time %i ms away shows at once, since iOS would refuse it as a date", async (ms) => {
  await push.schedule(retestIn(ms));
  expect(pending.get("retest").trigger).toBeNull();
});

test.each([
  ["granted", GRANTED],
  ["refused", REFUSED],
  ["askable", { status: "undetermined", granted: false, canAskAgain: true }],
  ["askable", { status: "denied", granted: false, canAskAgain: true }],
])("permission is %s when the system says %j", async (permission, answer) => {
  nativeModule("ExpoNotificationPermissionsModule", { getPermissionsAsync: answering(answer) });
  expect(await push.permission()).toBe(permission);
});

test("on Android a channel exists before the prompt, which would not show without one", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  nativeModule("ExpoNotificationPermissionsModule", {
    requestPermissionsAsync: async () => (mockSetChannel.mock.calls.length > 0 ? GRANTED : REFUSED),
  });
  expect(await push.requestPermission()).toBe("granted");
});

test("the tap that launched the app is handed over once", async () => {
  const retest = retestIn(0);
  await push.schedule(retest);
  let launch = { notification: { request: pending.get("retest") } };
  nativeModule("ExpoNotificationsEmitter", {
    getLastNotificationResponse: () => launch,
    clearLastNotificationResponse: () => (launch = null),
  });

  const listener = jest.fn();
  push.onOpened(listener)();
  push.onOpened(listener)();
  expect(listener.mock.calls).toEqual([[retest]]);
});
