import { Bob, Hero, Inline, Row, RowGroup, Stack, Text } from "@/components/kit";
import { useIsCramped } from "@/hooks/useIsCramped";

export function PhotoTips() {
  const isCramped = useIsCramped();
  return (
    <>
      <Hero>
        <Inline>
          <Stack gap="xs" grow>
            <Text variant="title">Fill the frame with water</Text>
            <Text>See if it’s clear, cloudy or green. No kit needed.</Text>
          </Stack>
          {!isCramped && <Bob mood="good" size={116} guide />}
        </Inline>
      </Hero>
      <RowGroup>
        <Row icon="scan-outline" title="Aim where it’s deepest" detail="Leave out the lawn and the sky" />
        <Row icon="sunny-outline" title="Use daylight" detail="Keep the sun behind you to cut glare" />
        <Row icon="lock-closed-outline" title="It stays private" detail="No location, and no outside service" />
      </RowGroup>
    </>
  );
}
