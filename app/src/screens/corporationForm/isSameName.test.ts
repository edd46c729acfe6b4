import { expect, test } from "@jest/globals";
import { isSameName } from "./isSameName";

test.each([
  ["l’érable inc. ", true],
  ["L'Erable Inc.", true],
  ["L'Érable", false],
  ["", false],
])("whether %j confirms the name L'Érable Inc. is %s", (typedName, expected) => {
  expect(isSameName(typedName, "L'Érable Inc.")).toBe(expected);
});
