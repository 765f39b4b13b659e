import type { Page } from "@playwright/test";
import type { Session } from "@sidejudge/core";

/** Opens a screen such as `leaderboard` as someone who signed in earlier on this device. */
export async function openAs(
  page: Page,
  { accessToken, refreshToken, user }: Session,
  screen = "feed",
): Promise<void> {
  await page.goto("/app/favicon.ico");
  await page.evaluate(
    (session) => localStorage.setItem("sidejudge.session", session),
    JSON.stringify({ accessToken, refreshToken, user }),
  );
  await page.goto(`/app/${screen}`);
}
