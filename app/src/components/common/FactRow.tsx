import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";

interface FactRowProps {
  icon?: IconName;
  label: string;
  value: string;
  /** Shown after the value, such as a badge. */
  children?: ReactNode;
}

/** A label with its value at the right, or below it when the two do not fit on one line. */
export function FactRow({ icon, label, value, children }: FactRowProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View accessible style={styles.row}>
      {icon && <Icon name={icon} color={tones.brand.main} />}
      <View style={styles.body}>
        <AppText variant="small" tone="neutral">
          {label}
        </AppText>
        <Row isWrapping>
          <AppText variant="smallStrong">{value}</AppText>
          {children}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm, paddingVertical: 12 },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    rowGap: 2,
  },
});
