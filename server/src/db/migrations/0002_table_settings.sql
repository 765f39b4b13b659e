-- Ranks, counts and the followed feed are read from indexes alone, which needs a fresh visibility map.
ALTER TABLE "board_entries" SET (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);--> statement-breakpoint
ALTER TABLE "lifts" SET (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02);--> statement-breakpoint
ALTER TABLE "follows" SET (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02);--> statement-breakpoint
-- Room on each page lets a count be updated in place, without touching the index.
ALTER TABLE "board_counts" SET (fillfactor = 80);
