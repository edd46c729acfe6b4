import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Disc } from "./Disc";
import { DividedList } from "./Divider";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface SettingsRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  tone?: Tone;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  disabled?: boolean;
  /** Shown at the right, such as a `Toggle` or a `Badge`. */
  accessory?: ReactNode;
  /** Shown below the row at full width, such as chips or a segmented control. */
  children?: ReactNode;
}

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  hint,
  tone,
  onPress,
  disabled,
  accessory,
  children,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      <Disc icon={icon} tone={tone} />
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="neutral">
            {hint}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
          {content}
          <Icon name="chevron-forward" />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {children ? <View style={styles.detail}>{children}</View> : null}
    </View>
  );
}

/** A titled card of rows with dividers. */
export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <Card title={title} style={[styles.group, title === undefined && styles.untitledGroup]}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
  labels: { flex: 1, gap: 2 },
  detail: { gap: SPACING.sm, paddingBottom: 12 },
  group: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  untitledGroup: { paddingTop: SPACING.xs },
});
