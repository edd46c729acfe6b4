import type { ReactElement } from "react";
import { Icon } from "../../components/common";
import { useTheme } from "../../hooks/useTheme";

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Icon
      name={isChecked ? "checkbox" : "square-outline"}
      size={24}
      color={isChecked ? tones.brand.main : colors.hint}
    />
  );
}
