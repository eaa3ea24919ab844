CREATE TABLE `downloads` (
	`video_id` text PRIMARY KEY NOT NULL,
	`size_bytes` integer NOT NULL,
	`metadata` text,
	`is_done` integer DEFAULT false NOT NULL,
	`failure_reason` text
);
--> statement-breakpoint
CREATE TABLE `remote_deletions` (
	`video_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`video_id` text PRIMARY KEY NOT NULL,
	`sent_revision` integer DEFAULT 0 NOT NULL,
	`failure_reason` text,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`expires_at` integer,
	`last_checked_at` integer NOT NULL,
	`age_ms` integer NOT NULL,
	`age_updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `markers` (
	`id` text PRIMARY KEY NOT NULL,
	`video_id` text NOT NULL,
	`kind` text NOT NULL,
	`time_ms` integer NOT NULL,
	`label` text,
	`order` integer NOT NULL,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `markers_video_kind_time` ON `markers` (`video_id`,`kind`,`time_ms`);--> statement-breakpoint
CREATE TABLE `picker_defaults` (
	`id` integer PRIMARY KEY NOT NULL,
	`sheet_id` text NOT NULL,
	`mapping` text NOT NULL,
	`event` text,
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `picker_defaults_sheetId_unique` ON `picker_defaults` (`sheet_id`);--> statement-breakpoint
CREATE TABLE `saved_results` (
	`source_id` text NOT NULL,
	`sheet_id` text NOT NULL,
	`mapping` text NOT NULL,
	`rows` text NOT NULL,
	PRIMARY KEY(`source_id`, `sheet_id`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `stopwatch_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`total_ms` integer NOT NULL,
	`laps_ms` text NOT NULL,
	`label` text,
	`sheet_id` text NOT NULL,
	`row` integer NOT NULL,
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `video_result_details` (
	`video_id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`event` text,
	`lap_owner_id` text
);
--> statement-breakpoint
CREATE TABLE `cells` (
	`sheet_id` text NOT NULL,
	`row` integer NOT NULL,
	`col` integer NOT NULL,
	`value` text NOT NULL,
	`type` text,
	`comment` text,
	PRIMARY KEY(`sheet_id`, `row`, `col`),
	FOREIGN KEY (`sheet_id`,`row`) REFERENCES `sheet_rows`(`sheet_id`,`key`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `sheet_columns` (
	`sheet_id` text NOT NULL,
	`key` integer NOT NULL,
	`index` integer NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`role` text,
	`lap_number` integer,
	`width` integer NOT NULL,
	PRIMARY KEY(`sheet_id`, `key`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `sheet_history` (
	`id` integer PRIMARY KEY NOT NULL,
	`sheet_id` text NOT NULL,
	`stack` text NOT NULL,
	`step` text NOT NULL,
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sheet_history_stack` ON `sheet_history` (`sheet_id`,`stack`);--> statement-breakpoint
CREATE TABLE `sheet_rows` (
	`sheet_id` text NOT NULL,
	`key` integer NOT NULL,
	`index` integer NOT NULL,
	`marker_id` text,
	PRIMARY KEY(`sheet_id`, `key`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`is_manual_log` integer DEFAULT false NOT NULL,
	`is_first_column_pinned` integer DEFAULT false NOT NULL,
	`next_row_key` integer DEFAULT 1 NOT NULL,
	`next_column_key` integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sheets_manual_log` ON `sheets` (`is_manual_log`) WHERE is_manual_log;--> statement-breakpoint
CREATE TABLE `solo_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`clip_count` integer NOT NULL,
	`clip_length_sec` integer,
	`rest_sec` integer NOT NULL,
	`state` text NOT NULL,
	`completed_clips` integer NOT NULL,
	`cancel_reason` text,
	`pending_video_id` text
);
--> statement-breakpoint
CREATE TABLE `file_deletions` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `frame_tables` (
	`video_id` text PRIMARY KEY NOT NULL,
	`timestamps_ms` text NOT NULL,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `videos` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`local_uri` text NOT NULL,
	`thumbnail_path` text,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	`duration_ms` integer NOT NULL,
	`fps` real NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`slow_motion_factor` real DEFAULT 1 NOT NULL,
	`guide_line` text,
	`solo_session_id` text,
	`metadata_revision` integer DEFAULT 1 NOT NULL,
	`backup_state` text DEFAULT 'none' NOT NULL,
	`remote_key` text,
	FOREIGN KEY (`solo_session_id`) REFERENCES `solo_sessions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `videos_created_at` ON `videos` (`created_at`);