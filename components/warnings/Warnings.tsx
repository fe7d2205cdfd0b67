import { openURL } from "expo-linking";
import { StyleSheet } from "react-native";
import { Notice, Tappable, Text, type IconName } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { useToday } from "@/hooks/useToday";
import { useWarnings } from "@/hooks/useWarnings";
import type { Warning } from "@/records/schemas";
import { WEATHER_CREDIT, WEATHER_CREDIT_URL } from "@/records/weatherCredit";
import { isAboutWeather, warningTitle } from "@/services/water/warnings";

const ICONS: Record<Warning["kind"], IconName> = { rain: "rainy", heat: "sunny", fc_drop: "trending-down" };

export function Warnings({ poolId }: { poolId: string }) {
  const warnings = useWarnings(poolId);
  const today = new Date(useToday());
  return (
    <>
      {warnings.map((warning) => (
        <Notice
          key={warning.id}
          tint="attention"
          icon={ICONS[warning.kind]}
          title={warningTitle(warning, today)}
          detail={warning.message}
        />
      ))}
      {warnings.some(isAboutWeather) && (
        <Tappable role="link" onPress={() => openURL(WEATHER_CREDIT_URL)} style={styles.credit}>
          <Text variant="hint" style={styles.creditText}>
            {WEATHER_CREDIT}
          </Text>
        </Tappable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The target keeps its full height by reaching into the gaps above and below.
  credit: { alignSelf: "center", justifyContent: "center", marginVertical: -SPACE.md },
  creditText: { textDecorationLine: "underline" },
});
