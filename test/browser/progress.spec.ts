import { button, choose } from "./controls";
import { expect, expectAccessible, openAs, test } from "./support";

const DAY_MS = 24 * 60 * 60 * 1000;

test("Progress charts a lift's history, and loads its chart engine only then", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete();
  for (const [week, weightKg] of [140, 145, 142.5, 150].entries()) {
    const recordedAt = new Date(Date.now() - (4 - week) * 7 * DAY_MS).toISOString();
    await server.scoredLift(lifter, { weightKg, reps: 3, score: 72 + week, recordedAt });
  }
  const fetched: string[] = [];
  page.on("request", (request) => fetched.push(request.url()));

  await openAs(page, lifter, "profile");
  await expect(button(page, /^Progress/)).toContainText("165");
  expect(fetched.join()).not.toContain("canvaskit");
  await button(page, /^Progress/).click();

  const chart = page.getByRole("img", { name: /^Chart/ });
  await expect(chart).toHaveAccessibleName(/from 154 .* to 165 kg/);
  await expect(page.getByText("No fault was found")).toBeVisible();
  await expect(button(page, /^3 reps 150 kg/i)).toBeVisible();
  await expectAccessible(page);

  await choose(page, "Form");
  await expect(chart).toHaveAccessibleName(/from 72 .* to 75/);
  await chart.hover({ position: { x: 150, y: 100 } });
  await page.mouse.down();
  await expect(chart).toHaveAccessibleName(/to 73/);
  await page.mouse.up();

  await choose(page, "Bench");
  await expect(page.getByText("Your first judged bench press starts this chart.")).toBeVisible();
});
