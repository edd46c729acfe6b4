import { type CorporationCalendar, JURISDICTION_NAMES } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DisclaimerLine } from "../../components/banners";
import { Screen, Tabs } from "../../components/common";
import { useCalendar } from "../../hooks/useCalendar";
import { useLanguage } from "../../hooks/useLanguage";
import type { CorporationTab, RootScreenProps } from "../../navigation/types";
import { EventsTab } from "../events/EventsTab";
import { HorizonTab } from "../horizon/HorizonTab";
import { ProfileTab } from "../profile/ProfileTab";
import { StackHeader } from "./StackHeader";
import { UnavailableScreen } from "./UnavailableScreen";

export interface CorporationTabProps {
  calendar: CorporationCalendar;
  onRefresh: () => Promise<void>;
}

const TABS: CorporationTab[] = ["horizon", "events", "profile"];
const TAB_COMPONENTS = { horizon: HorizonTab, events: EventsTab, profile: ProfileTab };

export function CorporationDetailScreen({
  navigation,
  route,
}: RootScreenProps<"CorporationDetail">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const resource = useCalendar(route.params.id);
  if (resource.status !== "ready") return <UnavailableScreen title={t("corporation.title")} {...resource} />;

  const { corporation } = resource.data;
  // The parameter comes from the URL, so it can hold any text.
  const activeTab = TABS.find((tab) => tab === route.params.tab) ?? "horizon";
  const TabContent = TAB_COMPONENTS[activeTab];
  const jurisdiction = JURISDICTION_NAMES[corporation.jurisdiction][language];

  const header = (
    <StackHeader
      width="wide"
      title={corporation.legalName}
      subtitle={corporation.archived ? t("corporation.archive.subtitle", { jurisdiction }) : jurisdiction}
    >
      <Tabs
        options={TABS.map((tab) => ({ value: tab, label: t(`corporation.tabs.${tab}`) }))}
        value={activeTab}
        onChange={(tab) => navigation.setParams({ tab })}
      />
    </StackHeader>
  );

  return (
    <Screen
      header={header}
      isScrollable={false}
      width="wide"
      footer={activeTab === "horizon" && <DisclaimerLine />}
    >
      <TabContent key={corporation.id} calendar={resource.data} onRefresh={resource.refresh} />
    </Screen>
  );
}
