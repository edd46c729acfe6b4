import { type LoginInput, type MfaRequiredResponse, normalizeEmail } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/useStore";
import { authService } from "../../services/authService";
import { startSession } from "../../store";
import { CodeStep } from "./CodeStep";
import { CredentialsStep } from "./CredentialsStep";
import { RecoveryCodeButton } from "./RecoveryCodeButton";

interface PendingChallenge extends MfaRequiredResponse {
  /** Logging in again with these sends a new code. */
  credentials: LoginInput;
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [challenge, setChallenge] = useState<PendingChallenge | null>(null);

  const submitCredentials = async (credentials: LoginInput): Promise<void> => {
    const response = await authService.logIn(credentials);
    if ("mfaRequired" in response) setChallenge({ ...response, credentials });
    else await dispatch(startSession(response));
  };

  if (challenge === null) return <CredentialsStep onSubmit={submitCredentials} />;

  const { challengeId, method, credentials } = challenge;
  const submitCode = async (code: string): Promise<void> => {
    await dispatch(startSession(await authService.answerMfaChallenge({ challengeId, code })));
  };

  return (
    <CodeStep
      title={t("signIn.title")}
      instructions={t(`signIn.code.instructions.${method}`, { email: normalizeEmail(credentials.email) })}
      onSubmit={submitCode}
      onResend={method === "authenticator" ? undefined : () => submitCredentials(credentials)}
      onBack={() => setChallenge(null)}
    >
      <RecoveryCodeButton onSubmit={submitCode} />
    </CodeStep>
  );
}
