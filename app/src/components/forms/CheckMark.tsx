import type { ReactElement } from "react";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "../common";

interface CheckMarkProps {
  isChecked: boolean;
  shape?: "checkbox" | "radio";
}

const ICONS = {
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
} as const;

export function CheckMark({ isChecked, shape = "checkbox" }: CheckMarkProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Icon
      name={ICONS[shape][isChecked ? "checked" : "unchecked"]}
      size={24}
      color={isChecked ? tones.brand.main : colors.hint}
    />
  );
}
