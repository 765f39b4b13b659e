import { expect, test } from "vitest";

import {
  blankable,
  commentField,
  countryField,
  displayNameField,
  emailField,
  idField,
  newPasswordField,
  townField,
} from "./fields";
import { boardFilterSchema } from "./leaderboard";

function refusal(field, value) {
  return field.safeParse(value).error?.issues[0].message;
}

test("lengths count code points", () => {
  expect(commentField.parse("💪".repeat(500))).toBe("💪".repeat(500));
  expect(refusal(commentField, "x".repeat(501))).toBe("A comment can be at most 500 characters.");
  expect(refusal(displayNameField, "💪💪")).toBe("Display name needs at least 3 characters.");
  expect(refusal(newPasswordField, "💪".repeat(7))).toBe("Password needs at least 8 characters.");
});

test("case and stray spaces change nothing", () => {
  expect(emailField.parse(" Lifter@Example.COM ")).toBe("lifter@example.com");
  expect(emailField.parse("ｌｉｆｔｅｒ＠example.com")).toBe("lifter@example.com");
  expect(idField.parse("D08C6E7E-2296-4136-A45E-5AE821ED0AE0\n")).toMatch(/^d08c.*0ae0$/);
  expect(boardFilterSchema.parse({ verifiedOnly: "False " }).verifiedOnly).toBe(false);
  expect(countryField.parse(" de")).toBe("DE");
  expect(displayNameField.parse("  Low   Bar ")).toBe("Low Bar");
  expect(blankable(townField).parse("   ")).toBeNull();
});

test("text that shows nothing, or cannot be stored, is refused", () => {
  expect(refusal(displayNameField, "\u200b\u200b\u200b")).toBe("Display name is needed.");
  expect(refusal(commentField, "a\u0000b")).toBe("A comment has a character that cannot be shown.");
  expect(refusal(commentField, "a\ud83db")).toBe("A comment has a character that cannot be shown.");
  expect(commentField.parse("two\r\nlines")).toBe("two\nlines");
});

test("an unescaped plus still means the open class", () => {
  const query = Object.fromEntries(new URLSearchParams("discipline=Bench&class=120+&sex="));
  expect(boardFilterSchema.parse(query)).toEqual({
    discipline: "bench",
    class: "120+",
    sex: null,
    verifiedOnly: true,
  });
});
