import { openTab } from "./community";
import { button } from "./controls";
import { expect, expectAccessible, openAs, test } from "./support";

test.use({ serviceWorkers: "allow" });

test("opened offline with an expired token, the app is still signed in", async ({
  page,
  context,
  server,
  watchdog,
}) => {
  watchdog.allow(/401|ERR_INTERNET_DISCONNECTED/);
  const lifter = await server.athlete();
  await server.scoredLift(lifter);
  await openAs(page, lifter, "notifications");
  await page.waitForFunction(
    (key) =>
      navigator.serviceWorker.controller && localStorage.getItem(key)?.includes('"analysis"'),
    `sidejudge.cache.${lifter.id}`,
  );

  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
  await context.setOffline(true);
  await expect(context.serviceWorkers()[0]?.evaluate(() => fetch("/health"))).rejects.toThrow();
  server.advanceClock(24 * 60 * 60 * 1000);
  await page.reload();
  await expect(page.getByText("Showing what was saved")).toBeVisible();
  await expect(button(page, /scored 82/)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await openTab(page, "Leaderboard");
  await expect(button(page, /^Rank 1/).first()).toBeVisible();
});
