import { type Category, groupBy, UPCOMING_DAY_COUNTS, type UpcomingDayCount } from "@jalon/contract";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { HeaderWithBanner } from "../../components/banners";
import {
  Button,
  CategoryChips,
  EmptyState,
  Notice,
  Row,
  Screen,
  SegmentedControl,
  TextLink,
  UnavailableState,
} from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";
import { useAndroidBackButton } from "../../hooks/useAndroidBackButton";
import { useFormatDate } from "../../hooks/useLanguage";
import { useUpcoming } from "../../hooks/useUpcoming";
import { BatchOutcome } from "./BatchOutcome";
import { DeadlineList, type DeadlineSection } from "./DeadlineList";
import { SelectionShortcuts } from "./SelectionShortcuts";
import { UnconfirmedLink } from "./UnconfirmedLink";
import { useBatch } from "./useBatch";
import { type Deadline, useDeadlines } from "./useDeadlines";
import { useSelection } from "./useSelection";

/** Groups sorted `deadlines` into the overdue ones, then one section per due date. */
function useDueDateSections(deadlines: Deadline[]): DeadlineSection[] {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return useMemo(() => {
    const groups = groupBy(deadlines, ({ status, dueDate }) => (status === "overdue" ? status : dueDate));
    return [...groups].map(([key, data]) =>
      key === "overdue"
        ? { key, data, title: t("kit.status.overdue"), tone: "danger" }
        : { key, data, title: formatDate(key, { month: "long" }) },
    );
  }, [deadlines, formatDate, t]);
}

export function UpcomingScreen(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const [dayCount, setDayCount] = useState<UpcomingDayCount>(UPCOMING_DAY_COUNTS[0]);
  const [category, setCategory] = useState<Category | null>(null);
  const [isSelecting, setIsSelecting] = useState(false);
  const upcoming = useUpcoming(dayCount);
  const deadlines = useDeadlines(upcoming.data?.obligations, category);
  const sections = useDueDateSections(deadlines);
  const selection = useSelection(deadlines);
  const incompleteAfter = upcoming.data?.incompleteAfter;

  const stopSelecting = (): void => {
    setIsSelecting(false);
    selection.clearSelection();
  };
  const batch = useBatch(stopSelecting);
  useAndroidBackButton(isSelecting ? stopSelecting : null);

  const startSelecting = (): void => {
    setIsSelecting(true);
    batch.dismissResult();
  };

  const headerAction = isSelecting ? (
    <TextLink label={t("kit.cancel")} onPress={stopSelecting} />
  ) : (
    deadlines.length > 0 && <TextLink label={t("upcoming.selection.start")} onPress={startSelecting} />
  );

  const footer = (isSelecting || batch.result !== null) && (
    <>
      <BatchOutcome batch={batch} />
      {isSelecting && (
        <Button
          label={t("upcoming.markDone", { count: selection.selectedIds.length })}
          icon="checkmark"
          tone="success"
          disabled={!isOnline || selection.selectedIds.length === 0}
          isBusy={batch.pendingAction === "done"}
          onPress={() => batch.applyAction("done", selection.selectedIds)}
        />
      )}
    </>
  );

  const filters = (
    <>
      <SegmentedControl
        label={t("upcoming.window")}
        options={UPCOMING_DAY_COUNTS.map((value) => ({
          value,
          label: t("upcoming.days", { dayCount: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <CategoryChips value={category} onChange={setCategory} />
      {incompleteAfter && (
        <Notice tone="warning" message={t("upcoming.incomplete", { date: formatDate(incompleteAfter) })} />
      )}
      {isSelecting ? <SelectionShortcuts deadlines={deadlines} selection={selection} /> : <UnconfirmedLink />}
    </>
  );

  const emptyState =
    upcoming.status === "ready" ? (
      <EmptyState
        icon="checkmark-done-circle-outline"
        title={t(category === null ? "upcoming.empty" : "upcoming.emptyCategory", { dayCount })}
        message={t("upcoming.emptyHint")}
      />
    ) : (
      <UnavailableState status={upcoming.status} onRetry={upcoming.refresh} />
    );

  return (
    <Screen
      header={<HeaderWithBanner title={t("upcoming.title")} actions={<Row>{headerAction}</Row>} />}
      footer={footer}
      isScrollable={false}
    >
      <DeadlineList
        sections={sections}
        selection={isSelecting ? selection : null}
        header={filters}
        emptyState={incompleteAfter ? null : emptyState}
        onRefresh={upcoming.refresh}
      />
    </Screen>
  );
}
