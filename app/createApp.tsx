import { QueryClient, QueryClientProvider, focusManager } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";
import { ErrorBoundary } from "@/components/shell/ErrorBoundary";
import { AccountProvider } from "@/contexts/AccountContext";
import { DeviceProvider, type Device } from "@/contexts/DeviceContext";
import { PoolsProvider } from "@/contexts/PoolsContext";
import { createAccounts } from "@/services/account/accounts";
import { startNotifier } from "@/services/reminders/notifier";
import { Navigation } from "./navigation/Navigation";
import { Presentation } from "./Presentation";

const isInFront = () => AppState.currentState === "active";

/** Builds the app's root component on the device that an entry point hands in. */
export function createApp(device: Device) {
  void SplashScreen.preventAutoHideAsync();
  const accounts = createAccounts(device);
  const renewNotifications = startNotifier(accounts, device, isInFront);

  device.runInBackground(async () => {
    const session = await accounts.restore();
    await session?.sync.everything().finally(renewNotifications);
  });

  // Screens read the phone's own database, so nothing pauses for want of a connection.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: "always" }, mutations: { networkMode: "always" } },
  });
  AppState.addEventListener("change", () => {
    focusManager.setFocused(isInFront());
    // The permission or the time zone may have changed meanwhile.
    if (isInFront()) void renewNotifications();
  });

  function onCrash(error: unknown) {
    SplashScreen.hide();
    device.reportError(error);
  }

  return function App() {
    return (
      <DeviceProvider value={device}>
        <QueryClientProvider client={queryClient}>
          <AccountProvider accounts={accounts}>
            <Presentation>
              <ErrorBoundary onError={onCrash} onRestart={() => queryClient.removeQueries({ type: "inactive" })}>
                <PoolsProvider>
                  <Navigation />
                </PoolsProvider>
              </ErrorBoundary>
            </Presentation>
          </AccountProvider>
        </QueryClientProvider>
      </DeviceProvider>
    );
  };
}
