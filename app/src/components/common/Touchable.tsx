import type { KeyboardEvent, ReactElement } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** react-native-web activates only buttons with the space bar; WAI-ARIA expects it of these roles too. */
const SPACE_ACTIVATED_ROLES = ["checkbox", "radio", "switch", "tab"];

/** The base of every control: a 44-point target with pressed and disabled states. */
export function Touchable({
  role = "button",
  disabled,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    onPress();
  };
  const needsSpaceHandler = Platform.OS === "web" && SPACE_ACTIVATED_ROLES.includes(role);
  const browserProps: object = needsSpaceHandler ? { onKeyDown: handleKeyDown } : {};

  return (
    <Pressable
      {...pressableProps}
      {...browserProps}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
