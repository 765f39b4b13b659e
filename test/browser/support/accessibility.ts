import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Holds what is on screen against WCAG 2.2 AA. */
export async function expectAccessible(page: Page): Promise<void> {
  const tags = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
  // The default mode opens a second page for each look, which only frames of other sites need.
  const axe = new AxeBuilder({ page }).setLegacyMode().withTags(tags);
  // Text that is still fading in has too little contrast, so look again.
  await expect
    .poll(async () => {
      const { violations } = await axe.analyze();
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    })
    .toEqual([]);
}
