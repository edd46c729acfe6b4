import type { ImportRow } from "@jalon/contract";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, Disc, SectionHeader, Stack } from "../../components/common";
import { SPACING } from "../../constants/theme";
import { filterRows } from "./rowFilters";
import { RowList } from "./RowList";

interface ResultStepProps {
  rows: ImportRow[];
  onRestart: () => void;
}

export function ResultStep({ rows, onRestart }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invalidRows = filterRows(rows, "invalid");
  return (
    <RowList rows={invalidRows}>
      <Card>
        <Stack role="alert" gap={SPACING.sm} style={styles.summary}>
          <Disc icon="checkmark" tone="success" size={56} isSolid />
          <AppText variant="title" headingLevel={2} isCentered>
            {t("spreadsheets.result.title", { count: filterRows(rows, "new").length })}
          </AppText>
          <AppText tone="neutral" isCentered>
            {t("spreadsheets.result.message")}
          </AppText>
        </Stack>
        <Stack gap={SPACING.sm}>
          <Button
            label={t("spreadsheets.result.openUpcoming")}
            icon="calendar-outline"
            onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Upcoming" }))}
          />
          <Button label={t("spreadsheets.result.importAnother")} variant="tinted" onPress={onRestart} />
        </Stack>
      </Card>
      {invalidRows.length > 0 && (
        <Stack style={styles.invalidHeader}>
          <SectionHeader title={t("spreadsheets.result.invalid", { count: invalidRows.length })} />
          <AppText variant="small" tone="neutral">
            {t("spreadsheets.result.invalidHint")}
          </AppText>
        </Stack>
      )}
    </RowList>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", paddingVertical: SPACING.sm },
  invalidHeader: { marginTop: SPACING.md },
});
