import { registerRootComponent } from "expo";
import { createApp } from "@/app/createApp";
import { PhoneDateTimeField } from "@/components/shell/PhoneDateTimeField";
import { closedBilling } from "@/services/device/billing";
import { startCrashReports } from "@/services/device/crashReports";
import { phoneServices } from "@/services/device/phoneServices";
import { portableServices } from "@/services/device/portableServices";

const reportError = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, and build the app again");

registerRootComponent(
  createApp({
    ...portableServices(apiUrl),
    ...phoneServices(),
    billing: closedBilling,
    reportError,
    DateTimeField: PhoneDateTimeField,
  }),
);
