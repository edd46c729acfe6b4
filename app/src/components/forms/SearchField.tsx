import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { IconButton } from "../common";
import { InputBox } from "./InputBox";
import { useTextInputStyles } from "./TextField";

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useTextInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox icon="search" hasError={false} isFocused={isFocused}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== "" && <IconButton icon="close" label={t("kit.clearSearch")} onPress={() => onChange("")} />}
    </InputBox>
  );
}
