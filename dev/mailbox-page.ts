import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import mustache from "mustache";
import type { Mailbox } from "./mailbox.ts";

const TEMPLATE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Jalon mailbox</title>
<body style="font-family: system-ui, sans-serif; max-width: 44rem; margin: 2rem auto; padding: 0 1rem">
<h1>Jalon mailbox</h1>
{{^messages}}<p>No mail yet. Reload this page after signing up or asking for a code.</p>{{/messages}}
{{#messages}}
<hr>
<h2>{{subject}}</h2>
<p>To {{to}}, {{receivedAt}}</p>
<pre style="white-space: pre-wrap; overflow-wrap: anywhere">{{text}}</pre>
{{#html}}<details><summary>HTML</summary><iframe sandbox srcdoc="{{html}}" width="100%" height="600"></iframe></details>{{/html}}
{{/messages}}`;

/** Serves the mailbox's messages on loopback, newest first. */
export async function startMailboxPage(mailbox: Mailbox): Promise<{ url: string; stop: () => void }> {
  const server = createServer((_request, response) => {
    response.setHeader("content-type", "text/html; charset=utf-8");
    response.end(mustache.render(TEMPLATE, { messages: mailbox.messages.toReversed() }));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
