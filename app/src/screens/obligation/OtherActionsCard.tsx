import type { Obligation, ObligationUpdate } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsRow, showToast } from "../../components/common";
import { useAppDispatch } from "../../hooks/useStore";
import { useWriteAction } from "../../hooks/useWriteAction";
import { updateObligation } from "../../store";
import { useCorporationActions } from "../corporation/useCorporationActions";

export function OtherActionsCard({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWrite, isDisabled } = useWriteAction();
  const corporationActions = useCorporationActions(obligation.corporationId);

  const saveUpdate = (update: ObligationUpdate, message: string): void => {
    void runWrite(async () => {
      await dispatch(updateObligation(obligation, update));
      showToast({ tone: "brand", message });
    });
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
          onPress={() => saveUpdate({ done: false }, t("horizon.answered.not_filed"))}
        />
      )}
      <SettingsRow
        icon="remove-circle-outline"
        tone="neutral"
        label={t("obligation.notRequired")}
        hint={t("obligation.notRequiredHint")}
        disabled={isDisabled}
        onPress={() => saveUpdate({ done: true, notRequired: true }, t("horizon.answered.not_required"))}
      />
      <SettingsRow
        icon="person-outline"
        tone="neutral"
        label={t("obligation.delegate")}
        hint={t("obligation.delegateHint")}
        disabled={corporationActions.isDisabled}
        onPress={() => corporationActions.setDelegated(obligation.ruleCode, true)}
      />
    </SettingsGroup>
  );
}
