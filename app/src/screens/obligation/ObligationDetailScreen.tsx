import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DisclaimerLine } from "../../components/banners";
import { AppText, Card, IconButton, Notice, Screen } from "../../components/common";
import { useLanguage } from "../../hooks/useLanguage";
import { useObligation } from "../../hooks/useObligation";
import type { RootScreenProps } from "../../navigation/types";
import { StackHeader } from "../corporation/StackHeader";
import { UnavailableScreen } from "../corporation/UnavailableScreen";
import { AssumptionsNotice } from "./AssumptionsNotice";
import { DeadlineCard } from "./DeadlineCard";
import { OtherActionsCard } from "./OtherActionsCard";
import { PrimaryAction } from "./PrimaryAction";
import { SourcesCard } from "./SourcesCard";
import { StepsCard } from "./StepsCard";

export function ObligationDetailScreen({
  navigation,
  route,
}: RootScreenProps<"ObligationDetail">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const resource = useObligation(route.params.id);
  if (resource.status !== "ready") return <UnavailableScreen title={t("obligation.title")} {...resource} />;

  const { rule, calendar } = resource.data;
  const { corporation } = calendar;
  const obligation = { ...resource.data.obligation, rule };

  const openHorizon = (): void =>
    navigation.navigate("CorporationDetail", { id: corporation.id }, { pop: true });
  const header = (
    <StackHeader
      title={t("obligation.title")}
      subtitle={corporation.legalName}
      actions={
        <IconButton icon="business-outline" label={t("obligation.openHorizon")} onPress={openHorizon} />
      }
    />
  );

  const footer = (
    <>
      <PrimaryAction obligation={obligation} yearEnds={calendar.yearEnds} />
      <DisclaimerLine />
    </>
  );

  // A tapped notification changes `id` in place; the key closes the previous obligation's dialog.
  return (
    <Screen key={obligation.id} header={header} onRefresh={resource.refresh} footer={footer}>
      <DeadlineCard obligation={obligation} />
      <Card title={t("obligation.consequence")}>
        <AppText>{rule.consequence[language]}</AppText>
      </Card>
      {rule.note && <Notice icon="information-circle-outline" message={rule.note[language]} />}
      <StepsCard obligation={obligation} />
      <AssumptionsNotice corporationId={corporation.id} assumptions={obligation.explanation.assumptions} />
      <SourcesCard sources={rule.sources} />
      {obligation.status !== "done" && <OtherActionsCard obligation={obligation} />}
    </Screen>
  );
}
