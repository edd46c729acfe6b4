import { CODE_LENGTH } from "@jalon/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CodeField as ConfirmationCodeField } from "react-native-confirmation-code-field";
import { RADIUS, SPACING, TYPOGRAPHY } from "../../constants/theme";
import { createStyleHook } from "../../hooks/useTheme";
import { AppText } from "../common";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";

interface CodeFieldProps extends FieldFrameProps {
  value: string;
  /** Receives at most `CODE_LENGTH` digits. */
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** A pasted code may contain separators, which `maxLength` would count as digits. */
const MAX_PASTED_LENGTH = 20;

export function CodeField({ value, onChange, onSubmit, ...frameProps }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const hasError = frameProps.error !== undefined;
  return (
    <FieldFrame {...frameProps}>
      <ConfirmationCodeField
        autoFocus
        aria-label={frameProps.label}
        aria-invalid={hasError}
        cellCount={CODE_LENGTH}
        maxLength={MAX_PASTED_LENGTH}
        inputMode="numeric"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        onSubmitEditing={() => onSubmit()}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              symbol !== "" && styles.filledCell,
              isFocused && styles.focusedCell,
              hasError && styles.invalidCell,
            ]}
          >
            <AppText variant="headline" maxFontSizeMultiplier={1.5}>
              {symbol}
            </AppText>
          </View>
        )}
      />
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  cells: { gap: SPACING.xs },
  // Mobile Safari zooms the page when an input with a smaller font takes focus.
  input: { color: "transparent", fontSize: TYPOGRAPHY.body.fontSize },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    maxWidth: 54,
    minHeight: 60,
    borderWidth: 2,
    borderColor: colors.controlLine,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  filledCell: { borderColor: tones.brand.main },
  focusedCell: { borderColor: tones.brand.main, backgroundColor: tones.brand.tint },
  invalidCell: { borderColor: tones.danger.main },
}));
