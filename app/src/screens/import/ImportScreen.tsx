import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadingState, Screen } from "../../components/common";
import { StackHeader } from "../corporation/StackHeader";
import { PreviewFooter } from "./PreviewFooter";
import { PreviewStep } from "./PreviewStep";
import { ResultStep } from "./ResultStep";
import { filterRows } from "./rowFilters";
import { StartStep } from "./StartStep";
import { useImport } from "./useImport";

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, chooseFile, answerQuestion, confirmImport, resetImport } = useImport();

  const footer = state.step === "preview" && (
    <PreviewFooter
      preview={state.preview}
      isUpdating={state.isUpdating}
      failure={state.failure}
      onCancel={resetImport}
      onConfirm={confirmImport}
    />
  );

  return (
    <Screen header={<StackHeader title={t("spreadsheets.title")} />} footer={footer} isScrollable={false}>
      {state.step === "start" && <StartStep failure={state.failure} onChooseFile={chooseFile} />}
      {state.step === "reading" && <LoadingState caption={t("spreadsheets.reading")} />}
      {state.step === "preview" && <PreviewStep preview={state.preview} onAnswer={answerQuestion} />}
      {state.step === "saving" && (
        <LoadingState
          caption={t("spreadsheets.saving", { count: filterRows(state.preview.rows, "new").length })}
        />
      )}
      {state.step === "result" && <ResultStep rows={state.rows} onRestart={resetImport} />}
    </Screen>
  );
}
