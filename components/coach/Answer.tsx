import { openURL } from "expo-linking";
import { Button, Text } from "@/components/kit";
import type { CoachMessage } from "@/records/schemas";
import { WEATHER_CREDIT, WEATHER_CREDIT_URL } from "@/records/weatherCredit";
import { BobBubble } from "./Bubble";
import { DoseCard } from "./DoseCard";

export function Answer({ message: { text, reply } }: { message: CoachMessage }) {
  const paragraphs = text.replaceAll(`${WEATHER_CREDIT}.`, "").trim().split(/\n+/);
  return (
    <BobBubble>
      {paragraphs.map((paragraph, at) => (
        <Text key={at} variant="chat" selectable>
          {paragraph}
        </Text>
      ))}
      {reply?.doses.map(({ detail }, at) => (
        <DoseCard key={at} step={detail} />
      ))}
      {text.includes(WEATHER_CREDIT) && (
        <Button role="link" variant="link" label={WEATHER_CREDIT} onPress={() => openURL(WEATHER_CREDIT_URL)} />
      )}
    </BobBubble>
  );
}
