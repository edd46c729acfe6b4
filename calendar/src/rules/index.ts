import type { RuleDefinition } from "../vocabulary/index.ts";
import { ALBERTA_RULES } from "./corporate/alberta.ts";
import { BRITISH_COLUMBIA_RULES } from "./corporate/british-columbia.ts";
import { FEDERAL_RULES } from "./corporate/federal.ts";
import { MANITOBA_RULES } from "./corporate/manitoba.ts";
import { NEW_BRUNSWICK_RULES } from "./corporate/new-brunswick.ts";
import { NEWFOUNDLAND_AND_LABRADOR_RULES } from "./corporate/newfoundland-and-labrador.ts";
import { NORTHWEST_TERRITORIES_RULES } from "./corporate/northwest-territories.ts";
import { NOVA_SCOTIA_RULES } from "./corporate/nova-scotia.ts";
import { NUNAVUT_RULES } from "./corporate/nunavut.ts";
import { ONTARIO_RULES } from "./corporate/ontario.ts";
import { PRINCE_EDWARD_ISLAND_RULES } from "./corporate/prince-edward-island.ts";
import { QUEBEC_MEETING_RULES } from "./corporate/quebec-meetings.ts";
import { QUEBEC_REGISTER_RULES } from "./corporate/quebec-register.ts";
import { SASKATCHEWAN_RULES } from "./corporate/saskatchewan.ts";
import { YUKON_RULES } from "./corporate/yukon.ts";
import { ALBERTA_INCOME_TAX_RULES } from "./tax/alberta-income-tax.ts";
import { CRA_INCOME_TAX_RULES } from "./tax/cra-income-tax.ts";
import { CRA_PAYROLL_RULES } from "./tax/cra-payroll.ts";
import { CRA_SALES_TAX_RULES } from "./tax/cra-sales-tax.ts";
import { CRA_SLIP_RULES } from "./tax/cra-slips.ts";
import { ONTARIO_HEALTH_TAX_RULES } from "./tax/ontario-health-tax.ts";
import { QUEBEC_INCOME_TAX_RULES } from "./tax/quebec-income-tax.ts";
import { QUEBEC_PAYROLL_RULES } from "./tax/quebec-payroll.ts";
import { QUEBEC_SALES_TAX_RULES } from "./tax/quebec-sales-tax.ts";

export const RULE_DEFINITIONS: readonly RuleDefinition[] = [
  ...FEDERAL_RULES,
  ...ALBERTA_RULES,
  ...BRITISH_COLUMBIA_RULES,
  ...MANITOBA_RULES,
  ...NEW_BRUNSWICK_RULES,
  ...NEWFOUNDLAND_AND_LABRADOR_RULES,
  ...NOVA_SCOTIA_RULES,
  ...NORTHWEST_TERRITORIES_RULES,
  ...NUNAVUT_RULES,
  ...ONTARIO_RULES,
  ...PRINCE_EDWARD_ISLAND_RULES,
  ...QUEBEC_REGISTER_RULES,
  ...QUEBEC_MEETING_RULES,
  ...SASKATCHEWAN_RULES,
  ...YUKON_RULES,
  ...CRA_INCOME_TAX_RULES,
  ...CRA_SALES_TAX_RULES,
  ...CRA_PAYROLL_RULES,
  ...CRA_SLIP_RULES,
  ...QUEBEC_INCOME_TAX_RULES,
  ...QUEBEC_SALES_TAX_RULES,
  ...QUEBEC_PAYROLL_RULES,
  ...ALBERTA_INCOME_TAX_RULES,
  ...ONTARIO_HEALTH_TAX_RULES,
];
