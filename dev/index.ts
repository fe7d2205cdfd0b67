import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "@/app/createApp";
import { PhoneDateTimeField } from "@/components/shell/PhoneDateTimeField";
import { portableServices } from "@/services/device/portableServices";
import { apiUrl } from "./devApi";
import { createDevPanel } from "./panel/DevPanel";
import { browserServices } from "./standIns/browserServices";
import { createFakeBilling } from "./standIns/fakeBilling";
import { movableClock, refusable } from "./standIns/switches";
import { TestLogins } from "./TestLogins";

function servicesOnPhone() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a browser cannot load these libraries
  const real: typeof import("@/services/device/phoneServices") = require("@/services/device/phoneServices");
  return { ...real.phoneServices(), DateTimeField: PhoneDateTimeField };
}

const services = { ...portableServices(apiUrl), ...(Platform.OS === "web" ? browserServices() : servicesOnPhone()) };
const billing = createFakeBilling(services.secrets);

registerRootComponent(
  createApp({
    ...services,
    ...refusable(services),
    clock: movableClock,
    billing,
    reportError: console.error,
    WelcomeExtra: TestLogins,
    SettingsExtra: createDevPanel(billing),
  }),
);
