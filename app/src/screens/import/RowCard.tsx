import type { ImportRow } from "@jalon/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Badge, Card, Notice, Row } from "../../components/common";
import { SPACING, type Tone } from "../../constants/theme";
import { RowAnswers } from "./RowAnswers";

const ROW_TONES: Record<ImportRow["status"], Tone> = {
  new: "success",
  duplicate: "neutral",
  invalid: "danger",
};

export const RowCard = memo(function RowCard({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { line, status, name, corporation, events = [], archived, problems, warnings } = row;
  const isNew = status === "new";
  return (
    <Card
      testID="import-row"
      style={[styles.card, isNew && warnings.length === 0 && styles.cardEndingInDisclosure]}
    >
      <Row isWrapping>
        <AppText variant="caption" tone="neutral" style={styles.line}>
          {t("spreadsheets.row.line", { line })}
        </AppText>
        {archived && <Badge label={t("corporations.archivedBadge")} />}
        <Badge label={t(`spreadsheets.row.statuses.${status}`)} tone={ROW_TONES[status]} />
      </Row>
      <AppText variant="bodyStrong">
        {corporation?.legalName ?? (name || t("spreadsheets.row.unnamed"))}
      </AppText>
      {isNew && corporation && <RowAnswers corporation={corporation} events={events} />}
      {problems.map((problem) => (
        <Notice key={problem} tone="danger" message={problem} />
      ))}
      {warnings.map((warning) => (
        <Notice key={warning} tone={isNew ? "warning" : "neutral"} message={warning} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 12 },
  cardEndingInDisclosure: { paddingBottom: 0 },
  line: { flexGrow: 1 },
});
