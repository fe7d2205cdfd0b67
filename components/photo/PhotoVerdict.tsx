import { useState } from "react";
import { StyleSheet } from "react-native";
import { Badge, Button, ChoiceGroup, Inline, Panel, Stack, Text } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { useCorrectAppearance } from "@/hooks/usePhotoChecks";
import { useSync } from "@/hooks/useSync";
import { APPEARANCES, type PhotoCheck } from "@/records/schemas";
import { formatMoment } from "@/services/dates";
import { isWaiting, takenAtOf } from "@/services/photos/checks";
import { APPEARANCE_NAMES, describeCheck, describeConfidence, isDoubtful } from "@/services/photos/wording";
import { StoredPhoto } from "./StoredPhoto";

const OPTIONS = APPEARANCES.map((value) => ({ value, label: APPEARANCE_NAMES[value] }));

interface PhotoVerdictProps {
  check: PhotoCheck;
  editable: boolean;
  now: Date;
}

export function PhotoVerdict({ check, editable, now }: PhotoVerdictProps) {
  const [isCorrecting, setCorrecting] = useState(false);
  const correct = useCorrectAppearance(check.id);
  const { title, meaning } = describeCheck(check, useSync().problem === null);
  const confidence = describeConfidence(check);
  return (
    <Panel>
      <StoredPhoto photoId={check.id} banner />
      <Stack gap="xs" aria-live="polite">
        <Inline spread wrap>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {confidence && <Badge label={confidence} tint={isDoubtful(check) ? "attention" : "neutral"} />}
        </Inline>
        <Text>{meaning}</Text>
        <Inline spread>
          <Text variant="hint">{formatMoment(takenAtOf(check), now)}</Text>
          {editable && !isWaiting(check) && !isCorrecting && (
            <Button label="Not right?" variant="link" style={styles.link} onPress={() => setCorrecting(true)} />
          )}
        </Inline>
      </Stack>
      {isCorrecting && (
        <ChoiceGroup
          label="How does it look to you?"
          columns={2}
          options={OPTIONS}
          value={check.appearance}
          onChange={(appearance) => correct.mutate(appearance, { onSuccess: () => setCorrecting(false) })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -SPACE.md } });
