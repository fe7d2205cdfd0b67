import { randomUUID } from "node:crypto";
import { selectRecords } from "@/database/records";
import { countUnsent } from "@/database/unsent";
import { RECORD_KINDS } from "@/records/kinds";
import { createAccounts } from "@/services/account/accounts";
import { startFlakyLink } from "./flakyLink";
import { openSqlite } from "./sqlite";

/** The app's real services on a real SQLite, talking to a server through a link that a test can break. */
export async function startPhone(server, given = {}) {
  const link = await startFlakyLink(server.url);
  const [files, secrets, notifications, photos] = [new Map(), new Map(), new Map(), new Map()];
  let launches = 0;

  async function openDatabase(name) {
    if (!files.has(name)) files.set(name, await openSqlite());
    const { query, exec, close } = files.get(name);
    const launch = launches;
    const whileAlive =
      (call) =>
      (...values) =>
        launch === launches ? call(...values) : Promise.reject(new Error("The app was killed"));
    return { query: whileAlive(query), exec: whileAlive(exec), close };
  }

  const device = {
    apiUrl: link.url,
    clock: server.deps.clock,
    newId: randomUUID,
    locale: { timeZone: () => "UTC" },
    openDatabase,
    deleteDatabase: async (name) => void files.delete(name),
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    push: { scheduled: async () => [...notifications.values()], cancel: async (id) => void notifications.delete(id) },
    photoFiles: { save: async (id, uri) => void photos.set(id, uri), remove: async (id) => void photos.delete(id) },
    reportError(error) {
      throw error;
    },
    ...given,
  };

  const phone = {
    link,
    device,
    files,
    secrets,
    notifications,
    photos,
    accounts: createAccounts(device),
    get session() {
      return phone.accounts.state.get().session;
    },
    get logbook() {
      return phone.session.logbook;
    },
    sync: () => phone.session.sync.records(),
    unsent: () => countUnsent(phone.logbook.db),

    /** Signs in and makes the first sync. Gives the server's own client for that session. */
    async signIn(login) {
      const owner = await server.signIn(login);
      await phone.accounts.signIn(owner);
      await phone.sync();
      return owner;
    },

    /** Ends the app wherever it is, as the system does, and opens it again. */
    async restart() {
      launches++;
      for (const file of files.values()) await file.exec("ROLLBACK").catch(() => {});
      phone.accounts = createAccounts(device);
      await phone.accounts.restore();
    },

    /** Deleted ones too, in the order of their ids. */
    async records() {
      const read = async (kind) => [kind, await selectRecords(phone.logbook.db, kind, undefined)];
      return Object.fromEntries(await Promise.all(RECORD_KINDS.map(read)));
    },

    close() {
      link.close();
      files.forEach((file) => file.destroy());
    },
  };
  return phone;
}

/** An account on the server, in the shape of `phone.records()`. */
export async function serverRecords(owner) {
  const pages = [await owner.pull()];
  while (pages.at(-1).more) pages.push(await owner.pull(pages.at(-1).cursor));
  const ofKind = (kind) => pages.flatMap(({ records }) => records[kind]).sort((a, b) => (a.id < b.id ? -1 : 1));
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, ofKind(kind)]));
}

/** Phones signed in to one new account, and closed when the test ends. Each entry overrides parts of one's device. */
export async function phonesOfOneOwner(context, server, ...devices) {
  const owner = await server.signIn();
  const phones = await Promise.all(devices.map((given) => startPhone(server, given)));
  context.after(() => phones.forEach((phone) => phone.close()));
  for (const phone of phones) await phone.signIn({ email: owner.user.email });
  return [owner, ...phones];
}

/** A device whose clock is off by so many milliseconds. */
export const skewedBy = (server, ms) => ({ clock: { now: () => new Date(server.deps.clock.now().getTime() + ms) } });
