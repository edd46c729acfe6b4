import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GUTTER_WIDTH, PeriodTrack, TodayLine } from "../../components/charts";
import { AppText, Icon, Row, Touchable } from "../../components/common";
import { CATEGORY_ICONS, isUrgentStatus, STATUS_TONES } from "../../constants/appearance";
import { SPACING } from "../../constants/theme";
import { useObligationText } from "../../hooks/useObligationText";
import { createStyleHook, useTheme } from "../../hooks/useTheme";
import type { HorizonRowData } from "./horizonRows";
import type { HorizonLayout } from "./useHorizonLayout";

interface HorizonRowProps {
  row: HorizonRowData;
  layout: HorizonLayout;
  isSeriesExpanded: boolean;
  onToggleSeries: () => void;
}

export function HorizonRow({ row, layout, isSeriesExpanded, onToggleSeries }: HorizonRowProps): ReactElement {
  const { obligation, laterOccurrences, isNested } = row;
  const { scale, isWide } = layout;
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const text = useObligationText(obligation);
  const openDetail = (): void => navigation.navigate("ObligationDetail", { id: obligation.id });
  const toggleLabel = t(isSeriesExpanded ? "horizon.hideSeries" : "horizon.showSeries", {
    count: laterOccurrences.length,
  });

  const labels = (
    <View style={[styles.labels, isWide && styles.wideLabels]}>
      <View style={styles.line}>
        <AppText variant="smallStrong" style={styles.lineStart}>
          {text.title}
        </AppText>
        <AppText
          variant="smallStrong"
          tone={isUrgentStatus(obligation.status) ? STATUS_TONES[obligation.status] : undefined}
          style={[styles.lineEnd, styles.dueDate]}
        >
          {text.shortDueDate}
        </AppText>
      </View>
      <View style={styles.line}>
        <Row gap={SPACING.xs} style={styles.lineStart}>
          <Icon name={CATEGORY_ICONS[obligation.rule.category]} size={14} />
          <AppText variant="caption" tone="neutral">
            {isWide ? text.opening : text.shortOpening}
          </AppText>
        </Row>
        <AppText
          variant={obligation.status === "upcoming" ? "caption" : "captionStrong"}
          tone={STATUS_TONES[obligation.status]}
          style={styles.lineEnd}
        >
          {text.status}
        </AppText>
      </View>
    </View>
  );
  const track = (
    <PeriodTrack
      scale={scale}
      obligation={obligation}
      laterOccurrences={isSeriesExpanded ? [] : laterOccurrences}
    />
  );

  return (
    <View testID="horizon-row" style={[styles.row, isNested && styles.nestedRow]}>
      <TodayLine scale={scale} />
      {laterOccurrences.length === 0 ? (
        <Touchable
          aria-label={text.sentence}
          onPress={openDetail}
          style={isWide ? styles.columns : styles.stack}
        >
          {labels}
          {track}
        </Touchable>
      ) : (
        <View style={isWide && styles.columns}>
          <Touchable aria-label={text.sentence} onPress={openDetail} style={isWide && styles.lineStart}>
            {labels}
          </Touchable>
          <Touchable
            aria-label={`${toggleLabel}, ${text.title}`}
            aria-expanded={isSeriesExpanded}
            onPress={onToggleSeries}
          >
            {track}
            <Row gap={SPACING.xs} style={styles.toggle}>
              <AppText variant="captionStrong" tone="brand">
                {toggleLabel}
              </AppText>
              <Icon
                name={isSeriesExpanded ? "chevron-up" : "chevron-down"}
                size={14}
                color={tones.brand.main}
              />
            </Row>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const TEXT_INSET = GUTTER_WIDTH + SPACING.sm;

const useStyles = createStyleHook(({ colors }) => ({
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.line, backgroundColor: colors.card },
  nestedRow: { backgroundColor: colors.page },
  stack: { paddingBottom: 6 },
  columns: { flexDirection: "row", alignItems: "center" },
  labels: { gap: 2, paddingTop: 10, paddingBottom: 2, paddingLeft: TEXT_INSET, paddingRight: 12 },
  wideLabels: { flexGrow: 1, flexShrink: 1, paddingBottom: 10, paddingLeft: SPACING.md },
  line: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  lineStart: { flex: 1 },
  lineEnd: { maxWidth: "45%", textAlign: "right" },
  dueDate: { marginLeft: SPACING.sm },
  toggle: { paddingTop: 2, paddingLeft: TEXT_INSET, paddingRight: 12 },
}));
