import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import PickerSelect from "react-native-picker-select";
import { TYPOGRAPHY } from "../../constants/theme";
import { createStyleHook, useTheme } from "../../hooks/useTheme";
import type { IconName, Option } from "../common";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { InputBox, PickerValue } from "./InputBox";

interface SelectFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Receives `null` when the placeholder is chosen. */
  onChange: (value: Value | null) => void;
  placeholder?: string;
  icon?: IconName;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  icon,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { label, error } = frameProps;
  const placeholderLabel = placeholder ?? t("kit.choose");
  const selectedOption = options.find((option) => option.value === value);

  // The picker also calls this when its props change, and a browser reports every value as a string.
  const handleValueChange = (itemValue: string): void => {
    const option = options.find((candidate) => String(candidate.value) === itemValue);
    if (option !== selectedOption) onChange(option?.value ?? null);
  };

  const commonProps = {
    items: options.map((option) => ({ label: option.label, value: String(option.value) })),
    placeholder: { label: placeholderLabel, value: "" },
    value: String(selectedOption?.value ?? ""),
    onValueChange: handleValueChange,
    pickerProps: {
      accessibilityLabel: label,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
  };
  const box = (
    <InputBox icon={icon} hasError={error !== undefined} isFocused={isFocused}>
      <PickerValue text={selectedOption?.label} placeholder={placeholderLabel} />
    </InputBox>
  );

  return (
    <FieldFrame {...frameProps}>
      {Platform.OS === "web" ? (
        // In a browser the picker ignores its children, so a transparent <select> covers the box.
        <View>
          {box}
          <PickerSelect {...commonProps} style={{ viewContainer: styles.overlay, inputWeb: styles.select }} />
        </View>
      ) : (
        <PickerSelect
          {...commonProps}
          darkTheme={scheme === "dark"}
          doneText={t("kit.done")}
          fixAndroidTouchableBug
          style={{ chevronContainer: styles.hidden }}
          touchableWrapperProps={Platform.select({
            ios: {
              activeOpacity: 0.6,
              accessibilityRole: "button",
              accessibilityLabel: label,
              accessibilityValue: { text: selectedOption?.label ?? placeholderLabel },
            },
          })}
        >
          {box}
        </PickerSelect>
      )}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  overlay: { position: "absolute", width: "100%", height: "100%" },
  select: {
    width: "100%",
    height: "100%",
    opacity: 0,
    cursor: "pointer",
    color: colors.text,
    backgroundColor: colors.card,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  hidden: { opacity: 0 },
}));
