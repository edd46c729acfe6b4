import {
  CSV_MEDIA_TYPE,
  type DateField,
  type DateOrder,
  type ImportResponse,
  type ImportRow,
  MAX_IMPORT_BYTES,
  UPLOAD_ERROR_MESSAGES,
  XLSX_MEDIA_TYPE,
} from "@jalon/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDescribeError } from "../../hooks/useDescribeError";
import { useLanguage } from "../../hooks/useLanguage";
import { useAppDispatch } from "../../hooks/useStore";
import { isOfflineError } from "../../services/apiError";
import { pickFile } from "../../services/files";
import { spreadsheetService, type Upload } from "../../services/spreadsheetService";
import { importCorporations } from "../../store";

const MEDIA_TYPES_BY_EXTENSION: Record<string, string> = {
  ".csv": CSV_MEDIA_TYPE,
  ".tsv": CSV_MEDIA_TYPE,
  ".txt": CSV_MEDIA_TYPE,
  ".xlsx": XLSX_MEDIA_TYPE,
};

export interface Preview extends ImportResponse {
  upload: Upload;
}

export interface Failure {
  title: string;
  message: string;
}

type ImportState =
  | { step: "start"; failure?: Failure }
  | { step: "reading" }
  | { step: "preview"; preview: Preview; isUpdating?: boolean; failure?: Failure }
  | { step: "saving"; preview: Preview }
  | { step: "result"; rows: ImportRow[] };

interface ImportFlow {
  state: ImportState;
  chooseFile: () => Promise<void>;
  answerQuestion: (field: DateField, order: DateOrder) => Promise<void>;
  confirmImport: () => Promise<void>;
  resetImport: () => void;
}

/** Takes a file from the chooser through its preview to the saved result. No action rejects. */
export function useImport(): ImportFlow {
  const { t } = useTranslation();
  const language = useLanguage();
  const describeError = useDescribeError();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState>({ step: "start" });

  const createReadFailure = (message: string): Failure => ({ title: t("spreadsheets.readFailed"), message });
  const refuseFile = (message: string): void =>
    setState({ step: "start", failure: createReadFailure(message) });

  async function chooseFile(): Promise<void> {
    const file = await pickFile(Object.keys(MEDIA_TYPES_BY_EXTENSION));
    if (file === null) return;
    const mediaType = MEDIA_TYPES_BY_EXTENSION[file.name.slice(file.name.lastIndexOf(".")).toLowerCase()];
    if (mediaType === undefined) return refuseFile(UPLOAD_ERROR_MESSAGES.unsupported_file_type[language]);
    if (file.size > MAX_IMPORT_BYTES) return refuseFile(UPLOAD_ERROR_MESSAGES.file_too_large[language]);
    setState({ step: "reading" });
    try {
      const upload = { fileName: file.name, mediaType, content: await file.arrayBuffer(), dateAnswers: {} };
      setState({ step: "preview", preview: { ...(await spreadsheetService.previewImport(upload)), upload } });
    } catch (error) {
      refuseFile(describeError(error));
    }
  }

  async function answerQuestion(field: DateField, order: DateOrder): Promise<void> {
    if (state.step !== "preview" || state.isUpdating) return;
    const { preview } = state;
    const upload = { ...preview.upload, dateAnswers: { ...preview.upload.dateAnswers, [field]: order } };
    const pendingState: ImportState = { step: "preview", preview: { ...preview, upload }, isUpdating: true };
    const setStateUnlessCancelled = (nextState: ImportState): void =>
      setState((currentState) => (currentState === pendingState ? nextState : currentState));
    setState(pendingState);
    try {
      // The first response's questions are kept, so that an answer can be changed.
      const { rows } = await spreadsheetService.previewImport(upload);
      setStateUnlessCancelled({ step: "preview", preview: { ...preview, upload, rows } });
    } catch (error) {
      setStateUnlessCancelled({ step: "preview", preview, failure: createReadFailure(describeError(error)) });
    }
  }

  async function confirmImport(): Promise<void> {
    if (state.step !== "preview") return;
    const { preview } = state;
    setState({ step: "saving", preview });
    try {
      const { rows } = await dispatch(importCorporations(preview.upload));
      setState({ step: "result", rows });
    } catch (error) {
      // Without a response, the transaction may have committed.
      const title = t(isOfflineError(error) ? "spreadsheets.saveInterrupted" : "spreadsheets.saveFailed");
      setState({ step: "preview", preview, failure: { title, message: describeError(error) } });
    }
  }

  return { state, chooseFile, answerQuestion, confirmImport, resetImport: () => setState({ step: "start" }) };
}
