import type { IsoDate, ProfileInput, ProfilePreviewResponse, Prompt } from "@jalon/contract";
import { useEffect, useState } from "react";
import { useIsOnline } from "../../hooks/useAccount";
import { useToday } from "../../hooks/useToday";
import { corporationService } from "../../services/corporationService";
import { parseProfileValues, type ProfileValues, resolveValues } from "./profileValues";
import { FIRST_YEAR_FIELDS } from "./useFirstYearField";

export interface ProfilePreview {
  status: "incomplete" | "offline" | "loading" | "error" | "ready";
  /** While loading, those of the previous response. */
  nextDeadlines: ProfilePreviewResponse["nextDeadlines"];
  firstYearEndChoices: IsoDate[];
  prompts: Prompt[];
}

const DEBOUNCE_MS = 250;

/** These affect no date, so the preview neither waits for them nor reloads as they are typed. */
const IGNORED_VALUES = { legalName: "Preview", corpNumber: null, businessNumber: null };

/** With the `id` of a saved corporation, the preview accounts for its events. */
export function useProfilePreview(values: ProfileValues, id: string | undefined): ProfilePreview {
  const today = useToday();
  const isOnline = useIsOnline();
  const [loaded, setLoaded] = useState<{ input: ProfileInput; response: ProfilePreviewResponse } | null>(
    null,
  );
  const [failedBody, setFailedBody] = useState<string | null>(null);
  const result = parseProfileValues(
    { ...values, ...IGNORED_VALUES, neq: resolveValues(values).neq ?? null },
    today,
  );
  const requestBody = result.problems ? null : JSON.stringify({ ...result.value, id });

  useEffect(() => {
    if (requestBody === null || !isOnline) return undefined;
    let isCurrent = true;
    const loadPreview = async (): Promise<void> => {
      const input = JSON.parse(requestBody) as ProfileInput;
      try {
        const response = await corporationService.previewProfile(input);
        if (isCurrent) setLoaded({ input, response });
      } catch {
        if (isCurrent) setFailedBody(requestBody);
      }
    };
    const timer = setTimeout(loadPreview, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [requestBody, isOnline]);

  function getStatus(): ProfilePreview["status"] {
    if (requestBody === null) return "incomplete";
    if (requestBody === JSON.stringify(loaded?.input)) return "ready";
    if (!isOnline) return "offline";
    return requestBody === failedBody ? "error" : "loading";
  }

  const hasCurrentChoices =
    loaded !== null && FIRST_YEAR_FIELDS.every((field) => loaded.input[field] === values[field]);
  return {
    status: getStatus(),
    nextDeadlines: loaded?.response.nextDeadlines ?? [],
    firstYearEndChoices: hasCurrentChoices ? loaded.response.firstYearEndChoices : [],
    prompts: loaded?.response.prompts ?? [],
  };
}
