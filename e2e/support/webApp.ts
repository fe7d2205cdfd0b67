import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import express, { static as staticFiles } from "express";
import { listen } from "@/server/http/listen";

const DEV_PROJECT = path.join(__dirname, "../../dev");
const BUNDLE = path.join(DEV_PROJECT, "dist");

/** Bundles the dev entry for the browser. */
export function exportWebApp() {
  const command = [require.resolve("expo/bin/cli"), "export", "-p", "web", "--output-dir", "dist", DEV_PROJECT];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
  execFileSync(process.execPath, command, { env, stdio: "pipe" });
}

/** Serves that bundle on a free port, with a page that points it at the given API. */
export async function serveWebApp(apiUrl: string) {
  const setting = `<script>halfjugApiUrl = ${JSON.stringify(apiUrl)}</script>`;
  const page = readFileSync(path.join(BUNDLE, "index.html"), "utf8").replace("</head>", `${setting}</head>`);
  const app = express()
    .use(staticFiles(BUNDLE, { index: false }))
    .use((_request, response) => response.send(page));
  const { port, close } = await listen(app, 0, "127.0.0.1");
  return { url: `http://127.0.0.1:${port}`, close };
}
