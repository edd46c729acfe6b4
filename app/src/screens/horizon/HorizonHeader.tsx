import { formatPeriodLabel } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GUTTER_WIDTH, MonthStrip, TodayLine } from "../../components/charts";
import { AppText, Row } from "../../components/common";
import { PINNED_TEXT_MAX_SCALE, RADIUS, SPACING } from "../../constants/theme";
import { useFormatDate, useLanguage } from "../../hooks/useLanguage";
import { createStyleHook } from "../../hooks/useTheme";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import { countByMonth } from "./horizonRows";
import type { HorizonLayout } from "./useHorizonLayout";

interface HorizonHeaderProps {
  layout: HorizonLayout;
  obligations: ObligationWithRule[];
}

/** The pinned top of the chart. */
export function HorizonHeader({ layout: { scale, isWide }, obligations }: HorizonHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const pendingCounts = countByMonth(obligations);
  const pendingCount = obligations.filter(({ status }) => status !== "done").length;
  const total = t("horizon.total", { count: pendingCount });
  const monthDescriptions = [...pendingCounts].map(([month, count]) =>
    t("horizon.monthCount", { month: formatPeriodLabel(month, language), count }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[total, ...monthDescriptions].join(". ")}
      testID="horizon-header"
      style={styles.header}
    >
      <TodayLine scale={scale} />
      {isWide && (
        <View style={styles.titles}>
          <AppText variant="heading">{total}</AppText>
          <AppText variant="small" tone="neutral">
            {formatPeriodLabel(`${scale.today}/${scale.endDate}`, language)}
          </AppText>
        </View>
      )}
      <View style={{ width: scale.width }}>
        <Row isWrapping isJustified gap={0} style={styles.captions}>
          <View style={styles.todayFlag}>
            <AppText
              variant="captionStrong"
              maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}
              style={styles.todayText}
            >
              {t("horizon.today", { date: formatDate(scale.today, { hasYear: false }) })}
            </AppText>
          </View>
          {!isWide && (
            <AppText
              variant="caption"
              tone="neutral"
              maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}
              style={styles.total}
            >
              {t("horizon.count", { count: pendingCount })}
            </AppText>
          )}
        </Row>
        <MonthStrip scale={scale} obligations={obligations} pendingCounts={pendingCounts} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.line,
    borderBottomColor: colors.controlLine,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  titles: { flex: 1, paddingHorizontal: SPACING.md },
  captions: { paddingLeft: GUTTER_WIDTH, paddingRight: 12, paddingBottom: 2 },
  todayFlag: {
    maxWidth: "100%",
    paddingVertical: 3,
    paddingHorizontal: SPACING.sm,
    borderBottomRightRadius: RADIUS.md,
    backgroundColor: tones.brand.main,
  },
  todayText: { color: colors.onMain },
  total: { paddingLeft: SPACING.sm },
}));
