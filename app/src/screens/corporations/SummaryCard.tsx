import { computeStatus, DUE_SOON_DAYS, groupBy } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Disc, Divider, type IconName, Row } from "../../components/common";
import { SHADOWS, type Tone } from "../../constants/theme";
import { useToday } from "../../hooks/useToday";
import { useUpcoming } from "../../hooks/useUpcoming";
import { SYNCED_UPCOMING_DAY_COUNT } from "../../store/cacheFormat";

interface CounterProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
}

export function SummaryCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { obligations, incompleteAfter } = useUpcoming(SYNCED_UPCOMING_DAY_COUNT).data ?? {};
  const rowsByStatus = useMemo(
    () => groupBy(obligations ?? [], (obligation) => computeStatus(obligation, today)),
    [obligations, today],
  );
  const overdueCount = rowsByStatus.get("overdue")?.length ?? 0;

  return (
    <Card
      testID="summary-card"
      onPress={() => navigation.navigate("Tabs", { screen: "Upcoming" })}
      style={styles.card}
    >
      <View style={styles.total}>
        <AppText variant="small" tone="neutral" isCentered>
          {t("corporations.summary.window", { dayCount: SYNCED_UPCOMING_DAY_COUNT })}
        </AppText>
        <AppText variant="figure" isCentered>
          {t(incompleteAfter ? "corporations.summary.minimum" : "horizon.count", {
            count: (obligations?.length ?? 0) - overdueCount,
          })}
        </AppText>
      </View>
      <Divider />
      <Row isWrapping style={styles.counters}>
        <Counter
          icon="alert-circle-outline"
          tone="danger"
          label={t("kit.status.overdue")}
          count={overdueCount}
        />
        <Counter
          icon="time-outline"
          tone="warning"
          label={t("corporations.summary.dueSoon", { dayCount: DUE_SOON_DAYS })}
          count={rowsByStatus.get("due_soon")?.length ?? 0}
        />
      </Row>
    </Card>
  );
}

function Counter({ icon, tone, label, count }: CounterProps): ReactElement {
  const shownTone = count > 0 ? tone : "neutral";
  return (
    <Row>
      <Disc icon={icon} tone={shownTone} />
      <View style={styles.counterText}>
        <AppText variant="heading" tone={shownTone}>
          {count}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, boxShadow: SHADOWS.large },
  total: { alignItems: "center" },
  counters: { justifyContent: "space-around" },
  counterText: { flexShrink: 1 },
});
