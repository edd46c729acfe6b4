import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useWriteAction, type WriteAction } from "../../hooks/useWriteAction";
import { getFieldErrors } from "../../services/apiError";
import { setFieldErrors } from "./useField";

interface FormSubmitOptions<Values> {
  saveValues: (values: Values) => Promise<void>;
  /** Paths of the fields on screen. The API's error for any other path is shown as a general failure. */
  fieldPaths: readonly string[];
  errorDisplay?: "toast" | "inline";
}

/** Validates and saves `form`, once at a time, and shows the API's field errors beside their fields. */
export function useFormSubmit<Values extends FieldValues, Context, Output>(
  form: UseFormReturn<Values, Context, Output>,
  { saveValues, fieldPaths, errorDisplay }: FormSubmitOptions<NoInfer<Output>>,
): Omit<WriteAction, "runWrite"> & { submitForm: () => void } {
  const { runWrite, ...state } = useWriteAction(errorDisplay);

  const saveOrShowFieldErrors = async (values: Output): Promise<void> => {
    try {
      await saveValues(values);
    } catch (error) {
      const fieldErrors = getFieldErrors(error);
      if (!fieldPaths.some((path) => path in fieldErrors)) throw error;
      setFieldErrors(form.setError, fieldErrors);
    }
  };

  return { ...state, submitForm: () => void runWrite(form.handleSubmit(saveOrShowFieldErrors)) };
}
