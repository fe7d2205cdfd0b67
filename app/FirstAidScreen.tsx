import { Disc, Inline, Notice, Panel, Row, RowGroup, Screen, Text, TopBar, type IconName } from "@/components/kit";
import { EMERGENCIES, FIRST_AID, type Emergency } from "@/records/firstAid";
import type { ScreenProps } from "./navigation/routes";

const ICONS: Record<Emergency, IconName> = {
  drowning: "help-buoy",
  entrapment: "aperture",
  electric: "flash",
  swallowed: "skull",
  eyes: "eye",
  skin: "hand-left",
  mixed: "flask",
  inhaled: "cloud",
  overheated: "thermometer",
  infection: "pulse",
  injury: "bandage",
  gas: "flame",
  exposed: "medkit",
};

export function FirstAidScreen({ route, navigation }: ScreenProps<"FirstAid">) {
  const chosen = EMERGENCIES.find((emergency) => emergency === route.params?.emergency);
  if (chosen) return <FirstAidSteps emergency={chosen} />;
  return (
    <Screen header={<TopBar title="First aid" />}>
      <Notice
        tint="act"
        icon="call"
        title="If a life is in danger, call first"
        detail="Dial 911 or your local emergency number."
      />
      <RowGroup>
        {EMERGENCIES.map((emergency) => (
          <Row
            key={emergency}
            icon={ICONS[emergency]}
            tint="act"
            title={FIRST_AID[emergency].title}
            onPress={() => navigation.push("FirstAid", { emergency })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

function FirstAidSteps({ emergency }: { emergency: Emergency }) {
  const { title, steps } = FIRST_AID[emergency];
  return (
    <Screen header={<TopBar title="First aid" />}>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {steps.map((step, at) => (
        <Panel key={step}>
          <Inline gap="md">
            <Disc text={String(at + 1)} tint="act" />
            <Text variant={at === 0 ? "label" : "chat"} selectable>
              {step}
            </Text>
          </Inline>
        </Panel>
      ))}
    </Screen>
  );
}
