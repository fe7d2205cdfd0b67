import { Bob, Button, ErrorState, Loading, Screen, Stack, Text } from "@/components/kit";
import { plural } from "@/engine";
import { useSignOut } from "@/hooks/useAccountActions";
import { useSync } from "@/hooks/useSync";

const ADVICE = {
  offline: "This phone needs a connection once, to fetch your pools. After that it works offline.",
  server: "Our server is having trouble. Nothing is lost, and we’ll keep trying.",
  phone: "This phone couldn’t store them. Check that it has free space.",
};

/** Shown until a new phone has the whole account, so that a returning owner is never sent to Setup. */
export function FirstSyncScreen() {
  const { problem, running, received, syncNow } = useSync();
  const signOut = useSignOut();
  return (
    <Screen dock={<Button label="Sign out" variant="link" onPress={() => signOut.mutate()} />}>
      {problem && !running ? (
        <ErrorState title="Can’t fetch your pools" message={ADVICE[problem]} onRetry={syncNow} />
      ) : (
        <Stack grow style={{ alignItems: "center", justifyContent: "center" }}>
          <Bob size={168} guide />
          <Text variant="heading" role="heading" center>
            Getting your pools ready
          </Text>
          <Text center aria-live="polite">
            {received > 0 ? `${plural(received, "record")} so far` : "Looking for your records"}
          </Text>
          <Stack>
            <Loading label="Syncing" />
          </Stack>
        </Stack>
      )}
    </Screen>
  );
}
