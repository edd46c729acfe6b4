import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../components/forms";
import { FormSection } from "./FormSection";
import { useProfileField } from "./useProfileForm";

export function NumbersSection(): ReactElement {
  const { t } = useTranslation();
  const corpNumberField = useProfileField("corpNumber");
  const businessNumberField = useProfileField("businessNumber");
  const neqField = useProfileField("neq");
  return (
    <FormSection section="numbers">
      <TextField
        {...corpNumberField}
        label={t("profile.labels.corpNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        {...businessNumberField}
        label={t("profile.labels.businessNumber")}
        hint={t("profile.hints.businessNumber")}
        inputMode="numeric"
      />
      <TextField
        {...neqField}
        label={t("profile.labels.neq")}
        hint={t("profile.hints.neq")}
        inputMode="numeric"
      />
    </FormSection>
  );
}
