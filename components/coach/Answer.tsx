import { openURL } from "expo-linking";
import { Button, Text } from "@/components/kit";
import type { CoachMessage } from "@/records/schemas";
import { WEATHER_CREDIT, WEATHER_CREDIT_URL } from "@/records/weatherCredit";
import { paragraphsOf } from "@/services/coach/paragraphs";
import { BobBubble } from "./Bubble";
import { DoseCard } from "./DoseCard";

export function Answer({ message: { text, reply } }: { message: CoachMessage }) {
  const paragraphs = paragraphsOf(text.replaceAll(`${WEATHER_CREDIT}.`, ""));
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
