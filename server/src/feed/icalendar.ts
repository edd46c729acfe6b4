import { getRule, memoize } from "@jalon/calendar";
import { DISCLAIMER, formatCitation, type IsoDate, type Language, shiftDate } from "@jalon/contract";
import {
  formatAuthority,
  formatEarlierDate,
  formatObligationTitle,
  getObligationUrl,
} from "../obligations/text.ts";
import { concatenateFolded, escapeText, foldLine, joinLines } from "./content-lines.ts";
import type { Feed, FeedEvent } from "./queries.ts";
import { FEED_MESSAGES } from "./messages.ts";

const REFRESH_INTERVAL = "PT6H";

/** An all-day event ends on the following day, which is exclusive. */
const formatDateLines = memoize((date: IsoDate) =>
  joinLines([`DTSTART;VALUE=DATE:${date}`, `DTEND;VALUE=DATE:${shiftDate(date, 1)}`]).replaceAll("-", ""),
);

function describeRule(ruleCode: string, language: Language): string {
  const rule = getRule(ruleCode);
  const citations = new Set(rule.sources.map((source) => formatCitation(source, language)));
  return [
    formatAuthority(rule, language),
    ...[...citations].map(FEED_MESSAGES[language].formatSource),
    "",
    DISCLAIMER.short[language],
  ].join("\n");
}

function formatSummary(event: FeedEvent, language: Language): string {
  const summary = `${formatObligationTitle(event, language)} · ${event.legalName}`;
  if (!event.isDone) return summary;
  const { formatDone, formatNotRequired } = FEED_MESSAGES[language];
  return event.notRequired ? formatNotRequired(summary) : formatDone(summary);
}

/**
 * Serializes `events` as an iCalendar file. ical-generator is unsuitable: it folds one character at a time,
 * which blocks the process for seconds on a large account, and it leaves the calendar's name unescaped.
 */
export function formatCalendar(feed: Feed, events: FeedEvent[], publicUrl: string): string {
  const { language } = feed;
  const calendarName = escapeText(`${feed.legalName ?? FEED_MESSAGES[language].allCorporations} · Jalon`);
  const foldRuleDescription = memoize((code: string) => foldLine(escapeText(describeRule(code, language))));

  function formatEvent(event: FeedEvent): string {
    const url = getObligationUrl(publicUrl, event.id);
    const note = event.earlierDate ? escapeText(`${formatEarlierDate(event.earlierDate, language)}\n`) : "";
    return joinLines([
      "BEGIN:VEVENT",
      `UID:${event.id}`,
      `SEQUENCE:${feed.sequence + event.sequence}`,
      `DTSTAMP:${event.timestamp}`,
      formatDateLines(event.dueDate),
      foldLine(`SUMMARY:${escapeText(formatSummary(event, language))}`),
      concatenateFolded(foldLine(`DESCRIPTION:${note}${url}\\n`), foldRuleDescription(event.ruleCode)),
      foldLine(`URL:${url}`),
      "TRANSP:TRANSPARENT",
      "END:VEVENT",
    ]);
  }

  return joinLines([
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Jalon//Filing calendar//EN",
    foldLine(`NAME:${calendarName}`),
    foldLine(`X-WR-CALNAME:${calendarName}`),
    `REFRESH-INTERVAL;VALUE=DURATION:${REFRESH_INTERVAL}`,
    `X-PUBLISHED-TTL:${REFRESH_INTERVAL}`,
    ...events.map(formatEvent),
    "END:VCALENDAR",
    "",
  ]);
}
