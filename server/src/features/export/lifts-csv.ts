import { type Lift, wearsBadge } from "@sidejudge/core";
import { stringify } from "csv-stringify/sync";

const COLUMNS = [
  "id",
  "recordedAt",
  "discipline",
  "weightKg",
  "reps",
  "bodyweightKg",
  "sex",
  "weightClass",
  "dots",
  "status",
  "formScore",
  "verified",
  "isPR",
  "visibility",
  "country",
  "town",
  "gymName",
  "caption",
] satisfies (keyof Lift)[];

// Text is quoted, so that a spreadsheet that splits at semicolons finds no formula inside it.
const TEXT_STAYS_TEXT = { escape_formulas: true, quoted_string: true };
const LINES = { record_delimiter: "\r\n", cast: { boolean: String } };

/** The byte order mark tells spreadsheets that the file is UTF-8. */
export async function* liftsAsCsv(lifts: AsyncIterable<Lift>): AsyncGenerator<string> {
  yield stringify([COLUMNS], { ...LINES, bom: true });
  for await (const lift of lifts) {
    const row = { ...lift, verified: wearsBadge(lift) };
    yield stringify([row], { ...LINES, ...TEXT_STAYS_TEXT, columns: COLUMNS });
  }
}
