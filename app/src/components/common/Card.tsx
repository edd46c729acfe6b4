import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { RADIUS, SHADOWS, SPACING, type Tone } from "../../constants/theme";
import { createStyleHook, useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Tints the card and colours its border. */
  tone?: Tone;
  /** Makes the whole card one button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  tone,
  onPress,
  accessibilityLabel,
  testID,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const cardStyle = [
    styles.card,
    tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].main },
    style,
  ];
  const content = (
    <>
      {title !== undefined && (
        <AppText variant="heading" headingLevel={2}>
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  if (!onPress)
    return (
      <View testID={testID} style={cardStyle}>
        {content}
      </View>
    );
  return (
    <Touchable testID={testID} aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.small,
  },
}));
