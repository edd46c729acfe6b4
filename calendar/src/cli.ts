import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { getTorontoDate } from "@jalon/contract";
import { evaluateLine } from "./evaluate-line.ts";

async function* evaluateStandardInput(): AsyncGenerator<string> {
  const today = getTorontoDate(new Date());
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const request = line.trim();
    if (request) yield `${JSON.stringify(evaluateLine(request, today))}\n`;
  }
}

await pipeline(evaluateStandardInput, process.stdout);
