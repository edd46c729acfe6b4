import { formatMonth, splitDate } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GUTTER_WIDTH } from "../../components/charts";
import { AppText, Card, Icon, Touchable } from "../../components/common";
import { STATUS_TONES } from "../../constants/appearance";
import { SPACING, type Tone } from "../../constants/theme";
import { useLanguage } from "../../hooks/useLanguage";
import { useObligationText } from "../../hooks/useObligationText";
import { createStyleHook } from "../../hooks/useTheme";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import type { HorizonSummary, SummaryFilter } from "./horizonRows";
import { LABEL_COLUMN_WIDTH } from "./useHorizonLayout";

interface SummaryCardProps {
  nextObligation: ObligationWithRule | undefined;
  summary: HorizonSummary;
  /** Puts the figures beside the next deadline instead of below it. */
  isWide: boolean;
  activeFilter: SummaryFilter | null;
  onChangeFilter: (filter: SummaryFilter | null) => void;
}

interface SummaryCell {
  filter: SummaryFilter;
  figure: string | number;
  tone?: Tone;
}

/** The earliest pending deadline, overdue or not, over three figures that each filter the chart. */
export function SummaryCard({
  nextObligation,
  summary,
  isWide,
  activeFilter,
  onChangeFilter,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { overdue, open, busiestMonth } = summary;
  const cells: SummaryCell[] = [
    { filter: "overdue", figure: overdue.length, tone: "danger" },
    { filter: "open", figure: open.length, tone: "brand" },
    {
      filter: "busiest",
      figure: busiestMonth ? formatMonth(splitDate(busiestMonth).month, language, "short") : "–",
    },
  ];

  const renderCell = ({ filter, figure, tone }: SummaryCell, index: number): ReactElement => {
    const isActive = filter === activeFilter;
    const isEmpty = summary[filter].length === 0;
    return (
      <Touchable
        key={filter}
        role="checkbox"
        aria-checked={isActive}
        onPress={() => onChangeFilter(isActive ? null : filter)}
        style={[styles.cell, index > 0 && styles.dividedCell, isActive && styles.activeCell]}
      >
        <AppText variant="heading" tone={isEmpty ? "neutral" : tone} style={isActive && styles.activeText}>
          {figure}
        </AppText>
        <AppText variant="caption" tone="neutral" isCentered style={isActive && styles.activeText}>
          {t(`horizon.summary.${filter}`)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      {nextObligation && (
        <View style={isWide ? styles.nextColumn : styles.nextRow}>
          <NextDeadline obligation={nextObligation} />
        </View>
      )}
      <View style={styles.cells}>{cells.map(renderCell)}</View>
    </Card>
  );
}

function NextDeadline({ obligation }: { obligation: ObligationWithRule }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const text = useObligationText(obligation);
  const tone = STATUS_TONES[obligation.status];
  return (
    <Touchable
      onPress={() => navigation.navigate("ObligationDetail", { id: obligation.id })}
      style={styles.next}
    >
      <View style={styles.nextLabels}>
        <AppText variant="captionStrong" tone={tone}>
          {t(obligation.status === "overdue" ? "horizon.summary.missed" : "horizon.summary.next", {
            date: text.shortDueDate,
            daysLeft: text.daysLeft,
          })}
        </AppText>
        <AppText variant="bodyStrong">{text.title}</AppText>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  wideCard: { flexDirection: "row" },
  nextRow: { borderBottomWidth: 1, borderBottomColor: colors.line },
  nextColumn: {
    width: LABEL_COLUMN_WIDTH + GUTTER_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
  next: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 10,
    paddingLeft: SPACING.md,
    paddingRight: 12,
  },
  nextLabels: { flex: 1 },
  cells: { flexGrow: 1, alignContent: "stretch", flexDirection: "row", flexWrap: "wrap" },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: "33%",
    paddingVertical: 6,
    paddingHorizontal: SPACING.xs,
    outlineOffset: -2,
  },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.line },
  activeCell: { backgroundColor: tones.brand.main },
  activeText: { color: colors.onMain },
}));
