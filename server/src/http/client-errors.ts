import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import type { ErrorResponse } from "@jalon/contract";
import type { ConnectionError } from "fastify";

const STATUS_BY_ERROR_CODE: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** Answers, in the API's error shape, a request that Node's HTTP parser rejected before Fastify saw it. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 400;
    const body = JSON.stringify({ code: "invalid_request", message: error.message } satisfies ErrorResponse);
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      "Connection: close",
      "Content-Type: application/json",
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write([...head, "", body].join("\r\n"));
  }
  socket.destroy();
}
