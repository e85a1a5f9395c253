import type { Toolbox } from '../agent';
import type { Database } from '../database';
import type { MemoryService } from '../memory';
import type { LanguageModels } from '../models';
import type { AppLifecycle, FileSystem, WebSearch } from '../native';
import type { SettingsService } from '../settings';
import type { AttachmentService } from './attachments/attachmentService';

export interface ChatDependencies {
  appLifecycle: AppLifecycle;
  attachments: AttachmentService;
  database: Database;
  fileSystem: FileSystem;
  languageModels: LanguageModels;
  memory: MemoryService;
  webSearch?: WebSearch;
  settings: SettingsService;
  toolbox: Toolbox;
}
