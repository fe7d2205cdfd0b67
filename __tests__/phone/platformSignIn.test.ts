import { answering, nativeModule } from "@/__tests__/support/nativeModules";
import { createHash } from "node:crypto";
import appConfig from "@/app.json";
import { createPlatformSignIn } from "@/services/device/platformSignIn";

const { providers, signIn } = createPlatformSignIn({ ios: "ios-client", android: "android-client" });

test("Google is offered only where the build has a client id for it", async () => {
  nativeModule("ExpoAppleAuthentication", { isAvailableAsync: answering(true) });
  expect(await providers()).toEqual(["apple", "google"]);
  expect(await createPlatformSignIn({ android: "android-client" }).providers()).toEqual(["apple"]);
});

describe("Apple", () => {
  const failWith = (code) =>
    nativeModule("ExpoAppleAuthentication", {
      requestAsync: () => Promise.reject(Object.assign(new Error(), { code })),
    });

  test("the proof carries the fresh nonce that Apple was given", async () => {
    const credential = { identityToken: "apple-token", authorizationCode: "code", user: "001" };
    const { requestAsync } = nativeModule("ExpoAppleAuthentication", { requestAsync: answering(credential) });
    const [first, second] = [await signIn("apple"), await signIn("apple")];
    expect(second).toEqual({ provider: "apple", idToken: "apple-token", nonce: requestAsync.mock.lastCall[0].nonce });
    expect(first.nonce).not.toBe(second.nonce);
  });

  test("backing out gives nothing, and a failure is passed on", async () => {
    failWith("ERR_REQUEST_CANCELED");
    expect(await signIn("apple")).toBeNull();
    failWith("ERR_REQUEST_FAILED");
    await expect(signIn("apple")).rejects.toMatchObject({ code: "ERR_REQUEST_FAILED" });
  });
});

describe("Google", () => {
  const fieldsOf = (query) => Object.fromEntries(new URLSearchParams(query));

  /** Gives the fields of the request, once the browser has opened. */
  function redirectWith(answer) {
    const asked = {};
    nativeModule("ExpoWebBrowser", {
      async openAuthSessionAsync(url) {
        Object.assign(asked, fieldsOf(new URL(url).search));
        return answer
          ? { type: "success", url: `${asked.redirect_uri}?${answer}&state=${asked.state}` }
          : { type: "cancel" };
      },
    });
    return asked;
  }

  test("the code is exchanged, with its PKCE verifier, for an identity token", async () => {
    const asked = redirectWith("code=one-time");
    const tokens = { access_token: "unused", id_token: "google-token" };
    globalThis.fetch = answering({ headers: new Map(), json: answering(tokens) });

    expect(await signIn("google")).toEqual({ provider: "google", idToken: "google-token", nonce: asked.nonce });
    const exchange = fieldsOf(fetch.mock.lastCall[1].body);
    expect(exchange).toMatchObject({ code: "one-time", client_id: "ios-client", redirect_uri: asked.redirect_uri });
    expect(createHash("sha256").update(exchange.code_verifier).digest("base64url")).toBe(asked.code_challenge);
    expect(appConfig.expo.scheme).toContain(asked.redirect_uri.split(":")[0]);
  });

  test.each([null, "error=access_denied"])("backing out (%s) gives nothing", async (answer) => {
    redirectWith(answer);
    expect(await signIn("google")).toBeNull();
  });

  test("a failure is passed on", async () => {
    redirectWith("error=server_error");
    await expect(signIn("google")).rejects.toMatchObject({ code: "server_error" });
  });
});
