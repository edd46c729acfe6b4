import { type FieldPathValue, useFormContext } from "react-hook-form";
import type { FieldBinding } from "../../components/forms/useField";
import type { ProfileValues } from "./profileValues";
import { useProfileField } from "./useProfileForm";

/** The fields that determine the lawful first year ends. */
export const FIRST_YEAR_FIELDS = ["incorporationDate", "fiscalYearEndMonth", "fiscalYearEndDay"] as const;

/** Binds a field whose change invalidates the answer to `firstYearEnd` and the errors of the dates that depend on it. */
export function useFirstYearField<Name extends (typeof FIRST_YEAR_FIELDS)[number]>(
  name: Name,
): FieldBinding<FieldPathValue<ProfileValues, Name>> {
  const { setValue, trigger } = useFormContext<ProfileValues>();
  const field = useProfileField(name);
  return {
    ...field,
    onChange: (value) => {
      setValue("firstYearEnd", null);
      field.onChange(value);
      if (field.submitCount > 0) void trigger(["fiscalYearEndDay", "anniversaryDate", "registrations"]);
    },
  };
}
