import { JURISDICTION_NAMES, type Language, type Province, PROVINCES } from "@jalon/contract";
import type { Option } from "../../components/common";

/** Returns the provinces and territories, sorted by their names in `language`. */
export function getProvinceOptions(language: Language): Option<Province>[] {
  return PROVINCES.map((province) => ({
    value: province,
    label: JURISDICTION_NAMES[province][language],
  })).sort((left, right) => left.label.localeCompare(right.label, language));
}
