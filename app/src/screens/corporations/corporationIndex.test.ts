import type { Corporation } from "@jalon/contract";
import { expect, test } from "@jest/globals";
import type { CorporationSortOrder } from "../../store/preferencesSlice";
import { indexCorporations, searchCorporations } from "./corporationIndex";

const CORPORATIONS = [
  { legalName: "Zenith Ltd.", archived: false, nextObligation: { dueDate: "2027-01-15" } },
  { legalName: "Acadia Corp.", archived: true, nextObligation: null },
  { legalName: "L’Œuf d’or", archived: false, nextObligation: null, businessNumber: "123456782" },
  { legalName: "Érablière Côté", archived: false, nextObligation: { dueDate: "2027-03-01" } },
] as Corporation[];

function listNames(sortOrder: CorporationSortOrder, query = "") {
  return searchCorporations(indexCorporations(CORPORATIONS, sortOrder), query).map(
    ({ legalName }) => legalName,
  );
}

test("sorting by deadline puts corporations without one, then archived ones, last", () => {
  expect(listNames("deadline")).toEqual(["Zenith Ltd.", "Érablière Côté", "L’Œuf d’or", "Acadia Corp."]);
});

test("sorting by name ignores accents and keeps archived corporations last", () => {
  expect(listNames("name")).toEqual(["Érablière Côté", "L’Œuf d’or", "Zenith Ltd.", "Acadia Corp."]);
});

test.each([
  ["ERABLIERE", "Érablière Côté"],
  [" cote  érabl ", "Érablière Côté"],
  ["zénith", "Zenith Ltd."],
  ["l'oeuf", "L’Œuf d’or"],
  ["123 456 782", "L’Œuf d’or"],
])("the query “%s” matches only %s", (query, expectedName) => {
  expect(listNames("name", query)).toEqual([expectedName]);
});
