import type { Page } from "@playwright/test";
import type { Session } from "@sidejudge/core";

/** Opens a screen such as `leaderboard` as someone who signed in earlier on this device. */
export async function openAs(
  page: Page,
  { accessToken, refreshToken, user }: Session,
  screen = "feed",
): Promise<void> {
  // An empty page on the app's origin. Its icon keeps Chromium from asking the server for one.
  const body = '<link rel="icon" href="data:,">';
  await page.route("/empty", (route) => route.fulfill({ contentType: "text/html", body }));
  await page.goto("/empty");
  await page.unroute("/empty");
  await page.evaluate(
    (session) => localStorage.setItem("sidejudge.session", session),
    JSON.stringify({ accessToken, refreshToken, user }),
  );
  await page.goto(`/app/${screen}`);
}
