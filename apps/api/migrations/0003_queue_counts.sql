-- Keeps queue_counts equal to the waiting submissions, in the transaction that changes them.
-- Each statement makes one sorted upsert, so that two writers never lock its rows in opposite orders.
CREATE FUNCTION count_queue() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changes queue_counts[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    changes := ARRAY(
      SELECT (priority, date_trunc('hour', submitted_at, 'UTC'), kind, 1)::queue_counts
      FROM new_rows WHERE state IN ('pending', 'in_review'));
  END IF;
  IF TG_OP <> 'INSERT' THEN
    changes := changes || ARRAY(
      SELECT (priority, date_trunc('hour', submitted_at, 'UTC'), kind, -1)::queue_counts
      FROM old_rows WHERE state IN ('pending', 'in_review'));
  END IF;

  INSERT INTO queue_counts (priority, hour, kind, waiting)
  SELECT priority, hour, kind, sum(waiting) FROM unnest(changes)
  GROUP BY priority, hour, kind HAVING sum(waiting) <> 0
  ORDER BY priority, hour, kind
  ON CONFLICT (priority, hour, kind) DO UPDATE SET waiting = queue_counts.waiting + excluded.waiting;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_queue_inserts AFTER INSERT ON submissions
REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION count_queue();
--> statement-breakpoint
CREATE TRIGGER count_queue_updates AFTER UPDATE ON submissions
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION count_queue();
--> statement-breakpoint
CREATE TRIGGER count_queue_deletes AFTER DELETE ON submissions
REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION count_queue();
