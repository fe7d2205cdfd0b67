import { StyleSheet } from "react-native";
import { Bob, Hero, Stack, Text } from "@/components/kit";
import type { Status } from "@/engine";
import { useIsCramped } from "@/hooks/useIsCramped";

interface BobHeroProps {
  title: string;
  text: string;
  mood: Status;
  guide?: boolean;
}

/** Stands where the step card would, when there is no step. */
export function BobHero({ title, text, ...bob }: BobHeroProps) {
  return (
    <Hero ripples="none" style={styles.hero}>
      <Stack gap="xs" grow>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text>{text}</Text>
      </Stack>
      <Bob {...bob} size={useIsCramped() ? 84 : 116} halo />
    </Hero>
  );
}

const styles = StyleSheet.create({ hero: { flexDirection: "row", alignItems: "center" } });
