import type { ImportRow } from "@jalon/contract";
import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Stack } from "../../components/common";
import { SPACING } from "../../constants/theme";
import { useContentStyle } from "../../hooks/useContentStyle";
import { RowCard } from "./RowCard";

interface RowListProps {
  rows: ImportRow[];
  /** Scrolls with the list, above its rows. */
  children: ReactNode;
}

export function RowList({ rows, children }: RowListProps): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <FlatList
      data={rows}
      keyExtractor={({ line }) => String(line)}
      windowSize={7}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<Stack gap={SPACING.sm}>{children}</Stack>}
      renderItem={({ item: row }) => (
        <View style={styles.item}>
          <RowCard row={row} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.sm },
});
