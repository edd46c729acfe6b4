import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState, ScrollContent } from "../../components/common";
import { useRulesByCode } from "../../hooks/useAccount";
import { useAppDispatch } from "../../hooks/useStore";
import { syncAccount } from "../../store";
import type { CorporationTabProps } from "../corporation/CorporationDetailScreen";
import { ArchivedHorizon } from "./ArchivedHorizon";
import { buildHorizonData } from "./horizonData";
import { HorizonList } from "./HorizonList";

export function HorizonTab({ calendar, onRefresh }: CorporationTabProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rulesByCode = useRulesByCode();
  const data = useMemo(() => buildHorizonData(calendar, rulesByCode), [calendar, rulesByCode]);

  if (!data)
    return <ErrorState message={t("horizon.rulesOutdated")} onRetry={() => void dispatch(syncAccount())} />;
  if (!calendar.corporation.archived) return <HorizonList data={data} onRefresh={onRefresh} />;
  return (
    <ScrollContent onRefresh={onRefresh}>
      <ArchivedHorizon {...data} />
    </ScrollContent>
  );
}
