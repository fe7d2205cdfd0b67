import assert from "node:assert/strict";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { after, before, it } from "node:test";
import { SignJWT, UnsecuredJWT, createRemoteJWKSet } from "jose";
import { listen } from "@/server/http/listen";
import { describeOnBothStores } from "../support/server";

const ISSUERS = { apple: "https://appleid.apple.com", google: "accounts.google.com" };
const [providerKeys, strangerKeys] = [0, 1].map(() => generateKeyPairSync("rsa", { modulusLength: 2048 }));

const signedBy =
  (key, header = { alg: "RS256", kid: "current" }) =>
  (claims) =>
    new SignJWT(claims).setProtectedHeader(header).sign(key);

describeOnBothStores("Apple and Google sign-in", (server) => {
  let keyServer;
  const clientAt = (path, clientId) => ({
    keys: createRemoteJWKSet(new URL(`http://127.0.0.1:${keyServer.port}${path}`)),
    clientIds: [clientId],
  });

  before(async () => {
    const keys = [{ ...providerKeys.publicKey.export({ format: "jwk" }), kid: "current", alg: "RS256", use: "sig" }];
    const serveKeys = (request, response) =>
      response.writeHead(request.url === "/keys" ? 200 : 503).end(JSON.stringify({ keys }));
    keyServer = await listen(serveKeys, 0, "127.0.0.1");
    server.deps.identityKeys = { apple: clientAt("/keys", "apple-client"), google: clientAt("/keys", "google-client") };
  });
  after(() => keyServer.close());

  async function proofFrom(provider, claims = {}, sign = signedBy(providerKeys.privateKey)) {
    const nonce = randomUUID();
    const exp = Math.floor(Date.now() / 1000) + 600;
    const idToken = await sign({
      iss: ISSUERS[provider],
      aud: `${provider}-client`,
      sub: randomUUID(),
      exp,
      nonce,
      ...claims,
    });
    return { provider, idToken, nonce };
  }
  const verify = async (proof) => server.post("/auth/verify", await proof);
  const userFrom = async (provider, claims) => (await server.expectOk(verify(proofFrom(provider, claims)))).user;

  it("knows an owner by their subject, even after their address changes", async () => {
    const first = await userFrom("apple", {
      sub: "001",
      email: "relay@privaterelay.appleid.com",
      email_verified: "true",
    });
    const again = await userFrom("apple", { sub: "001", email: "new@example.com", email_verified: true });
    assert.deepEqual([again.id, again.tier], [first.id, "trial"]);
    assert.notEqual((await userFrom("google", { sub: "001" })).id, first.id);
  });

  it("joins the account of an address that the provider vouches for", async () => {
    for (const [provider, claims] of [
      ["apple", { email: "Kim@Example.com" }],
      ["google", { email: "kim@gmail.com", iss: "https://accounts.google.com" }],
      ["google", { email: "kim@example.org", hd: "example.org" }],
    ]) {
      const { user } = await server.signIn({ email: claims.email });
      assert.equal((await userFrom(provider, { ...claims, email_verified: true })).id, user.id);
    }
  });

  it("never joins or reserves an account by an unverified address", async () => {
    const { user } = await server.signIn();
    for (const [provider, verified] of [
      ["apple", "false"],
      ["apple", undefined],
      ["google", false],
      ["google", true],
    ]) {
      const other = await userFrom(provider, { email: user.email, email_verified: verified });
      assert.deepEqual([other.id === user.id, other.email], [false, null]);
    }
  });

  it("makes one account when two first sign-ins race", async () => {
    const users = await Promise.all([1, 2, 3].map(() => userFrom("apple", { sub: "racer" })));
    assert.equal(new Set(users.map(({ id }) => id)).size, 1);
  });

  for (const [fault, claims, sign] of [
    ["another signer", {}, signedBy(strangerKeys.privateKey)],
    ["an unknown key", {}, signedBy(providerKeys.privateKey, { alg: "RS256", kid: "retired" })],
    ["a shared-secret signature", {}, signedBy(Buffer.alloc(32), { alg: "HS256", kid: "current" })],
    ["no signature", {}, (unsigned) => new UnsecuredJWT(unsigned).encode()],
    ["no structure", {}, () => "not a token"],
    ["another issuer", { iss: ISSUERS.google }],
    ["another audience", { aud: "google-client" }],
    ["a past expiry", { exp: Math.floor(Date.now() / 1000) - 120 }],
    ["no expiry", { exp: undefined }],
    ["another nonce", { nonce: "other" }],
    ["no nonce", { nonce: undefined }],
    ["no subject", { sub: undefined }],
  ]) {
    it(`refuses a token with ${fault}`, async () => {
      const { status, body } = await verify(proofFrom("apple", claims, sign));
      assert.deepEqual([status, body.error?.code], [401, "invalid_sign_in"]);
    });
  }

  it("refuses a token that is played again", async () => {
    const proof = await proofFrom("google");
    assert.deepEqual([(await verify(proof)).status, (await verify(proof)).status], [200, 401]);
  });

  it("tells a key server that is down, or a provider that is off, from a bad token", async () => {
    server.deps.identityKeys = { apple: clientAt("/down", "apple-client") };
    assert.equal((await verify(proofFrom("apple"))).body.error.code, "unavailable");
    assert.match((await verify(proofFrom("google"))).body.error.message, /Google sign-in isn't available/);
  });
});
