import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { UnavailableStatus } from "../../hooks/useResource";
import { Button } from "./Button";
import { EmptyState, ErrorState, LoadingState } from "./States";

interface UnavailableStateProps {
  status: UnavailableStatus;
  onRetry: () => void;
}

/** Shown in place of a `Resource` that is not ready. */
export function UnavailableState({ status, onRetry }: UnavailableStateProps): ReactElement {
  const { t } = useTranslation();
  switch (status) {
    case "loading":
      return <LoadingState />;
    case "offline":
      return (
        <EmptyState icon="cloud-offline-outline" title={t("offline.title")} message={t("offline.notCached")}>
          <Button label={t("kit.retry")} icon="refresh" onPress={onRetry} />
        </EmptyState>
      );
    case "not_found":
      return <ErrorState message={t("errors.notFound")} />;
    case "error":
      return <ErrorState message={t("errors.unexpected")} onRetry={onRetry} />;
  }
}
