import { createToolbox, createWorkspace, type Toolbox, type Workspace } from './agent';
import {
  createAttachmentService,
  createChatService,
  type AttachmentService,
  type ChatService,
} from './chat';
import { createCreationService, type CreationService } from './creations';
import { openDatabase, type Database } from './database';
import { createModelScopeHub, type ModelHub } from './hub';
import { createMcpService, type McpService } from './mcp';
import { createMediaSearchService, type MediaSearchService } from './mediaSearch';
import { createMemoryService, type MemoryService } from './memory';
import { MODEL_FORMATS } from './modelFormats';
import {
  createLanguageModels,
  createModelDownloads,
  createModelLibrary,
  createModelScheduler,
  type LanguageModels,
  type ModelDownloads,
  type ModelLibrary,
  type ModelScheduler,
} from './models';
import { createNetwork, type Network } from './network';
import { createOcrService, type OcrService } from './ocr';
import { createPremiumService, type PremiumService } from './premium';
import type { Services } from './services';
import { loadSettings, resumeInterruptedErase, type SettingsService } from './settings';
import { createSpeechService, type SpeechService } from './speech';
import { createVibecodeService, type VibecodeService } from './vibecode';

/** The running app without its screens: the open database, and each feature's service. */
export interface Runtime {
  services: Services;
  database: Database;
  totalMemoryBytes: number;
  settings: SettingsService;
  premium: PremiumService;
  scheduler: ModelScheduler;
  languageModels: LanguageModels;
  network: Network;
  hub: ModelHub;
  modelDownloads: ModelDownloads;
  modelLibrary: ModelLibrary;
  memory: MemoryService;
  attachments: AttachmentService;
  chat: ChatService;
  mcp: McpService;
  toolbox: Toolbox;
  workspace: Workspace;
  ocr: OcrService;
  speech: SpeechService;
  vibecode: VibecodeService;
  creations: CreationService;
  mediaSearch: MediaSearchService;
  /** Stops all work, releases the models and closes the database. */
  close(): Promise<void>;
}

interface FeatureLifecycle {
  /** Repairs what a kill left behind. Runs at launch, before any screen shows. */
  reconcileState?(): Promise<void>;
  /** Resolves once the feature no longer touches the database or files. */
  stopWork?(): Promise<void>;
}

export async function openRuntime(services: Services): Promise<Runtime> {
  await resumeInterruptedErase(services);
  await services.fileSystem.createDirectory('');
  const settings = await loadSettings(services.keyValueStore);
  const premium = createPremiumService(services);
  const database = await openDatabase(services.sqlDriver);
  const totalMemoryBytes = await services.device.getTotalMemoryBytes();
  const scheduler = createModelScheduler(database, totalMemoryBytes);
  const network = createNetwork({ ...services, database });
  const hub = createModelScopeHub({ ...services, network });
  const dependencies = {
    ...services,
    database,
    hub,
    network,
    premium,
    scheduler,
    settings,
    formats: MODEL_FORMATS,
  };

  const languageModels = createLanguageModels(dependencies);
  const modelDownloads = createModelDownloads(dependencies);
  const memory = createMemoryService(dependencies);
  const ocr = createOcrService({ ...dependencies, languageModels });
  const attachments = createAttachmentService({ ...dependencies, ocr });
  const mcp = createMcpService(dependencies);
  const workspace = createWorkspace(dependencies);
  const toolbox = createToolbox({ ...dependencies, mcp, workspace });
  const chat = createChatService({ ...dependencies, attachments, languageModels, memory, toolbox });
  const features = {
    premium,
    modelDownloads,
    modelLibrary: createModelLibrary({ ...dependencies, modelDownloads }),
    vibecode: createVibecodeService({ ...dependencies, languageModels }),
    ocr,
    attachments,
    chat,
    speech: createSpeechService({ ...dependencies, chat }),
    mcp,
    workspace,
    creations: createCreationService(dependencies),
    mediaSearch: createMediaSearchService(dependencies),
  };
  const lifecycles: FeatureLifecycle[] = Object.values(features);

  async function closeRuntime(): Promise<void> {
    // A full disk can refuse a feature's last write, which the next launch makes up for.
    await Promise.allSettled(lifecycles.map(feature => feature.stopWork?.()));
    await scheduler.releaseModels();
    await database.close();
  }

  try {
    for (const feature of lifecycles) await feature.reconcileState?.();
  } catch (error) {
    await closeRuntime();
    throw error;
  }
  return {
    services,
    database,
    totalMemoryBytes,
    settings,
    scheduler,
    languageModels,
    network,
    hub,
    memory,
    toolbox,
    ...features,
    close: closeRuntime,
  };
}
