import type { ButtonProps } from "./Button";
import { useButtonLook } from "./buttonLooks";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface IconButtonProps extends Pick<ButtonProps, "label" | "onPress" | "variant" | "disabled" | "style"> {
  icon: IconName;
}

/** A round button whose label is spoken, not shown. */
export function IconButton({ icon, variant = "card", style, ...rest }: IconButtonProps) {
  const { tone, pill } = useButtonLook(variant, rest.disabled);
  return (
    <Tappable style={[pill, style]} {...rest}>
      <Icon name={icon} size={22} tone={tone} />
    </Tappable>
  );
}
