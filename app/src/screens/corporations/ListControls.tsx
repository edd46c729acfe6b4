import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Chip, Icon, Row } from "../../components/common";
import { SearchField } from "../../components/forms";
import { SPACING } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { preferencesChanged } from "../../store";
import type { CorporationSortOrder } from "../../store/preferencesSlice";

const SORT_ORDERS: CorporationSortOrder[] = ["deadline", "name"];

interface ListControlsProps {
  query: string;
  onQueryChange: (query: string) => void;
  resultCount: number;
}

export function ListControls({ query, onQueryChange, resultCount }: ListControlsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedOrder = useAppSelector((state) => state.preferences.corporationSortOrder);
  return (
    <View style={styles.controls}>
      <SearchField label={t("corporations.search")} value={query} onChange={onQueryChange} />
      <Row isWrapping isJustified>
        <AppText variant="smallStrong" tone="neutral" aria-live="polite">
          {t("corporations.count", { count: resultCount })}
        </AppText>
        <Row role="radiogroup" aria-label={t("corporations.sort.label")} isWrapping gap={SPACING.xs}>
          <Icon name="swap-vertical" size={16} />
          {SORT_ORDERS.map((sortOrder) => (
            <Chip
              key={sortOrder}
              role="radio"
              label={t(`corporations.sort.${sortOrder}`)}
              isSelected={sortOrder === selectedOrder}
              onPress={() => dispatch(preferencesChanged({ corporationSortOrder: sortOrder }))}
            />
          ))}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, marginBottom: -12 },
});
