export const TEXT_TEMPLATE = `{{&heading}}

{{#sections}}
{{&title}}
{{&dueText}}
{{#earlierDateText}}
{{&.}}
{{/earlierDateText}}
{{&authority}}
{{#links}}
- {{&legalName}}
  {{&url}}
{{/links}}

{{/sections}}
{{&doneHint}}

{{&settingsLink}}
{{&settingsUrl}}

{{&disclaimer}}
`;

const LINK_STYLE = "display:block;padding:11px 0;color:#2563EB";
const NOTE_STYLE = "margin:4px 0 0;font-size:14px;color:#4B5563";

/** Styles are inline because many mail clients remove style sheets. URLs contain no user input. */
export const HTML_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{heading}}</title>
</head>
<body style="margin:0;background:#F9FAFB">
<div style="max-width:560px;margin:0 auto;color:#111827;font:16px/1.4 -apple-system,'Segoe UI',Roboto,Arial,sans-serif;word-break:break-word">
<div style="padding:16px;background:#2563EB;color:#FFFFFF">
<p style="margin:0;font-size:14px">Jalon</p>
<h1 style="margin:0;font-size:20px">{{heading}}</h1>
</div>
{{#sections}}
<div style="margin:16px;padding:16px 16px 6px;background:#FFFFFF;border:1px solid #E5E7EB;border-left:4px solid {{color}};border-radius:8px">
<h2 style="margin:0;font-size:16px">{{title}}</h2>
<p style="margin:4px 0 0;font-weight:600;color:{{color}}">{{dueText}}</p>
{{#earlierDateText}}
<p style="margin:4px 0 0;font-size:14px;color:#B45309">{{.}}</p>
{{/earlierDateText}}
<p style="${NOTE_STYLE}">{{authority}}</p>
{{#links}}
<a href="{{&url}}" style="${LINK_STYLE}">{{legalName}}</a>
{{/links}}
</div>
{{/sections}}
<div style="margin:16px;font-size:14px">
<p style="${NOTE_STYLE}">{{doneHint}}</p>
<a href="{{&settingsUrl}}" style="${LINK_STYLE}">{{settingsLink}}</a>
<p style="${NOTE_STYLE}">{{disclaimer}}</p>
</div>
</div>
</body>
</html>
`;
