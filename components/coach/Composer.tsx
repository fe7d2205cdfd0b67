import { StyleSheet } from "react-native";
import { IconButton, TextField } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { MAX_QUESTION_LENGTH } from "@/records/api";

interface ComposerProps {
  text: string;
  locked: boolean;
  online: boolean;
  /** Why the last question went unanswered. */
  failure?: string;
  onType: (text: string) => void;
  onSend: (text: string) => void;
}

export function Composer({ text, locked, online, failure, onType, onSend }: ComposerProps) {
  const isTooLong = text.length > MAX_QUESTION_LENGTH;
  const canSend = online && !locked && !isTooLong && text.trim() !== "";
  const send = () => canSend && onSend(text);
  return (
    <TextField
      label="Ask about your water"
      placeholder="Ask about your water"
      hideLabel
      value={text}
      editable={!locked}
      aria-disabled={locked}
      error={isTooLong ? `Keep it to ${MAX_QUESTION_LENGTH.toLocaleString("en-US")} characters.` : failure}
      enterKeyHint="send"
      onChangeText={onType}
      onSubmitEditing={send}
      trailing={
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="accent"
          disabled={!canSend}
          style={styles.send}
          onPress={send}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ send: { marginRight: -SPACE.md } });
