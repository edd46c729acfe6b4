import { CATEGORIES, type Category } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";
import { Button, CategoryChips, EmptyState, Stack } from "../../components/common";
import { SPACING } from "../../constants/theme";
import { useContentStyle } from "../../hooks/useContentStyle";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { createStyleHook } from "../../hooks/useTheme";
import { useToday } from "../../hooks/useToday";
import { toggleItem } from "../../utils/toggleItem";
import type { HorizonData } from "./horizonData";
import { HorizonFooter } from "./HorizonFooter";
import { HorizonHeader } from "./HorizonHeader";
import { HorizonRow } from "./HorizonRow";
import { buildRows, splitSections, summarizeHorizon, type SummaryFilter } from "./horizonRows";
import { QuestionsCard } from "./QuestionsCard";
import { SummaryCard } from "./SummaryCard";
import { useHorizonLayout } from "./useHorizonLayout";

interface HorizonListProps {
  data: HorizonData;
  onRefresh: () => Promise<void>;
}

export function HorizonList({ data, onRefresh }: HorizonListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const contentStyle = useContentStyle("wide");
  const refreshControl = useRefreshControl(onRefresh);
  const [layout, handleLayout] = useHorizonLayout();
  const [category, setCategory] = useState<Category | null>(null);
  const [summaryFilter, setSummaryFilter] = useState<SummaryFilter | null>(null);
  const [expandedRuleCodes, setExpandedRuleCodes] = useState<string[]>([]);

  const categories = CATEGORIES.filter(
    (candidate) => candidate === category || data.obligations.some(({ rule }) => rule.category === candidate),
  );
  const inCategory = data.obligations.filter(({ rule }) => category === null || rule.category === category);
  const { current, later, history } = splitSections(inCategory, today);
  const summary = summarizeHorizon(current, today);
  const charted = summaryFilter ? summary[summaryFilter] : current;
  const isFiltered = category !== null || summaryFilter !== null;

  const clearFilters = (): void => {
    setCategory(null);
    setSummaryFilter(null);
  };

  const listHeader = (
    <Stack onLayout={handleLayout} style={styles.listHeader}>
      <Stack gap={SPACING.sm}>
        <SummaryCard
          nextObligation={inCategory.find(({ status }) => status !== "done")}
          summary={summary}
          isWide={layout.isWide}
          activeFilter={summaryFilter}
          onChangeFilter={setSummaryFilter}
        />
        <QuestionsCard {...data} />
      </Stack>
      <CategoryChips value={category} onChange={setCategory} categories={categories} />
    </Stack>
  );

  const emptyChart = (
    <View style={styles.emptyChart}>
      <EmptyState icon="calendar-clear-outline" title={t(isFiltered ? "horizon.noMatch" : "horizon.empty")}>
        {isFiltered && <Button label={t("horizon.clearFilters")} variant="tinted" onPress={clearFilters} />}
      </EmptyState>
    </View>
  );

  return (
    <SectionList
      sections={[{ data: buildRows(charted, expandedRuleCodes) }]}
      keyExtractor={(row) => row.obligation.id}
      stickySectionHeadersEnabled
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={listHeader}
      renderSectionHeader={() => <HorizonHeader layout={layout} obligations={charted} />}
      renderItem={({ item: row }) => (
        <HorizonRow
          row={row}
          layout={layout}
          isSeriesExpanded={expandedRuleCodes.includes(row.obligation.ruleCode)}
          onToggleSeries={() => setExpandedRuleCodes(toggleItem(expandedRuleCodes, row.obligation.ruleCode))}
        />
      )}
      renderSectionFooter={() => (charted.length === 0 ? emptyChart : null)}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={<HorizonFooter calendar={data.calendar} later={later} history={history} />}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { paddingTop: 12 },
  listHeader: { paddingBottom: SPACING.xs },
  // Above the sticky header's zIndex of 10, so that the months leave the screen with the last row.
  footer: { zIndex: 11, backgroundColor: colors.page },
  emptyChart: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.line, backgroundColor: colors.card },
}));
