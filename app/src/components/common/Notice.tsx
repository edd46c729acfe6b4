import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS, SPACING, type Tone } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  children?: ReactNode;
  /** Makes screen readers announce the notice when it appears. */
  role?: "alert" | "status";
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone = "brand",
  icon,
  title,
  message,
  children,
  role,
  style,
}: NoticeProps): ReactElement {
  const { main, tint, onTint } = useTheme().tones[tone];
  return (
    <View role={role} style={[styles.notice, { backgroundColor: tint, borderLeftColor: main }, style]}>
      {icon && <Icon name={icon} color={onTint} />}
      <View style={styles.body}>
        {title !== undefined && <AppText variant="smallStrong">{title}</AppText>}
        {message !== undefined && <AppText variant="small">{message}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACING.sm, padding: 12, borderLeftWidth: 4, borderRadius: RADIUS.md },
  body: { flex: 1, gap: SPACING.xs },
});
