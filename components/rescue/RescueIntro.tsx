import { BobHero } from "@/components/plan/BobHero";
import type { Water } from "@/services/water/current";
import { LaterStages } from "./StageRows";

export function RescueIntro({ water }: { water: Water }) {
  return (
    <>
      <BobHero
        guide
        mood="attention"
        title="Green water?"
        text="Five stages clear it, usually in a few days. Nobody swims until it ends."
      />
      <LaterStages water={water} />
    </>
  );
}
