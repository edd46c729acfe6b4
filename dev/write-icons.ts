import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "./chromium.ts";

const BLUE = "#2563EB";

/** A route marker: a flag planted on a timeline, in a 100 × 100 view box. */
const MARK = `
  <g fill="#FFF" stroke="#FFF" stroke-linecap="round" stroke-linejoin="round">
    <path d="M21 73H79" stroke-width="4" opacity="0.5"/>
    <path d="M37 73V23H71L63.5 35L71 47H37" stroke-width="5.5"/>
    <circle cx="37" cy="73" r="7"/>
    <circle cx="63" cy="73" r="4"/>
  </g>`;

const SQUARE = `<rect width="100" height="100" fill="${BLUE}"/>`;
const ROUNDED_SQUARE = `<rect width="100" height="100" rx="22" fill="${BLUE}"/>`;
const CIRCLE = `<circle cx="50" cy="50" r="50" fill="${BLUE}"/>`;

const ICONS = [
  { fileName: "icon.png", size: 1024, background: SQUARE, markScale: 0.95 },
  // Android may mask everything outside the central 61% of an adaptive icon.
  { fileName: "adaptive-icon.png", size: 1024, background: "", markScale: 0.66 },
  { fileName: "notification-icon.png", size: 96, background: "", markScale: 1.4 },
  { fileName: "logo.png", size: 512, background: CIRCLE, markScale: 0.8 },
  { fileName: "favicon.png", size: 48, background: ROUNDED_SQUARE, markScale: 1.15 },
];

const browser = await chromium.launch(getLaunchOptions());
for (const { fileName, size, background, markScale } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      ${background}<g transform="scale(${markScale})" transform-origin="50 50">${MARK}</g>
    </svg>`);
  const path = fileURLToPath(new URL(`../app/assets/${fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
