import type { Status } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { STATUS_TONES } from "../../constants/appearance";
import { RADIUS, SPACING, type Tone } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** For a badge on a surface of its own tint. */
  isSolid?: boolean;
}

interface StatusBadgeProps extends Pick<BadgeProps, "isSolid"> {
  status: Status;
  notRequired?: boolean;
}

export function Badge({ label, tone = "neutral", icon, isSolid }: BadgeProps): ReactElement {
  const { colors, tones } = useTheme();
  const { main, tint, onTint } = tones[tone];
  const color = isSolid ? colors.onMain : onTint;
  return (
    <View style={[styles.badge, { backgroundColor: isSolid ? main : tint }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionStrong" style={{ color }}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusBadge({ status, notRequired, isSolid }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = t(notRequired ? "kit.status.not_required" : `kit.status.${status}`);
  return <Badge label={label} tone={STATUS_TONES[status]} isSolid={isSolid} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
});
