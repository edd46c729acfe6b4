import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Button, Row } from "../../components/common";
import { Dialog } from "../../components/modals";
import { useIsOnline } from "../../hooks/useAccount";
import type { Batch } from "./useBatch";

const ANSWERS = [
  { action: "filed", tone: "success", variant: "solid" },
  { action: "not_filed", tone: "danger", variant: "tinted" },
  { action: "not_required", tone: "neutral", variant: "tinted" },
] as const;

interface UnconfirmedAnswersProps {
  selectedIds: string[];
  batch: Batch;
}

export function UnconfirmedAnswers({ selectedIds, batch }: UnconfirmedAnswersProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // "Not filed" is the only answer without an Undo, so it is confirmed first.
  const [isConfirming, setIsConfirming] = useState(false);
  const count = selectedIds.length;

  const confirmNotFiled = (): void => {
    setIsConfirming(false);
    void batch.applyAction("not_filed", selectedIds);
  };

  return (
    <>
      <AppText variant="smallStrong" aria-live="polite">
        {t("upcoming.selection.count", { count })}
      </AppText>
      <Row isWrapping>
        {ANSWERS.map(({ action, tone, variant }) => (
          <Button
            key={action}
            label={t(`upcoming.unconfirmed.answers.${action}`)}
            size="small"
            tone={tone}
            variant={variant}
            disabled={!isOnline || batch.pendingAction !== null}
            isBusy={batch.pendingAction === action}
            onPress={() =>
              action === "not_filed" ? setIsConfirming(true) : batch.applyAction(action, selectedIds)
            }
            style={styles.button}
          />
        ))}
      </Row>
      {isConfirming && (
        <Dialog
          icon="alert-circle-outline"
          tone="danger"
          title={t("upcoming.unconfirmed.notFiledTitle", { count })}
          message={t("upcoming.unconfirmed.notFiledMessage", { count })}
          confirmLabel={t("upcoming.unconfirmed.answers.not_filed")}
          onConfirm={confirmNotFiled}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
