import { sendDigests } from "../../server/src/reminders/send-digests.ts";
import { addAnnualReturn } from "../support/annual-return.ts";
import { expect, signIn, test } from "./fixtures.ts";
import { openTab } from "./tabs.ts";

test("the link in a reminder email opens its obligation", async ({ page, server, account }) => {
  await addAnnualReturn(account, { incorporationDate: "2019-11-16" });
  server.clock.setDate("2027-01-08");
  await sendDigests(server.dependencies);
  await signIn(page, account);

  await page.setContent(server.mailbox.messages.find(({ to }) => to === account.email).html);
  await page.getByRole("link", { name: "Maple Works Inc." }).click();

  await expect(page.getByRole("button", { name: "Mark done" })).toBeVisible();
});

test("Settings reports an email that was rejected", async ({ page, server, account }) => {
  await server.db
    .updateTable("users")
    .set({ emailFailedOn: "2027-01-06" })
    .where("id", "=", account.user.id)
    .execute();
  await signIn(page, account);
  await openTab(page, "Settings");

  await expect(page.getByText("The email of 6 Jan 2027 could not be delivered")).toBeVisible();
});

test("the website says that push is for the phone app", async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, "Settings");

  await expect(page.getByRole("main")).toContainText(/Push notifications\s*Available in the phone app/);
});
