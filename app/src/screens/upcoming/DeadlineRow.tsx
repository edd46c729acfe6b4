import { formatPeriodLabel } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Disc, Stack, Touchable } from "../../components/common";
import { CheckMark } from "../../components/forms";
import { CATEGORY_ICONS, STATUS_TONES } from "../../constants/appearance";
import { RADIUS, SPACING } from "../../constants/theme";
import { useFormatDate, useLanguage } from "../../hooks/useLanguage";
import { createStyleHook } from "../../hooks/useTheme";
import { useToday } from "../../hooks/useToday";
import { describeDaysLeft } from "../../utils/deadlineText";
import type { Deadline } from "./useDeadlines";
import { isSelectable, type Selection } from "./useSelection";

interface DeadlineRowProps {
  deadline: Deadline;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  /** Makes a selectable row a checkbox instead of a link to its detail. */
  onToggle?: Selection["toggleRows"];
}

export const DeadlineRow = memo(function DeadlineRow({
  deadline,
  isFirst,
  isLast,
  isSelected,
  onToggle,
}: DeadlineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const today = useToday();
  const { id, rule, corporationName, periodLabel, dueDate, status } = deadline;
  const tone = STATUS_TONES[status];
  const isCheckbox = onToggle !== undefined && isSelectable(deadline);
  const isUnconfirmed = status === "unconfirmed";

  // A row states what its section's title does not: the due date under "Overdue", the status under a date.
  const describeTiming = (): string => {
    const dueDateText = t("upcoming.dueDate", { date: formatDate(dueDate) });
    if (isUnconfirmed) return dueDateText;
    const prefix = status === "overdue" ? dueDateText : t(`kit.status.${status}`);
    return `${prefix} · ${describeDaysLeft(t, dueDate, today)}`;
  };

  const handlePress = (): void => {
    if (isCheckbox) onToggle([deadline]);
    else navigation.navigate("ObligationDetail", { id });
  };

  return (
    <Touchable
      testID="deadline-row"
      role={isCheckbox ? "checkbox" : "button"}
      aria-checked={isCheckbox ? isSelected : undefined}
      onPress={handlePress}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <View style={styles.leading}>
        {isCheckbox ? (
          <CheckMark isChecked={isSelected} />
        ) : (
          <Disc icon={CATEGORY_ICONS[rule.category]} tone={tone} />
        )}
      </View>
      <Stack isFlexible gap={2}>
        {/* "Were these filed?" groups its rows under the rule's title. */}
        {!isUnconfirmed && <AppText variant="bodyStrong">{rule.title[language]}</AppText>}
        <AppText variant={isUnconfirmed ? "bodyStrong" : "small"}>{corporationName}</AppText>
        <View style={styles.facts}>
          <AppText variant="caption" tone="neutral">
            {t("obligation.period", { period: formatPeriodLabel(periodLabel, language) })}
          </AppText>
          <AppText variant="captionStrong" tone={tone}>
            {describeTiming()}
          </AppText>
        </View>
      </Stack>
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  lastRow: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  leading: { alignItems: "center", width: 40 },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    rowGap: 2,
  },
}));
