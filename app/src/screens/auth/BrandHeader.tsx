import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { AppText } from "../../components/common";
import { SPACING } from "../../constants/theme";

/** The logo, name and tagline above a signed-out screen. */
export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <Image source={require("../../../assets/logo.png")} style={styles.logo} />
      <AppText variant="display">Jalon</AppText>
      <AppText tone="neutral" isCentered>
        {t("signIn.tagline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.sm },
  logo: { width: 80, height: 80 },
});
