import type { Corporation } from "@jalon/contract";
import { useScrollToTop } from "@react-navigation/native";
import { type ReactElement, useDeferredValue, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, FlatList, Platform, StyleSheet, View } from "react-native";
import { DisclaimerBanner } from "../../components/banners";
import { EmptyState, SectionHeader } from "../../components/common";
import { SPACING } from "../../constants/theme";
import { useContentStyle } from "../../hooks/useContentStyle";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useAppSelector } from "../../hooks/useStore";
import { BandExtension } from "./BandExtension";
import { CorporationCard } from "./CorporationCard";
import { indexCorporations, searchCorporations } from "./corporationIndex";
import { ListControls } from "./ListControls";
import { SummaryCard } from "./SummaryCard";

interface CorporationListProps {
  corporations: Corporation[];
  onRefresh: () => Promise<void>;
}

export function CorporationList({ corporations, onRefresh }: CorporationListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const sortOrder = useAppSelector((state) => state.preferences.corporationSortOrder);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const listRef = useRef<FlatList<Corporation>>(null);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  useScrollToTop(listRef);

  const index = useMemo(() => indexCorporations(corporations, sortOrder), [corporations, sortOrder]);
  const results = useMemo(() => searchCorporations(index, deferredQuery), [index, deferredQuery]);
  const firstArchived = results.find(({ archived }) => archived);
  const isSearching = query !== "";

  // A search hides the summary and scrolls to the top, so that the keyboard does not cover the results.
  const changeQuery = (nextQuery: string): void => {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <>
      {!isSearching && <BandExtension scrollOffset={scrollOffset} />}
      <FlatList
        ref={listRef}
        data={results}
        initialNumToRender={4}
        windowSize={5}
        // Cards hold no state, so index keys let each keystroke update them instead of mounting new ones.
        keyExtractor={(_corporation, rowIndex) => String(rowIndex)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => scrollOffset.setValue(nativeEvent.contentOffset.y)}
        // react-native-web blurs the input on any scroll, including the one in `changeQuery`.
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, !isSearching && styles.overlappingContent]}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isSearching && <SummaryCard />}
            <DisclaimerBanner />
            {(corporations.length > 1 || isSearching) && (
              <ListControls query={query} onQueryChange={changeQuery} resultCount={results.length} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t("corporations.noMatch.title")}
            message={t("corporations.noMatch.message")}
          />
        }
        renderItem={({ item: corporation }) => (
          <View style={styles.item}>
            {corporation === firstArchived && <SectionHeader title={t("corporations.archivedSection")} />}
            <CorporationCard corporation={corporation} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  overlappingContent: { paddingTop: 0 },
  header: { gap: 12 },
  item: { gap: SPACING.sm, paddingTop: SPACING.md },
});
