export interface BundledModels {
  /** Returns an absolute path at which native code can open `bundled/models/<fileName>`. */
  resolveModelPath(fileName: string): Promise<string>;
}
