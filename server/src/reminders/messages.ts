import { countDaysBetween, formatDate, type IsoDate, type Language, type Localized } from "@jalon/contract";

const en = {
  formatOverdue: (date: string): string => `Overdue: was due ${date}`,
  formatDueToday: (date: string): string => `Due today, ${date}`,
  formatDueTomorrow: (date: string): string => `Due tomorrow, ${date}`,
  formatDueLater: (date: string, dayCount: number): string => `Due ${date}, in ${dayCount} days`,
  formatDeadlineCount: (count: number): string => `${count} deadlines`,
  formatFirstDue: (date: string): string => `the first is due ${date}`,
  formatFirstOverdue: (date: string): string => `the first was due ${date} and is overdue`,
  formatHeading: (date: string): string => `Reminders for ${date}`,
  doneHint: "Already filed? Open the deadline and mark it done to stop its reminders.",
  settingsLink: "Choose when you are reminded",
};

const fr: typeof en = {
  formatOverdue: (date) => `En retard\u00a0: l’échéance était le ${date}`,
  formatDueToday: (date) => `Échéance aujourd’hui, le ${date}`,
  formatDueTomorrow: (date) => `Échéance demain, le ${date}`,
  formatDueLater: (date, dayCount) => `Échéance le ${date}, dans ${dayCount} jours`,
  formatDeadlineCount: (count) => `${count} échéances`,
  formatFirstDue: (date) => `la première est le ${date}`,
  formatFirstOverdue: (date) => `la première, le ${date}, est dépassée`,
  formatHeading: (date) => `Rappels du ${date}`,
  doneHint: "Déjà fait? Ouvrez l’échéance et marquez-la comme faite pour arrêter ses rappels.",
  settingsLink: "Choisir quand recevoir les rappels",
};

export const REMINDER_MESSAGES: Localized<typeof en> = { en, fr };

/** Returns "Due 15 Jan 2027, in 7 days", as of `today`. */
export function formatDueDate(dueDate: IsoDate, today: IsoDate, language: Language): string {
  const messages = REMINDER_MESSAGES[language];
  const date = formatDate(dueDate, language);
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return messages.formatOverdue(date);
  if (dayCount === 0) return messages.formatDueToday(date);
  if (dayCount === 1) return messages.formatDueTomorrow(date);
  return messages.formatDueLater(date, dayCount);
}

/** Returns "150 deadlines; the first is due 15 Jan 2027". `count` is at least 2. */
export function formatSummary(
  count: number,
  firstDueDate: IsoDate,
  today: IsoDate,
  language: Language,
): string {
  const { formatDeadlineCount, formatFirstDue, formatFirstOverdue } = REMINDER_MESSAGES[language];
  const date = formatDate(firstDueDate, language);
  return `${formatDeadlineCount(count)}; ${firstDueDate < today ? formatFirstOverdue(date) : formatFirstDue(date)}`;
}
