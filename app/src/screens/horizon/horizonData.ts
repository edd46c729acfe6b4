import type { CorporationCalendar, Rule } from "@jalon/contract";
import { attachRules, type ObligationWithRule } from "../../utils/obligationWithRule";

export interface HorizonData {
  calendar: CorporationCalendar;
  obligations: ObligationWithRule[];
  unconfirmed: ObligationWithRule[];
}

/** Returns null if `calendar` cites a rule that is newer than the cached library. */
export function buildHorizonData(
  calendar: CorporationCalendar,
  rulesByCode: ReadonlyMap<string, Rule>,
): HorizonData | null {
  const obligations = attachRules(calendar.obligations, rulesByCode);
  const unconfirmed = attachRules(calendar.unconfirmed, rulesByCode);
  return obligations && unconfirmed && { calendar, obligations, unconfirmed };
}
