import { DISCLAIMER } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Row, TextLink } from "../../components/common";
import { SPACING } from "../../constants/theme";
import { useLanguage } from "../../hooks/useLanguage";
import { useAppDispatch } from "../../hooks/useStore";
import { LANGUAGE_NAMES } from "../../locales/i18n";
import { preferencesChanged } from "../../store";

/** The disclaimer and the language switch, which Settings offers only after sign-in. */
export function SignedOutFooter(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const otherLanguage = language === "en" ? "fr" : "en";
  return (
    <View>
      <AppText variant="caption" tone="neutral" isCentered>
        {DISCLAIMER.line[language]}
      </AppText>
      <Row isWrapping gap={SPACING.lg} style={styles.links}>
        <TextLink label={t("disclaimer.title")} onPress={() => navigation.navigate("Disclaimer")} />
        <TextLink
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => dispatch(preferencesChanged({ language: otherLanguage }))}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center" },
});
