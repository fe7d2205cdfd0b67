import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { listen } from "@/server/http/listen";
import { onShutdown } from "@/server/shutdown";
import { API_PORT, APP_PORT } from "./server/environment";
import { launchDevServer } from "./server/launch";

// Expo then asks no outside host for anything, and downloads no debugger.
const EXPO_DEFAULTS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

function lanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address = interfaces.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  if (!address) throw new Error("This computer is on no network that a phone could reach.");
  return address;
}

async function freePort(preferred: number): Promise<number> {
  const probe = await listen(() => {}, preferred).catch(() => listen(() => {}, 0));
  await probe.close();
  return probe.port;
}

/** `npm run dev`: the API in this process and Expo beside it. With `--lan`, a phone on the same network reaches both. */
async function main() {
  const forPhone = process.argv.includes("--lan");
  const appPort = await freePort(APP_PORT);
  const port = process.env.PORT ? API_PORT : await freePort(API_PORT);
  const host = forPhone ? lanAddress() : "127.0.0.1";
  const appUrl = forPhone ? `exp://${host}:${appPort}` : `http://localhost:${appPort}`;
  const api = await launchDevServer({ host, port, appSignInUrl: `${appUrl}${forPhone ? "/--" : ""}/sign-in` });

  const expoArguments = ["start", __dirname, forPhone ? "--lan" : "--localhost", "--port", String(appPort)];
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: { ...EXPO_DEFAULTS, ...process.env, EXPO_PUBLIC_API_URL: api.url },
  });
  console.log(`\nOpen Halfjug ${forPhone ? "in Expo Go" : "in a browser"}: ${appUrl}\n`);

  const ended = once(expo, "exit").then(async ([exitCode]) => {
    await api.close();
    process.exit(exitCode ?? 0);
  });
  onShutdown(() => {
    expo.kill();
    return ended;
  });
}

void main();
