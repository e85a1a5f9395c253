import type { Queryable } from '../../database';
import type { ModelHub, RepositoryReference } from '../../hub';
import type { SamplingSettings } from '../../inference';
import type { Connectivity, FileSystem, KeepAwake } from '../../native';
import type { Network } from '../../network';
import type { ModelFormat } from '../formats/modelFormat';
import type { ModelKind } from '../modelQueries';
import type { ModelTask } from '../modelTasks';

export interface HubModelRequest extends RepositoryReference {
  name: string;
  fileNames: string[];
  license: string | null;
  quant?: string;
  /** Shown until the files are here and their format has inspected them. */
  expectedKind: ModelKind;
  /** Replaces the kind that the format detects. */
  kind?: ModelKind;
  /** The model becomes this task's default, unless the task has one. */
  task?: ModelTask;
  sampling?: Partial<SamplingSettings>;
}

export interface DownloadProgress {
  downloadedBytes: number;
  /** Null until enough has arrived to measure it. */
  bytesPerSecond: number | null;
  isVerifying: boolean;
}

export interface DownloadPolicy {
  /** One entry for each retry. */
  retryDelaysMs: number[];
  inactivityTimeoutMs: number;
  minSegmentBytes: number;
  maxSegmentBytes: number;
}

export const DEFAULT_DOWNLOAD_POLICY: DownloadPolicy = {
  retryDelaysMs: [1000, 3000, 8000],
  inactivityTimeoutMs: 20_000,
  minSegmentBytes: 2 ** 20,
  maxSegmentBytes: 32 * 2 ** 20,
};

export interface DownloadDependencies {
  connectivity: Connectivity;
  database: Queryable;
  fileSystem: FileSystem;
  formats: ModelFormat[];
  hub: ModelHub;
  keepAwake: KeepAwake;
  network: Network;
}

/** What the steps of one running download share. */
export interface DownloadContext extends DownloadDependencies {
  policy: DownloadPolicy;
  signal: AbortSignal;
}
