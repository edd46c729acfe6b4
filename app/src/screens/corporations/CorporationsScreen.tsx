import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DisclaimerBanner, OfflineBanner } from "../../components/banners";
import { Header, IconButton, Screen, ScrollContent, UnavailableState } from "../../components/common";
import { RADIUS, SPACING } from "../../constants/theme";
import { useIsOnline } from "../../hooks/useAccount";
import { useCorporations } from "../../hooks/useCorporations";
import { useFormatDate } from "../../hooks/useLanguage";
import { useToday } from "../../hooks/useToday";
import { SUPPORTS_FILES } from "../../services/files";
import { CorporationList } from "./CorporationList";
import { NoCorporations } from "./NoCorporations";

export function CorporationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const formatDate = useFormatDate();
  const today = useToday();
  const { status, data: corporations, refresh } = useCorporations();

  const header = (
    <Header
      variant="band"
      title={t("corporations.title")}
      subtitle={formatDate(today, { month: "long" })}
      actions={
        <>
          {SUPPORTS_FILES && (
            <IconButton
              variant="band"
              icon="cloud-upload-outline"
              label={t("spreadsheets.title")}
              onPress={() => navigation.navigate("Import")}
            />
          )}
          <IconButton
            variant="band"
            icon="add"
            label={t("corporation.add")}
            disabled={!isOnline}
            onPress={() => navigation.navigate("CorporationNew")}
          />
        </>
      }
    >
      <OfflineBanner style={styles.offlineBanner} />
    </Header>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {isFocused && <StatusBar style="light" />}
      {corporations?.length === 0 && <NoCorporations onRefresh={refresh} />}
      {corporations && corporations.length > 0 && (
        <CorporationList corporations={corporations} onRefresh={refresh} />
      )}
      {status !== "ready" && (
        <ScrollContent>
          <UnavailableState status={status} onRetry={refresh} />
          <DisclaimerBanner />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginTop: -SPACING.sm, marginBottom: SPACING.md, borderRadius: RADIUS.md },
});
