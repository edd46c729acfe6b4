import { type ReactElement, useState } from "react";
import { UnavailableState } from "../../components/common";
import { useUser } from "../../hooks/useAccount";
import { useAccountQuery } from "../../hooks/useAccountQuery";
import { useGoBack } from "../../hooks/useGoBack";
import { accountService } from "../../services/accountService";
import { Enrolment } from "./Enrolment";
import { RecoveryCodesStep } from "./RecoveryCodesStep";
import { SecondFactorStatus } from "./SecondFactorStatus";
import { SecondFactorStep } from "./SecondFactorStep";

interface SecondFactorSettingsProps {
  onRecoveryCodes: (recoveryCodes: string[]) => void;
}

/** Fetches the status when it mounts, which it does again after new recovery codes were shown. */
function SecondFactorSettings({ onRecoveryCodes }: SecondFactorSettingsProps): ReactElement {
  const goBack = useGoBack();
  const user = useUser();
  const mfaStatus = useAccountQuery(accountService.fetchMfaStatus);
  const [isChangingMethod, setIsChangingMethod] = useState(false);

  if (mfaStatus.status !== "ready") {
    return (
      <SecondFactorStep onBack={goBack}>
        <UnavailableState status={mfaStatus.status} onRetry={mfaStatus.refresh} />
      </SecondFactorStep>
    );
  }
  if (user?.mfaMethod && !isChangingMethod) {
    return (
      <SecondFactorStep onBack={goBack}>
        <SecondFactorStatus
          method={user.mfaMethod}
          status={mfaStatus.data}
          onChangeMethod={() => setIsChangingMethod(true)}
          onRecoveryCodes={onRecoveryCodes}
        />
      </SecondFactorStep>
    );
  }
  return (
    <Enrolment
      methods={mfaStatus.data.availableMethods}
      onEnrolled={onRecoveryCodes}
      onCancel={isChangingMethod ? () => setIsChangingMethod(false) : goBack}
    />
  );
}

export function SecondFactorScreen(): ReactElement {
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);
  if (recoveryCodes === null) return <SecondFactorSettings onRecoveryCodes={setRecoveryCodes} />;
  return <RecoveryCodesStep recoveryCodes={recoveryCodes} onDone={() => setRecoveryCodes(null)} />;
}
