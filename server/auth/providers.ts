import { createRemoteJWKSet, type JWTPayload } from "jose";
import type { IdentityProvider } from "@/records/api";
import type { IdentityKeys } from "@/server/dependencies";

interface Provider {
  name: string;
  issuers: string[];
  keysUrl: string;
  /** Whether the provider knows who owns a verified address today. */
  vouchesFor(email: string, claims: JWTPayload): boolean;
}

export const PROVIDERS: Record<IdentityProvider, Provider> = {
  apple: {
    name: "Apple",
    issuers: ["https://appleid.apple.com"],
    keysUrl: "https://appleid.apple.com/auth/keys",
    vouchesFor: () => true,
  },
  google: {
    name: "Google",
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
    // An address that Google does not host was verified once, and may since have changed hands.
    vouchesFor: (email, claims) => email.endsWith("@gmail.com") || Boolean(claims.hd),
  },
};

/** `clientIds` is a list with commas. Without any, the provider is switched off. */
export function publishedKeys(provider: IdentityProvider, clientIds?: string): IdentityKeys[IdentityProvider] {
  if (!clientIds) return undefined;
  return {
    keys: createRemoteJWKSet(new URL(PROVIDERS[provider].keysUrl)),
    clientIds: clientIds.match(/[^,\s]+/g) ?? [],
  };
}
