/** Served as a file, because the content security policy forbids inline code. */
interface Asset {
  path: string;
  contentType: string;
  body: string;
}

export const STYLESHEET: Asset = {
  path: "/feeds/assets/page.css",
  contentType: "text/css; charset=utf-8",
  body: `
:root {
  color-scheme: light dark;
  --page: #F9FAFB; --card: #FFFFFF; --fill: #F3F4F6; --line: #E5E7EB; --text: #111827; --muted: #4B5563;
  --band: #2563EB; --brand: #2563EB; --on-brand: #FFFFFF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0F172A; --card: #1E293B; --fill: #334155; --line: #334155; --text: #FFFFFF; --muted: #CBD5E1;
    --band: #1E3A8A; --brand: #60A5FA; --on-brand: #0F172A;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
header { background: var(--band); color: #FFFFFF; font-size: 1.25rem; font-weight: 700; }
header p, main, footer { max-width: 32rem; margin: auto; padding: 16px; }
main { display: grid; gap: 16px; }
footer { padding-top: 0; text-align: center; }
section {
  display: grid; gap: 12px; padding: 16px; background: var(--card);
  border: 1px solid var(--line); border-radius: 8px; box-shadow: 0 1px 2px rgb(0 0 0 / 8%);
}
h1 { font-size: 1.25rem; line-height: 1.3; }
h2 { font-size: 1.125rem; }
h2, dt, strong { font-weight: 600; }
dd + dt { margin-top: 12px; }
code {
  padding: 12px; background: var(--fill); border-radius: 8px; font-size: 0.875rem;
  word-break: break-all; -webkit-user-select: all; user-select: all;
}
.note { color: var(--muted); font-size: 0.875rem; }
.button {
  min-height: 48px; padding: 12px 16px; background: none; color: var(--brand); cursor: pointer;
  border: 1px solid var(--brand); border-radius: 8px;
  font: inherit; font-weight: 600; text-align: center; text-decoration: none;
}
.button.solid { background: var(--brand); color: var(--on-brand); }
.button:active { opacity: 0.7; }
`,
};

export const SCRIPT: Asset = {
  path: "/feeds/assets/page.js",
  contentType: "text/javascript; charset=utf-8",
  body: `
const address = document.getElementById("address");
const button = document.getElementById("copy");
button.addEventListener("click", () =>
  navigator.clipboard.writeText(address.textContent).then(
    () => (button.textContent = button.dataset.copied),
    () => getSelection().selectAllChildren(address),
  ),
);
`,
};
