CREATE VIRTUAL TABLE `memory_search` USING fts5(
	`search_text`,
	content = 'memory_chunks',
	content_rowid = 'id',
	tokenize = 'porter unicode61 remove_diacritics 2'
);
--> statement-breakpoint
INSERT INTO `memory_search` (`memory_search`, `rank`) VALUES ('secure-delete', 1);
--> statement-breakpoint
CREATE TRIGGER `memory_search_insert` AFTER INSERT ON `memory_chunks` BEGIN
	INSERT INTO `memory_search` (`rowid`, `search_text`) VALUES (new.`id`, new.`search_text`);
END;
--> statement-breakpoint
CREATE TRIGGER `memory_search_delete` AFTER DELETE ON `memory_chunks` BEGIN
	INSERT INTO `memory_search` (`memory_search`, `rowid`, `search_text`) VALUES ('delete', old.`id`, old.`search_text`);
END;
--> statement-breakpoint
CREATE TRIGGER `messages_mark_chunked` AFTER INSERT ON `memory_chunks` BEGIN
	UPDATE `messages` SET `is_chunked` = true WHERE `id` = new.`source_message_id`;
END;
