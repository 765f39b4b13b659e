import { expect, test } from "vitest";

import { ERASE_KEY, REPS_RULES, weightRules, withKey, withStep } from "./numberEntry";

const KG = weightRules("kg");

test.each([
  ["102.5", KG, "102.5"],
  ["1.2.5", KG, "1.25"],
  ["100.255", KG, "100.25"],
  ["1.0", REPS_RULES, "10"],
])("the keys %s are typed as far as they fit the number", (keys, rules, text) => {
  expect([...keys].reduce((typed, key) => withKey(typed, key, rules), "")).toBe(text);
});

test("the keypad carries on from pasted text", () => {
  expect(withKey(" 102, ", "5", KG)).toBe("102,5");
  expect(withKey("102kg", ERASE_KEY, KG)).toBe("102k");
});

test.each([
  ["102,5", 2.5, KG, "105"],
  ["", 10, KG, "10"],
  ["60.1", -10, KG, "50.1"],
  ["599", 10, KG, "600"],
  ["5", -20, weightRules("lb"), "3"],
  ["1", -1, REPS_RULES, "1"],
])("a step from %j by %d stays within the limits", (text, step, rules, stepped) => {
  expect(withStep(text, step, rules)).toBe(stepped);
});
