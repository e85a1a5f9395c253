export interface WebResult {
  title: string;
  url: string;
  snippet: string;
}

export interface WebSearch {
  /** Rejects when the service is unreachable or refuses, and when `signal` aborts. */
  searchWeb(query: string, signal: AbortSignal): Promise<WebResult[]>;
}
