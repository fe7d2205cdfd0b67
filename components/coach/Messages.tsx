import { useRef } from "react";
import { ScrollView, StyleSheet, type LayoutChangeEvent } from "react-native";
import { Button, Stack, Text } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { useToday } from "@/hooks/useToday";
import { GREETING, STARTER_QUESTIONS } from "@/records/coachGreeting";
import type { Draft, Thread } from "@/services/coach/thread";
import { formatMoment } from "@/services/dates";
import { Answer } from "./Answer";
import { BobBubble, OwnerBubble } from "./Bubble";

interface MessagesProps {
  thread: Thread;
  /** The question that is on its way. */
  pending: Draft | null;
  onShowEarlier: () => void;
  /** Left out while nothing can be asked. */
  onAsk?: (question: string) => void;
}

/** Scrolls to each new question once, so that a long answer is read from its top. */
function useScrollToQuestion(id: string | undefined) {
  const scroller = useRef<ScrollView>(null);
  const shown = useRef<{ id?: string; y: number; hasSuggestions?: boolean }>({ y: 0 });
  const scroll = () => scroller.current?.scrollTo({ y: shown.current.y, animated: false });
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    if (shown.current.id === id) return;
    shown.current = { id, y: nativeEvent.layout.y };
    scroll();
  }
  // They come a moment after the answer, under where the thread ended then.
  function onSuggestionsLayout() {
    if (!shown.current.hasSuggestions) scroll();
    shown.current.hasSuggestions = true;
  }
  return { scroller, onLayout, onSuggestionsLayout };
}

export function Messages({ thread: { messages, hasEarlier }, pending, onShowEarlier, onAsk }: MessagesProps) {
  const today = useToday();
  const waiting = messages.some(({ id }) => id === pending?.id) ? null : pending;
  const newest = waiting ? undefined : messages.findLast(({ role }) => role === "user");
  const { scroller, onLayout, onSuggestionsLayout } = useScrollToQuestion(waiting ? "waiting" : newest?.id);
  const suggestions = messages.at(-1)?.reply?.suggestions ?? STARTER_QUESTIONS;

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      style={styles.edgeToEdge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {hasEarlier && <Button variant="link" label="Show earlier" onPress={onShowEarlier} />}
      {messages.length === 0 && (
        <BobBubble>
          <Text variant="chat">{GREETING}</Text>
        </BobBubble>
      )}
      {messages.map((message) => (
        <Stack
          key={message.id}
          onLayout={message === newest ? onLayout : undefined}
          aria-live={message === messages.at(-1) ? "polite" : "off"}
        >
          {message.opensTalk && (
            <Text variant="hint" center>
              {formatMoment(message.at, today)}
            </Text>
          )}
          {message.role === "user" ? <OwnerBubble text={message.text} /> : <Answer message={message} />}
        </Stack>
      ))}
      {waiting && (
        <Stack gap="md" onLayout={onLayout}>
          <OwnerBubble text={waiting.text} />
          <BobBubble>
            <Text variant="chat" tone="muted" role="status">
              Working it out…
            </Text>
          </BobBubble>
        </Stack>
      )}
      {onAsk && suggestions.length > 0 && (
        <Stack gap="md" onLayout={onSuggestionsLayout}>
          {suggestions.map((question) => (
            <Button
              key={question}
              label={question}
              variant="outline"
              small
              style={styles.suggestion}
              onPress={() => onAsk(question)}
            />
          ))}
        </Stack>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flex: 1, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  suggestion: { alignSelf: "flex-end", maxWidth: "100%" },
});
