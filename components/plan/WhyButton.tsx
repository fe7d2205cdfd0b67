import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/kit";
import type { Step } from "@/engine";
import { WhySheet } from "./WhySheet";

export function WhyButton({ step, small }: { step: Step; small?: boolean }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Why?"
        variant="outline"
        small={small}
        style={!small && styles.wide}
        onPress={() => setOpen(true)}
      />
      <WhySheet step={open ? step : null} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ wide: { minWidth: "32%" } });
