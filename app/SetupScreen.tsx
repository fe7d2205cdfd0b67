import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { FormProvider } from "react-hook-form";
import { Keyboard } from "react-native";
import { Button, Screen, TopBar } from "@/components/kit";
import { PARTS } from "@/components/pools/parts";
import { AccountMenu } from "@/components/setup/AccountMenu";
import { BobSays } from "@/components/setup/BobSays";
import { StepProgress } from "@/components/setup/StepProgress";
import { SETUP_STEPS } from "@/components/setup/steps";
import { plural } from "@/engine";
import { useSetup, type Setup } from "@/hooks/useSetup";
import type { PoolPart } from "@/services/pools/poolForm";

// Each step is a screen, so that the phone's own back gesture returns to the step before.
const Steps = createNativeStackNavigator<Record<PoolPart, undefined>>();

export function SetupScreen() {
  const setup = useSetup();
  return (
    <FormProvider {...setup.form}>
      <Steps.Navigator screenOptions={{ headerShown: false }}>
        {SETUP_STEPS.map((step, index) => (
          <Steps.Screen key={step.part} name={step.part}>
            {({ navigation }) => <Step {...step} index={index} setup={setup} goTo={navigation.navigate} />}
          </Steps.Screen>
        ))}
      </Steps.Navigator>
    </FormProvider>
  );
}

type StepProps = (typeof SETUP_STEPS)[number] & { index: number; setup: Setup; goTo: (part: PoolPart) => void };

function Step({ part, question, aside, index, setup, goTo }: StepProps) {
  const { Fields } = PARTS[part];
  const next = SETUP_STEPS[index + 1]?.part;
  const shelf = setup.productCount > 0 ? plural(setup.productCount, "product") : "no products";

  async function goOn() {
    Keyboard.dismiss();
    // The earlier steps are checked too, since a link can open Setup partway through.
    const refused = await setup.firstRefused(SETUP_STEPS.slice(0, index + 1).map((step) => step.part));
    if (refused) return goTo(refused);
    if (next === "products") setup.suggestShelf();
    if (next) goTo(next);
    else setup.finish();
  }

  return (
    <Screen
      header={
        <TopBar action={setup.isFirst && index === 0 && <AccountMenu />}>
          <StepProgress step={index + 1} steps={SETUP_STEPS.length} />
        </TopBar>
      }
      dock={
        next ? (
          <Button label="Next" iconAfter="arrow-forward" onPress={goOn} />
        ) : (
          <Button label={`Finish with ${shelf}`} busy={setup.isSaving} onPress={goOn} />
        )
      }
    >
      <BobSays question={question} aside={aside} />
      <Fields units={setup.units} />
    </Screen>
  );
}
