import { formatCitation, groupBy, JURISDICTION_NAMES } from "@jalon/contract";
import type { Outcome, TargetOutcome } from "./store.ts";
import type { ReadFailure } from "./targets.ts";

interface ImportReport {
  outcomes: TargetOutcome[];
  failures: ReadFailure[];
}

export const EXIT_CODES = { success: 0, lawChanged: 1, incomplete: 2 };

const COLUMNS: [heading: string, outcomes: Outcome[]][] = [
  ["Loaded", ["loaded"]],
  ["Unchanged", ["unchanged"]],
  ["Changed", ["changed", "removed"]],
  ["Repealed", ["repealed"]],
  ["Not found", ["not_found"]],
  ["Not read", ["unreadable"]],
];

const DETAIL_HEADINGS: [outcome: Outcome, heading: string][] = [
  ["not_found", "Not found"],
  ["changed", "Changed since the last import"],
  ["removed", "Changed since the last import: no longer found, so no longer quoted"],
  ["repealed", "Repealed, so not quoted"],
];

function filterOutcomes(outcomes: TargetOutcome[], kinds: Outcome[]): TargetOutcome[] {
  return outcomes.filter(({ outcome }) => kinds.includes(outcome));
}

function formatTable(outcomes: TargetOutcome[]): string {
  const jurisdictionGroups = groupBy(outcomes, ({ target }) => JURISDICTION_NAMES[target.jurisdiction].en);
  const groups = new Map<string, TargetOutcome[]>(jurisdictionGroups).set("Total", outcomes);
  const nameWidth = Math.max(...Array.from(groups.keys(), (name) => name.length));
  const header = ["".padEnd(nameWidth), ...COLUMNS.map(([heading]) => heading)];
  const rows = Array.from(groups, ([name, group]) => [
    name.padEnd(nameWidth),
    ...COLUMNS.map(([heading, kinds]) =>
      String(filterOutcomes(group, kinds).length).padStart(heading.length),
    ),
  ]);
  return [header, ...rows].map((cells) => cells.join("  ")).join("\n");
}

function formatOutcome({ target, previousText, text }: TargetOutcome): string {
  const { source, language, ruleCodes } = target;
  const details = { Rules: ruleCodes.join(", "), Stored: previousText, Now: text };
  const detailLines = Object.entries(details).flatMap(([label, value]) =>
    value === undefined ? [] : [`    ${label}: ${value.replaceAll("\n", " ")}`],
  );
  return [`  ${formatCitation(source, language)} [${language}]`, ...detailLines].join("\n");
}

function formatSection(heading: string, items: string[]): string[] {
  return items.length === 0 ? [] : [[heading, ...items].join("\n")];
}

export function formatReport({ outcomes, failures }: ImportReport): string {
  return [
    ...formatSection(
      "Could not be read; the stored wording is as it was",
      failures.map(({ location, reason }) => `  ${location}: ${reason}`),
    ),
    ...DETAIL_HEADINGS.flatMap(([outcome, heading]) =>
      formatSection(heading, filterOutcomes(outcomes, [outcome]).map(formatOutcome)),
    ),
    formatTable(outcomes),
  ].join("\n\n");
}

export function getExitCode({ outcomes, failures }: ImportReport): number {
  if (filterOutcomes(outcomes, ["changed", "removed", "repealed"]).length > 0) return EXIT_CODES.lawChanged;
  return failures.length > 0 ? EXIT_CODES.incomplete : EXIT_CODES.success;
}
