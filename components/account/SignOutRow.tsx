import { Row } from "@/components/kit";
import { useSignOut } from "@/hooks/useAccountActions";

export function SignOutRow() {
  const { mutate, isPending } = useSignOut();
  return <Row compact icon="log-out-outline" title="Sign out" disabled={isPending} onPress={mutate} />;
}
