import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/common";
import { FormButtons } from "../../components/forms";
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
      <FormButtons
        saveLabel={
          hasOpenQuestion
            ? t("spreadsheets.preview.answerFirst")
            : t("spreadsheets.preview.confirm", { count: newCount })
        }
        isDisabled={!isOnline || hasOpenQuestion || newCount === 0}
        isBusy={isUpdating ?? false}
        onCancel={onCancel}
        onSave={onConfirm}
      />
    </>
  );
}
