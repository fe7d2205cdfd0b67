import type { ErrorCode } from "@/records/api";

const STATUS: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_photo: 400,
  invalid_sign_in: 401,
  unauthorized: 401,
  account_deleted: 401,
  upgrade_required: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  coach_limit: 429,
  server_error: 500,
  unavailable: 503,
};

/** A refusal whose message is fit to show to the owner. Throw it from any route. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly status = STATUS[code],
  ) {
    super(message);
  }
}
