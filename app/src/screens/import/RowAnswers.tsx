import {
  formatDate,
  formatMonthDay,
  type ImportedEvent,
  JURISDICTION_NAMES,
  type Profile,
} from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Disclosure, Stack } from "../../components/common";
import { useLanguage } from "../../hooks/useLanguage";
import { ProfileFactList } from "../profile/ProfileFactList";
import { getIdentityFacts, getTaxFacts, type ProfileFact } from "../profile/profileFacts";

interface RowAnswersProps {
  corporation: Profile;
  events: ImportedEvent[];
}

function AnswerList({ corporation, events }: RowAnswersProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const meeting = events.find(({ type }) => type === "annual_meeting");
  const facts: ProfileFact[] = [
    ...getIdentityFacts(t, language, corporation).map(({ icon, ...fact }) => fact),
    { label: t("spreadsheets.row.lastMeeting"), value: meeting && formatDate(meeting.date, language) },
    ...getTaxFacts(t, language, { corporation, events }),
  ];
  return <ProfileFactList facts={facts} />;
}

/** A row as it was understood: the main answers, then all of them on request. */
export function RowAnswers({ corporation, events }: RowAnswersProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { jurisdiction, incorporationDate, fiscalYearEndMonth, fiscalYearEndDay, taxAccounts } = corporation;
  const latestChange = events.find(({ type }) => type === "fye_change");
  const summary = t("spreadsheets.row.summary", {
    jurisdiction: JURISDICTION_NAMES[jurisdiction][language],
    incorporationDate: formatDate(incorporationDate, language),
    yearEnd: latestChange
      ? formatDate(latestChange.date, language, { hasYear: false })
      : formatMonthDay(fiscalYearEndMonth, fiscalYearEndDay, language, "short"),
  });
  // Every corporation owes income tax, so only the other accounts tell rows apart.
  const accountLabels = taxAccounts
    .filter((account) => account !== "CIT")
    .map((account) => t(`profile.accounts.${account}`));
  return (
    <Stack gap={0}>
      <AppText variant="small" tone="neutral">
        {[summary, ...accountLabels].join(" · ")}
      </AppText>
      <Disclosure icon="list-outline" title={t("spreadsheets.row.details")}>
        <AnswerList corporation={corporation} events={events} />
      </Disclosure>
    </Stack>
  );
}
