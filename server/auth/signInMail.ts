import type { Mail } from "@/server/dependencies";

export const CHALLENGE_MINUTES = 15;

const INVITATION = "Open this link on the phone that has Halfjug:";
const CODE_HINT = "Reading this on another device? Enter this code in the app:";
const SMALL_PRINT = `The link or the code works once, for ${CHALLENGE_MINUTES} minutes. If you didn't ask to sign in, ignore this email.`;

export const signInMail = (to: string, link: string, code: string): Mail => ({
  to,
  subject: "Sign in to Halfjug",
  text: `${INVITATION}\n\n${link}\n\n${CODE_HINT} ${code}\n\n${SMALL_PRINT}\n`,
  html: `
    <div style="max-width: 28em; font: 17px/1.5 system-ui, sans-serif">
      <p>${INVITATION}</p>
      <p><a href="${link}" style="font-size: 20px; font-weight: 700">Sign in to Halfjug</a></p>
      <p>${CODE_HINT}</p>
      <p style="font: 700 32px monospace; letter-spacing: 0.15em">${code}</p>
      <p style="font-size: 14px">${SMALL_PRINT}</p>
    </div>`,
});
