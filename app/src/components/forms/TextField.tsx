import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "react-native";
import { SPACING, TYPOGRAPHY } from "../../constants/theme";
import { createStyleHook, useTheme } from "../../hooks/useTheme";
import { IconButton, type IconName } from "../common";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { InputBox } from "./InputBox";

interface TextFieldProps
  extends
    FieldFrameProps,
    Omit<TextInputProps, "value" | "onChange" | "onChangeText" | "onBlur" | "onFocus" | "style"> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  icon?: IconName;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isRequired,
  submitCount,
  value,
  onChange,
  icon,
  isPassword,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useTextInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps: TextInputProps = isPassword
    ? { secureTextEntry: !isRevealed, autoCapitalize: "none", autoCorrect: false }
    : {};

  return (
    <FieldFrame label={label} hint={hint} error={error} isRequired={isRequired} submitCount={submitCount}>
      <InputBox icon={icon} hasError={error !== undefined} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-required={isRequired}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.hint}
          {...passwordProps}
          {...inputProps}
          value={value ?? ""}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={t(isRevealed ? "kit.hidePassword" : "kit.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

export const useTextInputStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: SPACING.sm,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
    // `InputBox` draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingTop: 12, textAlignVertical: "top" },
}));
