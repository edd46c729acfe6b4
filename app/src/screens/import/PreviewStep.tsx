import type { DateField, DateOrder } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Chip, Notice, SectionHeader } from "../../components/common";
import { RadioField } from "../../components/forms";
import { SPACING } from "../../constants/theme";
import { filterRows, ROW_FILTERS, type RowFilter } from "./rowFilters";
import { RowList } from "./RowList";
import type { Preview } from "./useImport";

interface PreviewStepProps {
  preview: Preview;
  onAnswer: (field: DateField, order: DateOrder) => void;
}

export function PreviewStep({ preview, onAnswer }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [chosenFilter, setChosenFilter] = useState<RowFilter>("all");
  const { rows, upload, dateQuestions } = preview;
  const availableFilters = ROW_FILTERS.filter((filter) => filterRows(rows, filter).length > 0);
  // Answering a question can leave the chosen filter without rows.
  const activeFilter = availableFilters.includes(chosenFilter) ? chosenFilter : "all";

  const renderIgnoredNotice = (key: "ignoredColumns" | "ignoredSheets"): ReactElement | false =>
    preview[key].length > 0 && (
      <Notice
        icon="eye-off-outline"
        message={t(`spreadsheets.preview.${key}`, { names: preview[key].join(", ") })}
      />
    );

  return (
    <RowList rows={filterRows(rows, activeFilter)}>
      <SectionHeader title={t("spreadsheets.preview.title", { count: rows.length })}>
        <AppText variant="small" tone="neutral">
          {upload.fileName}
        </AppText>
      </SectionHeader>
      <AppText variant="small" tone="neutral">
        {t("spreadsheets.preview.hint")}
      </AppText>
      {dateQuestions.map(({ field, heading, example, choices }) => (
        <Card key={field}>
          <RadioField
            label={t("spreadsheets.preview.dateQuestion", { heading, example })}
            hint={t("spreadsheets.preview.dateQuestionHint")}
            options={choices.map(({ order, label }) => ({
              value: order,
              label,
              hint: t(`spreadsheets.preview.dateOrders.${order}`),
            }))}
            value={upload.dateAnswers[field]}
            onChange={(order) => onAnswer(field, order)}
          />
        </Card>
      ))}
      {renderIgnoredNotice("ignoredColumns")}
      {renderIgnoredNotice("ignoredSheets")}
      <View role="radiogroup" aria-label={t("spreadsheets.preview.filter")} style={styles.filters}>
        {availableFilters.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={`${t(`spreadsheets.preview.filters.${filter}`)} (${filterRows(rows, filter).length})`}
            isSelected={filter === activeFilter}
            onPress={() => setChosenFilter(filter)}
          />
        ))}
      </View>
    </RowList>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
