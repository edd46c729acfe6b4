import { JURISDICTION_NAMES, type Prompt } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { RadioField, SelectField } from "../../components/forms";
import { useLanguage } from "../../hooks/useLanguage";
import { toggleItem } from "../../utils/toggleItem";
import { describeOtherEstablishments } from "../profile/answerText";
import { AnswerFootnote } from "./AnswerFootnote";
import { FormSection } from "./FormSection";
import { resolveValues } from "./profileValues";
import { ProvinceChips } from "./ProvinceChips";
import { getProvinceOptions } from "./provinceOptions";
import { RegistrationFields } from "./RegistrationFields";
import { useProfileField, useProfileValues } from "./useProfileForm";

export function LocationSection({ prompts }: { prompts: Prompt[] }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { jurisdiction } = useProfileValues();
  const headOfficeField = useProfileField("headOffice");
  if (jurisdiction === null) return null;

  const isFederal = jurisdiction === "CA_FED";
  return (
    <FormSection section="location">
      <SelectField
        {...headOfficeField}
        label={t("profile.labels.headOffice")}
        icon="location-outline"
        isRequired={isFederal}
        placeholder={
          isFederal
            ? undefined
            : t("profile.assumedValue", { value: JURISDICTION_NAMES[jurisdiction][language] })
        }
        options={getProvinceOptions(language)}
      />
      <EstablishmentsQuestion />
      <RegistrationFields prompts={prompts} />
    </FormSection>
  );
}

function EstablishmentsQuestion(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, onChange, ...frameProps } = useProfileField("establishments");
  const resolvedValues = resolveValues(useProfileValues());
  const { establishments, headOffice } = resolvedValues;
  const [isListShown, setIsListShown] = useState(Boolean(value?.length));
  const provinceOptions = getProvinceOptions(language).filter(
    (option) => option.value !== headOffice || establishments.includes(option.value),
  );

  const setAnswer = (hasOthers: boolean): void => {
    setIsListShown(hasOthers);
    onChange(hasOthers ? establishments : []);
  };

  return (
    <RadioField
      {...frameProps}
      label={t("profile.questions.establishments")}
      hint={t("profile.hints.establishments")}
      options={[
        { value: true, label: t("profile.answers.true") },
        { value: false, label: t("profile.answers.false") },
      ]}
      value={value === null ? null : isListShown}
      onChange={setAnswer}
    >
      {value !== null && isListShown && (
        <ProvinceChips
          options={provinceOptions}
          selected={value}
          onToggle={(province) => onChange(toggleItem(value, province))}
        />
      )}
      <AnswerFootnote
        isAnswered={value !== null}
        defaultAnswer={describeOtherEstablishments(resolvedValues, language) || t("profile.answers.false")}
        onClear={() => onChange(null)}
      />
    </RadioField>
  );
}
