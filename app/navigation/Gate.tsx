import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { EmptyState, ErrorState, Screen } from "@/components/kit";
import { useAccounts, useAccountState } from "@/contexts/AccountContext";
import { usePoolList } from "@/contexts/PoolsContext";
import { RootStack } from "./RootStack";

function useStage() {
  const { status } = useAccountState();
  const poolList = usePoolList();
  if (status !== "ready") return status;
  if (!poolList) return "loading";
  return poolList.current ? "ready" : "noPool";
}

/** Shows what the owner is ready for: Welcome, the first sync, Setup, and then the tabs. */
export function Gate() {
  const accounts = useAccounts();
  const stage = useStage();

  useEffect(() => {
    if (stage !== "loading") hideSplash();
  }, [stage]);

  switch (stage) {
    case "loading":
      return <Screen />;
    case "openElsewhere":
      return (
        <Screen>
          <EmptyState title="Halfjug is open in another tab" message="Close that tab, then reload this one." />
        </Screen>
      );
    case "failed":
      return (
        <Screen>
          <ErrorState title="Your log didn’t open" onRetry={accounts.restore} />
        </Screen>
      );
    default:
      return <RootStack stage={stage} />;
  }
}
