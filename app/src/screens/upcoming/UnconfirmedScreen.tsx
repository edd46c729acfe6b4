import { type Category, groupBy } from "@jalon/contract";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { HeaderWithBanner } from "../../components/banners";
import { AppText, CategoryChips, EmptyState, Screen, UnavailableState } from "../../components/common";
import { useAccountQuery } from "../../hooks/useAccountQuery";
import { useGoBack } from "../../hooks/useGoBack";
import { useLanguage } from "../../hooks/useLanguage";
import { obligationService } from "../../services/obligationService";
import { BatchOutcome } from "./BatchOutcome";
import { DeadlineList, type DeadlineSection } from "./DeadlineList";
import { SelectionShortcuts } from "./SelectionShortcuts";
import { UnconfirmedAnswers } from "./UnconfirmedAnswers";
import { useBatch } from "./useBatch";
import { useDeadlines } from "./useDeadlines";
import { useSelection } from "./useSelection";

/** "Were these filed?" for every corporation of the account, grouped by filing. */
export function UnconfirmedScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const goBack = useGoBack();
  const [category, setCategory] = useState<Category | null>(null);
  const unconfirmed = useAccountQuery(obligationService.fetchUnconfirmed);
  const deadlines = useDeadlines(unconfirmed.data ?? undefined, category);
  const selection = useSelection(deadlines);
  const batch = useBatch(selection.clearSelection);
  const hasSelection = selection.selectedIds.length > 0;

  const sections = useMemo((): DeadlineSection[] => {
    const groups = groupBy(deadlines, ({ rule }) => rule.title[language]);
    return [...groups].map(([title, data]) => ({ key: title, title, data }));
  }, [deadlines, language]);

  const footer = (hasSelection || batch.result !== null) && (
    <>
      <BatchOutcome batch={batch} />
      {hasSelection && <UnconfirmedAnswers selectedIds={selection.selectedIds} batch={batch} />}
    </>
  );

  const filters = (
    <>
      <AppText variant="small" tone="neutral">
        {t("upcoming.unconfirmed.introduction")}
      </AppText>
      <CategoryChips value={category} onChange={setCategory} />
      <SelectionShortcuts deadlines={deadlines} selection={selection} />
    </>
  );

  const emptyState =
    unconfirmed.status === "ready" ? (
      <EmptyState
        icon="checkmark-done-circle-outline"
        title={t(category === null ? "upcoming.unconfirmed.empty" : "upcoming.unconfirmed.emptyCategory")}
      />
    ) : (
      <UnavailableState status={unconfirmed.status} onRetry={unconfirmed.refresh} />
    );

  return (
    <Screen
      header={<HeaderWithBanner title={t("upcoming.unconfirmed.title")} onBack={goBack} />}
      footer={footer}
      isScrollable={false}
    >
      <DeadlineList
        sections={sections}
        selection={selection}
        header={filters}
        emptyState={emptyState}
        onRefresh={unconfirmed.refresh}
      />
    </Screen>
  );
}
