import { expect, test } from "./fixtures.ts";

test("the website does not run an inline script", async ({ browser, server }) => {
  // The `page` fixture would fail the test on the violation that it provokes.
  const page = await browser.newPage();
  await page.goto(server.url);

  const hasScriptRun = await page.evaluate(() => {
    const script = document.createElement("script");
    script.textContent = "window.hasScriptRun = true";
    document.body.append(script);
    return "hasScriptRun" in window;
  });

  await page.close();
  expect(hasScriptRun).toBe(false);
});
