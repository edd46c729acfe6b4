import { toNestErrors } from "@hookform/resolvers";
import type { Profile, ProfileInput } from "@jalon/contract";
import {
  type FieldPathValue,
  type Resolver,
  useForm,
  useFormContext,
  type UseFormReturn,
  useWatch,
} from "react-hook-form";
import { type FieldBinding, useField } from "../../components/forms/useField";
import { useToday } from "../../hooks/useToday";
import { createProfileValues, type ProfileValues, validateProfileValues } from "./profileValues";

export function useProfileForm(
  profile: Profile | undefined,
): UseFormReturn<ProfileValues, unknown, ProfileInput> {
  const today = useToday();
  const resolver: Resolver<ProfileValues, unknown, ProfileInput> = (values, _context, options) => {
    const result = validateProfileValues(values, today);
    if (!result.problems) return { values: result.value, errors: {} };
    const errorEntries = Object.entries(result.problems).map(([path, problem]) => [
      path,
      { type: problem, message: problem },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errorEntries), options) };
  };
  return useForm({ resolver, defaultValues: createProfileValues(profile) });
}

/** Binds a field of the form in context. */
export function useProfileField<Name extends keyof ProfileValues>(
  name: Name,
): FieldBinding<FieldPathValue<ProfileValues, Name>> {
  return useField(useFormContext<ProfileValues>().control, name);
}

/** Subscribes to every value of the form in context. Each has a default, so none is undefined. */
export function useProfileValues(): ProfileValues {
  return useWatch<ProfileValues>() as ProfileValues;
}
