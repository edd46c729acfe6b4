import type { Province } from "@jalon/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Chip, type Option, Row } from "../../components/common";

interface ProvinceChipsProps {
  options: Option<Province>[];
  selected: Province[];
  onToggle: (province: Province) => void;
}

export function ProvinceChips({ options, selected, onToggle }: ProvinceChipsProps): ReactElement {
  return (
    <Row isWrapping style={styles.chips}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={selected.includes(value)}
          onPress={() => onToggle(value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
