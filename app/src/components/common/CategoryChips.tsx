import { CATEGORIES, type Category } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { CATEGORY_ICONS } from "../../constants/appearance";
import { SPACING } from "../../constants/theme";
import { Chip } from "./Chip";

interface CategoryChipsProps {
  /** `null` selects every category. */
  value: Category | null;
  onChange: (category: Category | null) => void;
  categories?: readonly Category[];
}

/** A single-choice filter on one line. It scrolls sideways through the gutters of its parent. */
export function CategoryChips({
  value,
  onChange,
  categories = CATEGORIES,
}: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={t("kit.category.label")} style={styles.group}>
        <Chip
          role="radio"
          label={t("kit.category.all")}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {categories.map((category) => (
          <Chip
            key={category}
            role="radio"
            icon={CATEGORY_ICONS[category]}
            label={t(`kit.category.${category}`)}
            isSelected={value === category}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  group: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
