import type { IdentityProvider, PlatformProof } from "@/records/api";

export interface PlatformSignIn {
  /** Those that this phone and this build offer. */
  providers(): Promise<IdentityProvider[]>;
  /** Null when the owner backs out. */
  signIn(provider: IdentityProvider): Promise<PlatformProof | null>;
}
