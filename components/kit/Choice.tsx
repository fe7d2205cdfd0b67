import { use } from "react";
import { SPACE } from "@/constants/layout";
import { OnCard } from "@/contexts/ThemeContext";
import { useButtonLook } from "./buttonLooks";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

interface ChoiceProps extends Pick<TappableProps, "onPress" | "role" | "style"> {
  label: string;
  icon?: IconName;
  selected: boolean;
}

/** A chip that fills with ink when chosen. */
export function Choice({ label, icon, selected, role = "radio", style, onPress }: ChoiceProps) {
  const resting = use(OnCard) ? "well" : "card";
  const { pill } = useButtonLook(selected ? "ink" : resting);
  const tone = selected ? "onInk" : "soft";
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[pill, { gap: 6, maxWidth: "100%", paddingHorizontal: SPACE.md }, style]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="strong" tone={tone} center>
        {label}
      </Text>
    </Tappable>
  );
}
