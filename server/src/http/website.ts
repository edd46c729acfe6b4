import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { NotFoundError } from "./errors.ts";

/** Expo puts a content hash in the name of each bundle and asset. */
const HASHED_FILE_NAME = /[0-9a-f]{32}/;

/** Serves the app's web export from `webDirectory`. Each screen's address loads the same page. */
export async function registerWebsite(server: FastifyInstance, webDirectory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: webDirectory,
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.header(
        "cache-control",
        HASHED_FILE_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });
  server.setNotFoundHandler((request, reply) => {
    const [path = ""] = request.url.split("?");
    if (request.method !== "GET" || path.includes(".")) throw new NotFoundError("File");
    return reply.sendFile("index.html");
  });
}
