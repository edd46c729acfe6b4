import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, type IconName, Row, Stack } from "../../components/common";
import { useTheme } from "../../hooks/useTheme";

interface DateRemarkProps {
  icon: IconName;
  text: string;
  caption?: string;
  isWarning?: boolean;
}

export function DateRemark({ icon, text, caption, isWarning }: DateRemarkProps): ReactElement {
  const { tones } = useTheme();

  return (
    <Row style={styles.remark}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={isWarning ? tones.warning.main : undefined} />
      </View>
      <Stack gap={0} isFlexible>
        <AppText variant={isWarning ? "smallStrong" : "small"} tone={isWarning ? "warning" : undefined}>
          {text}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" tone="neutral">
            {caption}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  remark: { alignItems: "flex-start" },
  icon: { paddingTop: 2 },
});
