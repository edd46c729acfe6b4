import {
  type CorporationCalendar,
  type CorporationEvent,
  eventSchema,
  type EventType,
} from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import uuid from "react-native-uuid";
import { Card, Screen } from "../../components/common";
import {
  DateField,
  FormButtons,
  TextField,
  useDiscardGuard,
  useField,
  useFormSubmit,
  useSchemaForm,
} from "../../components/forms";
import { useGoBack } from "../../hooks/useGoBack";
import { useAppDispatch } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { createEvent, updateEvent } from "../../store";
import { StackHeader } from "../corporation/StackHeader";
import { EventTypeField } from "./EventTypeField";
import { getMeetingYearEnd, MeetingYearEndField } from "./MeetingYearEndField";
import { useChangesToast } from "./useChangesToast";

interface EventFormProps {
  calendar: CorporationCalendar;
  /** The event to edit; omit to add one. */
  event?: CorporationEvent;
  initialType?: EventType;
}

export function EventForm({ calendar, event, initialType }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const dispatch = useAppDispatch();
  const today = useToday();
  const showChangesToast = useChangesToast();
  const [id] = useState(() => event?.id ?? uuid.v4());
  const form = useSchemaForm(eventSchema, {
    id,
    type: event?.type ?? initialType,
    date: event?.date,
    note: event?.note ?? "",
    forYearEnd: event?.forYearEnd ?? null,
  });
  const typeField = useField(form.control, "type");
  const dateField = useField(form.control, "date");
  const noteField = useField(form.control, "note");
  const yearEndField = useField(form.control, "forYearEnd");
  const { discardDialog, disableGuard } = useDiscardGuard(form.formState.isDirty);
  const type: EventType | undefined = typeField.value;

  const { submitForm, isBusy, isDisabled } = useFormSubmit(form, {
    fieldPaths: ["type", "date", "note"],
    saveValues: async (values) => {
      const forYearEnd =
        values.type === "annual_meeting" ? getMeetingYearEnd(values.date, values.forYearEnd) : null;
      const input = { ...values, forYearEnd };
      const { changes } = await dispatch(
        event ? updateEvent(event, input) : createEvent(calendar.corporation.id, input),
      );
      disableGuard();
      goBack();
      showChangesToast(t("events.saved"), changes);
    },
  });

  const header = (
    <StackHeader title={t(event ? "events.edit" : "events.add")} subtitle={calendar.corporation.legalName} />
  );

  return (
    <Screen
      header={header}
      footer={<FormButtons onCancel={goBack} onSave={submitForm} isBusy={isBusy} isDisabled={isDisabled} />}
    >
      <Card>
        <EventTypeField {...typeField} />
      </Card>
      <Card>
        <DateField
          {...dateField}
          label={t(type ? `events.dateLabels.${type}` : "events.date")}
          hint={type && t(`events.dateHints.${type}`)}
          isRequired
          maxDate={today}
        />
        {type === "annual_meeting" && (
          <MeetingYearEndField {...yearEndField} meetingDate={dateField.value} yearEnds={calendar.yearEnds} />
        )}
        <TextField {...noteField} label={t("events.note")} hint={t("events.noteHint")} multiline />
      </Card>
      {discardDialog}
    </Screen>
  );
}
