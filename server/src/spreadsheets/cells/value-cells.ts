import type { IsoDate, Localized, Registration } from "@jalon/contract";
import { unescapeFormula } from "../files/formulas.ts";
import { describeUnknownChoice, ROW_MESSAGES } from "../messages.ts";
import { toLookupKey } from "../text.ts";
import type { CellType } from "./cell-type.ts";
import { parseMonth, parseUnambiguousDate } from "./date-readings.ts";
import { removeNumberFormat, SCIENTIFIC_NOTATION } from "./number-format.ts";
import { BOOLEAN_TERMS, PROVINCE_TERMS } from "./terms.ts";
import { Vocabulary } from "./vocabulary.ts";

/** An empty list is an answer, whereas a blank cell takes the default. */
const EMPTY_LIST_LABEL: Localized = { en: "None", fr: "Aucun" };

const CHECK_MARK = /^[✓✔☑✅]/u;

/** A GST/HST, QST or payroll account number, or its suffix alone, as a lookup key. */
const ACCOUNT_NUMBER = /^(\d{9,10}|(\d{9,10})?(rt|tq|rp|rs)\d{4})$/;

/** What people type instead of leaving a cell blank. */
const BLANK_PLACEHOLDER = /^([-–—]+|n[/.]?a\.?|s[/.] ?o\.?|null)$/i;

export function isBlankCell(text: string): boolean {
  return text === "" || BLANK_PLACEHOLDER.test(text);
}

export function isNegativeAnswer(text: string): boolean {
  return BOOLEAN_TERMS.findValue(text) === false;
}

export const textCell: CellType<string> = {
  parse: (text) => ({ value: unescapeFormula(text) }),
  format: (value) => value,
};

export const identifierCell: CellType<string> = {
  ...textCell,
  parse(text) {
    const value = removeNumberFormat(unescapeFormula(text));
    return SCIENTIFIC_NOTATION.test(value) ? { problem: ROW_MESSAGES.scientificNotation } : { value };
  },
};

export const monthCell: CellType<number> = {
  parse(text) {
    const value = parseMonth(removeNumberFormat(text));
    return value === undefined ? { problem: ROW_MESSAGES.invalidMonth } : { value };
  },
  format: String,
};

export const dayCell: CellType<number> = {
  parse(text) {
    const digits = removeNumberFormat(text);
    return /^\d{1,2}$/.test(digits) ? { value: Number(digits) } : { problem: ROW_MESSAGES.invalidDay };
  },
  format: String,
};

export function createChoiceCell<Value>(vocabulary: Vocabulary<Value>): CellType<Value> {
  return {
    parse(text) {
      // "Ontario (ON)" lists one value twice.
      const values = vocabulary.findValues(removeNumberFormat(text));
      if (values?.length === 1) return { value: values[0] };
      return isNegativeAnswer(text)
        ? { value: undefined }
        : { problem: describeUnknownChoice(vocabulary.labelList) };
    },
    format: (value, language) => vocabulary.getLabel(value, language),
  };
}

export function createChoiceListCell<Value>(vocabulary: Vocabulary<Value>): CellType<Value[]> {
  return {
    parse(text) {
      const value = isNegativeAnswer(text) ? [] : vocabulary.findValues(text);
      return value ? { value } : { problem: describeUnknownChoice(vocabulary.labelList) };
    },
    format: (values, language) =>
      values.map((value) => vocabulary.getLabel(value, language)).join(", ") || EMPTY_LIST_LABEL[language],
  };
}

/** A column such as "GST", which holds yes or no, the account's number, or one of `frequencies`. */
export function createAccountCell<Frequency>(
  frequencies: Vocabulary<Frequency>,
): CellType<boolean | Frequency> {
  const choiceCell = createChoiceCell(
    new Vocabulary<boolean | Frequency>([...BOOLEAN_TERMS.terms, ...frequencies.terms]),
  );
  return {
    ...choiceCell,
    parse: (text, context) =>
      CHECK_MARK.test(text) || ACCOUNT_NUMBER.test(toLookupKey(text))
        ? { value: true }
        : choiceCell.parse(text, context),
  };
}

function createListCell<Item>(
  parseItem: (text: string, today: IsoDate) => Item | undefined,
  formatItem: (item: Item) => string,
  problem: Localized,
): CellType<Item[]> {
  return {
    parse(text, { today }) {
      if (isNegativeAnswer(text)) return { value: [] };
      // The comma in "May 1, 2020" does not end an item.
      const items = text.split(/[;|\n]|,(?! ?\d{4}(?![-/.\d]))/).map((item) => parseItem(item.trim(), today));
      return items.every((item) => item !== undefined) ? { value: items } : { problem };
    },
    format: (items, language) => items.map(formatItem).join("; ") || EMPTY_LIST_LABEL[language],
  };
}

function parseRegistration(text: string, today: IsoDate): Registration | undefined {
  const dateIndex = text.search(/\d/);
  const jurisdiction = PROVINCE_TERMS.findValue(text.slice(0, dateIndex));
  const date = parseUnambiguousDate(text.slice(dateIndex), today);
  return jurisdiction && date ? { jurisdiction, date } : undefined;
}

export const registrationsCell = createListCell(
  parseRegistration,
  ({ jurisdiction, date }) => `${jurisdiction} ${date}`,
  ROW_MESSAGES.invalidRegistrations,
);

export const dateListCell = createListCell(
  parseUnambiguousDate,
  (date) => date,
  ROW_MESSAGES.invalidDateList,
);
