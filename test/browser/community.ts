import type { Locator, Page } from "@playwright/test";

import { button } from "./controls";

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** A feed card, by its athlete or its lift as in "Squat 200 kg". */
export function card(page: Page, name: string): Locator {
  return page.getByRole("article", { name });
}

export function openCard(page: Page, name: string): Promise<void> {
  return button(card(page, name), /DOTS/).click();
}

export function ownRank(page: Page): Locator {
  return page.getByRole("group", { name: "Your rank" }).getByRole("button");
}

/** The board's rows as "1 Name", with the docked one counted once. */
export async function ranking(page: Page): Promise<string[]> {
  const labels = await button(page, /^Rank \d/).evaluateAll((rows) =>
    rows.map((row) => row.ariaLabel ?? ""),
  );
  const rows = new Set(labels.map((label) => label.replace(/^Rank (\d+), ([^,]+),.*/, "$1 $2")));
  return [...rows].sort((a, b) => parseInt(a) - parseInt(b));
}

/** In an open filter sheet. */
export async function pickCountry(page: Page, name: string): Promise<void> {
  await button(page, /^Country:/).click();
  await page.getByLabel("Search countries").fill(name);
  await button(page.getByRole("dialog", { name: "Choose a country" }), name).click();
}

/** Scrolls the list under the middle of the screen until it has drawn the item. */
export async function scrollDownTo(page: Page, item: Locator): Promise<void> {
  await page.mouse.move(195, 420);
  while (!(await item.isVisible())) await page.mouse.wheel(0, 400);
}
