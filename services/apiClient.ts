import { create, isAxiosError, type AxiosInstance, type CreateAxiosDefaults } from "axios";
import type { ErrorCode, ErrorReply } from "@/records/api";

const TIMEOUT_MS = 30_000;

/** By default axios passes off a reply that is not JSON, such as a hotel's Wi-Fi page, as a success. */
const STRICT_JSON = { responseType: "json", transitional: { silentJSONParsing: false } } as const;

/** `offline` means that no reply came. */
type ApiErrorCode = ErrorCode | "offline";

/** What every failed call rejects with. Its message is written for the owner, and it holds nothing of the request. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = "ApiError";
  }

  /** The same request may well work later. */
  get isTemporary(): boolean {
    return ["offline", "rate_limited", "unavailable", "server_error"].includes(this.code);
  }
}

export const isApiError = (error: unknown, code?: ApiErrorCode): error is ApiError =>
  error instanceof ApiError && (code === undefined || error.code === code);

/** What to tell the owner: the API's own words, or `otherwise` for any other failure. */
export const failureText = (error: unknown, otherwise = "Something went wrong. Try again.") =>
  isApiError(error) ? error.message : otherwise;

/** For a reply without our JSON in it, such as a proxy's, or one to a request for bytes. */
const CODE_OF_STATUS: Record<number, ErrorCode> = {
  401: "unauthorized",
  404: "not_found",
  413: "too_large",
  429: "rate_limited",
};

function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorReply> | null>(error)) return error;
  if (!error.response) return new ApiError("offline", "Can’t reach Halfjug. Check your connection and try again.");
  const { status, data } = error.response;
  const code = data?.error?.code ?? CODE_OF_STATUS[status] ?? "server_error";
  return new ApiError(code, data?.error?.message ?? "Halfjug is having trouble. Try again in a moment.", status);
}

export type ApiClient = AxiosInstance;

interface ApiOptions extends Pick<CreateAxiosDefaults, "signal"> {
  sessionToken?: string;
  onUnauthorized?(refusal: ApiError): void;
}

export function createApiClient(baseURL: string, { sessionToken, signal, onUnauthorized }: ApiOptions = {}): ApiClient {
  const headers = sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
  const client = create({ baseURL, headers, signal, timeout: TIMEOUT_MS, ...STRICT_JSON });
  client.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toApiError(cause);
    // A reply that is read as bytes does not say why it refused, so the next sync is left to find out.
    const isReadAsJson = isAxiosError(cause) && cause.config?.responseType === "json";
    if (isReadAsJson && isApiError(error) && error.status === 401) onUnauthorized?.(error);
    throw error;
  });
  return client;
}
