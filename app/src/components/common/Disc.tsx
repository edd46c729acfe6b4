import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, type Tone } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { Icon, type IconName } from "./Icon";

interface DiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isSolid?: boolean;
}

export function Disc({ icon, tone = "brand", size = 40, isSolid }: DiscProps): ReactElement {
  const { colors, tones } = useTheme();
  const { main, tint, onTint } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: isSolid ? main : tint }]}>
      <Icon name={icon} size={size / 2} color={isSolid ? colors.onMain : onTint} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
