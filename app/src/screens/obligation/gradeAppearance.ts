import type { Grade } from "@jalon/contract";
import type { IconName } from "../../components/common";
import type { Tone } from "../../constants/theme";

export const GRADE_APPEARANCE: Record<Grade, { tone: Tone; icon: IconName }> = {
  A: { tone: "success", icon: "shield-checkmark-outline" },
  B: { tone: "neutral", icon: "shield-half-outline" },
  C: { tone: "warning", icon: "alert-circle-outline" },
};
