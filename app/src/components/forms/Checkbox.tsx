import type { ReactElement } from "react";
import { ChoiceRow } from "./ChoiceRow";

interface CheckboxProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ value, onChange, ...rowProps }: CheckboxProps): ReactElement {
  return <ChoiceRow {...rowProps} role="checkbox" isChecked={value} onPress={() => onChange(!value)} />;
}
