import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, SettingsRow } from "../../components/common";
import { useAppSelector } from "../../hooks/useStore";
import { selectCorporations } from "../../store/selectors";

/** Opens "Were these filed?" for the whole account. Renders nothing when every row is answered. */
export function UnconfirmedLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unconfirmedCount = useAppSelector(selectCorporations)
    .filter(({ archived }) => !archived)
    .reduce((total, corporation) => total + corporation.unconfirmedCount, 0);
  if (unconfirmedCount === 0) return null;

  return (
    <Card style={styles.card}>
      <SettingsRow
        icon="help-circle-outline"
        label={t("upcoming.unconfirmed.title")}
        hint={t("upcoming.unconfirmed.count", { count: unconfirmedCount })}
        onPress={() => navigation.navigate("Unconfirmed")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 12 },
});
