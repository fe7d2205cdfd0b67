import { SignJWT, createLocalJWKSet, exportJWK, generateKeyPair } from "jose";
import type { IdentityProvider } from "@/records/api";
import { PROVIDERS } from "@/server/auth/providers";
import type { IdentityKeys } from "@/server/dependencies";

const CLIENT_ID = "halfjug-dev";
const LIFETIME_S = 600;

export interface IdentityIssuer {
  identityKeys: IdentityKeys;
  issue(provider: IdentityProvider, nonce: string, now: Date): Promise<string>;
}

/** Stands for Apple and Google, with a key that only this process trusts. */
export async function createIdentityIssuer(): Promise<IdentityIssuer> {
  const { publicKey, privateKey } = await generateKeyPair("ES256");
  const client = { keys: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }), clientIds: [CLIENT_ID] };
  return {
    identityKeys: { apple: client, google: client },
    issue: (provider, nonce, now) =>
      new SignJWT({
        iss: PROVIDERS[provider].issuers[0],
        aud: CLIENT_ID,
        sub: `${provider}-owner`,
        exp: Math.floor(now.getTime() / 1000) + LIFETIME_S,
        email: `${provider}-owner@example.com`,
        email_verified: true,
        hd: "example.com",
        nonce,
      })
        .setProtectedHeader({ alg: "ES256" })
        .sign(privateKey),
  };
}
