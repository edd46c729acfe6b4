import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, DividedList, FactRow } from "../../components/common";
import type { ProfileFact } from "./profileFacts";

export function ProfileFactList({ facts }: { facts: ProfileFact[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <DividedList>
      {facts.map(({ icon, label, value, isAssumed }) =>
        value ? (
          <FactRow key={label} icon={icon} label={label} value={value}>
            {isAssumed && <Badge label={t("profile.assumed")} tone="warning" />}
          </FactRow>
        ) : null,
      )}
    </DividedList>
  );
}
