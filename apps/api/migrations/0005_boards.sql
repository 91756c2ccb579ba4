-- Ranks are never stored. board_counts holds how many lifters have each value on each board
-- (width 1) and each run of 64 values (width 64), so a rank is a sum of a few dozen rows.

-- One UPDATE of standings is one sorted upsert here. Every writer therefore locks counts in the
-- same order, and writers that change standings once a transaction cannot deadlock.
CREATE FUNCTION count_standings(removed standings[], added standings[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO board_counts AS counts (sex_category, measure, scope, width, value, lifters)
  SELECT s.sex_category, entry.measure, scope, width, entry.value / width * width, sum(s.change)
  FROM (SELECT *, -1 AS change FROM unnest(removed) UNION ALL SELECT *, 1 FROM unnest(added)) s,
    LATERAL (
      VALUES ('score', s.score), ('squat', s.squat), ('bench', s.bench), ('deadlift', s.deadlift)
    ) entry (measure, value),
    LATERAL (VALUES ('world'), (s.country::text)) scopes (scope),
    (VALUES (1), (64)) widths (width)
  WHERE s.score IS NOT NULL
  GROUP BY 1, 2, 3, 4, 5
  HAVING sum(s.change) <> 0
  ORDER BY 1, 2, 3, 4, 5
  ON CONFLICT (sex_category, measure, scope, width, value)
    DO UPDATE SET lifters = counts.lifters + excluded.lifters;
END $$;
--> statement-breakpoint
CREATE FUNCTION standings_changed() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  removed standings[];
  added standings[];
BEGIN
  IF TG_OP <> 'INSERT' THEN
    removed := ARRAY(SELECT ROW(s.*)::standings FROM old_rows s WHERE s.score IS NOT NULL);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    added := ARRAY(SELECT ROW(s.*)::standings FROM new_rows s WHERE s.score IS NOT NULL);
  END IF;
  IF cardinality(removed || added) > 0 THEN
    PERFORM count_standings(removed, added);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER standings_inserted AFTER INSERT ON standings
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION standings_changed();
--> statement-breakpoint
CREATE TRIGGER standings_updated AFTER UPDATE ON standings
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION standings_changed();
--> statement-breakpoint
CREATE TRIGGER standings_deleted AFTER DELETE ON standings
REFERENCING OLD TABLE AS old_rows
FOR EACH STATEMENT EXECUTE FUNCTION standings_changed();
--> statement-breakpoint
-- How many lifters of a board are above a value, and how many it has in all.
CREATE FUNCTION board_place(of_sex text, of_measure text, of_scope text, of_value integer)
RETURNS TABLE (above integer, total integer) LANGUAGE sql STABLE AS $$
  SELECT
    (coalesce(sum(lifters) FILTER (WHERE value > of_value), 0) + (
      SELECT coalesce(sum(lifters), 0) FROM board_counts
      WHERE (sex_category, measure, scope, width) = (of_sex, of_measure, of_scope, 1)
        AND value > of_value AND value < (of_value / 64 + 1) * 64
    ))::integer,
    coalesce(sum(lifters), 0)::integer
  FROM board_counts
  WHERE (sex_category, measure, scope, width) = (of_sex, of_measure, of_scope, 64)
$$;
--> statement-breakpoint
-- The tie that holds the line after the first `skipped` of a board: its value, its size and how
-- many lifters are above it. No row past the end.
CREATE FUNCTION board_tie(of_sex text, of_measure text, of_scope text, skipped integer)
RETURNS TABLE (value integer, lifters integer, above integer) LANGUAGE sql STABLE AS $$
  SELECT tie.value, tie.lifters, (run.above + tie.through - tie.lifters)::integer
  FROM (
    SELECT value, through - lifters AS above FROM (
      SELECT value, lifters, sum(lifters) OVER (ORDER BY value DESC ROWS UNBOUNDED PRECEDING) through
      FROM board_counts
      WHERE (sex_category, measure, scope, width) = (of_sex, of_measure, of_scope, 64)
    ) runs
    WHERE through > skipped ORDER BY value DESC LIMIT 1
  ) run, LATERAL (
    SELECT value, lifters, sum(lifters) OVER (ORDER BY value DESC ROWS UNBOUNDED PRECEDING) through
    FROM board_counts
    WHERE (sex_category, measure, scope, width) = (of_sex, of_measure, of_scope, 1)
      AND value >= run.value AND value < run.value + 64
  ) tie
  WHERE run.above + tie.through > skipped ORDER BY tie.value DESC LIMIT 1
$$;
--> statement-breakpoint
-- Counts are rewritten constantly; spare room keeps each new version on its own page.
ALTER TABLE board_counts SET (fillfactor = 70);
--> statement-breakpoint
-- Search by the start of a handle, whatever the database's collation.
CREATE INDEX lifters_handle_prefix ON lifters (handle text_pattern_ops);
