import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DisclaimerBanner } from "../../components/banners";
import { Button, Card, EmptyState, ScrollContent } from "../../components/common";
import { SHADOWS } from "../../constants/theme";
import { useIsOnline } from "../../hooks/useAccount";
import { SUPPORTS_FILES } from "../../services/files";
import { BandExtension } from "./BandExtension";

export function NoCorporations({ onRefresh }: { onRefresh: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <BandExtension />
      <ScrollContent onRefresh={onRefresh} contentStyle={styles.content}>
        <Card style={styles.card}>
          <EmptyState
            icon="business-outline"
            title={t("corporations.empty.title")}
            message={t("corporations.empty.message")}
          >
            <Button
              label={t("corporations.empty.add")}
              icon="add"
              disabled={!isOnline}
              onPress={() => navigation.navigate("CorporationNew")}
            />
            {SUPPORTS_FILES && (
              <Button
                label={t("spreadsheets.importList")}
                icon="cloud-upload-outline"
                variant="tinted"
                onPress={() => navigation.navigate("Import")}
              />
            )}
          </EmptyState>
        </Card>
        <DisclaimerBanner />
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  card: { padding: 0, boxShadow: SHADOWS.large },
});
