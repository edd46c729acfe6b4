import type { Obligation } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsRow } from "../../components/common";
import { useGoBack } from "../../hooks/useGoBack";
import { useCorporationActions } from "../corporation/useCorporationActions";
import { useBatchAnswer } from "../horizon/useBatchAnswer";

export function OtherActionsCard({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation();
  const { sendAnswer, isDisabled } = useBatchAnswer(obligation.corporationId);
  const corporationActions = useCorporationActions(obligation.corporationId);
  const navigation = useNavigation();
  const goBack = useGoBack();

  // An obligation of a delegated rule has no detail to show.
  const leaveScreen = (): void => {
    if (navigation.isFocused()) goBack();
  };

  return (
    <SettingsGroup title={t("obligation.otherActions")}>
      {obligation.status === "unconfirmed" && (
        <SettingsRow
          icon="close-circle-outline"
          tone="danger"
          label={t("horizon.unconfirmed.notFiled")}
          hint={t("obligation.notFiledHint")}
          disabled={isDisabled}
          onPress={() => sendAnswer("not_filed", [obligation])}
        />
      )}
      <SettingsRow
        icon="remove-circle-outline"
        tone="neutral"
        label={t("obligation.notRequired")}
        hint={t("obligation.notRequiredHint")}
        disabled={isDisabled}
        onPress={() => sendAnswer("not_required", [obligation])}
      />
      <SettingsRow
        icon="person-outline"
        tone="neutral"
        label={t("obligation.delegate")}
        hint={t("obligation.delegateHint")}
        disabled={corporationActions.isDisabled}
        onPress={() => corporationActions.setDelegated(obligation.ruleCode, true, leaveScreen)}
      />
    </SettingsGroup>
  );
}
