import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Notice, Row } from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";
import { filterRows } from "./rowFilters";
import type { Failure, Preview } from "./useImport";

interface PreviewFooterProps {
  preview: Preview;
  isUpdating?: boolean;
  failure?: Failure;
  onCancel: () => void;
  onConfirm: () => void;
}

export function PreviewFooter({
  preview,
  isUpdating,
  failure,
  onCancel,
  onConfirm,
}: PreviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const newCount = filterRows(preview.rows, "new").length;
  const hasOpenQuestion = preview.dateQuestions.some(({ field }) => !preview.upload.dateAnswers[field]);
  return (
    <>
      {failure && <Notice role="alert" tone="danger" {...failure} />}
      <Row isWrapping>
        <Button
          label={t("kit.cancel")}
          variant="tinted"
          tone="neutral"
          disabled={isUpdating}
          onPress={onCancel}
          style={styles.cancel}
        />
        <Button
          label={
            hasOpenQuestion
              ? t("spreadsheets.preview.answerFirst")
              : t("spreadsheets.preview.confirm", { count: newCount })
          }
          disabled={!isOnline || hasOpenQuestion || newCount === 0}
          isBusy={isUpdating}
          onPress={onConfirm}
          style={styles.confirm}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  cancel: { flexGrow: 1 },
  confirm: { flexGrow: 6 },
});
