import { expect, test } from "@jest/globals";
import { packValue, unpackValue } from "./packing";

test("a packed value unpacks to the original, including non-ASCII text", () => {
  const value = { legalName: "Érablière Côté 🍁 ᐃᓄᒃ", filedDate: null, leadDays: [30, 7] };
  expect(unpackValue(packValue(value))).toEqual(value);
});
