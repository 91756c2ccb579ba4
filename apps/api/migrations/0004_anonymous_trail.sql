-- A judge's note speaks of the lifter, so it leaves the audit trail with their submission.
CREATE FUNCTION forget_note() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.note := NULL;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER forget_note BEFORE UPDATE OF submission_id ON judging_events
FOR EACH ROW WHEN (NEW.submission_id IS NULL) EXECUTE FUNCTION forget_note();
