import type { ReactElement } from "react";
import { Platform, Switch, View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { createStyleHook, useTheme } from "../../hooks/useTheme";
import { Touchable } from "../common";

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The system switch. A browser has none, and react-native-web's is a 20-point target, so there it is drawn. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  if (Platform.OS === "web") {
    return (
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.target}
      >
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    );
  }
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={Platform.select({ android: colors.onBand })}
      trackColor={{ false: colors.controlLine, true: tones.brand.main }}
    />
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  target: { justifyContent: "center" },
  track: { width: 48, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.controlLine },
  activeTrack: { alignItems: "flex-end", backgroundColor: tones.brand.main },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onBand },
}));
