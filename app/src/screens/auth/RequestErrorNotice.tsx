import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice, TextLink } from "../../components/common";
import { useDescribeError } from "../../hooks/useDescribeError";
import { isOfflineError } from "../../services/apiError";

interface RequestErrorNoticeProps {
  /** Null renders nothing. */
  error: unknown;
  /** Offered when the API was unreachable. */
  onRetry: () => void;
}

export function RequestErrorNotice({ error, onRetry }: RequestErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  if (error === null) return null;
  if (!isOfflineError(error)) {
    return <Notice role="alert" tone="danger" icon="alert-circle-outline" message={describeError(error)} />;
  }
  return (
    <Notice
      role="alert"
      tone="neutral"
      icon="cloud-offline-outline"
      title={t("offline.title")}
      message={describeError(error)}
    >
      <TextLink label={t("kit.retry")} icon="refresh" onPress={onRetry} />
    </Notice>
  );
}
