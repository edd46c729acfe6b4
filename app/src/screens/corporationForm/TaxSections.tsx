import { TAX_ACCOUNTS } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Stack } from "../../components/common";
import { Checkbox } from "../../components/forms";
import { toggleItem } from "../../utils/toggleItem";
import { ConditionalQuestion } from "./ConditionalQuestion";
import { ExtraCheckbox } from "./ExtraCheckbox";
import { FormSection } from "./FormSection";
import { getApplicableFields, resolveValues } from "./profileValues";
import { useProfileField, useProfileValues } from "./useProfileForm";

/** The tax accounts, then a card of follow-up questions for each kind that is checked. */
export function TaxSections(): ReactElement {
  const { t } = useTranslation();
  const values = useProfileValues();
  const { value: accounts, onChange } = useProfileField("taxAccounts");
  const applicableFields = getApplicableFields(resolveValues(values));
  return (
    <>
      <FormSection section="accounts">
        <Stack>
          {TAX_ACCOUNTS.map((account) => (
            <Checkbox
              key={account}
              label={t(`profile.accounts.${account}`)}
              hint={t(`profile.accountHints.${account}`)}
              value={accounts.includes(account)}
              onChange={() => onChange(toggleItem(accounts, account))}
            />
          ))}
          <ExtraCheckbox extra="DIVIDENDS" />
        </Stack>
      </FormSection>
      {applicableFields.gstPeriod && (
        <FormSection section="salesTax">
          <ConditionalQuestion name="gstPeriod" />
          {values.gstPeriod !== null && <ConditionalQuestion name="gstInstalments" />}
          <ConditionalQuestion name="gstCalendarYear" />
        </FormSection>
      )}
      {applicableFields.payrollRemitter && (
        <FormSection section="payroll">
          <ConditionalQuestion name="payrollRemitter" />
          <ConditionalQuestion name="quebecPayroll" />
          <ConditionalQuestion name="hasCnesst" />
        </FormSection>
      )}

      <FormSection section="incomeTax">
        <ConditionalQuestion name="balanceDueMonths" />
        <ConditionalQuestion name="incomeTaxInstalments" />
        <ConditionalQuestion name="quebecInstalments" />
        <ConditionalQuestion name="albertaInstalments" />
      </FormSection>
    </>
  );
}
