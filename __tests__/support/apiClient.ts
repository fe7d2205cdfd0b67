import { randomUUID } from "node:crypto";

/** Calls the API as a phone would. A plain object goes as JSON, and a JSON reply comes back parsed. */
export function apiClient(url: string, sessionToken?: string) {
  async function request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isRaw = body === undefined || body instanceof FormData || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
        ...(!isRaw && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: isRaw ? (body as BodyInit) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return { status: response.status, headers: response.headers, bytes, body: isJson ? JSON.parse(text) : text };
  }

  const get = (path: string) => request("GET", path);
  const post = (path: string, body?: unknown) => request("POST", path, body);

  async function expectOk(call: ReturnType<typeof request>) {
    const { status, body } = await call;
    if (status !== 200) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return {
    request,
    get,
    post,
    push: (records: object) => expectOk(post("/sync/push", { records })),
    /** One page. */
    pull: (since = "") => expectOk(get(`/sync/pull?since=${since}`)),
    expectOk,
  };
}

/** Signs in through POST /dev/login: a new account on trial, unless `login` says otherwise. */
export async function signIn(
  url: string,
  login: { email?: string; tier?: string; timeZone?: string; demo?: boolean } = {},
) {
  const { post, expectOk } = apiClient(url);
  const { sessionToken, user } = await expectOk(post("/dev/login", { email: `${randomUUID()}@example.com`, ...login }));
  return { ...apiClient(url, sessionToken), sessionToken, user };
}
