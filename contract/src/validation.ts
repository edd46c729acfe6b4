import { type Schema, ValidationError } from "yup";
import type { IsoDate } from "./date.ts";
import { isProblem, type Problem } from "./problem.ts";

/** The yup context that every schema is validated with. */
export interface ValidationContext {
  today: IsoDate;
}

/** Maps a field path, such as `registrations[0].date`, to its problem. */
export type FieldProblems = Record<string, Problem>;

export type ValidationResult<Value> = { value: Value; problems?: undefined } | { problems: FieldProblems };

const PROBLEMS_BY_YUP_TEST: Record<string, Problem> = {
  required: "required",
  optionality: "required",
  nullable: "required",
  oneOf: "unknown_choice",
};

/** Returns the problem for a yup failure: its message if that is a problem key, else by the test's `type`. */
export function getProblem({ message, type = "" }: { message: string; type?: string }): Problem {
  return isProblem(message) ? message : (PROBLEMS_BY_YUP_TEST[type] ?? "wrong_type");
}

/** Validates `input` without coercion and reports the first problem of each field. */
export function validateInput<Value>(
  schema: Schema<Value>,
  input: unknown,
  context: ValidationContext,
): ValidationResult<Value> {
  try {
    return {
      value: schema.validateSync(input, {
        strict: true,
        abortEarly: false,
        disableStackTrace: true,
        context,
      }),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems: FieldProblems = {};
    for (const failure of error.inner) problems[failure.path || "body"] ??= getProblem(failure);
    return { problems };
  }
}
