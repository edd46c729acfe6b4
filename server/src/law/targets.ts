import { type CitedSource, listCitedSources } from "@jalon/calendar";
import type { Language, Wording } from "@jalon/contract";

/** One citation in one of its official languages. */
export interface Target extends CitedSource {
  language: Language;
}

/** What reading a document established about one target. */
export type Finding =
  | { status: "found"; wording: Wording; wordingFile: string | null }
  | { status: "repealed" }
  /** The whole instrument or page was read, and the passage is not in it. */
  | { status: "absent" }
  /** None of `wordingFiles` has an entry for it. Those files hold excerpts, so this says nothing of the law. */
  | { status: "unlisted"; wordingFiles: string[] }
  | { status: "unreadable" };

export interface ReadFailure {
  /** A URL or a file path. */
  location: string;
  reason: string;
}

export interface ReadResult {
  /** Omits the targets that were not searched for. */
  findings: Map<Target, Finding>;
  failures: ReadFailure[];
}

export type ProgressListener = (message: string) => void;

export function listTargets(): Target[] {
  return listCitedSources().flatMap((cited) =>
    cited.source.officialLanguages.map((language) => ({ ...cited, language })),
  );
}
