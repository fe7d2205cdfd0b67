import { hash } from "node:crypto";
import type { RequestHandler } from "express";

const STYLE = `
  :root { color-scheme: light dark; background: #eff6f8; color: #0b2530 }
  @media (prefers-color-scheme: dark) { :root { background: #061218; color: #eaf6f9 } }
  body { max-width: 22rem; margin: 20vh auto 0; padding: 0 1.25rem; font: 1.0625rem/1.5 system-ui, sans-serif }
  h1 { font-size: 2rem; line-height: 1.15; letter-spacing: -0.02em }
  a { display: block; margin: 1.5rem 0; padding: 1rem; border-radius: 2rem; text-align: center }
  a { background: #4fdcf2; color: #061218; font-weight: 700; text-decoration: none }`;

const SCRIPT = `
  const button = document.querySelector("a");
  const token = new URLSearchParams(location.hash.slice(1)).get("token");
  if (token) button.href += "?" + new URLSearchParams({ token });`;

const allow = (source: string) => `'sha256-${hash("sha256", source, "base64")}'`;
const POLICY = `default-src 'none'; style-src ${allow(STYLE)}; script-src ${allow(SCRIPT)}`;

/** Where a sign-in mail leads. Only its button hands the token on, so a mail scanner that opens it spends nothing. */
export const signInPage =
  (appSignInUrl: string): RequestHandler =>
  (_request, response) => {
    response.set("Content-Security-Policy", POLICY).send(`<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sign in to Halfjug</title>
  <style>${STYLE}</style>
  <main>
    <h1>Sign in to Halfjug</h1>
    <p>One more tap and you're in.</p>
    <a href="${encodeURI(appSignInUrl)}">Open Halfjug</a>
    <p>Is Halfjug on another device? Enter the code from the email there instead.</p>
  </main>
  <script>${SCRIPT}</script>
</html>`);
  };
