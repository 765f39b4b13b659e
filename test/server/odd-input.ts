import fc from "fast-check";

import { writeCursor } from "../../server/src/http/cursor";

const ODD_TEXT = [
  ...["", " ", "\0", "a\0b", "\ud800", "\u202e", "\u200b", "\u0301", "\u{10ffff}", "💪".repeat(30)],
  ...["%", "_", "\\", "'", '"', "{a,b}", "$1", "__proto__", "null", "NaN", "1e999", "-0", "0x10"],
  ...["x".repeat(5000), "\ufdfa".repeat(80), "00000000-0000-0000-0000-000000000000"],
];

const ODD_TIMES = [
  ...["0000-01-01T00:00:00.000Z", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999-23:59"],
  ...["2027-02-30T00:00:00.000Z", "2024-02-29T23:59:59.999Z", "2026-06-30T23:59:60Z"],
  `2026-01-01T00:00:00.${"9".repeat(200)}Z`,
];

const ODD_NUMBERS = [0, -1, 0.1, 5e-324, 1e308, -1e308, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 2 ** 63];

const oddScalar = fc.oneof(
  { arbitrary: fc.constantFrom(...ODD_TEXT), weight: 3 },
  fc.constantFrom(...ODD_TIMES),
  fc.constantFrom(...ODD_NUMBERS),
  fc.string({ unit: "binary", maxLength: 40 }),
  fc.uuid({ version: 4 }),
  fc.constantFrom(true, false, null),
);

/** Anything that JSON can carry, leaning to what parsers and databases trip over. */
export const oddValue: fc.Arbitrary<unknown> = fc.oneof(
  { arbitrary: oddScalar, weight: 6 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.constant(undefined),
);

/** Garbage, and well-formed cursors of each list's shape around odd values. */
export const oddCursor: fc.Arbitrary<unknown> = fc.oneof(
  oddScalar,
  fc.tuple(fc.constantFrom(...ODD_TIMES), fc.uuid({ version: 4 })).map(writeCursor),
  fc.constantFrom(...ODD_NUMBERS).map(writeCursor),
  fc
    .record({ dots: fc.constantFrom(...ODD_NUMBERS), seniority: fc.constantFrom(...ODD_NUMBERS) })
    .map(writeCursor),
);
