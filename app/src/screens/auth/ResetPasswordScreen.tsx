import { describeProblem, passwordResetSchema } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, TextLink } from "../../components/common";
import { useField, useSchemaForm } from "../../components/forms";
import { useLanguage } from "../../hooks/useLanguage";
import { useRequest } from "../../hooks/useRequest";
import { useAppDispatch } from "../../hooks/useStore";
import type { RootScreenProps } from "../../navigation/types";
import { getFieldErrors } from "../../services/apiError";
import { authService } from "../../services/authService";
import { signOut } from "../../store";
import { NewPasswordField } from "./CredentialFields";
import { RequestErrorNotice } from "./RequestErrorNotice";
import { SignedOutScreen } from "./SignedOutScreen";
import { SignInButton } from "./SignInButton";

const formSchema = passwordResetSchema.omit(["token"]);

/** The mailed link holds the token in its fragment, which React Navigation does not parse. */
function readResetToken(): string {
  return new URLSearchParams(window.location.hash.slice(1)).get("token") ?? "";
}

/** Website only. */
export function ResetPasswordScreen({ navigation }: RootScreenProps<"ResetPassword">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [isDone, setIsDone] = useState(false);
  const { control, handleSubmit } = useSchemaForm(formSchema, { password: "" });
  const passwordField = useField(control, "password");
  const reset = useRequest(async (password: string) => {
    await authService.resetPassword({ token: readResetToken(), password });
    await dispatch(signOut());
    setIsDone(true);
  });
  const submitForm = (): void => void handleSubmit(({ password }) => reset.send(password))();

  if (isDone) {
    return (
      <SignedOutScreen title={t("account.password.changed")}>
        <Notice
          role="alert"
          tone="success"
          icon="checkmark-circle-outline"
          message={t("account.reset.done")}
        />
        <SignInButton label={t("signIn.submit")} />
      </SignedOutScreen>
    );
  }

  return (
    <SignedOutScreen title={t("account.reset.title")}>
      <NewPasswordField {...passwordField} onSubmitEditing={submitForm} />
      {"token" in getFieldErrors(reset.error) ? (
        <Notice
          role="alert"
          tone="danger"
          icon="time-outline"
          message={describeProblem("link_expired", language)}
        >
          <TextLink
            label={t("account.reset.requestNewLink")}
            onPress={() => navigation.replace("ForgotPassword")}
          />
        </Notice>
      ) : (
        <RequestErrorNotice error={reset.error} onRetry={submitForm} />
      )}
      <Button label={t("account.reset.submit")} isBusy={reset.isPending} onPress={submitForm} />
    </SignedOutScreen>
  );
}
