import { useScrollToTop } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { AppText, Badge, Touchable } from "../../components/common";
import { CheckMark } from "../../components/forms";
import { SPACING, type Tone } from "../../constants/theme";
import { useContentStyle } from "../../hooks/useContentStyle";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { DeadlineRow } from "./DeadlineRow";
import type { Deadline } from "./useDeadlines";
import { isSelectable, type Selection } from "./useSelection";

export interface DeadlineSection {
  key: string;
  title: string;
  tone?: Tone;
  data: readonly Deadline[];
}

interface DeadlineListProps {
  sections: DeadlineSection[];
  /** Null outside selection mode. */
  selection: Selection | null;
  header: ReactNode;
  emptyState: ReactElement | null;
  onRefresh: () => Promise<void>;
}

export function DeadlineList({
  sections,
  selection,
  header,
  emptyState,
  onRefresh,
}: DeadlineListProps): ReactElement {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<SectionList<Deadline, DeadlineSection>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      windowSize={9}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => <DeadlineSectionHeader section={section} selection={selection} />}
      renderItem={({ item: deadline, index, section }) => (
        <DeadlineRow
          deadline={deadline}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isSelected={selection?.areSelected([deadline]) ?? false}
          onToggle={selection?.toggleRows}
        />
      )}
    />
  );
}

function DeadlineSectionHeader({
  section: { title, tone, data },
  selection,
}: { section: DeadlineSection } & Pick<DeadlineListProps, "selection">): ReactElement {
  const { t } = useTranslation();
  const countBadge = <Badge label={String(data.length)} tone={tone} />;
  if (selection === null || !data.some(isSelectable)) {
    return (
      <View style={styles.sectionHeader}>
        <AppText variant="heading" tone={tone} headingLevel={2} style={styles.sectionTitle}>
          {title}
        </AppText>
        {countBadge}
      </View>
    );
  }

  const isChecked = selection.areSelected(data);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t("upcoming.selection.section", { title })}
      onPress={() => selection.toggleRows(data)}
      style={styles.sectionCheckbox}
    >
      <CheckMark isChecked={isChecked} />
      <AppText variant="heading" tone={tone} style={styles.sectionTitle}>
        {title}
      </AppText>
      {countBadge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  sectionHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingTop: 18,
    paddingBottom: 10,
  },
  // The left padding aligns this check mark with those of the rows.
  sectionCheckbox: {
    flexDirection: "row",
    alignItems: "center",
    gap: 20,
    marginTop: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: 21,
  },
  sectionTitle: { flex: 1 },
});
