import type { EnrolmentInput, EnrolmentResponse, MfaMethod } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/common";
import { useUser } from "../../hooks/useAccount";
import { useAppDispatch } from "../../hooks/useStore";
import { accountService } from "../../services/accountService";
import { sendUserWrite } from "../../store";
import { CodeStep } from "../auth/CodeStep";
import { AuthenticatorStep } from "./AuthenticatorStep";
import { MethodStep } from "./MethodStep";

interface EnrolmentProps {
  methods: MfaMethod[];
  onEnrolled: (recoveryCodes: string[]) => void;
  onCancel: () => void;
}

interface PendingEnrolment extends EnrolmentResponse {
  /** Starting again with this sends a new code. */
  input: EnrolmentInput;
}

/** Steps through the choice of a method, the authenticator's key if it has one, and the confirming code. */
export function Enrolment({ methods, onEnrolled, onCancel }: EnrolmentProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const [enrolment, setEnrolment] = useState<PendingEnrolment | null>(null);
  const [isKeySaved, setIsKeySaved] = useState(false);

  const startEnrolment = async (input: EnrolmentInput): Promise<void> => {
    setEnrolment({ ...(await accountService.startEnrolment(input)), input });
  };

  if (enrolment === null) return <MethodStep methods={methods} onSubmit={startEnrolment} onBack={onCancel} />;

  const { challengeId, authenticator, input } = enrolment;
  if (authenticator && !isKeySaved) {
    return (
      <AuthenticatorStep
        setup={authenticator}
        onContinue={() => setIsKeySaved(true)}
        onBack={() => setEnrolment(null)}
      />
    );
  }

  const submitCode = async (code: string): Promise<void> => {
    const { recoveryCodes } = await dispatch(
      sendUserWrite(() => accountService.confirmEnrolment({ challengeId, code })),
    );
    onEnrolled(recoveryCodes);
    showToast({ message: t("secondFactor.enabled") });
  };

  return (
    <CodeStep
      title={t("secondFactor.title")}
      instructions={t(`signIn.code.instructions.${input.method}`, { email: user?.email })}
      onSubmit={submitCode}
      onResend={authenticator ? undefined : () => startEnrolment(input)}
      onBack={() => (authenticator ? setIsKeySaved(false) : setEnrolment(null))}
    />
  );
}
