import {
  computeStatus,
  dateSchema,
  describeProblem,
  eventSchema,
  type FieldProblems,
  type IsoDate,
  normalizeProfile,
  profileSchema,
  validateInput,
} from "@jalon/contract";
import { array, object } from "yup";
import { deriveUpcomingDeadlines } from "./derive.ts";
import { collectFacts } from "./facts.ts";
import { listPrompts } from "./prompts.ts";
import { RULE_DEFINITIONS } from "./rules/index.ts";

const todaySchema = object({ today: dateSchema.nullable() }).required();
const requestSchema = object({
  corporation: profileSchema,
  events: array(eventSchema.omit(["id"])).nullable(),
});

function describeProblems(problems: FieldProblems): { error: string } {
  const lines = Object.entries(problems).map(
    ([field, problem]) => `${field}: ${describeProblem(problem, "en")}`,
  );
  return { error: lines.join(" ") };
}

/** Evaluates one JSON line `{corporation, events?, today?}` to `{obligations, prompts}` or `{error}`. */
export function evaluateLine(line: string, defaultToday: IsoDate): object {
  let request: unknown;
  try {
    request = JSON.parse(line);
  } catch (error) {
    return { error: `The line is not valid JSON: ${(error as SyntaxError).message}` };
  }
  const dated = validateInput(todaySchema, request, { today: defaultToday });
  if (dated.problems) return describeProblems(dated.problems);
  const today = dated.value.today ?? defaultToday;
  const validated = validateInput(requestSchema, request, { today });
  if (validated.problems) return describeProblems(validated.problems);

  const events = (validated.value.events ?? []).map(({ type, date, forYearEnd }, index) => ({
    id: String(index),
    type,
    date,
    forYearEnd: forYearEnd ?? null,
  }));
  const facts = collectFacts(normalizeProfile(validated.value.corporation), events, today);
  const obligations = deriveUpcomingDeadlines(RULE_DEFINITIONS, facts).map(
    ({ eventId, periodStart, periodEnd, ...deadline }) => ({
      ...deadline,
      openKind: deadline.openDate === null ? "measured" : "stated",
      status: computeStatus(deadline, today),
      filedDate: null,
    }),
  );
  return { obligations, prompts: listPrompts(RULE_DEFINITIONS, facts) };
}
