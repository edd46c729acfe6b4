import {
  GST_PERIODS,
  INSTALMENT_FREQUENCIES,
  PAYROLL_REMITTERS,
  QUEBEC_PAYROLL_FREQUENCIES,
} from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioField } from "../../components/forms";
import { useLanguage } from "../../hooks/useLanguage";
import { describeAnswer } from "../profile/answerText";
import { AnswerFootnote } from "./AnswerFootnote";
import {
  type ConditionalField,
  getApplicableFields,
  type ResolvedValues,
  resolveValues,
} from "./profileValues";
import { useProfileField, useProfileValues } from "./useProfileForm";

const YES_OR_NO = [true, false];

const CHOICES: Record<ConditionalField, readonly ResolvedValues[ConditionalField][]> = {
  leapYearEndsOn29: YES_OR_NO,
  balanceDueMonths: [2, 3],
  incomeTaxInstalments: INSTALMENT_FREQUENCIES,
  quebecInstalments: INSTALMENT_FREQUENCIES,
  albertaInstalments: YES_OR_NO,
  gstPeriod: GST_PERIODS,
  gstCalendarYear: YES_OR_NO,
  gstInstalments: YES_OR_NO,
  payrollRemitter: PAYROLL_REMITTERS,
  quebecPayroll: QUEBEC_PAYROLL_FREQUENCIES,
  hasCnesst: YES_OR_NO,
};

/** A follow-up question, rendered only while it applies. */
export function ConditionalQuestion({ name }: { name: ConditionalField }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const field = useProfileField(name);
  const resolvedValues = resolveValues(useProfileValues());
  if (!getApplicableFields(resolvedValues)[name]) return null;

  const isRequired = name === "gstPeriod";
  return (
    <RadioField
      {...field}
      label={t(`profile.questions.${name}`)}
      hint={t(`profile.hints.${name}`)}
      isRequired={isRequired}
      options={CHOICES[name].map((value) => ({ value, label: describeAnswer(t, language, name, value) }))}
    >
      {!isRequired && (
        <AnswerFootnote
          isAnswered={field.value !== null}
          defaultAnswer={describeAnswer(t, language, name, resolvedValues[name])}
          onClear={() => field.onChange(null)}
        />
      )}
    </RadioField>
  );
}
