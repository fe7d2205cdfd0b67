import { hash, randomBytes, randomInt } from "node:crypto";

export const CODE_DIGITS = 6;

export const newToken = () => randomBytes(32).toString("hex");

export const newCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");

export const hashSecret = (secret: string) => hash("sha256", secret);
