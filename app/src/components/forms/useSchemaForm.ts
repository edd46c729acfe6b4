import { yupResolver } from "@hookform/resolvers/yup";
import type { ValidationContext } from "@jalon/contract";
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { AnyObjectSchema, Schema } from "yup";
import { useToday } from "../../hooks/useToday";

/** Creates a form that is validated by one of the contract's schemas, without coercion, as on the server. */
export function useSchemaForm<Values extends FieldValues>(
  schema: Schema<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, ValidationContext> {
  const today = useToday();
  const resolver = yupResolver(schema as unknown as AnyObjectSchema, { strict: true, abortEarly: false });
  return useForm({
    resolver: resolver as Resolver<Values, ValidationContext>,
    context: { today },
    defaultValues,
  });
}
