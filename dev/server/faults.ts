import { setTimeout as sleep } from "node:timers/promises";
import { Router, json } from "express";
import { boolean, number } from "yup";
import type { ErrorCode } from "@/records/api";
import { bodyReader } from "@/server/http/body";
import { ApiError } from "@/server/http/errors";

const readFaults = bodyReader({
  delayMs: number().min(0).nullable(),
  offline: boolean().nullable(),
  status: number().integer().min(0).max(599).nullable(),
});

const CODES: Record<number, ErrorCode> = {
  400: "invalid_request",
  401: "unauthorized",
  403: "upgrade_required",
  404: "not_found",
  413: "too_large",
  429: "rate_limited",
  503: "unavailable",
};

const codeFor = (status: number, path: string) =>
  status === 429 && path === "/coach" ? "coach_limit" : (CODES[status] ?? "server_error");

/** POST /dev/faults sets all three switches at once. They act on every route that is mounted after them. */
export function faultSwitches(): Router {
  const router = Router();
  let faults = readFaults({});

  router.post("/dev/faults", json(), (request, response) => {
    faults = readFaults(request.body);
    response.json(faults);
  });

  router.use(async (request, _response, next) => {
    const { delayMs, offline, status } = faults;
    if (offline) return void request.socket.destroy();
    if (delayMs) await sleep(delayMs);
    if (status && status >= 400) {
      throw new ApiError(codeFor(status, request.path), `The server is switched to answer ${status}.`, status);
    }
    next();
  });

  return router;
}
