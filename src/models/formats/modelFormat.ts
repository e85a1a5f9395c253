import type { FileSystem } from '../../native';
import type { ModelKind } from '../modelQueries';

export interface SourceFile {
  /** The name that the user picked, or the path in a hub repository. Never a local path. */
  name: string;
  sizeBytes: number;
}

export interface LocalFile extends SourceFile {
  localPath: string;
}

export interface ModelInspection {
  kind: ModelKind;
  /** Null when the files do not name the model. */
  name: string | null;
  quant: string | null;
  contextLength: number | null;
  license?: string;
  /** The files that the engine needs, by the role that the format gives each. */
  filesByRole: Record<string, LocalFile>;
}

export interface ModelFormat {
  id: string;
  kinds: ModelKind[];
  /** Tells the user which files make a model of this format. */
  filesHint: string;
  /** Judges by names alone. Returns each set of a repository's files that would make one model. */
  listFileSets<File extends SourceFile>(repositoryFiles: File[]): File[][];
  /**
   * Judges by content. Returns null for files of another format, and throws a ModelError for files
   * of this format that the engine cannot run.
   */
  inspectFiles(files: LocalFile[], fileSystem: FileSystem): Promise<ModelInspection | null>;
}
