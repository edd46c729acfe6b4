import type { Language, Localized } from "@jalon/contract";
import { localizeText, splitWords, toLookupKey } from "../text.ts";

/** A value with the labels that an export writes. `aliases` is a comma-separated list of other spellings. */
interface Term<Value> extends Localized {
  value: Value;
  aliases?: string;
}

const CONJUNCTIONS = ["and", "et"];
const MAX_TERM_WORD_COUNT = 8;

/** Finds values by their code, label or alias, ignoring case, accents, spacing and punctuation. */
export class Vocabulary<Value> {
  private readonly valuesByKey = new Map<string, Value>();
  readonly labelList: Localized;

  constructor(readonly terms: readonly Term<Value>[]) {
    for (const { value, en, fr, aliases } of terms) {
      const spellings = [String(value), en, fr, ...(aliases?.split(",") ?? [])];
      for (const spelling of spellings) this.valuesByKey.set(toLookupKey(spelling), value);
    }
    this.labelList = localizeText((language) => terms.map((term) => term[language]).join(", "));
  }

  getLabel(value: Value, language: Language): string {
    return this.terms.find((term) => term.value === value)?.[language] ?? String(value);
  }

  findValue(text: string): Value | undefined {
    return this.valuesByKey.get(toLookupKey(text));
  }

  /** Returns the distinct values listed in `text` with any separator, or undefined if a word is unknown. */
  findValues(text: string): Value[] | undefined {
    const words = splitWords(text);
    const values = new Set<Value>();
    let index = 0;
    while (index < words.length) {
      const match = this.findLongestPrefix(words.slice(index, index + MAX_TERM_WORD_COUNT));
      if (match) values.add(match.value);
      else if (!CONJUNCTIONS.includes(words[index] ?? "")) return undefined;
      index += match?.wordCount ?? 1;
    }
    return values.size > 0 ? [...values] : undefined;
  }

  private findLongestPrefix(words: string[]): { value: Value; wordCount: number } | undefined {
    for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
      const value = this.valuesByKey.get(words.slice(0, wordCount).join(""));
      if (value !== undefined) return { value, wordCount };
    }
    return undefined;
  }
}
