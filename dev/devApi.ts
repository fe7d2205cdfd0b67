import { createApiClient } from "@/services/apiClient";

declare global {
  /** Set by the page that the browser tests serve, since each of their workers has its own API. */
  var halfjugApiUrl: string | undefined;
}

export const apiUrl = globalThis.halfjugApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:3000";

/** For the routes that only the dev server has. */
export const devApi = createApiClient(apiUrl);
