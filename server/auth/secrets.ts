import { hash, randomBytes, randomInt } from "node:crypto";
import { SIGN_IN_CODE_DIGITS } from "@/records/signIn";

export const newToken = () => randomBytes(32).toString("hex");

export const newCode = () => String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, "0");

export const hashSecret = (secret: string) => hash("sha256", secret);
