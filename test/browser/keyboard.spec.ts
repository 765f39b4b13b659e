import { openTab } from "./community";
import { expect, openAs, test } from "./support";

test("the space bar gives a reaction, and turns Verified only off", async ({ page, server }) => {
  await server.scoredLift(await server.athlete());
  await openAs(page, await server.athlete(), "feed?scope=discover");

  const fire = page.getByRole("checkbox", { name: "fire" });
  await fire.press("Space");
  await expect(fire).toBeChecked();

  await openTab(page, "Leaderboard");
  const verifiedOnly = page.getByRole("checkbox", { name: "Verified only" });
  await expect(verifiedOnly).toBeChecked();
  await verifiedOnly.press("Space");
  await expect(verifiedOnly).not.toBeChecked();
});
