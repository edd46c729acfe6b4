import { type IsoDate, type ObligationUpdate, obligationUpdateSchema, pastDateSchema } from "@jalon/contract";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/common";
import { DateField, TextField, useField, useFormSubmit, useSchemaForm } from "../../components/forms";
import { Dialog } from "../../components/modals";
import { useLanguage } from "../../hooks/useLanguage";
import { useAppDispatch } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { updateObligation } from "../../store";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import { getMeetingYearEnd, MeetingYearEndField } from "../events/MeetingYearEndField";

interface MarkDoneDialogProps {
  obligation: ObligationWithRule;
  yearEnds: IsoDate[];
  onClose: () => void;
}

const meetingUpdateSchema = obligationUpdateSchema.shape({ filedDate: pastDateSchema.required() });

/** A meeting's date sets the next deadline, so it is required and has no default. */
export function MarkDoneDialog({ obligation, yearEnds, onClose }: MarkDoneDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const today = useToday();
  const isMeeting = obligation.rule.kind === "meeting";
  const form = useSchemaForm<ObligationUpdate>(isMeeting ? meetingUpdateSchema : obligationUpdateSchema, {
    done: true,
    filedDate: isMeeting ? null : today,
    note: obligation.note,
    forYearEnd: null,
  });
  const dateField = useField(form.control, "filedDate");
  const noteField = useField(form.control, "note");
  const yearEndField = useField(form.control, "forYearEnd");

  const { submitForm, isBusy, isDisabled, error } = useFormSubmit(form, {
    errorDisplay: "inline",
    fieldPaths: ["filedDate", "note"],
    saveValues: async (update) => {
      const forYearEnd = getMeetingYearEnd(update.filedDate, update.forYearEnd);
      await dispatch(updateObligation(obligation, { ...update, forYearEnd }));
      void notificationAsync(NotificationFeedbackType.Success);
      onClose();
      showToast({ message: t(isMeeting ? "obligation.markDone.meetingSaved" : "obligation.markDone.saved") });
    },
  });

  return (
    <Dialog
      tone="success"
      title={t(isMeeting ? "obligation.markDone.meetingTitle" : "obligation.markDone.action")}
      message={obligation.rule.title[language]}
      error={error}
      confirmLabel={t("obligation.markDone.confirm")}
      isBusy={isBusy}
      isConfirmDisabled={isDisabled}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <DateField
        {...dateField}
        label={t(isMeeting ? "events.dateLabels.annual_meeting" : "obligation.markDone.date")}
        isRequired={isMeeting}
        maxDate={today}
      />
      {isMeeting && (
        <MeetingYearEndField {...yearEndField} meetingDate={dateField.value} yearEnds={yearEnds} />
      )}
      <TextField
        {...noteField}
        label={t("events.note")}
        hint={isMeeting ? undefined : t("obligation.markDone.noteHint")}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
