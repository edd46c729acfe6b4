import { expect, type Page } from "@playwright/test";

/** Opens the bottom tab labelled `name` and waits for its header. */
export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
  await expect(page.getByRole("heading", { name, level: 1 })).toBeVisible();
}

/** Locates the rows of Upcoming or of the account's "Were these filed?", whichever is on screen. */
export function getDeadlineRows(page: Page) {
  return page.getByTestId("deadline-row").filter({ visible: true });
}
