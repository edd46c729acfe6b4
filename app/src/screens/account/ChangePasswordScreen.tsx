import { passwordChangeSchema } from "@jalon/contract";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { AppText, Card, Screen, showToast } from "../../components/common";
import { FormButtons, useField, useFormSubmit, useSchemaForm } from "../../components/forms";
import { useGoBack } from "../../hooks/useGoBack";
import { useAppDispatch } from "../../hooks/useStore";
import { changePassword } from "../../store";
import { NewPasswordField, PasswordField } from "../auth/CredentialFields";
import { StackHeader } from "../corporation/StackHeader";

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const newPasswordRef = useRef<TextInput>(null);
  const form = useSchemaForm(passwordChangeSchema, { password: "", newPassword: "" });
  const passwordField = useField(form.control, "password");
  const newPasswordField = useField(form.control, "newPassword");
  const { submitForm, isBusy, isDisabled } = useFormSubmit(form, {
    fieldPaths: ["password", "newPassword"],
    saveValues: async (change) => {
      await dispatch(changePassword(change));
      goBack();
      showToast({ message: t("account.password.changed") });
    },
  });

  return (
    <Screen
      width="narrow"
      header={<StackHeader title={t("account.password.title")} width="narrow" />}
      footer={<FormButtons onCancel={goBack} onSave={submitForm} isBusy={isBusy} isDisabled={isDisabled} />}
    >
      <Card>
        <PasswordField
          {...passwordField}
          label={t("account.password.current")}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <NewPasswordField {...newPasswordField} ref={newPasswordRef} onSubmitEditing={submitForm} />
      </Card>
      <AppText variant="small" tone="neutral">
        {t("account.password.consequence")}
      </AppText>
    </Screen>
  );
}
