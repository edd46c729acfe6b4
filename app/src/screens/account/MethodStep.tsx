import { type EnrolmentInput, enrolmentSchema, type MfaMethod } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Card } from "../../components/common";
import { RadioField, TextField, useField, useFormSubmit, useSchemaForm } from "../../components/forms";
import { PasswordField } from "../auth/CredentialFields";
import { SecondFactorStep } from "./SecondFactorStep";

interface MethodStepProps {
  methods: MfaMethod[];
  onSubmit: (input: EnrolmentInput) => Promise<void>;
  onBack: () => void;
}

export function MethodStep({ methods, onSubmit, onBack }: MethodStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(enrolmentSchema, { method: "authenticator", phone: "", password: "" });
  const methodField = useField(form.control, "method");
  const phoneField = useField(form.control, "phone");
  const passwordField = useField(form.control, "password");
  const { submitForm, isBusy, isDisabled } = useFormSubmit(form, {
    fieldPaths: ["method", "phone", "password"],
    saveValues: onSubmit,
  });
  const options = methods.map((method) => ({
    value: method,
    label: t(`secondFactor.methods.${method}`),
    hint: t(`secondFactor.methodHints.${method}`),
  }));

  return (
    <SecondFactorStep
      onBack={onBack}
      footer={
        <Button
          label={t("secondFactor.continue")}
          isBusy={isBusy}
          disabled={isDisabled}
          onPress={submitForm}
        />
      }
    >
      <AppText tone="neutral">{t("secondFactor.introduction")}</AppText>
      <Card>
        <RadioField {...methodField} label={t("secondFactor.methodLabel")} options={options} />
        {methodField.value === "sms" && (
          <TextField
            {...phoneField}
            label={t("secondFactor.phone")}
            icon="call-outline"
            inputMode="tel"
            autoComplete="tel"
          />
        )}
        <PasswordField {...passwordField} onSubmitEditing={submitForm} />
      </Card>
    </SecondFactorStep>
  );
}
