import { EVENT_TYPES } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCalendar } from "../../hooks/useCalendar";
import type { RootScreenProps } from "../../navigation/types";
import { UnavailableScreen } from "../corporation/UnavailableScreen";
import { EventForm } from "./EventForm";

export function EventNewScreen({ route }: RootScreenProps<"EventNew">): ReactElement {
  const { t } = useTranslation();
  const resource = useCalendar(route.params.id);
  if (resource.status !== "ready") return <UnavailableScreen title={t("events.add")} {...resource} />;
  return (
    <EventForm
      calendar={resource.data}
      initialType={EVENT_TYPES.find((type) => type === route.params.type)}
    />
  );
}

export function EventEditScreen({ route }: RootScreenProps<"EventEdit">): ReactElement {
  const { t } = useTranslation();
  const resource = useCalendar(route.params.id);
  if (resource.status !== "ready") return <UnavailableScreen title={t("events.edit")} {...resource} />;
  const event = resource.data.events.find(({ id }) => id === route.params.eventId);
  if (!event)
    return <UnavailableScreen title={t("events.edit")} status="not_found" refresh={resource.refresh} />;
  return <EventForm calendar={resource.data} event={event} />;
}
