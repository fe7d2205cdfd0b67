import type { RecordSet } from "./kinds";
import type { Appearance, CoachMessage } from "./schemas";
import type { User } from "./tiers";

export const MAX_PUSH_RECORDS = 1000;
export const MAX_PUSH_BYTES = 5_000_000;
export const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_QUESTION_LENGTH = 2000;

export type ErrorCode =
  | "invalid_request"
  | "invalid_sign_in"
  | "invalid_photo"
  | "unauthorized"
  | "account_deleted"
  | "upgrade_required"
  | "not_found"
  | "too_large"
  | "rate_limited"
  | "coach_limit"
  | "unavailable"
  | "server_error";

export interface ErrorReply {
  error: { code: ErrorCode; message: string };
}

export const IDENTITY_PROVIDERS = ["apple", "google"] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export interface PlatformProof {
  provider: IdentityProvider;
  idToken: string;
  nonce: string;
}

export type SignInProof = { token: string } | { email: string; code: string } | PlatformProof;

export interface SignInReply {
  sessionToken: string;
  user: User;
}

export interface PushReply {
  rejected: { id: string; kind: string; reason: string }[];
}

export interface PullReply {
  records: Required<RecordSet>;
  cursor: string;
  more: boolean;
}

export interface PhotoReply {
  /** Null when no pool water is seen. */
  appearance: Appearance | null;
  confidence: number;
}

export interface CoachRequest {
  id: string;
  poolId: string;
  text: string;
}

export interface CoachReply {
  reply: NonNullable<CoachMessage["reply"]> & { text: string };
  /** Free messages left this month; null means unlimited. */
  left: number | null;
}
