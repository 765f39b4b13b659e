import { API } from "@sidejudge/core";

import { button, field } from "./controls";
import { expect, expectAccessible, openAs, test } from "./support";

test("Search opens an athlete's profile, and a gym's leaderboard", async ({ page, server }) => {
  const lifter = await server.athlete({ displayName: "Björn Eisenmann", town: "Köln" });
  const gym = await lifter.call(API.createGym, {
    body: { name: "Eisenwerk", town: "Köln", country: "DE" },
  });
  await server.scoredLift(lifter, { gymId: gym.id });
  const viewer = await server.athlete();
  await server.scoredLift(viewer, { weightKg: 220 });
  await openAs(page, viewer, "search?q=yyyy&q=zz%20%2Bzz");
  const box = field(page, "Search athletes and gyms");

  await expect(box).toHaveValue("zz +zz");
  await expect(page.getByText("No athlete or gym has that name")).toBeVisible();

  await box.fill(" EISEN ");
  await button(page, /^Björn Eisenmann/).click();
  await expect(page).toHaveURL(`/app/athletes/${lifter.id}`);
  await button(page, "Back").click();
  await expectAccessible(page);

  await expect(page).toHaveURL(/search\?q=/);
  await page.reload();

  await button(page, /^Eisenwerk/).click();
  await expect(button(page, /^Rank 1, Björn Eisenmann/)).toBeVisible();
});
