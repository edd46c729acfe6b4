import { normalizeEmail, resetRequestSchema } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Notice, Stack } from "../../components/common";
import { useField, useSchemaForm } from "../../components/forms";
import { SPACING } from "../../constants/theme";
import { useRequest } from "../../hooks/useRequest";
import { authService } from "../../services/authService";
import { EmailField } from "./CredentialFields";
import { RequestErrorNotice } from "./RequestErrorNotice";
import { SignedOutScreen } from "./SignedOutScreen";
import { SignInButton } from "./SignInButton";

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useSchemaForm(resetRequestSchema, { email: "" });
  const emailField = useField(control, "email");
  const resetRequest = useRequest(async (email: string) => {
    setRecipient(null);
    await authService.requestPasswordReset(email);
    setRecipient(normalizeEmail(email));
  });
  const submitForm = (): void => void handleSubmit(({ email }) => resetRequest.send(email))();

  return (
    <SignedOutScreen title={t("account.forgot.title")}>
      {recipient === null ? (
        <AppText tone="neutral">{t("account.forgot.instructions")}</AppText>
      ) : (
        <Notice
          role="alert"
          tone="success"
          icon="mail-unread-outline"
          title={t("account.forgot.sentTitle")}
          message={t("account.forgot.sent", { email: recipient })}
        />
      )}
      <EmailField {...emailField} enterKeyHint="send" onSubmitEditing={submitForm} />
      <RequestErrorNotice error={resetRequest.error} onRetry={submitForm} />
      <Stack gap={SPACING.sm}>
        <Button
          label={t(recipient === null ? "account.forgot.submit" : "account.forgot.resend")}
          isBusy={resetRequest.isPending}
          onPress={submitForm}
        />
        <SignInButton label={t("account.backToSignIn")} variant="tinted" />
      </Stack>
    </SignedOutScreen>
  );
}
