import { useEffect } from "react";
import { Notice } from "@/components/kit";
import { useAccountState } from "@/contexts/AccountContext";
import { useSignIn } from "@/hooks/useSignIn";
import { failureText, isApiError } from "@/services/apiClient";

/** Spends the token of a sign-in link and says how that went or, with no link, why the owner was signed out. */
export function SignInNotice({ token }: { token: string | undefined }) {
  const state = useAccountState();
  const { mutate, isPending, error } = useSignIn();

  useEffect(() => {
    if (token) mutate({ token });
  }, [token, mutate]);

  if (isPending) return <Notice icon="link" title="Signing you in…" />;
  if (token && error) {
    const retry = isApiError(error) && error.isTemporary ? () => mutate({ token }) : undefined;
    return <Notice tint="act" title="That link didn’t work" detail={failureText(error)} onPress={retry} />;
  }

  const reason = state.status === "signedOut" ? state.reason : null;
  if (reason === "deleted") return <Notice tint="good" title="Your account is deleted" />;
  if (reason === "expired") {
    return <Notice tint="attention" title="Please sign in again" detail="What you logged is safe on this phone." />;
  }
  return null;
}
