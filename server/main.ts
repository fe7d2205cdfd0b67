import { createApp } from "./app";
import { publishedKeys } from "./auth/providers";
import { listen } from "./http/listen";
import { RATE_LIMITS } from "./http/rateLimits";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mailer";
import { migrate } from "./migrate";
import { createSharedScheduler } from "./scheduler";
import { loadDotEnv, readSettings } from "./settings";
import { onShutdown } from "./shutdown";
import { createPostgresStore } from "./store/postgresStore";
import { createOpenMeteo } from "./weather/openMeteo";
import { noWeather } from "./weather/weather";

async function main() {
  loadDotEnv();
  const settings = readSettings(process.env);
  const { WEATHER_URL: forecastUrl, GEOCODING_URL: geocodingUrl, WEATHER_API_KEY: apiKey } = settings;
  const logger = createLogger(settings.LOG_LEVEL);

  await migrate(settings.DATABASE_URL);
  const store = createPostgresStore(settings.DATABASE_URL, logger);
  const scheduler = createSharedScheduler(settings.DATABASE_URL, logger);

  const app = createApp({
    store,
    scheduler,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    identityKeys: {
      apple: publishedKeys("apple", settings.APPLE_CLIENT_IDS),
      google: publishedKeys("google", settings.GOOGLE_CLIENT_IDS),
    },
    weather: forecastUrl
      ? createOpenMeteo({ forecastUrl, geocodingUrl, apiKey }, { cache: store.cache, logger })
      : noWeather,
    rateLimits: RATE_LIMITS,
    links: { publicUrl: settings.PUBLIC_URL, appSignInUrl: "halfjug://sign-in" },
    clock: { now: () => new Date() },
  });
  app.set("trust proxy", settings.PROXY_HOPS);

  await scheduler.start();
  const server = await listen(app, settings.PORT, settings.HOST);
  onShutdown(async () => {
    await Promise.all([server.close(), scheduler.stop()]);
    await store.close();
    logger.info("Stopped");
  });
  logger.info(`Listening on http://${settings.HOST}:${server.port}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`Halfjug's server can't start. ${error.message || error.code}`);
  process.exit(1);
});
