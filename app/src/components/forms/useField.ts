import { describeProblem, getProblem, type Language } from "@jalon/contract";
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
  type UseFormSetError,
} from "react-hook-form";
import { useLanguage } from "../../hooks/useLanguage";

/** The props that bind a field component to a form. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value | null) => void;
  error: string | undefined;
  submitCount: number;
}

/** The `type` of a field error whose message is already translated. */
const TRANSLATED_ERROR_TYPE = "translated";

export function describeFieldError({ type, message = "" }: FieldError, language: Language): string {
  return type === TRANSLATED_ERROR_TYPE ? message : describeProblem(getProblem({ message, type }), language);
}

/** Binds the field `name`: `<TextField label="Email" {...useField(control, "email")} />`. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Context, Output>(
  control: Control<Values, Context, Output>,
  name: Name,
): FieldBinding<FieldPathValue<Values, Name>> {
  const language = useLanguage();
  const { field, fieldState, formState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error && describeFieldError(fieldState.error, language),
    submitCount: formState.submitCount,
  };
}

/** Shows translated messages, such as the `fields` of an error response, beside their fields. */
export function setFieldErrors<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  messagesByPath: Record<string, string>,
): void {
  for (const [path, message] of Object.entries(messagesByPath)) {
    setError(path as FieldPath<Values>, { type: TRANSLATED_ERROR_TYPE, message });
  }
}
