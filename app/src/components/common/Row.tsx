import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../../constants/theme";

interface RowProps extends ViewProps {
  gap?: number;
  /** Moves children that do not fit to the next line. */
  isWrapping?: boolean;
  /** Pushes the first and last children to opposite ends. */
  isJustified?: boolean;
}

/** A horizontal stack, centred vertically. */
export function Row({
  gap = SPACING.sm,
  isWrapping,
  isJustified,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap }, isWrapping && styles.wrapping, isJustified && styles.justified, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  wrapping: { flexWrap: "wrap" },
  justified: { justifyContent: "space-between" },
});
