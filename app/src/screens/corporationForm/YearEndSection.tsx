import { formatMonth, type IsoDate } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row } from "../../components/common";
import { RadioField, SelectField } from "../../components/forms";
import { useFormatDate, useLanguage } from "../../hooks/useLanguage";
import { AnswerFootnote } from "./AnswerFootnote";
import { ConditionalQuestion } from "./ConditionalQuestion";
import { FormSection } from "./FormSection";
import { useFirstYearField } from "./useFirstYearField";
import { useProfileField } from "./useProfileForm";

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** Every month lists 31 days: changing the month must not silently change the day. */
const DAY_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function YearEndSection({ firstYearEndChoices }: { firstYearEndChoices: IsoDate[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const monthField = useFirstYearField("fiscalYearEndMonth");
  const dayField = useFirstYearField("fiscalYearEndDay");
  const monthOptions = MONTHS.map((month) => ({ value: month, label: formatMonth(month, language, "long") }));
  return (
    <FormSection section="yearEnd">
      <Row isWrapping style={styles.fields}>
        <View style={styles.month}>
          <SelectField {...monthField} label={t("profile.labels.month")} isRequired options={monthOptions} />
        </View>
        <View style={styles.day}>
          <SelectField {...dayField} label={t("profile.labels.day")} isRequired options={DAY_OPTIONS} />
        </View>
      </Row>
      <ConditionalQuestion name="leapYearEndsOn29" />
      <FirstYearEndQuestion choices={firstYearEndChoices} />
    </FormSection>
  );
}

function FirstYearEndQuestion({ choices }: { choices: IsoDate[] }): ReactElement | null {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const field = useProfileField("firstYearEnd");
  const [defaultDate] = choices;
  // An imported first year end need not be one of `choices`.
  const dates = field.value && !choices.includes(field.value) ? [...choices, field.value].sort() : choices;
  if (defaultDate === undefined || dates.length < 2) return null;
  return (
    <RadioField
      {...field}
      label={t("profile.questions.firstYearEnd")}
      hint={t("profile.hints.firstYearEnd")}
      options={dates.map((date) => ({ value: date, label: formatDate(date) }))}
    >
      <AnswerFootnote
        isAnswered={field.value !== null}
        defaultAnswer={formatDate(defaultDate)}
        onClear={() => field.onChange(null)}
      />
    </RadioField>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start" },
  month: { flexGrow: 3, maxWidth: "100%" },
  day: { flexGrow: 1, minWidth: 120, maxWidth: "100%" },
});
