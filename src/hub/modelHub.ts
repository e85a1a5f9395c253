export interface HubRepository {
  /** `<owner>/<name>`. */
  id: string;
  name: string;
  license: string | null;
  downloadCount: number;
  /** The size of all of its files. */
  sizeBytes: number;
  isGated: boolean;
}

export interface HubSearchPage {
  repositories: HubRepository[];
  nextPageNumber: number | null;
}

export interface RepositoryReference {
  repoId: string;
  /** A branch or tag. Defaults to the hub's main branch. */
  revision?: string;
  /** The user's token is sent only when this is true. */
  isGated: boolean;
}

export interface HubFile {
  /** The path in the repository. It is untrusted, and never becomes part of a local path. */
  name: string;
  sizeBytes: number;
  sha256: string;
  /** The commit that holds this content. */
  revision: string;
}

export interface ModelHub {
  /** `pageNumber` starts at 1. */
  searchRepositories(
    query: string,
    pageNumber: number,
    signal?: AbortSignal
  ): Promise<HubSearchPage>;
  listFiles(repository: RepositoryReference, signal?: AbortSignal): Promise<HubFile[]>;
  createFileRequest(
    repository: RepositoryReference,
    file: HubFile
  ): Promise<{ url: string; headers: Record<string, string> }>;
  getRepositoryPageUrl(repoId: string): string;
  getTokenPageUrl(): string;
}
