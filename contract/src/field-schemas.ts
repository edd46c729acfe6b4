import {
  array,
  type ArraySchema,
  type AnyObject,
  number,
  type NumberSchema,
  setLocale,
  string,
  type StringSchema,
} from "yup";
import { isIsoDate } from "./date.ts";
import type { ValidationContext } from "./validation.ts";

// The default type-error message serializes the rejected value, which overflows the stack on deep nesting.
setLocale({ mixed: { notType: "wrong_type" } });

const EARLIEST_DATE = "1800-01-01";
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text);
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes("\0") && !/[\ud800-\udfff]/u.test(text);
}

export function createTextSchema(maxLength: number): StringSchema {
  return string()
    .max(maxLength, "too_long")
    .test("storable", "invalid_character", (text) => text == null || isStorableText(text));
}

export function createIntegerSchema(min: number, max: number): NumberSchema {
  return number().integer("out_of_range").min(min, "out_of_range").max(max, "out_of_range");
}

export function createChoiceListSchema<Choice extends string>(
  choices: readonly Choice[],
): ArraySchema<Choice[] | undefined, AnyObject> {
  return array<AnyObject, Choice>()
    .test("choices", "unknown_choice", (list) => list == null || list.every((item) => choices.includes(item)))
    .test("unique", "duplicate_choice", (list) => list == null || new Set(list).size === list.length);
}

export const idSchema = string().matches(UUID_PATTERN, "invalid_id");

export const dateSchema = string()
  .test("date", "invalid_date", (date) => date == null || isIsoDate(date))
  .test("earliest", "date_too_early", (date) => date == null || !isIsoDate(date) || date >= EARLIEST_DATE);

export const pastDateSchema = dateSchema.test("past", "date_in_future", (date, { options }) => {
  const { today } = options.context as ValidationContext;
  return date == null || !isIsoDate(date) || date <= today;
});

export const noteSchema = createTextSchema(500).nullable();
