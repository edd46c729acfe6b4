import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "../services/apiError";

/** Returns a function that gives the message to show for a rejected request. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) return t("errors.unexpected");
      if (error.status === null) return t("errors.offline");
      if (error.status === 401) return t("errors.sessionExpired");
      if (error.status === 404) return t("errors.notFound");
      if (error.status === 429) return t("errors.throttled");
      if (error.response?.code === "mail_unavailable") return t("errors.mailUnavailable");
      if (error.status >= 500 || error.response === null) return t("errors.unexpected");
      return Object.values(error.response.fields ?? {})[0] ?? error.response.message;
    },
    [t],
  );
}
