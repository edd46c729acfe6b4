import type { Extra } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "../../components/forms";
import { toggleItem } from "../../utils/toggleItem";
import { useProfileField } from "./useProfileForm";

/** The T5018 covers the calendar year or the fiscal year, never both. */
const EXCLUSIVE_EXTRAS: Partial<Record<Extra, Extra>> = { T5018: "T5018_FISCAL", T5018_FISCAL: "T5018" };

export function ExtraCheckbox({ extra }: { extra: Extra }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useProfileField("extras");
  const extras = value ?? [];
  return (
    <Checkbox
      label={t(`profile.extras.${extra}`)}
      hint={t(`profile.extraHints.${extra}`)}
      value={extras.includes(extra)}
      onChange={() => onChange(toggleItem(extras, extra).filter((item) => item !== EXCLUSIVE_EXTRAS[extra]))}
    />
  );
}
