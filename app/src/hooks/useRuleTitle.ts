import { useRulesByCode } from "./useAccount";
import { useLanguage } from "./useLanguage";

/** Returns a function from a rule code to its title. A rule that is newer than the last sync gives its code. */
export function useRuleTitle(): (ruleCode: string) => string {
  const rulesByCode = useRulesByCode();
  const language = useLanguage();
  return (ruleCode) => rulesByCode.get(ruleCode)?.title[language] ?? ruleCode;
}
