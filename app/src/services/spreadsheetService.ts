import type { DateAnswers, ImportResponse } from "@jalon/contract";
import { httpClient } from "./httpClient";

/** Covers the largest file on a slow connection, and the calendars of a full account. */
const TRANSFER_TIMEOUT_MS = 180_000;

const DOWNLOAD_PATHS = {
  template: "/corporations/template",
  corporations: "/corporations/export",
  deadlines: "/obligations/export",
};

export type DownloadKind = keyof typeof DOWNLOAD_PATHS;

export interface Upload {
  fileName: string;
  mediaType: string;
  /** Read once, so that what is saved is what was previewed even if the file is edited meanwhile. */
  content: ArrayBuffer;
  dateAnswers: DateAnswers;
}

async function postUpload(
  { content, mediaType, dateAnswers }: Upload,
  preview: boolean,
): Promise<ImportResponse> {
  const response = await httpClient.post<ImportResponse>("/corporations/import", content, {
    headers: { "Content-Type": mediaType },
    params: { preview, ...dateAnswers },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}

export const spreadsheetService = {
  previewImport: (upload: Upload): Promise<ImportResponse> => postUpload(upload, true),

  saveImport: (upload: Upload): Promise<ImportResponse> => postUpload(upload, false),

  async fetchFile(kind: DownloadKind): Promise<Blob> {
    const options = { responseType: "blob", timeout: TRANSFER_TIMEOUT_MS } as const;
    return (await httpClient.get<Blob>(DOWNLOAD_PATHS[kind], options)).data;
  },
};
