import express, { type RequestHandler } from "express";
import { createApp } from "@/server/app";
import type { Dependencies } from "@/server/dependencies";
import { errorHandler } from "@/server/http/errorHandler";
import { listen } from "@/server/http/listen";
import { createSmtpMailer } from "@/server/mailer";
import { faultSwitches } from "./faults";
import { createIdentityIssuer } from "./identityIssuer";
import { startMailCatcher, type CaughtMail } from "./mailCatcher";
import { devRoutes, type DevDependencies } from "./routes";
import { LOAD_TEST_LIMITS, createMovableClock, createTimerScheduler } from "./standIns";
import { createScriptedWeather } from "./weather";

export interface DevServerOptions {
  host?: string;
  port?: number;
  appSignInUrl?: string;
  onMail?: (mail: CaughtMail) => void;
}

export interface DevServer {
  url: string;
  deps: DevDependencies;
  mail: CaughtMail[];
  close(): Promise<void>;
}

/** In a browser the app has an origin of its own. Phones have none, so production needs no such headers. */
const allowBrowsers: RequestHandler = (request, response, next) => {
  if (request.headers.origin === undefined) return next();
  response.set({
    "Access-Control-Allow-Origin": "*",
    "Access-Control-Allow-Methods": "*",
    "Access-Control-Allow-Headers": "Authorization, *",
    "Access-Control-Expose-Headers": "*",
    "Access-Control-Max-Age": "7200",
  });
  if (request.method === "OPTIONS") response.status(204).end();
  else next();
};

/** The real app behind the /dev routes and switches, with a stand-in for whatever is not given. */
export async function startDevServer(
  given: Pick<Dependencies, "store" | "logger"> & Partial<DevDependencies>,
  { host = "127.0.0.1", port = 0, appSignInUrl = "halfjug://sign-in", onMail }: DevServerOptions = {},
): Promise<DevServer> {
  const mailCatcher = await startMailCatcher(onMail);
  const issuer = await createIdentityIssuer();
  const app = express().disable("x-powered-by");
  const listening = await listen(app, port, host);
  const url = `http://${host}:${listening.port}`;

  const deps: DevDependencies = {
    mailer: createSmtpMailer(mailCatcher.smtpUrl, "Halfjug <sign-in@halfjug.test>"),
    identityKeys: issuer.identityKeys,
    weather: createScriptedWeather(),
    scheduler: createTimerScheduler((err) => given.logger.error({ err }, "A job failed")),
    rateLimits: LOAD_TEST_LIMITS,
    links: { publicUrl: url, appSignInUrl },
    clock: createMovableClock(),
    ...given,
  };
  app.use(allowBrowsers);
  app.use("/dev", devRoutes(deps, mailCatcher.caught, issuer));
  app.use(faultSwitches(), createApp(deps), errorHandler(deps.logger));

  return {
    url,
    deps,
    mail: mailCatcher.caught,
    async close() {
      await listening.close();
      await Promise.all([mailCatcher.close(), deps.store.close()]);
    },
  };
}
