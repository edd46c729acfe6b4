import fc from "fast-check";
import ICAL from "ical.js";
import { expect, test } from "vitest";
import { escapeText, foldLine, joinLines } from "./content-lines.ts";

const OPTIONS = { seed: 5545 };
const textArbitrary = fc.string({ unit: fc.constantFrom(...'an ,;:\\"\né’🍁'), maxLength: 300, size: "max" });

test("ical.js reads an escaped and folded value back unchanged", () => {
  const property = fc.property(textArbitrary, (text) => {
    const event = joinLines(["BEGIN:VEVENT", foldLine(`SUMMARY:[${escapeText(text)}]`), "END:VEVENT"]);
    const decodedEvent = Buffer.from(event).toString();
    expect(ICAL.Component.fromString(decodedEvent).getFirstPropertyValue("summary")).toBe(`[${text}]`);
  });
  fc.assert(property, OPTIONS);
});

test("a folded line has at most 75 octets", () => {
  const property = fc.property(textArbitrary, (text) => {
    const octetCounts = foldLine(text)
      .split("\r\n")
      .map((line) => Buffer.byteLength(line));
    expect(Math.max(...octetCounts)).toBeLessThanOrEqual(75);
  });
  fc.assert(property, OPTIONS);
});

test("escapeText leaves no control character", () => {
  expect(escapeText("a\rb\r\nc\u0007d")).toBe("a\\nb\\nc d");
});
