import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { AppText, Button, Disc, IconButton, Notice, Row } from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";
import { useDescribeError } from "../../hooks/useDescribeError";
import { canUndoBatch } from "../../utils/canUndoBatch";
import type { Batch } from "./useBatch";

/** The failure or result of the latest batch. Unlike a toast it stays, so that Undo does not expire. */
export function BatchOutcome({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const describeError = useDescribeError();
  const { result, error } = batch;
  const message = result && t(`upcoming.result.${result.action}`, { count: result.updatedIds.length });

  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <>
      {error !== null && <Notice role="alert" tone="danger" message={describeError(error)} />}
      {result && (
        <Row>
          <Disc icon="checkmark" tone="success" size={32} isSolid />
          <Row isWrapping isJustified style={styles.body}>
            <AppText role="alert" variant="smallStrong" style={styles.message}>
              {message}
            </AppText>
            {canUndoBatch(result.action, result.updatedIds) && (
              <Button
                label={t("kit.undo")}
                variant="tinted"
                size="small"
                disabled={!isOnline}
                isBusy={batch.pendingAction === "undo"}
                onPress={() => batch.applyAction("undo", result.updatedIds)}
              />
            )}
          </Row>
          <IconButton icon="close" label={t("kit.close")} onPress={batch.dismissResult} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  message: { flexGrow: 1, flexBasis: 100 },
});
