import { DISCLAIMER, type Language } from "@jalon/contract";
import mustache from "mustache";
import { SCRIPT, STYLESHEET } from "./landing-page-assets.ts";
import type { Feed } from "./queries.ts";
import { FEED_MESSAGES } from "./messages.ts";

const LAYOUT = `<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{title}} · Jalon</title>
  <link rel="stylesheet" href="${STYLESHEET.path}">
</head>
<body>
  <header><p>Jalon</p></header>
  <main>{{> content}}</main>
  <footer><p class="note">{{disclaimer}}</p></footer>
</body>
</html>`;

const SUBSCRIBE_CONTENT = `
<section>
  <h1>{{title}}</h1>
  <p><strong>{{calendarName}}</strong></p>
  <p class="note">{{introduction}}</p>
  <a class="button solid" href="{{{webcalUrl}}}">{{subscribe}}</a>
</section>
<section>
  <h2>{{address}}</h2>
  <code id="address">{{{feedUrl}}}</code>
  <button class="button" id="copy" type="button" aria-live="polite" data-copied="{{copied}}">{{copy}}</button>
  <p class="note">{{privacy}}</p>
</section>
<section>
  <h2>{{helpTitle}}</h2>
  <dl>{{#help}}<dt>{{product}}</dt><dd class="note">{{steps}}</dd>{{/help}}</dl>
  <p class="note">{{delay}}</p>
</section>
<script type="module" src="${SCRIPT.path}"></script>`;

const NOT_FOUND_CONTENT = `
<section>
  <h1>{{title}}</h1>
  <p class="note">{{introduction}}</p>
  <a class="button solid" href="/">{{open}}</a>
</section>`;

function renderPage(content: string, language: Language, view: object): string {
  return mustache.render(LAYOUT, { ...view, language, disclaimer: DISCLAIMER.short[language] }, { content });
}

/** The in-app browser opens only http(s) URLs, so this page links to the `webcal:` form of `feedUrl`. */
export function renderLandingPage({ language, legalName }: Feed, feedUrl: string): string {
  const { page, allCorporations } = FEED_MESSAGES[language];
  return renderPage(SUBSCRIBE_CONTENT, language, {
    ...page,
    calendarName: legalName ?? allCorporations,
    feedUrl,
    webcalUrl: feedUrl.replace(/^https?:/, "webcal:"),
  });
}

export function renderNotFoundPage(language: Language): string {
  return renderPage(NOT_FOUND_CONTENT, language, FEED_MESSAGES[language].notFoundPage);
}
