import { formatPeriodLabel } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText, Card, Row, SectionHeader, Stack } from "../../components/common";
import { useFormatDate, useLanguage } from "../../hooks/useLanguage";
import { useRuleTitle } from "../../hooks/useRuleTitle";
import { useTheme } from "../../hooks/useTheme";
import type { ProfilePreview } from "./useProfilePreview";

export function PreviewCard({
  preview: { status, nextDeadlines },
}: {
  preview: ProfilePreview;
}): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const getRuleTitle = useRuleTitle();
  return (
    <Card testID="preview" tone="brand" style={styles.card}>
      <SectionHeader title={t("profile.preview.title")}>
        {status === "loading" && (
          <ActivityIndicator aria-label={t("kit.loading")} color={tones.brand.onTint} />
        )}
      </SectionHeader>
      {status === "ready" || status === "loading" ? (
        nextDeadlines.map(({ ruleCode, periodLabel, dueDate }) => (
          <Row key={`${ruleCode}:${periodLabel}`} accessible style={styles.deadline}>
            <Stack gap={0} isFlexible>
              <AppText variant="smallStrong">{getRuleTitle(ruleCode)}</AppText>
              <AppText variant="caption" tone="neutral">
                {formatPeriodLabel(periodLabel, language)}
              </AppText>
            </Stack>
            <AppText variant="smallStrong" style={styles.date}>
              {formatDate(dueDate)}
            </AppText>
          </Row>
        ))
      ) : (
        <AppText variant="small">{t(`profile.preview.${status}`)}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  deadline: { alignItems: "flex-start" },
  date: { maxWidth: "45%", textAlign: "right" },
});
