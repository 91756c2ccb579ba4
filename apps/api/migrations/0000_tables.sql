CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider_id" text NOT NULL,
	"account_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "credentials_provider_account" UNIQUE("provider_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "lifters" (
	"id" uuid PRIMARY KEY NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"sex_category" text NOT NULL,
	"country" text NOT NULL,
	"unit" text NOT NULL,
	"role" text DEFAULT 'lifter' NOT NULL,
	"weekly_goal" smallint DEFAULT 3 NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "lifters_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"access_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "judging_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "judging_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"submission_id" uuid,
	"judge_id" uuid,
	"action" text NOT NULL,
	"kind" text NOT NULL,
	"priority" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"reason" text,
	"note" text,
	"waited_seconds" double precision,
	"held_seconds" double precision,
	"reversed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"stage" text NOT NULL,
	"size" integer NOT NULL,
	"content_type" text,
	"frame_times" jsonb,
	"lock_holder" uuid,
	"locked_until" timestamp with time zone,
	"lock_wanted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_pages" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"visible" boolean NOT NULL,
	"bio" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "board_counts" (
	"sex_category" text NOT NULL,
	"measure" text NOT NULL,
	"scope" text NOT NULL,
	"width" smallint NOT NULL,
	"value" integer NOT NULL,
	"lifters" integer NOT NULL,
	CONSTRAINT "board_counts_pkey" PRIMARY KEY("sex_category","measure","scope","width","value")
);
--> statement-breakpoint
CREATE TABLE "standings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sex_category" text NOT NULL,
	"country" text NOT NULL,
	"country_changed_at" timestamp with time zone,
	"score" integer,
	"squat" integer,
	"bench" integer,
	"deadlift" integer,
	"score_since" timestamp with time zone,
	"squat_since" timestamp with time zone,
	"bench_since" timestamp with time zone,
	"deadlift_since" timestamp with time zone,
	"valid_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "verified_records" (
	"user_id" uuid NOT NULL,
	"submission_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"kg" double precision NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	"verified_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "verified_records_user_id_submission_id_pk" PRIMARY KEY("user_id","submission_id")
);
--> statement-breakpoint
CREATE TABLE "queue_counts" (
	"priority" text NOT NULL,
	"hour" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"waiting" integer NOT NULL,
	CONSTRAINT "queue_counts_priority_hour_kind_pk" PRIMARY KEY("priority","hour","kind")
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"pool" text NOT NULL,
	"used" integer NOT NULL,
	CONSTRAINT "quotas_user_id_month_pool_pk" PRIMARY KEY("user_id","month","pool")
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"claimed_kg" double precision NOT NULL,
	"plates" jsonb,
	"source" text NOT NULL,
	"state" text NOT NULL,
	"priority" text NOT NULL,
	"charged_month" text NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	"uploaded_at" timestamp with time zone,
	"video_key" uuid,
	"video" jsonb,
	"judge_id" uuid,
	"claimed_at" timestamp with time zone,
	"claim_expires_at" timestamp with time zone,
	"decided_at" timestamp with time zone,
	"reject_reason" text,
	"judge_note" text,
	"judge_frame_at" double precision,
	"effect" jsonb,
	"expiry_cause" text,
	"refusal" text
);
--> statement-breakpoint
CREATE TABLE "training_cursors" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "training_rows" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"sequence" bigint NOT NULL,
	"version" jsonb,
	"workout_id" text,
	CONSTRAINT "training_rows_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lifters" ADD CONSTRAINT "lifters_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "judging_events" ADD CONSTRAINT "judging_events_submission_id_submissions_id_fk" FOREIGN KEY ("submission_id") REFERENCES "public"."submissions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "judging_events" ADD CONSTRAINT "judging_events_judge_id_users_id_fk" FOREIGN KEY ("judge_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_pages" ADD CONSTRAINT "profile_pages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standings" ADD CONSTRAINT "standings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verified_records" ADD CONSTRAINT "verified_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotas" ADD CONSTRAINT "quotas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_judge_id_users_id_fk" FOREIGN KEY ("judge_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_cursors" ADD CONSTRAINT "training_cursors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_rows" ADD CONSTRAINT "training_rows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "lifters_samples" ON "lifters" USING btree ("role") WHERE "lifters"."is_sample";--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "judging_events_by_submission" ON "judging_events" USING btree ("submission_id");--> statement-breakpoint
CREATE INDEX "judging_events_by_judge" ON "judging_events" USING btree ("judge_id","id");--> statement-breakpoint
CREATE INDEX "judging_events_verdicts" ON "judging_events" USING btree ("at") WHERE action in ('approve', 'reject', 'void');--> statement-breakpoint
CREATE INDEX "media_files_owner_id_index" ON "media_files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_files_discarded" ON "media_files" USING btree ("key") WHERE "media_files"."owner_id" is null;--> statement-breakpoint
CREATE INDEX "standings_valid_until" ON "standings" USING btree ("valid_until");--> statement-breakpoint
CREATE INDEX "standings_country_score" ON "standings" USING btree ("country","sex_category","score" DESC NULLS FIRST,"score_since","user_id") WHERE "standings"."score" is not null;--> statement-breakpoint
CREATE INDEX "standings_country_squat" ON "standings" USING btree ("country","sex_category","squat" DESC NULLS FIRST,"squat_since","user_id") WHERE "standings"."squat" is not null;--> statement-breakpoint
CREATE INDEX "standings_country_bench" ON "standings" USING btree ("country","sex_category","bench" DESC NULLS FIRST,"bench_since","user_id") WHERE "standings"."bench" is not null;--> statement-breakpoint
CREATE INDEX "standings_country_deadlift" ON "standings" USING btree ("country","sex_category","deadlift" DESC NULLS FIRST,"deadlift_since","user_id") WHERE "standings"."deadlift" is not null;--> statement-breakpoint
CREATE INDEX "standings_world_male_score" ON "standings" USING btree ("score" DESC NULLS FIRST,"score_since","user_id") WHERE sex_category = 'male' and score is not null;--> statement-breakpoint
CREATE INDEX "standings_world_male_squat" ON "standings" USING btree ("squat" DESC NULLS FIRST,"squat_since","user_id") WHERE sex_category = 'male' and squat is not null;--> statement-breakpoint
CREATE INDEX "standings_world_male_bench" ON "standings" USING btree ("bench" DESC NULLS FIRST,"bench_since","user_id") WHERE sex_category = 'male' and bench is not null;--> statement-breakpoint
CREATE INDEX "standings_world_male_deadlift" ON "standings" USING btree ("deadlift" DESC NULLS FIRST,"deadlift_since","user_id") WHERE sex_category = 'male' and deadlift is not null;--> statement-breakpoint
CREATE INDEX "standings_world_female_score" ON "standings" USING btree ("score" DESC NULLS FIRST,"score_since","user_id") WHERE sex_category = 'female' and score is not null;--> statement-breakpoint
CREATE INDEX "standings_world_female_squat" ON "standings" USING btree ("squat" DESC NULLS FIRST,"squat_since","user_id") WHERE sex_category = 'female' and squat is not null;--> statement-breakpoint
CREATE INDEX "standings_world_female_bench" ON "standings" USING btree ("bench" DESC NULLS FIRST,"bench_since","user_id") WHERE sex_category = 'female' and bench is not null;--> statement-breakpoint
CREATE INDEX "standings_world_female_deadlift" ON "standings" USING btree ("deadlift" DESC NULLS FIRST,"deadlift_since","user_id") WHERE sex_category = 'female' and deadlift is not null;--> statement-breakpoint
CREATE INDEX "submissions_by_lifter" ON "submissions" USING btree ("user_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "submissions_by_judge" ON "submissions" USING btree ("judge_id","decided_at") WHERE "submissions"."judge_id" is not null;--> statement-breakpoint
CREATE INDEX "submissions_queue" ON "submissions" USING btree ("priority","submitted_at","id") WHERE state in ('pending', 'in_review');--> statement-breakpoint
CREATE INDEX "submissions_queue_by_kind" ON "submissions" USING btree ("kind","priority","submitted_at","id") WHERE state in ('pending', 'in_review');--> statement-breakpoint
CREATE INDEX "submissions_undecided" ON "submissions" USING btree ("submitted_at","id") WHERE state in ('recorded', 'uploading', 'pending', 'in_review');--> statement-breakpoint
CREATE INDEX "submissions_kept_videos" ON "submissions" USING btree ("state","decided_at") WHERE "submissions"."video_key" is not null and "submissions"."decided_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_unused_video" ON "submissions" USING btree (("video" ->> 'sha256')) WHERE state <> 'expired';--> statement-breakpoint
CREATE INDEX "training_rows_user_id_sequence_index" ON "training_rows" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "training_rows_user_id_workout_id_index" ON "training_rows" USING btree ("user_id","workout_id");