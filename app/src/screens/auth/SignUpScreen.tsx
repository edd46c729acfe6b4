import { normalizeEmail, type SignUpInput, signUpSchema } from "@jalon/contract";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Button, showToast, Stack } from "../../components/common";
import { useField, useSchemaForm } from "../../components/forms";
import { SPACING } from "../../constants/theme";
import { useRequest } from "../../hooks/useRequest";
import { useAppDispatch } from "../../hooks/useStore";
import { authService } from "../../services/authService";
import { startSession } from "../../store";
import { CodeStep } from "./CodeStep";
import { EmailField, NewPasswordField } from "./CredentialFields";
import { RequestErrorNotice } from "./RequestErrorNotice";
import { SignedOutScreen } from "./SignedOutScreen";
import { SignInButton } from "./SignInButton";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const passwordRef = useRef<TextInput>(null);
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const { control, handleSubmit, getValues } = useSchemaForm(signUpSchema, { email: "", password: "" });
  const emailField = useField(control, "email");
  const passwordField = useField(control, "password");

  const requestCode = async (input: SignUpInput): Promise<void> => {
    setChallengeId((await authService.signUp(input)).challengeId);
  };
  const signUp = useRequest(requestCode);
  const submitForm = (): void => void handleSubmit((input) => signUp.send(input))();

  if (challengeId !== null) {
    const submitCode = async (code: string): Promise<void> => {
      await dispatch(startSession(await authService.verifySignUp({ challengeId, code })));
      showToast({ message: t("account.signUp.created") });
    };
    return (
      <CodeStep
        title={t("signIn.createAccount")}
        instructions={t("account.signUp.instructions", { email: normalizeEmail(emailField.value) })}
        onSubmit={submitCode}
        onResend={() => requestCode(getValues())}
        onBack={() => setChallengeId(null)}
      />
    );
  }

  return (
    <SignedOutScreen title={t("signIn.createAccount")}>
      <EmailField
        {...emailField}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <NewPasswordField
        {...passwordField}
        ref={passwordRef}
        label={t("signIn.password")}
        onSubmitEditing={submitForm}
      />
      <RequestErrorNotice error={signUp.error} onRetry={submitForm} />
      <Stack gap={SPACING.sm}>
        <Button label={t("account.signUp.submit")} isBusy={signUp.isPending} onPress={submitForm} />
        <SignInButton label={t("account.backToSignIn")} variant="tinted" />
      </Stack>
    </SignedOutScreen>
  );
}
