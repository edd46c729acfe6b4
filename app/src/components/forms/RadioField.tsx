import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import type { Option } from "../common";
import { ChoiceRow } from "./ChoiceRow";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";

interface RadioFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Shown below the options. */
  children?: ReactNode;
}

export function RadioField<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  children,
  ...frameProps
}: RadioFieldProps<Value>): ReactElement {
  const isInline = options.length === 2 && options.every((option) => option.hint === undefined);
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} style={isInline && styles.inlineGroup}>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            hint={option.hint}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  inlineGroup: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl },
});
