import { maxHeaderSize } from "node:http";
import fastifyCompress from "@fastify/compress";
import fastifyHelmet from "@fastify/helmet";
import fastify, { type FastifyInstance } from "fastify";
import { registerApi } from "./api.ts";
import type { Dependencies } from "./dependencies.ts";
import { registerFeedRoutes } from "./feed/routes.ts";
import { handleClientError } from "./http/client-errors.ts";
import { handleError, rejectUnknownRoute } from "./http/errors.ts";
import { SECURITY_HEADERS } from "./http/security-headers.ts";
import { createValidatorCompiler } from "./http/validation.ts";
import { registerWebsite } from "./http/website.ts";

const COMPRESSION_THRESHOLD_BYTES = 32_768;
/** The time allowed to receive a whole request. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Builds the HTTP server without starting it. Without a `webDirectory` it serves no website. */
export function createServer(dependencies: Dependencies, webDirectory?: string): FastifyInstance {
  const { settings, clock } = dependencies;
  const server = fastify({
    logger: {
      level: settings.logLevel,
      // An address can hold a feed token, so the log names the route's pattern instead.
      serializers: { req: (request) => ({ method: request.method, url: request.routeOptions.url }) },
    },
    trustProxy: settings.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // An overlong parameter then reaches its schema, whose error names the field.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  });
  server.setValidatorCompiler(createValidatorCompiler(clock));
  server.setErrorHandler(handleError);
  server.register(fastifyHelmet, SECURITY_HEADERS);
  server.register(fastifyCompress, { threshold: COMPRESSION_THRESHOLD_BYTES, globalDecompression: false });
  server.register(async (api) => registerApi(api, dependencies), { prefix: "/api" });
  server.register(async (feeds) => registerFeedRoutes(feeds, dependencies));
  if (webDirectory) server.register((website) => registerWebsite(website, webDirectory));
  else server.setNotFoundHandler(rejectUnknownRoute);
  return server;
}
