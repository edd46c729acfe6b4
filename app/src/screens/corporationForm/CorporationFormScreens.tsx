import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCalendar } from "../../hooks/useCalendar";
import type { RootScreenProps } from "../../navigation/types";
import { UnavailableScreen } from "../corporation/UnavailableScreen";
import { CorporationForm } from "./CorporationForm";

export function CorporationNewScreen(): ReactElement {
  return <CorporationForm />;
}

export function CorporationEditScreen({ route }: RootScreenProps<"CorporationEdit">): ReactElement {
  const { t } = useTranslation();
  const resource = useCalendar(route.params.id);
  if (resource.status !== "ready") return <UnavailableScreen title={t("corporation.edit")} {...resource} />;
  return <CorporationForm key={route.params.id} corporation={resource.data.corporation} />;
}
