import { createHash } from "node:crypto";
import { getRule } from "@jalon/calendar";
import {
  countDaysBetween,
  DISCLAIMER,
  DUE_SOON_DAYS,
  formatDate,
  groupBy,
  type IsoDate,
} from "@jalon/contract";
import mustache from "mustache";
import type { MailMessage } from "../mail/mailer.ts";
import {
  formatAuthority,
  formatEarlierDate,
  formatObligationTitle,
  getObligationUrl,
} from "../obligations/text.ts";
import type { Digest } from "./digest-queue.ts";
import { HTML_TEMPLATE, TEXT_TEMPLATE } from "./digest-templates.ts";
import type { QueuedReminder } from "./queries.ts";
import { formatDueDate, formatSummary, REMINDER_MESSAGES } from "./messages.ts";

/** One filing and date, with a link for each corporation that owes it. */
interface Section {
  title: string;
  dueText: string;
  earlierDateText: string | null;
  authority: string;
  color: string;
  links: { legalName: string; url: string }[];
}

function toSingleLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, " ");
}

/** An `earlierDate` sets the urgency until it has passed. */
function getUrgencyDate({ dueDate, earlierDate }: QueuedReminder, today: IsoDate): IsoDate {
  return earlierDate !== null && earlierDate >= today ? earlierDate : dueDate;
}

function getStatusColor(dueDate: IsoDate, today: IsoDate): string {
  if (dueDate < today) return "#B91C1C";
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAYS ? "#B45309" : "#2563EB";
}

function buildSections({ reminders, date, language }: Digest, publicUrl: string): Section[] {
  const sortedReminders = reminders.toSorted(
    (first, second) =>
      getUrgencyDate(first, date).localeCompare(getUrgencyDate(second, date)) ||
      first.legalName.localeCompare(second.legalName),
  );
  const groups = groupBy(sortedReminders, ({ ruleCode, periodLabel, dueDate, earlierDate }) =>
    [ruleCode, periodLabel, dueDate, earlierDate].join(),
  );
  return [...groups.values()].map((group) => {
    const [reminder] = group;
    return {
      title: formatObligationTitle(reminder, language),
      dueText: formatDueDate(reminder.dueDate, date, language),
      earlierDateText: reminder.earlierDate && formatEarlierDate(reminder.earlierDate, language),
      authority: formatAuthority(getRule(reminder.ruleCode), language),
      color: getStatusColor(getUrgencyDate(reminder, date), date),
      links: group.map(({ legalName, obligationId }) => ({
        legalName: toSingleLine(legalName),
        url: getObligationUrl(publicUrl, obligationId),
      })),
    };
  });
}

function formatSubject({ reminders, date, language }: Digest): string {
  const [first] = reminders;
  if (!first) throw new RangeError("digest.reminders must not be empty");
  if (reminders.length > 1) return formatSummary(reminders.length, first.dueDate, date, language);
  const title = getRule(first.ruleCode).title[language];
  return `${formatDueDate(first.dueDate, date, language)} · ${title} · ${toSingleLine(first.legalName)}`;
}

/** Depends only on `userId` and `date`, so a retry has the same Message-ID even if a reminder was cancelled. */
function computeMessageId({ userId, date }: Digest, publicUrl: string): string {
  const hash = createHash("sha256").update(`${userId} ${date}`).digest("hex");
  return `<${hash.slice(0, 32)}@${new URL(publicUrl).hostname}>`;
}

export function buildDigestMessage(digest: Digest, publicUrl: string): MailMessage {
  const { email, date, language } = digest;
  const { formatHeading, doneHint, settingsLink } = REMINDER_MESSAGES[language];
  const view = {
    language,
    heading: formatHeading(formatDate(date, language, { month: "long" })),
    sections: buildSections(digest, publicUrl),
    doneHint,
    settingsLink,
    settingsUrl: `${publicUrl}/settings`,
    disclaimer: DISCLAIMER.short[language],
  };
  return {
    to: email,
    subject: formatSubject(digest),
    text: mustache.render(TEXT_TEMPLATE, view),
    html: mustache.render(HTML_TEMPLATE, view),
    messageId: computeMessageId(digest, publicUrl),
  };
}
