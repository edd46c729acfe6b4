import type { CorporationEvent } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  Disc,
  EmptyState,
  IconButton,
  Row,
  ScrollContent,
  Stack,
} from "../../components/common";
import { EVENT_ICONS } from "../../constants/appearance";
import { useIsOnline } from "../../hooks/useAccount";
import { useFormatDate } from "../../hooks/useLanguage";
import type { CorporationTabProps } from "../corporation/CorporationDetailScreen";
import { DeleteEventDialog } from "./DeleteEventDialog";

export function EventsTab({ calendar, onRefresh }: CorporationTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const formatDate = useFormatDate();
  const [eventToDelete, setEventToDelete] = useState<CorporationEvent | null>(null);
  const { id } = calendar.corporation;

  const renderEvent = (event: CorporationEvent): ReactElement => {
    const title = t(`events.types.${event.type}`);
    const date = formatDate(event.date, { month: "long" });
    return (
      <Card key={event.id} testID="event" style={styles.event}>
        <Disc icon={EVENT_ICONS[event.type]} />
        <Row isWrapping style={styles.body}>
          <Stack gap={2} style={styles.labels}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" tone="neutral">
              {date}
            </AppText>
            {event.forYearEnd && (
              <AppText variant="caption" tone="neutral">
                {t("events.heldFor", { date: formatDate(event.forYearEnd) })}
              </AppText>
            )}
          </Stack>
          <Row>
            <IconButton
              icon="create-outline"
              variant="tinted"
              tone="brand"
              label={t("events.editLabel", { title, date })}
              disabled={!isOnline}
              onPress={() => navigation.navigate("EventEdit", { id, eventId: event.id })}
            />
            <IconButton
              icon="trash-outline"
              variant="tinted"
              tone="danger"
              label={t("events.deleteLabel", { title, date })}
              disabled={!isOnline}
              onPress={() => setEventToDelete(event)}
            />
          </Row>
          {event.note !== "" && (
            <AppText variant="small" style={styles.note}>
              {event.note}
            </AppText>
          )}
        </Row>
      </Card>
    );
  };

  const addButton = (
    <Button
      label={t("events.add")}
      icon="add"
      disabled={!isOnline}
      onPress={() => navigation.navigate("EventNew", { id })}
    />
  );

  return (
    <ScrollContent onRefresh={onRefresh}>
      {calendar.events.length > 0 ? (
        addButton
      ) : (
        <EmptyState icon="flag-outline" title={t("events.emptyTitle")} message={t("events.emptyMessage")}>
          {addButton}
        </EmptyState>
      )}
      {calendar.events.map(renderEvent)}
      {eventToDelete && <DeleteEventDialog event={eventToDelete} onClose={() => setEventToDelete(null)} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: "row", gap: 12, padding: 12 },
  body: { flex: 1, alignItems: "flex-start" },
  labels: { flexGrow: 1, flexBasis: 140 },
  note: { width: "100%" },
});
