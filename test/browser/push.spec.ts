import { addAnnualReturn } from "../support/annual-return.ts";
import { expectUsable } from "./accessibility.ts";
import { expect, signIn, test } from "./fixtures.ts";
import { openTab } from "./tabs.ts";

// This build's stand-in gateway asks for permission with confirm().
test.use({ webDirectory: "dev/mobile/dist" });

async function turnPushOn(page, { isGranted }) {
  page.once("dialog", (dialog) => (isGranted ? dialog.accept() : dialog.dismiss()));
  const toggle = page.getByRole("switch", { name: "Push notifications" });
  await toggle.click();
  return toggle;
}

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, "Settings");
});

test("acceptance check 8: a denied permission leaves push off and email on", async ({ page }) => {
  const toggle = await turnPushOn(page, { isGranted: false });

  await expect(page.getByRole("button", { name: "Open system settings" })).toBeVisible();
  await expect(toggle).not.toBeChecked();
  await expect(page.getByRole("main")).toContainText(/Email reminders\s*Always on/);
});

test("the notice of a denied permission is accessible", async ({ page }) => {
  await turnPushOn(page, { isGranted: false });
  await expect(page.getByRole("alert")).toContainText("Notifications are not allowed");

  await expectUsable(page);
});

test("a granted permission queues pushes on the server", async ({ page, account }) => {
  const filing = await addAnnualReturn(account);

  const toggle = await turnPushOn(page, { isGranted: true });

  await expect.poll(() => filing.listReminders("push")).toHaveLength(3);
  await expect(toggle).toBeChecked();
});
