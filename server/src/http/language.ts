import type { Language } from "@jalon/contract";
import type { FastifyRequest } from "fastify";

export function getRequestLanguage(request: FastifyRequest): Language {
  return request.headers["accept-language"]?.toLowerCase().startsWith("fr") ? "fr" : "en";
}
