import { expect, it } from "vitest";

import { runOrdeal } from "./ordeal";

it("ends 20 submissions as one intact lift each, through kills, cuts and lost replies", async () => {
  const { faults, ...outcome } = await runOrdeal(20, 1);

  expect(outcome).toMatchObject({
    intact: 20,
    liftsOnServer: 20,
    notifications: 20,
    missingFromPhotos: 0,
    leftOnPhone: 0,
  });
  expect(Math.min(...Object.values(faults))).toBeGreaterThanOrEqual(3);
}, 400_000);
