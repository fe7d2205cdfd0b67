import * as Apple from "expo-apple-authentication";
import { AuthRequest, Prompt, exchangeCodeAsync } from "expo-auth-session";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { IDENTITY_PROVIDERS } from "@/records/api";
import type { PlatformSignIn } from "../ports";

const GOOGLE = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

/** Google returns to an installed app by its bundle id, which app.json lists as a scheme. */
const GOOGLE_REDIRECT = "com.halfjug.app:/oauthredirect";

async function appleToken(nonce: string): Promise<string | null> {
  try {
    const credential = await Apple.signInAsync({ nonce, requestedScopes: [Apple.AppleAuthenticationScope.EMAIL] });
    return credential.identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

/** The authorization code flow with PKCE, as Google asks of installed apps. */
async function googleToken(nonce: string, clientId: string): Promise<string | null> {
  const client = { clientId, redirectUri: GOOGLE_REDIRECT };
  const request = new AuthRequest({
    ...client,
    scopes: ["openid", "email"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE);
  if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
  if (result.type !== "success") return null;
  const proof = { code: result.params.code ?? "", extraParams: { code_verifier: request.codeVerifier ?? "" } };
  return (await exchangeCodeAsync({ ...client, ...proof }, GOOGLE)).idToken ?? null;
}

export function createPlatformSignIn(googleClientIds: { ios?: string; android?: string }): PlatformSignIn {
  const googleClientId = Platform.select(googleClientIds) ?? "";
  return {
    async providers() {
      const offered = { apple: await Apple.isAvailableAsync(), google: googleClientId !== "" };
      return IDENTITY_PROVIDERS.filter((provider) => offered[provider]);
    },
    async signIn(provider) {
      const nonce = randomUUID();
      const idToken = await (provider === "apple" ? appleToken(nonce) : googleToken(nonce, googleClientId));
      return idToken === null ? null : { provider, idToken, nonce };
    },
  };
}
