import { collectFacts, type RuleDefinition } from "@jalon/calendar";
import type { Frequency, Profile, Step } from "@jalon/contract";

type Limit = RuleDefinition["due"][number];

const SAMPLE_PERIOD = { start: "2027-01-01", end: "2027-12-31" };

const SAMPLE_PROFILE: Profile = {
  legalName: "Sample Inc.",
  jurisdiction: "CA_FED",
  incorporationDate: "2020-01-01",
  fiscalYearEndMonth: 12,
  fiscalYearEndDay: 31,
  taxAccounts: [],
};

/** One for each value of the only answer that changes the length of an offset. */
const SAMPLE_FACTS = ([2, 3] as const).map((balanceDueMonths) =>
  collectFacts({ ...SAMPLE_PROFILE, balanceDueMonths }, [], SAMPLE_PERIOD.start),
);

const FREQUENCY_LABELS: Record<Frequency, string> = {
  once: "Once",
  per_event: "On each change",
  yearly: "Yearly",
  quarterly: "Quarterly",
  monthly: "Monthly",
  twice_monthly: "Twice a month",
  four_times_monthly: "Four times a month",
};

function describeMonth(monthsLater: number): string {
  const names = ["the month of", "the month after", "the second month after", "the third month after"];
  return names[monthsLater] ?? `month ${monthsLater} after`;
}

function describeStep(step: Step, anchorLabel: string): string {
  switch (step.kind) {
    case "add_days":
      return `${anchorLabel} + ${step.count} ${step.count === 1 ? "day" : "days"}`;
    case "add_business_days":
      return `${anchorLabel} + ${step.count} business days`;
    case "add_months":
      return `${anchorLabel} + ${step.count} ${step.count === 1 ? "month" : "months"} (${step.counting.replace("_", " ")})`;
    case "end_of_month":
      return `end of ${describeMonth(step.monthsLater)} the ${anchorLabel}`;
    case "day_of_month":
      return `day ${step.day} of ${describeMonth(step.monthsLater)} the ${anchorLabel}`;
    case "end_of_next_year":
      return `31 December of the year after the ${anchorLabel}`;
    case "end_of_period":
      return "last day of the period";
    default:
      throw new Error(`An offset returned a step of kind "${step.kind}"`);
  }
}

function describeLimit({ anchor, offset }: Limit): string {
  if (!offset) return anchor.label.en;
  const descriptions = SAMPLE_FACTS.map((facts) =>
    describeStep(offset(SAMPLE_PERIOD.start, facts, SAMPLE_PERIOD), anchor.label.en),
  );
  return [...new Set(descriptions)].join(", or if eligible ");
}

/** Describes a rule's dates from the steps that its own offsets take. */
export function describeFormula({
  schedule,
  opens,
  due,
  earlierDate,
  getBusinessCalendar,
}: RuleDefinition): string {
  const sentences = [
    FREQUENCY_LABELS[schedule.frequency],
    opens && `Opens: ${describeLimit(opens)}`,
    `Due: ${due.length > 1 ? "the earlier of " : ""}${due.map(describeLimit).join(" and ")}`,
    getBusinessCalendar && "Moves off a weekend or holiday",
    earlierDate && `Also shown when earlier: ${describeLimit(earlierDate.limit)}`,
  ];
  return `${sentences.filter(Boolean).join(". ")}.`;
}
