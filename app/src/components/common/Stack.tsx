import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../../constants/theme";

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the remaining width of a `Row`. */
  isFlexible?: boolean;
}

/** A vertical stack. */
export function Stack({ gap = SPACING.xs, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  return <View {...viewProps} style={[{ gap }, isFlexible && styles.flexible, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
