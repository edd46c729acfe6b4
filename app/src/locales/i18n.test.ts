import { DISCLAIMER } from "@jalon/contract";
import { expect, jest, test } from "@jest/globals";
import * as en from "./en";
import * as fr from "./fr";
import { resolveLanguage } from "./i18n";

/** Replaces each message of `messages` with its sorted placeholders, except `count`, which a singular may omit. */
function extractPlaceholders(messages: object | string): object {
  if (typeof messages === "string") return [...new Set(messages.match(/{{(?!count}).+?}}/g))].sort();
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test("each French message has the placeholders of its English message", () => {
  expect(extractPlaceholders(fr)).toEqual(extractPlaceholders(en));
});

test("French punctuation cannot be separated from its word by a line break", () => {
  expect(JSON.stringify([fr, DISCLAIMER]).match(/.{0,20}( [:»]|« )/g)).toBeNull();
});

test("French plurals are correct on an engine without Intl.PluralRules", () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, "PluralRules");
  let messages: string[] = [];

  jest.isolateModules(() => {
    const { i18n } = jest.requireActual<typeof import("./i18n")>("./i18n");
    messages = [0, 1, 2].map((count) => i18n.t("corporations.count", { lng: "fr", count }));
  });
  Object.assign(Intl, { PluralRules });

  expect(messages).toEqual(["0 société", "1 société", "2 sociétés"]);
});

test.each([
  { preference: "device", deviceLanguages: ["es", "fr", "en"], expected: "fr" },
  { preference: "device", deviceLanguages: ["es"], expected: "en" },
  { preference: "en", deviceLanguages: ["fr"], expected: "en" },
] as const)(
  "$preference on a device in $deviceLanguages resolves to $expected",
  ({ preference, deviceLanguages, expected }) => {
    const locales = deviceLanguages.map((languageCode) => ({ languageCode }));

    expect(resolveLanguage(preference, locales)).toBe(expected);
  },
);
