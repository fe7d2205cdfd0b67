import { useMutation, useQuery } from "@tanstack/react-query";
import { useAccounts } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import type { IdentityProvider, SignInProof } from "@/records/api";
import { requestSignInMail, verifyProof } from "@/services/account/signIn";

const meta = { showsOwnError: true };

export function useSignInMail() {
  const device = useDevice();
  return useMutation({ meta, mutationFn: (email: string) => requestSignInMail(device, email) });
}

/** Signs in with a proof, or with the one that Apple or Google gives. */
export function useSignIn() {
  const device = useDevice();
  const accounts = useAccounts();
  return useMutation({
    meta,
    async mutationFn(way: SignInProof | IdentityProvider) {
      const proof = typeof way === "string" ? await device.platformSignIn.signIn(way) : way;
      if (proof) await accounts.signIn(await verifyProof(device, proof));
    },
  });
}

export function useSignInProviders(): IdentityProvider[] {
  const { platformSignIn } = useDevice();
  return useQuery({ queryKey: ["signInProviders"], queryFn: () => platformSignIn.providers() }).data ?? [];
}
