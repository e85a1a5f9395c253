CREATE TABLE `mcp_servers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`transport` text NOT NULL,
	`url` text NOT NULL,
	`enabled` integer DEFAULT true NOT NULL,
	`status` text DEFAULT 'unknown' NOT NULL,
	`error_code` text,
	`tools` text DEFAULT '[]' NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tool_calls` (
	`id` text PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	`step_index` integer NOT NULL,
	`preceding_text` text DEFAULT '' NOT NULL,
	`function_name` text NOT NULL,
	`server` text NOT NULL,
	`server_name` text,
	`server_url` text,
	`tool` text NOT NULL,
	`args_json` text NOT NULL,
	`status` text NOT NULL,
	`result_json` text,
	`error_code` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tool_calls_by_step` ON `tool_calls` (`message_id`,`step_index`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`message_id` text,
	`draft_key` text,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`status` text NOT NULL,
	`local_path` text,
	`page_count` integer DEFAULT 0 NOT NULL,
	`empty_page_count` integer DEFAULT 0 NOT NULL,
	`extracted_text` text,
	`summary_notes` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_by_message` ON `attachments` (`message_id`);--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`mode` text DEFAULT 'chat' NOT NULL,
	`model_id` text,
	`web_search` integer DEFAULT false NOT NULL,
	`prompt_start_sequence` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`model_id`) REFERENCES `models`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `conversations_by_update` ON `conversations` (`updated_at`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `kv_states` (
	`conversation_id` text PRIMARY KEY NOT NULL,
	`model_key` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`saved_at` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`reasoning` text DEFAULT '' NOT NULL,
	`reasoning_ms` integer,
	`status` text DEFAULT 'complete' NOT NULL,
	`error_code` text,
	`tool_call_id` text,
	`tokens` integer DEFAULT 0 NOT NULL,
	`tokens_per_second` real,
	`web_results` text,
	`is_chunked` integer DEFAULT false NOT NULL,
	`has_web_search_failed` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_by_sequence` ON `messages` (`conversation_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `messages_by_status` ON `messages` (`status`);--> statement-breakpoint
CREATE INDEX `messages_by_chunked` ON `messages` (`is_chunked`,`conversation_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `creations` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`prompt` text,
	`params` text NOT NULL,
	`source_path` text,
	`output_path` text NOT NULL,
	`thumbnail_path` text,
	`duration_sec` real,
	`width` integer,
	`height` integer,
	`status` text NOT NULL,
	`error_code` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `creations_by_status` ON `creations` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `creations_by_type` ON `creations` (`type`,`status`,`created_at`);--> statement-breakpoint
CREATE TABLE `photo_indexes` (
	`id` integer PRIMARY KEY NOT NULL,
	`model_id` text,
	`mean_embedding` blob,
	`is_paused` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photo_vectors` (
	`photo_id` integer PRIMARY KEY NOT NULL,
	`sign_bits` blob NOT NULL,
	`embedding` blob NOT NULL,
	`indexed_at` integer NOT NULL,
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photo_vectors_by_bits` ON `photo_vectors` (`photo_id`,`sign_bits`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`asset_id` text NOT NULL,
	`taken_at` integer NOT NULL,
	`modified_at` integer NOT NULL,
	`status` text DEFAULT 'pending' NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_assetId_unique` ON `photos` (`asset_id`);--> statement-breakpoint
CREATE INDEX `photos_by_status` ON `photos` (`status`,`taken_at`);--> statement-breakpoint
CREATE TABLE `video_frames` (
	`video_id` text NOT NULL,
	`time_sec` integer NOT NULL,
	`embedding` blob NOT NULL,
	PRIMARY KEY(`video_id`, `time_sec`),
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `videos` (
	`id` text PRIMARY KEY NOT NULL,
	`fingerprint` text NOT NULL,
	`model_id` text NOT NULL,
	`duration_sec` real NOT NULL,
	`sampled_count` integer DEFAULT 0 NOT NULL,
	`opened_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `memory_chunks` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`source_message_id` text,
	`attachment_id` text,
	`page_number` integer,
	`text` text NOT NULL,
	`search_text` text NOT NULL,
	`embedding` blob,
	`embedding_model_id` text,
	`is_forgotten` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`source_message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`attachment_id`) REFERENCES `attachments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `memory_chunks_by_message` ON `memory_chunks` (`source_message_id`);--> statement-breakpoint
CREATE INDEX `memory_chunks_by_attachment` ON `memory_chunks` (`attachment_id`);--> statement-breakpoint
CREATE INDEX `memory_chunks_by_model` ON `memory_chunks` (`is_forgotten`,`embedding_model_id`);--> statement-breakpoint
CREATE TABLE `reply_chunks` (
	`reply_id` text NOT NULL,
	`chunk_id` integer NOT NULL,
	PRIMARY KEY(`reply_id`, `chunk_id`),
	FOREIGN KEY (`reply_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`chunk_id`) REFERENCES `memory_chunks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reply_chunks_by_chunk` ON `reply_chunks` (`chunk_id`);--> statement-breakpoint
CREATE TABLE `model_files` (
	`model_id` text NOT NULL,
	`role` text NOT NULL,
	`local_path` text NOT NULL,
	`size_bytes` integer NOT NULL,
	PRIMARY KEY(`model_id`, `role`),
	FOREIGN KEY (`model_id`) REFERENCES `models`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `models` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`format` text,
	`source` text NOT NULL,
	`repo_id` text,
	`file_name` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`quant` text,
	`context_length` integer,
	`license` text,
	`sampling` text,
	`gated` integer DEFAULT false NOT NULL,
	`status` text NOT NULL,
	`error_code` text,
	`load_state` text DEFAULT 'idle' NOT NULL,
	`download_plan` text,
	`downloaded_bytes` integer DEFAULT 0 NOT NULL,
	`local_path` text,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `task_defaults` (
	`task` text PRIMARY KEY NOT NULL,
	`model_id` text NOT NULL,
	FOREIGN KEY (`model_id`) REFERENCES `models`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `network_requests` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`host` text NOT NULL,
	`purpose` text NOT NULL,
	`request_count` integer DEFAULT 1 NOT NULL,
	`started_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `network_requests_by_start` ON `network_requests` (`started_at`);--> statement-breakpoint
CREATE TABLE `scam_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`input_text` text NOT NULL,
	`verdict` text NOT NULL,
	`score` integer NOT NULL,
	`reasons` text NOT NULL,
	`is_wording_checked` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `scam_checks_by_time` ON `scam_checks` (`created_at`);--> statement-breakpoint
CREATE TABLE `transcript_segments` (
	`id` integer PRIMARY KEY NOT NULL,
	`transcript_id` text NOT NULL,
	`start_sec` real NOT NULL,
	`end_sec` real NOT NULL,
	`text` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`transcript_id`) REFERENCES `transcripts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `transcript_segments_by_start` ON `transcript_segments` (`transcript_id`,`start_sec`);--> statement-breakpoint
CREATE TABLE `transcripts` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`search_text` text NOT NULL,
	`audio_path` text NOT NULL,
	`chosen_language` text,
	`language` text,
	`status` text NOT NULL,
	`error_code` text,
	`duration_sec` real DEFAULT 0 NOT NULL,
	`transcribed_sec` real DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vibe_projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`pending_prompt` text,
	`error_code` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vibe_storage` (
	`project_id` text PRIMARY KEY NOT NULL,
	`items` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `vibe_projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `vibe_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`number` integer NOT NULL,
	`files` text NOT NULL,
	`prompt` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `vibe_projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vibe_versions_by_number` ON `vibe_versions` (`project_id`,`number`);