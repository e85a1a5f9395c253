import { createLlamaEmbedder, createLlamaLlm } from '../../src/inference/llama';
import type { FilePicker } from '../../src/native';
import type { Services } from '../../src/services';
import type { SpeechServices } from '../../src/speech';
import { routeSampleEmbedders } from '../fakes/fakeEmbedder';
import { createFakeLlm, routeSampleModels } from '../fakes/fakeLlm';
import { createNodeDownloader } from './nodeDownloader';
import { createPickedFileCopier } from './nodeFilePicker';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeHttpClient } from './nodeHttpClient';
import { createNodeImageResizer } from './nodeImageResizer';
import { createNodeLlamaBinding } from './nodeLlamaBinding';
import {
  createNodeMediaSearchServices,
  type NodeMediaSearchServices,
} from './nodeMediaSearchServices';
import { createNodeMediaServices, type NodeMediaServices } from './nodeMediaServices';
import { createNodeSpeechServices } from './nodeSpeechServices';
import { createNodeSqlDriver } from './nodeSqlDriver';

/** The services that need Node. The preview calls them remotely, so every function is async. */
export interface NodeServices
  extends
    NodeMediaServices,
    SpeechServices,
    NodeMediaSearchServices,
    Pick<
      Services,
      | 'downloader'
      | 'embedder'
      | 'fileSystem'
      | 'httpClient'
      | 'hubUrl'
      | 'imageResizer'
      | 'llm'
      | 'sqlDriver'
    > {
  copyPickedFile: FilePicker['copyPickedFile'];
}

export interface NodeServiceOptions {
  rootDirectory: string;
  /** Without it, a hub request fails before it opens a socket. */
  hubUrl?: string;
  /** The pause between the steps of a fake engine, which makes its progress visible. */
  sampleDelayMs?: number;
  /** Called whenever a fake engine answers in place of a real one. */
  onSampleResponse?(): void;
}

export function createNodeServices(options: NodeServiceOptions): NodeServices {
  const { rootDirectory } = options;
  const fileSystem = createNodeFileSystem(rootDirectory);
  return {
    ...createNodeMediaServices(fileSystem, options),
    ...createNodeSpeechServices(options),
    ...createNodeMediaSearchServices(fileSystem, options),
    copyPickedFile: createPickedFileCopier(rootDirectory),
    downloader: createNodeDownloader(rootDirectory),
    embedder: routeSampleEmbedders(createLlamaEmbedder(createNodeLlamaBinding())),
    fileSystem,
    httpClient: createNodeHttpClient(),
    hubUrl: options.hubUrl ?? '',
    imageResizer: createNodeImageResizer(rootDirectory),
    llm: routeSampleModels(createFakeLlm(options), createLlamaLlm(createNodeLlamaBinding())),
    sqlDriver: createNodeSqlDriver(rootDirectory),
  };
}
