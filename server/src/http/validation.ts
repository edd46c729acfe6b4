import { idSchema, validateInput } from "@jalon/contract";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchemaCompiler,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import { type InferType, object, type Schema } from "yup";
import { type Clock, getToday } from "../clock.ts";
import { InvalidInputError } from "./errors.ts";

interface YupTypeProvider extends FastifyTypeProvider {
  validator: this["schema"] extends Schema ? InferType<this["schema"]> : unknown;
}

/** A Fastify instance whose routes take yup schemas and infer their request types from them. */
export type Router = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  YupTypeProvider
>;

export const idParamsSchema = object({ id: idSchema.required() }).required();

export function createValidatorCompiler(clock: Clock): FastifySchemaCompiler<Schema> {
  return ({ schema }) =>
    (input: unknown) => {
      const { problems } = validateInput(schema, input, { today: getToday(clock) });
      return problems ? { error: new InvalidInputError(problems) } : { value: input };
    };
}
