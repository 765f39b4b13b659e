import { expect, test } from "vitest";

import { formatBodyweight, formatLoad, shownLoad, toKilograms } from "./units";

test("every load in half pounds reads back as typed", () => {
  const loads = Array.from({ length: 2641 }, (_, step) => 2.5 + step / 2);
  expect(loads.map((pounds) => shownLoad(toKilograms(pounds, "lb"), "lb"))).toEqual(loads);
});

test("loads show to 0.5 of the viewer's unit, bodyweights to 0.1", () => {
  expect(formatLoad(toKilograms(225, "lb"), "kg")).toBe("102 kg");
  expect(formatLoad(100, "lb")).toBe("220.5 lb");
  expect(formatBodyweight(82.64, "kg")).toBe("82.6 kg");
  expect(formatBodyweight(82.64, "lb")).toBe("182.2 lb");
});
