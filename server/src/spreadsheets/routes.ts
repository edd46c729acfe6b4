import {
  CSV_MEDIA_TYPE,
  importQuerySchema,
  type ImportResponse,
  type Language,
  MAX_IMPORT_BYTES,
  XLSX_MEDIA_TYPE,
} from "@jalon/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { mixed } from "yup";
import { getToday } from "../clock.ts";
import type { Dependencies } from "../dependencies.ts";
import { handleError, HttpError } from "../http/errors.ts";
import { getRequestLanguage } from "../http/language.ts";
import type { Router } from "../http/validation.ts";
import { exportCorporations, writeTemplate } from "./export-corporations.ts";
import { exportDeadlines } from "./export-deadlines.ts";
import { readCsv } from "./files/csv.ts";
import { createFileError, FileError } from "./files/file-errors.ts";
import { readXlsx } from "./files/xlsx.ts";
import { importCorporations } from "./import.ts";

const fileSchema = mixed((body): body is Buffer => Buffer.isBuffer(body)).required();

function findFileError(error: FastifyError | FileError): FileError | undefined {
  if (error instanceof FileError) return error;
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") return createFileError("file_too_large");
  if (error.code === "FST_ERR_CTP_INVALID_MEDIA_TYPE") return createFileError("unsupported_file_type");
  return undefined;
}

function handleImportError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const fileError = findFileError(error);
  if (!fileError) return handleError(error, request, reply);
  const { statusCode, code, messages } = fileError;
  return handleError(new HttpError(statusCode, code, messages[getRequestLanguage(request)]), request, reply);
}

function registerImportRoute(router: Router, dependencies: Dependencies): void {
  router.setErrorHandler(handleImportError);
  router.addContentTypeParser(
    [CSV_MEDIA_TYPE, XLSX_MEDIA_TYPE],
    { parseAs: "buffer" },
    (_request, body, done) => done(null, body),
  );
  router.post(
    "/corporations/import",
    { bodyLimit: MAX_IMPORT_BYTES, schema: { querystring: importQuerySchema, body: fileSchema } },
    async (request): Promise<ImportResponse> => {
      const { preview, ...dateAnswers } = request.query;
      const isXlsx = request.headers["content-type"]?.toLowerCase().startsWith(XLSX_MEDIA_TYPE);
      const sheets = isXlsx ? await readXlsx(request.body) : [readCsv(request.body)];
      return importCorporations(dependencies, sheets, {
        userId: request.user.id,
        isPreview: preview === "true",
        today: getToday(dependencies.clock),
        language: getRequestLanguage(request),
        dateAnswers,
      });
    },
  );
}

function registerDownload(
  router: Router,
  path: string,
  fileName: string,
  writeFile: (userId: string, language: Language) => Promise<string>,
): void {
  router.get(path, async (request, reply) => {
    const content = await writeFile(request.user.id, getRequestLanguage(request));
    reply
      .type(`${CSV_MEDIA_TYPE}; charset=utf-8`)
      .header("content-disposition", `attachment; filename="${fileName}"`);
    return content;
  });
}

export function registerSpreadsheetRoutes(router: Router, dependencies: Dependencies): void {
  const { db, clock } = dependencies;
  // A plugin of its own keeps the file parsers and the error handler from applying to other routes.
  router.register(async (importRouter) => registerImportRoute(importRouter, dependencies));
  registerDownload(router, "/corporations/template", "jalon-template.csv", (_userId, language) =>
    writeTemplate(language),
  );
  registerDownload(router, "/corporations/export", "jalon-corporations.csv", (userId, language) =>
    exportCorporations(db, userId, getToday(clock), language),
  );
  registerDownload(router, "/obligations/export", "jalon-deadlines.csv", (userId, language) =>
    exportDeadlines(db, userId, getToday(clock), language),
  );
}
