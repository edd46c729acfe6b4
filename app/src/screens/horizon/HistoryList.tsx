import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DividedList, TextLink } from "../../components/common";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import { ObligationListRow } from "./ObligationListRow";

const PAGE_SIZE = 20;

/** Paginated, because done obligations accumulate over the years and this list is not virtualized. */
export function HistoryList({ obligations }: { obligations: ObligationWithRule[] }): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  return (
    <DividedList>
      {obligations.slice(0, rowCount).map((obligation) => (
        <ObligationListRow key={obligation.id} obligation={obligation} />
      ))}
      {obligations.length > rowCount && (
        <TextLink
          label={t("horizon.showOlder")}
          icon="chevron-down"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </DividedList>
  );
}
