import { DISCLAIMER } from "@jalon/contract";
import type { ReactElement } from "react";
import { PINNED_TEXT_MAX_SCALE } from "../../constants/theme";
import { useLanguage } from "../../hooks/useLanguage";
import { AppText } from "../common";

/** The one-line disclaimer, for a screen's pinned footer. */
export function DisclaimerLine(): ReactElement {
  const language = useLanguage();
  return (
    <AppText variant="caption" tone="neutral" isCentered maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}>
      {DISCLAIMER.line[language]}
    </AppText>
  );
}
