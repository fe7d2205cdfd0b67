import { GRANTED, REFUSED, answering, fakeKeychain, nativeModule } from "@/__tests__/support/nativeModules";
import NetInfo from "@react-native-community/netinfo";
import { BackgroundTaskResult, BackgroundTaskStatus } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { id as recordId } from "@/records/fields";
import { closedBilling } from "@/services/device/billing";
import { portableServices } from "@/services/device/portableServices";
import { runInBackground } from "@/services/device/runInBackground";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-task-manager", () => {
  const real = jest.requireActual("expo-task-manager");
  return { ...real, defineTask: jest.fn(real.defineTask) };
});

const device = portableServices(" https://api.halfjug.test/ ");

test("ids differ, and are ones that records accept", () => {
  const ids = Array.from({ length: 100 }, device.newId);
  expect(new Set(ids).size).toBe(100);
  expect(ids.every((id) => recordId().isValidSync(id))).toBe(true);
});

test.each([
  ["GB", "GB"],
  ["419", null],
  [null, null],
])("the region code %s gives the country %s", (regionCode, country) => {
  const { getLocales, getCalendars } = nativeModule("ExpoLocalization");
  getLocales.mockReturnValue([{ regionCode }]);
  getCalendars.mockReturnValue([{ timeZone: "Europe/London" }]);
  expect([device.locale.region(), device.locale.timeZone()]).toEqual([country, "Europe/London"]);
});

test("the network is checked against our own server, and counts as online until it is known not to be", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe("https://api.halfjug.test/health");

  const [announce] = NetInfo.addEventListener.mock.lastCall;
  const changes = [];
  device.network.subscribe((online) => changes.push(online));
  announce({ isConnected: true, isInternetReachable: null });
  announce({ isConnected: true, isInternetReachable: false });
  announce({ isConnected: false, isInternetReachable: false });
  expect(device.network.isOnline()).toBe(false);
  announce({ isConnected: true, isInternetReachable: true });
  expect(changes).toEqual([false, true]);
});

test("a finished step is felt as a success", () => {
  const { notificationAsync } = nativeModule("ExpoHaptics", { notificationAsync: answering() });
  device.haptics.success();
  expect(notificationAsync).toHaveBeenCalledWith("success");
});

describe("location", () => {
  const fix = answering({ coords: { latitude: 33.448376, longitude: -112.074036 } });
  const locateWith = (permission, getCurrentPositionAsync) => {
    nativeModule("ExpoLocation", { requestForegroundPermissionsAsync: answering(permission), getCurrentPositionAsync });
    return device.locate();
  };

  test("is blurred to about a kilometer", async () => {
    expect(await locateWith(GRANTED, fix)).toEqual({ lat: 33.45, lon: -112.07 });
  });

  test("is null when refused or switched off", async () => {
    expect(await locateWith(REFUSED, fix)).toBeNull();
    expect(await locateWith(GRANTED, () => Promise.reject(new Error("Location services are disabled")))).toBeNull();
  });
});

test("a secret goes to the keychain, where a locked phone can read it and no backup carries it", async () => {
  const keychain = fakeKeychain();
  const { secrets } = jest.requireActual("@/services/device/secrets");

  await secrets.set("session", "token");
  expect(await secrets.get("session")).toBe("token");
  expect(keychain.get("session").keychainAccessible).toBe("after first unlock, this device only");
  await secrets.remove("session");
  expect(await secrets.get("session")).toBeNull();
});

describe("SQLite", () => {
  function connectTo(statement) {
    const database = { initAsync: answering(), prepareAsync: answering() };
    nativeModule("ExpoSQLite", {
      defaultDatabaseDirectory: "/databases",
      ensureDatabasePathExistsAsync: answering(),
      NativeDatabase: jest.fn(() => database),
      NativeStatement: jest.fn(() => statement),
    });
    return device.openDatabase("log.db");
  }

  // In development the library would look for a debugger to report to.
  beforeAll(() => jest.replaceProperty(globalThis, "__DEV__", false));

  test("rows come as their values in column order, and the statement is released", async () => {
    const statement = {
      runAsync: answering({ firstRowValues: ["a", 1] }),
      getColumnNamesAsync: answering(["id", "id"]),
      getAllAsync: answering([["b", 2]]),
      finalizeAsync: answering(),
    };
    const rows = await (await connectTo(statement)).query("select …", []);
    expect(rows.map(String)).toEqual(["a,1", "b,2"]);
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  test("a failed statement reports its own cause", async () => {
    const connection = await connectTo({
      runAsync: () => Promise.reject(new Error("database or disk is full")),
      finalizeAsync: () => Promise.reject(new Error("Error finalizing statement")),
    });
    await expect(connection.query("insert …", [])).rejects.toThrow("disk is full");
  });
});

test("the background job is registered, and tells the system how each run went", async () => {
  const registered = new Promise((resolve) =>
    nativeModule("ExpoBackgroundTask", {
      getStatusAsync: answering(BackgroundTaskStatus.Available),
      registerTaskAsync: resolve,
    }),
  );
  runInBackground(answering().mockRejectedValueOnce(new Error("offline")));

  const [name, run] = defineTask.mock.lastCall;
  expect(await registered).toBe(name);
  expect([await run(), await run()]).toEqual([BackgroundTaskResult.Failed, BackgroundTaskResult.Success]);
});

test("the production build sells nothing, and says so", async () => {
  expect((await closedBilling.getStatus()).offers).toEqual([]);
  await expect(closedBilling.purchase("yearly")).rejects.toThrow("Purchases are not open in this build");
  await expect(closedBilling.restore()).rejects.toThrow("Purchases are not open in this build");
});
