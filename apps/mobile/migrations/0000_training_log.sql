CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`writtenAt` integer NOT NULL,
	`editedAt` text NOT NULL,
	`name` text NOT NULL,
	`muscleGroups` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`writtenAt` integer NOT NULL,
	`editedAt` text NOT NULL,
	`sessions` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`refusal` text,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`writtenAt` integer NOT NULL,
	`editedAt` text NOT NULL,
	`weekStart` text NOT NULL,
	`bodyweightKg` real
);
--> statement-breakpoint
CREATE TABLE `rests` (
	`id` text PRIMARY KEY NOT NULL,
	`writtenAt` integer NOT NULL,
	`editedAt` text NOT NULL,
	`seconds` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sets` (
	`id` text PRIMARY KEY NOT NULL,
	`writtenAt` integer NOT NULL,
	`editedAt` text NOT NULL,
	`workoutId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`exerciseOrder` integer NOT NULL,
	`setOrder` integer NOT NULL,
	`weightKg` real NOT NULL,
	`reps` integer NOT NULL,
	`rpe` real,
	`warmUp` integer NOT NULL,
	`bodyweightKg` real,
	`completedAt` text,
	`strength` real,
	`ratio` real
);
--> statement-breakpoint
CREATE INDEX `sets_by_workout` ON `sets` (`workoutId`,`exerciseId`,`strength`);--> statement-breakpoint
CREATE INDEX `sets_by_exercise` ON `sets` (`exerciseId`,`workoutId`,`strength`,`ratio`);--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`writtenAt` integer NOT NULL,
	`editedAt` text NOT NULL,
	`name` text,
	`startedAt` text NOT NULL,
	`localDate` text NOT NULL,
	`endedAt` text,
	`templateId` text,
	`avgHeartRate` integer
);
--> statement-breakpoint
CREATE INDEX `workouts_by_start` ON `workouts` (`startedAt`,`id`);