import { DISCLAIMER } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLanguage } from "../../hooks/useLanguage";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { preferencesChanged } from "../../store";
import { AppText, Icon, Notice, TextLink, Touchable } from "../common";

/** Expanded on first use. It collapses to one line and cannot be dismissed. */
export function DisclaimerBanner(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const iconColor = useTheme().tones.brand.onTint;
  const isCollapsed = useAppSelector((state) => state.preferences.isDisclaimerCollapsed);

  return (
    <Notice style={styles.notice}>
      <View>
        <Touchable
          aria-expanded={!isCollapsed}
          onPress={() => dispatch(preferencesChanged({ isDisclaimerCollapsed: !isCollapsed }))}
          style={styles.toggle}
        >
          <Icon name="information-circle-outline" color={iconColor} />
          <AppText variant={isCollapsed ? "caption" : "smallStrong"} style={styles.toggleLabel}>
            {isCollapsed ? DISCLAIMER.line[language] : t("disclaimer.title")}
          </AppText>
          <Icon name={isCollapsed ? "chevron-down" : "chevron-up"} size={16} color={iconColor} />
        </Touchable>
        {!isCollapsed && (
          <>
            <AppText variant="small">{DISCLAIMER.short[language]}</AppText>
            <TextLink label={t("disclaimer.readInFull")} onPress={() => navigation.navigate("Disclaimer")} />
          </>
        )}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 0 },
  toggle: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.xs },
  toggleLabel: { flex: 1 },
});
