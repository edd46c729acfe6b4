import type { IsoDate } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/forms";
import type { FieldBinding } from "../../components/forms/useField";
import { useFormatDate } from "../../hooks/useLanguage";

type OptionalDate = IsoDate | null | undefined;

interface MeetingYearEndFieldProps extends FieldBinding<OptionalDate> {
  meetingDate: OptionalDate;
  /** Ascending. */
  yearEnds: IsoDate[];
}

/** Returns `yearEnd` if it precedes `meetingDate`, else null, which stands for the last year end that does. */
export function getMeetingYearEnd(meetingDate: OptionalDate, yearEnd: OptionalDate): IsoDate | null {
  return meetingDate && yearEnd && yearEnd < meetingDate ? yearEnd : null;
}

/** Hidden until `meetingDate` leaves a choice. */
export function MeetingYearEndField({
  meetingDate,
  yearEnds,
  ...field
}: MeetingYearEndFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  // A saved year end can be older than those in `yearEnds`.
  const candidates = field.value && !yearEnds.includes(field.value) ? [field.value, ...yearEnds] : yearEnds;
  const choices = candidates.filter((yearEnd) => getMeetingYearEnd(meetingDate, yearEnd) !== null).reverse();
  if (choices.length < 2) return null;
  return (
    <SelectField
      {...field}
      label={t("events.forYearEnd")}
      placeholder={t("events.lastYearEnd")}
      options={choices.map((yearEnd) => ({ value: yearEnd, label: formatDate(yearEnd, { month: "long" }) }))}
    />
  );
}
