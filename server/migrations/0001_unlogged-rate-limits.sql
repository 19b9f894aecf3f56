-- Every request increments a counter. An unlogged table does that without a disk flush, and a
-- database crash only resets the counts.
ALTER TABLE "rate_limit" SET UNLOGGED;
