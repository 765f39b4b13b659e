import { UPLOAD_PARTS } from "@sidejudge/core";
import { integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { lifts } from "./lifts";

/** A take on its way to a verdict. Its id names the folder of its chunks. */
export const uploads = pgTable("uploads", {
  id: uuid("id").primaryKey().defaultRandom(),
  liftId: uuid("lift_id")
    .notNull()
    .unique()
    .references(() => lifts.id, { onDelete: "cascade" }),
  videoBytes: integer("video_bytes").notNull(),
  thumbnailBytes: integer("thumbnail_bytes").notNull(),
  landmarksBytes: integer("landmarks_bytes").notNull(),
  touchedAt: instant("touched_at").notNull(),
});
export type UploadRow = typeof uploads.$inferSelect;

/** A row is written only after its chunk is safely in storage. */
export const uploadChunks = pgTable(
  "upload_chunks",
  {
    uploadId: uuid("upload_id")
      .notNull()
      .references(() => uploads.id, { onDelete: "cascade" }),
    part: text("part", { enum: UPLOAD_PARTS }).notNull(),
    index: integer("index").notNull(),
  },
  (table) => [primaryKey({ columns: [table.uploadId, table.part, table.index] })],
);
