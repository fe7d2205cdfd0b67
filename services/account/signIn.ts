import type { SignInProof, SignInReply } from "@/records/api";
import { createApiClient } from "../apiClient";
import type { DeviceServices } from "../ports";

export async function requestSignInMail({ apiUrl }: DeviceServices, email: string): Promise<void> {
  await createApiClient(apiUrl).post("/auth/email", { email });
}

/** Trades a link's token, a code or a platform's identity token for a session. */
export async function verifyProof({ apiUrl, locale }: DeviceServices, proof: SignInProof): Promise<SignInReply> {
  const request = { ...proof, timeZone: locale.timeZone() };
  return (await createApiClient(apiUrl).post<SignInReply>("/auth/verify", request)).data;
}
