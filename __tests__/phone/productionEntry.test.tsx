import { GRANTED, answering, fakeKeychain, fakeScheduler, nativeModule } from "@/__tests__/support/nativeModules";
import { timeoutManager } from "@tanstack/react-query";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { defineTask } from "expo-task-manager";
import { Linking } from "react-native";
import { spawnServer } from "@/__tests__/support/serverProcess";
import { openSqlite } from "@/__tests__/support/sqlite";
import { aPool } from "@/__tests__/support/wireRecords";
import { createApiClient } from "@/services/apiClient";

// index.ts as a phone runs it, on React Native's own components and against a real server.

const mockDatabase = openSqlite();
const mockReportError = jest.fn();
jest.mock("@/services/device/sqlite", () => ({ openDatabase: () => mockDatabase }));
jest.mock("@/services/device/crashReports", () => ({ startCrashReports: () => mockReportError }));
jest.mock("@/app/PrivacyScreen", () => ({ PrivacyScreen: () => JSON.parse("a screen that crashes") }));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "standalone", expoConfig: jest.requireActual("@/app.json").expo },
}));
jest.mock("expo-task-manager");
jest.mock("expo-background-task");
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// With a cold cache, the whole app is compiled on the way.
jest.setTimeout(600_000);
configure({ asyncUtilTimeout: 30_000 });

// The query cache's timers would keep the process alive for five minutes.
timeoutManager.setTimeoutProvider({
  ...{ setInterval, clearInterval, clearTimeout },
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
});

const keychain = fakeKeychain();
const notifications = fakeScheduler();
nativeModule("ExpoNotificationPermissionsModule", { getPermissionsAsync: answering(GRANTED) });
nativeModule("ExpoNotificationsEmitter", { getLastNotificationResponse: () => null });

let server, App;

beforeAll(async () => {
  server = await spawnServer({}, ["--import", "tsx", "dev/server/main.ts", "--memory"]);
  process.env.EXPO_PUBLIC_API_URL = server.url;
  jest.requireActual("@/index");
  [App] = registerRootComponent.mock.lastCall;
});

afterAll(() => server.stop());

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test("signs in by a link, opens every tab, warns from the background, and recovers from a crash", async () => {
  const email = "owner@example.com";
  const { data: login } = await createApiClient(server.url).post("/dev/login", { email });
  const owner = createApiClient(server.url, login);
  await owner.post("/sync/push", { records: { pools: [aPool({ lat: 33.45, lon: -112.07 })] } });
  await owner.post("/auth/email", { email });
  const [{ token }] = (await owner.get("/dev/mail")).data;
  Linking.getInitialURL.mockResolvedValueOnce(`halfjug://sign-in?token=${token}`);

  render(<App />);
  await screen.findByRole("heading", { name: "How’s the water?" });
  for (const tab of ["History", "Coach", "Pools", "Settings"]) await press("tab", tab);
  await screen.findByText("30 days left");

  await act(async () => {
    await owner.post("/dev/weather", { rainMm: [0, 0, 45] });
    await defineTask.mock.lastCall[1]();
  });
  expect([...notifications.values()].map(({ content }) => content.title)).toEqual([
    expect.stringMatching(/Heavy rain/),
  ]);
  expect(mockReportError).not.toHaveBeenCalled();

  jest.spyOn(console, "error").mockImplementation();
  await press("button", /Privacy/);
  await press("button", /Try again/);
  expect(mockReportError).toHaveBeenCalledTimes(1);

  await press("tab", "Settings");
  await press("button", /Sign out/);
  await screen.findByRole("button", { name: "Email me a sign-in link" });
  expect(screen.queryByText("Test logins")).toBeNull();
  expect(keychain.has("session")).toBe(false);
});
