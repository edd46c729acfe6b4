import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, EmptyState, SettingsGroup } from "../../components/common";
import { useCorporationActions } from "../corporation/useCorporationActions";
import { HistoryList } from "./HistoryList";
import type { HorizonData } from "./horizonData";

/** An archived corporation has a history but no running calendar. */
export function ArchivedHorizon({ calendar, obligations }: HorizonData): ReactElement {
  const { t } = useTranslation();
  const { setArchived, isDisabled } = useCorporationActions(calendar.corporation.id);
  const history = obligations.filter(({ status }) => status === "done").reverse();
  return (
    <>
      <Card>
        <EmptyState
          icon="archive-outline"
          title={t("corporation.archive.stateTitle")}
          message={t("corporation.archive.stateMessage")}
        >
          <Button
            label={t("corporation.archive.restore")}
            disabled={isDisabled}
            onPress={() => setArchived(false)}
          />
        </EmptyState>
      </Card>
      {history.length > 0 && (
        <SettingsGroup title={t("horizon.history")}>
          <HistoryList obligations={history} />
        </SettingsGroup>
      )}
    </>
  );
}
