import type { CorporationCalendar } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { HorizonLegend } from "../../components/charts";
import {
  AppText,
  Button,
  Card,
  Disclosure,
  Row,
  SettingsGroup,
  Stack,
  TextLink,
} from "../../components/common";
import { SPACING } from "../../constants/theme";
import { useExclusions, useIsOnline } from "../../hooks/useAccount";
import { useLanguage } from "../../hooks/useLanguage";
import { usePlatformServices } from "../../hooks/usePlatformServices";
import { openUrl } from "../../services/openUrl";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import { HistoryList } from "./HistoryList";
import { ObligationListRow } from "./ObligationListRow";

interface HorizonFooterProps {
  calendar: CorporationCalendar;
  later: ObligationWithRule[];
  history: ObligationWithRule[];
}

function renderRow(obligation: ObligationWithRule): ReactElement {
  return <ObligationListRow key={obligation.id} obligation={obligation} />;
}

/** Everything below the chart's rows. */
export function HorizonFooter({ calendar, later, history }: HorizonFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { serverUrl } = usePlatformServices();
  const exclusions = useExclusions().filter(({ code }) => calendar.exclusionCodes.includes(code));

  return (
    <Stack gap={SPACING.md}>
      <HorizonLegend />
      <Button
        label={t("horizon.subscribe")}
        icon="calendar-outline"
        variant="outlined"
        disabled={!isOnline}
        onPress={() => void openUrl(`${serverUrl}/feeds/${calendar.corporation.feedToken}`)}
      />
      {later.length > 0 && <SettingsGroup title={t("horizon.later")}>{later.map(renderRow)}</SettingsGroup>}
      {history.length > 0 && (
        <Card testID="history" style={styles.history}>
          <Disclosure
            icon="checkmark-circle-outline"
            tone="success"
            title={t("horizon.history")}
            count={history.length}
          >
            <HistoryList obligations={history} />
          </Disclosure>
        </Card>
      )}
      <Card title={t("horizon.notCovered.title")} style={styles.exclusions}>
        <AppText variant="small" tone="neutral">
          {t("horizon.notCovered.message")}
        </AppText>
        {exclusions.map(({ code, description }) => (
          <Row key={code} style={styles.exclusion}>
            <AppText aria-hidden variant="small" tone="neutral">
              •
            </AppText>
            <AppText variant="small" style={styles.exclusionText}>
              {description[language]}
            </AppText>
          </Row>
        ))}
        <TextLink label={t("disclaimer.readInFull")} onPress={() => navigation.navigate("Disclaimer")} />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  history: { paddingVertical: SPACING.xs },
  exclusions: { gap: SPACING.sm },
  exclusion: { alignItems: "flex-start" },
  exclusionText: { flex: 1 },
});
