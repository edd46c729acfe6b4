import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Card } from "../../components/common";
import { CopyableSecret } from "./CopyableSecret";
import { SecondFactorStep } from "./SecondFactorStep";

interface RecoveryCodesStepProps {
  recoveryCodes: string[];
  onDone: () => void;
}

export function RecoveryCodesStep({ recoveryCodes, onDone }: RecoveryCodesStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SecondFactorStep
      onBack={onDone}
      footer={<Button label={t("secondFactor.recovery.saved")} onPress={onDone} />}
    >
      <Card title={t("secondFactor.recovery.title")}>
        <AppText variant="small" tone="neutral">
          {t("secondFactor.recovery.instructions")}
        </AppText>
        <CopyableSecret text={recoveryCodes.join("\n")} copyLabel={t("secondFactor.recovery.copy")} />
      </Card>
    </SecondFactorStep>
  );
}
