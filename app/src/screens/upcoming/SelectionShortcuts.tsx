import { formatMonth, groupBy, splitDate } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getIsoMonth } from "../../components/charts/horizonGeometry";
import { AppText, Card } from "../../components/common";
import { Checkbox } from "../../components/forms";
import { SPACING } from "../../constants/theme";
import { useLanguage } from "../../hooks/useLanguage";
import { useToday } from "../../hooks/useToday";
import type { Deadline } from "./useDeadlines";
import { isSelectable, type Selection } from "./useSelection";

interface SelectionShortcutsProps {
  deadlines: Deadline[];
  selection: Selection;
}

/** Selects all of `deadlines`, or the pending ones due in the current month or a later one. */
export function SelectionShortcuts({ deadlines, selection }: SelectionShortcutsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const currentMonth = getIsoMonth(useToday());
  if (deadlines.length === 0) return null;

  const selectableRows = deadlines.filter(isSelectable);
  const meetingCount = deadlines.length - selectableRows.length;
  const pendingRows = selectableRows.filter(({ status }) => status !== "unconfirmed");
  const monthGroups = [...groupBy(pendingRows, ({ dueDate }) => getIsoMonth(dueDate))]
    .filter(([month]) => month >= currentMonth)
    .map(([month, rows]) => ({
      label: t("upcoming.selection.month", { month: formatMonth(splitDate(month).month, language, "long") }),
      rows,
    }));
  const groups = [{ label: t("upcoming.selection.all"), rows: selectableRows }, ...monthGroups];

  return (
    <Card style={styles.card}>
      <View style={styles.checkboxes}>
        {groups.map(({ label, rows }) => (
          <Checkbox
            key={label}
            label={`${label} (${rows.length})`}
            value={selection.areSelected(rows)}
            disabled={rows.length === 0}
            onChange={() => selection.toggleRows(rows)}
          />
        ))}
      </View>
      {meetingCount > 0 && (
        <AppText variant="caption" tone="neutral" style={styles.remark}>
          {t("upcoming.selection.meetingsSkipped", { count: meetingCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs, paddingLeft: 20 },
  checkboxes: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg },
  remark: { paddingBottom: SPACING.sm },
});
