-- Counters are disposable, and drizzle-kit cannot declare an unlogged table.
ALTER TABLE "rate_limits" SET UNLOGGED;
