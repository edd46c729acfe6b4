import type { Assumption } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Notice, TextLink } from "../../components/common";
import { useLanguage } from "../../hooks/useLanguage";
import { SECTIONS_BY_ASSUMED_FIELD } from "../corporationForm/formSections";
import { describeAnswer } from "../profile/answerText";

interface AssumptionsNoticeProps {
  corporationId: string;
  assumptions: Assumption[];
}

export function AssumptionsNotice({
  corporationId,
  assumptions,
}: AssumptionsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [firstAssumption] = assumptions;
  if (!firstAssumption) return null;

  const section = SECTIONS_BY_ASSUMED_FIELD[firstAssumption.field];
  return (
    <Notice tone="warning" icon="help-circle-outline" title={t("obligation.assumptions.title")}>
      {assumptions.map(({ field, value }) => (
        <AppText key={`${field}:${value}`} variant="small">
          {t("obligation.assumptions.item", {
            label: t(`profile.labels.${field}`),
            value: describeAnswer(t, language, field, value),
          })}
        </AppText>
      ))}
      <TextLink
        label={t("obligation.assumptions.edit")}
        icon="chevron-forward"
        onPress={() => navigation.navigate("CorporationEdit", { id: corporationId, section })}
      />
    </Notice>
  );
}
