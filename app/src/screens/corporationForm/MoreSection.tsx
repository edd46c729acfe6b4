import type { Extra } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, DisclosureButton, Stack } from "../../components/common";
import { DateField } from "../../components/forms";
import { SPACING } from "../../constants/theme";
import { useToday } from "../../hooks/useToday";
import { ExtraCheckbox } from "./ExtraCheckbox";
import { getApplicableFields, resolveValues } from "./profileValues";
import { useProfileField, useProfileValues } from "./useProfileForm";

const RARE_EXTRAS: Extra[] = ["T4A", "T5018", "T5018_FISCAL", "T1135", "ON_EHT"];

/** Rare items. It starts expanded if one is answered, and cannot hide an error. */
export function MoreSection(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const values = useProfileValues();
  const isCnesstAsked = getApplicableFields(resolveValues(values)).hasCnesst;
  const listedExtras: Extra[] = isCnesstAsked ? RARE_EXTRAS : [...RARE_EXTRAS, "CNESST"];
  const anniversaryField = useProfileField("anniversaryDate");
  const hasAnswer =
    anniversaryField.value !== null || listedExtras.some((extra) => values.extras?.includes(extra));
  const [isExpanded, setIsExpanded] = useState(hasAnswer);
  if (anniversaryField.error !== undefined && !isExpanded) setIsExpanded(true);

  return (
    <Card style={styles.card}>
      <DisclosureButton
        icon="ellipsis-horizontal-circle-outline"
        title={t("profile.more")}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Stack gap={SPACING.md} style={styles.fields}>
          <Stack>
            {listedExtras.map((extra) => (
              <ExtraCheckbox key={extra} extra={extra} />
            ))}
          </Stack>
          <DateField
            {...anniversaryField}
            label={t("profile.labels.anniversaryDate")}
            hint={t("profile.hints.anniversaryDate")}
            maxDate={today}
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  fields: { paddingBottom: 12 },
});
