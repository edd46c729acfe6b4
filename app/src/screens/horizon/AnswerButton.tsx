import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/common";
import { SPACING, type Tone } from "../../constants/theme";

interface AnswerButtonProps {
  label: string;
  tone: Tone;
  disabled: boolean;
  onPress: () => void;
}

export function AnswerButton(props: AnswerButtonProps): ReactElement {
  return <Button {...props} variant="tinted" size="small" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
