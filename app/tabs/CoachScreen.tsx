import { useNavigation } from "@react-navigation/native";
import { Composer } from "@/components/coach/Composer";
import { Counter } from "@/components/coach/Counter";
import { Messages } from "@/components/coach/Messages";
import { ThreadFooter } from "@/components/coach/ThreadFooter";
import { Heading, Notice, QueryView, Screen } from "@/components/kit";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { useMessagesLeft, useQuestion, useThread } from "@/hooks/useCoach";
import { useOnline } from "@/hooks/useOnline";
import type { Pool } from "@/records/schemas";
import { failureText, isApiError } from "@/services/apiClient";

export function CoachScreen() {
  const { pool } = useCurrentPool();
  return <PoolCoach key={pool.id} pool={pool} />;
}

function PoolCoach({ pool }: { pool: Pool }) {
  const navigation = useNavigation();
  const online = useOnline();
  const left = useMessagesLeft();
  const { query, showEarlier } = useThread(pool.id);
  const { text, type, send, pending, error } = useQuestion(pool.id);
  const wasRefused = isApiError(error, "coach_limit");
  const offersPlus = left === 0 || (wasRefused && left !== null);
  const locked = left === 0 || pending !== null;

  const dock = (
    <>
      {offersPlus && (
        <Notice
          icon="sparkles"
          title="Upgrade for more"
          detail="Plus has no monthly limit. Nothing is deleted."
          onPress={() => navigation.navigate("Upgrade")}
        />
      )}
      {!offersPlus && !online && (
        <Notice
          tint="attention"
          icon="cloud-offline"
          title="Bob needs a connection"
          detail="You’re offline. Your draft is kept."
        />
      )}
      <Composer
        text={text === pending?.text ? "" : text}
        failure={error && !wasRefused ? failureText(error) : undefined}
        {...{ locked, online }}
        onType={type}
        onSend={send}
      />
      <ThreadFooter />
    </>
  );
  return (
    <Screen
      scroll={false}
      header={<Heading kicker={pool.name} title="Ask Bob" action={left !== null && <Counter left={left} />} />}
      dock={dock}
    >
      <QueryView query={query}>
        {(thread) => (
          <Messages
            thread={thread}
            pending={pending}
            onShowEarlier={showEarlier}
            onAsk={online && !locked ? send : undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}
