import { type Jurisdiction, JURISDICTION_NAMES } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Option } from "../../components/common";
import { DateField, SelectField, TextField } from "../../components/forms";
import { useLanguage } from "../../hooks/useLanguage";
import { useToday } from "../../hooks/useToday";
import { FormSection } from "./FormSection";
import { getProvinceOptions } from "./provinceOptions";
import { useFirstYearField } from "./useFirstYearField";
import { useProfileField } from "./useProfileForm";

export function IdentitySection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const nameField = useProfileField("legalName");
  const jurisdictionField = useProfileField("jurisdiction");
  const dateField = useFirstYearField("incorporationDate");
  const jurisdictionOptions: Option<Jurisdiction>[] = [
    { value: "CA_FED", label: JURISDICTION_NAMES.CA_FED[language] },
    ...getProvinceOptions(language),
  ];
  return (
    <FormSection section="identity">
      <TextField
        {...nameField}
        label={t("profile.labels.legalName")}
        icon="business-outline"
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        {...jurisdictionField}
        label={t("profile.labels.jurisdiction")}
        hint={t("profile.hints.jurisdiction")}
        icon="flag-outline"
        isRequired
        options={jurisdictionOptions}
      />
      <DateField {...dateField} label={t("profile.labels.incorporationDate")} isRequired maxDate={today} />
    </FormSection>
  );
}
