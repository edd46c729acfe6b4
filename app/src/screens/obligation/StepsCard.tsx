import type { Step } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, Notice, Stack } from "../../components/common";
import { RADIUS } from "../../constants/theme";
import { useFormatDate, useLanguage } from "../../hooks/useLanguage";
import { createStyleHook } from "../../hooks/useTheme";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import { GRADE_APPEARANCE } from "./gradeAppearance";
import { describeStep } from "./stepText";

/** "How this date is counted", and how far that was checked. */
export function StepsCard({ obligation }: { obligation: ObligationWithRule }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const { rule, explanation } = obligation;
  const anchorLabels = rule.anchorLabels.map((label) => label[language]);

  const renderStep = (step: Step, index: number): ReactElement => {
    const nextStep = explanation.steps[index + 1];
    const isLast = nextStep === undefined;
    return (
      <View key={index} accessible role="listitem" style={styles.step}>
        <View style={styles.rail}>
          <View style={[styles.node, isLast && styles.lastNode]} />
          {/* An anchor starts a separate limit, so no connector leads to it. */}
          {!isLast && nextStep.kind !== "anchor" && <View style={styles.connector} />}
        </View>
        <Stack gap={0} isFlexible style={!isLast && styles.spacedLabels}>
          <AppText variant="small" tone="neutral">
            {describeStep(t, step, anchorLabels)}
          </AppText>
          <AppText variant={isLast ? "bodyStrong" : "body"}>
            {formatDate(step.date, { month: "long" })}
          </AppText>
        </Stack>
      </View>
    );
  };

  return (
    <Card title={t("obligation.steps.title")}>
      <View role="list">{explanation.steps.map(renderStep)}</View>
      <Notice
        {...GRADE_APPEARANCE[rule.dateGrade]}
        title={t(`obligation.dateGrade.${rule.dateGrade}`)}
        message={t("obligation.checkedOn", { date: formatDate(rule.checkedOn) })}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  step: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center", gap: 4, paddingTop: 4 },
  node: { width: 12, height: 12, borderWidth: 2, borderColor: tones.brand.main, borderRadius: RADIUS.pill },
  lastNode: { backgroundColor: tones.brand.main },
  connector: { flex: 1, width: 2, backgroundColor: colors.line },
  spacedLabels: { paddingBottom: 12 },
}));
