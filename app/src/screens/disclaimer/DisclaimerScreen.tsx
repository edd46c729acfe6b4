import { DISCLAIMER } from "@jalon/contract";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";

export function DisclaimerScreen(): ReactElement {
  return <Text>{DISCLAIMER.paragraphs[useLanguage()].join("\n\n")}</Text>;
}
