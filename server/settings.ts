import { existsSync } from "node:fs";
import { ValidationError, number, object, string, type InferType } from "yup";

const MISSING = "${path} is missing";

// No message quotes a value, since an address can hold a password.
const address = (...protocols: string[]) =>
  string().test({
    message: `\${path} must be an address that starts with ${protocols.map((name) => `${name}://`).join(" or ")}`,
    test: (url) => url === undefined || (URL.canParse(url) && protocols.includes(new URL(url).protocol.slice(0, -1))),
  });

const webAddress = () => address("https", "http").transform((url: string) => url.replace(/\/+$/, ""));

function wholeNumber(max: number) {
  const message = `\${path} must be a whole number from 0 to ${max}`;
  return number().typeError(message).integer(message).min(0, message).max(max, message);
}

const settingsSchema = object({
  DATABASE_URL: address("postgres", "postgresql").required(MISSING),
  PUBLIC_URL: webAddress().required(MISSING),
  SMTP_URL: address("smtps", "smtp").required(MISSING),
  MAIL_FROM: string().required(MISSING),
  HOST: string().default("0.0.0.0"),
  PORT: wholeNumber(65_535).default(3000),
  PROXY_HOPS: wholeNumber(10).default(0),
  APPLE_CLIENT_IDS: string(),
  GOOGLE_CLIENT_IDS: string(),
  WEATHER_URL: webAddress(),
  GEOCODING_URL: webAddress(),
  WEATHER_API_KEY: string(),
  LOG_LEVEL: string().oneOf(["info", "warn", "error", "silent"]).default("info"),
});

type Settings = InferType<typeof settingsSchema>;

/** What the environment already sets wins over the file. */
export function loadDotEnv(): void {
  if (existsSync(".env")) process.loadEnvFile(".env");
}

/** Throws an error that names every setting that is missing or wrong. A blank one counts as missing. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.keys(settingsSchema.fields).map((name) => [name, env[name]?.trim() || undefined]);
  try {
    return settingsSchema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new Error(["Check these settings:", ...error.errors].join("\n  "));
  }
}
